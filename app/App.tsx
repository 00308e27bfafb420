import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/CrashBoundary.tsx';
import { DeviceTheme, Toasts } from './src/components/index.ts';
import { PushContext, type PushService } from './src/device/push.ts';
import { RootNavigator } from './src/navigation/RootNavigator.tsx';
import { startApp } from './src/redux/start.ts';
import { store } from './src/redux/store.ts';
import { Lockable } from './src/screens/ward-phone/Lockable.tsx';
import { useTheme } from './src/theme/index.ts';

export interface AppProps {
  /** The operator's push integration, if they have one. */
  push?: PushService;
}

function ThemedStatusBar(): ReactElement {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

export function App({ push }: AppProps): ReactElement {
  useEffect(startApp, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceTheme>
          <ThemedStatusBar />
          <Provider store={store}>
            <Lockable>
              <PushContext value={push}>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
              </PushContext>
              <Toasts />
            </Lockable>
          </Provider>
        </DeviceTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
