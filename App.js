import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashBoundary, ThemeRoot } from './components/AppFrame';
import { ToastHost } from './components/common';
import { FONT_FILES } from './constants/fonts';
import { PlatformServicesContext } from './hooks/common/usePlatformServices';
import { RootNavigation } from './navigation/RootNavigation';
import { createAppStore } from './redux/store';

SplashScreen.preventAutoHideAsync();

/** The entry point injects the platform services. `pushChannel` and `releases` may be null. */
export default function App({ deviceLock, pushChannel, releases, fixedServerUrl }) {
  const [{ store, persistor }] = useState(createAppStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const platformServices = useMemo(
    () => ({ deviceLock, pushChannel, releases, fixedServerUrl }),
    [deviceLock, pushChannel, releases, fixedServerUrl],
  );
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PlatformServicesContext value={platformServices}>
      <Provider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={SplashScreen.hide}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeRoot>
                <CrashBoundary>
                  <RootNavigation />
                </CrashBoundary>
                <ToastHost />
              </ThemeRoot>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </Provider>
    </PlatformServicesContext>
  );
}
