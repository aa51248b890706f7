import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { LockGate } from '../components/lock/LockGate';
import { ToastHost } from '../components/ToastHost';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { SheetHost } from '../components/ui/SheetHost';
import { useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import { CrashScreen } from '../screens/CrashScreen';
import { LockScreen } from '../screens/LockScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { WipeScreen } from '../screens/WipeScreen';
import { darkPalette, lightPalette, PaletteContext, usePalette } from '../theme';
import { AppNavigator } from './AppNavigator';

export function AppRoot(): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const { systemUi } = useServices();

  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);

  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppContent />
      </ErrorBoundary>
    </PaletteContext>
  );
}

function AppContent(): ReactElement {
  const { status, storageProblem } = useAppSelector(state => state.session);
  if (storageProblem) {
    return (
      <SheetHost>
        <RecoveryScreen problem={storageProblem} />
      </SheetHost>
    );
  }
  if (status === 'wiping') {
    return <WipeScreen />;
  }
  return (
    <LockGate lockScreen={<LockScreen />}>
      {status === 'launching' ? <ScreenLayout /> : <AppScreens />}
    </LockGate>
  );
}

function AppScreens(): ReactElement {
  const palette = usePalette();
  return (
    <NavigationContainer
      theme={palette.isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <ToastHost>
          <AppNavigator />
        </ToastHost>
      </SheetHost>
    </NavigationContainer>
  );
}
