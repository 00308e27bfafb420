import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Breakdown } from '../components/CrashBoundary.tsx';
import { StatusStripContext } from '../components/index.ts';
import { i18n } from '../i18n/i18n.ts';
import { MemberContext, useStoreValue, type Member } from '../redux/hooks.ts';
import { membershipOf } from '../redux/session.ts';
import { UrgentStrip } from '../screens/alerts/UrgentStrip.tsx';
import { SyncStrip } from '../screens/sync/SyncStrip.tsx';
import { BlankStrip, NameStrip } from '../screens/ward-phone/NameStrip.tsx';
import { useIsWide, useTheme } from '../theme/index.ts';
import { AREAS, routesFor, shortcutsFor } from './areas.ts';
import { linkingFor } from './linking.ts';
import { rootNavigation, ShortcutsContext, type Stage } from './routes.ts';
import { Rail, TabNavigator } from './TabNavigator.tsx';

const Stack = createNativeStackNavigator();
// A browser keeps titles in its history, so no resident's name goes there.
const DOCUMENT_TITLE = { formatter: () => 'Santun' };
const STRIPS = {
  above: <NameStrip />,
  ofDetail: { above: <BlankStrip /> },
  below: (
    <>
      <UrgentStrip />
      <SyncStrip />
    </>
  ),
};

function Screens({
  stage,
  member,
}: {
  stage: Stage;
  member?: Member;
}): ReactElement {
  const { isDark, colours } = useTheme();
  const isWide = useIsWide();
  const role = member?.centre.role;
  const routes = useMemo(() => routesFor(stage, role), [stage, role]);
  const linking = useMemo(() => linkingFor(routes, role), [routes, role]);
  const shortcuts = useMemo(() => shortcutsFor(role), [role]);
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: colours.canvas } }),
    [base, colours],
  );

  return (
    <ShortcutsContext value={shortcuts}>
      <StatusStripContext value={member ? STRIPS : null}>
        <NavigationContainer
          ref={rootNavigation}
          theme={theme}
          linking={linking}
          documentTitle={DOCUMENT_TITLE}
        >
          {member &&
            AREAS.map(
              ({ Background }, index) =>
                Background && <Background key={index} />,
            )}
          <View style={styles.frame}>
            {member && isWide && <Rail />}
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {member && <Stack.Screen name="Tabs" component={TabNavigator} />}
              {routes.map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </View>
        </NavigationContainer>
      </StatusStripContext>
    </ShortcutsContext>
  );
}

export function RootNavigator(): ReactElement | null {
  const start = useStoreValue(({ status }) => status.start);
  const hasServer = useStoreValue(({ device }) => device.serverUrl !== null);
  const user = useStoreValue(({ session }) => session.me);
  const centre = useStoreValue(({ session }) => membershipOf(session));
  const member = useMemo(
    () => (user && centre ? { user, centre } : undefined),
    [user, centre],
  );
  if (start === 'pending') return null;
  if (start === 'failed')
    return <Breakdown hint={i18n.t('common.noStorage')} />;

  const stage: Stage = user ? 'noCentre' : hasServer ? 'signedOut' : 'noServer';
  return (
    <MemberContext value={member}>
      {/* The key leaves nothing of one person or centre on the next one's screens. */}
      <Screens
        key={[stage, user?.id, centre?.centre_id].join()}
        stage={stage}
        member={member}
      />
    </MemberContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
});
