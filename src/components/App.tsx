import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppModelContext } from '../hooks/useAppModel';
import { useStartedModel } from '../hooks/useStartedModel';
import type { Services } from '../lib/services';
import { FONT_ASSETS } from './fonts';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './shell/CrashScreen';
import { Snackbars } from './shell/Snackbars';
import { createTheme } from './theme';

export function App({ services }: { services: Services }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const model = useStartedModel(services);
  const isReady = model !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <AppModelContext value={model}>
          <PaperProvider theme={theme}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => model.closeShare()}>
              <RootNavigator />
              <Snackbars />
            </ErrorBoundary>
          </PaperProvider>
        </AppModelContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
