import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useMember } from '../redux/hooks.ts';
import { useIsWide } from '../theme/index.ts';
import type { TabParams } from './routes.ts';
import { TabBar } from './TabBar.tsx';
import { tabsFor } from './tabs.ts';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { role } = useMember().centre;
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !isWide && <TabBar openTab={state.routeNames[state.index]} />
      }
    >
      {tabsFor(role).map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
