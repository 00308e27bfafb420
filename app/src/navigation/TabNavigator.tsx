import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  startTransition,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useMember } from '../redux/hooks.ts';
import { useIsWide } from '../theme/index.ts';
import { rootNavigation, type TabParams } from './routes.ts';
import { TabBar } from './TabBar.tsx';
import { tabsFor } from './tabs.ts';

const Tabs = createBottomTabNavigator<TabParams>();
// By then Home has usually been refreshed.
const SETTLING_MS = 1000;

function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    // A transition gives way to a touch.
    const timer = setTimeout(
      () => startTransition(() => setHasSettled(true)),
      SETTLING_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}

export function TabNavigator(): ReactElement {
  const { role } = useMember().centre;
  const isWide = useIsWide();
  const hasSettled = useHasSettled();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !isWide && <TabBar openTab={state.routeNames[state.index]} />
      }
    >
      {tabsFor(role).map(({ name, component, isDrawnAhead }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ lazy: !(isDrawnAhead && hasSettled) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

function followNavigation(onChange: () => void): () => void {
  const stops = [
    rootNavigation.addListener('ready', onChange),
    rootNavigation.addListener('state', onChange),
  ];
  return () => stops.forEach(stop => stop());
}

function openTab(): string {
  const tabs = rootNavigation.isReady()
    ? rootNavigation.getRootState()?.routes[0]?.state
    : undefined;
  return tabs?.routes[tabs.index ?? 0]?.name ?? 'Home';
}

/** The tabs of a wide screen, which stay beside whatever is opened over them. */
export function Rail(): ReactElement {
  return (
    <TabBar isRail openTab={useSyncExternalStore(followNavigation, openTab)} />
  );
}
