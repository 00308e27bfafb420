import type { LinkingOptions } from '@react-navigation/native';
import type { Role } from '@santun/domain/access';
import type { NamedRoute } from './areas.ts';
import type { StackParamList } from './routes.ts';
import { tabsFor } from './tabs.ts';

const pathsOf = (
  screens: { name: string; path: string }[],
): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Only what the person may open has an address. Any other leads to their first screen. */
export function linkingFor(
  routes: NamedRoute[],
  role: Role | undefined,
): LinkingOptions<StackParamList> {
  return {
    prefixes: ['santun://'],
    config: {
      path: 'app',
      // Kept under a screen that was opened by its address, so that Back has somewhere to go.
      initialRouteName: role ? 'Tabs' : routes[0]?.name,
      screens: {
        ...(role && { Tabs: { screens: pathsOf(tabsFor(role)) } }),
        ...pathsOf(routes),
      },
    },
  };
}
