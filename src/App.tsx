import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from './components/layout/SheetHost';
import { useAppStore } from './hooks/useAppStore';
import { useDeviceStateRefresh } from './hooks/useDeviceStateRefresh';
import { ServicesContext } from './hooks/useServices';
import { useSnackbarTimeout } from './hooks/useSnackbarTimeout';
import { LOCALES } from './i18n/locale';
import { LocaleContext } from './i18n/LocaleContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { StoreLoader } from './screens/startup/StoreLoader';
import type { AppServices } from './services/types';
import { selectLanguage } from './store/appState';
import { createPaperTheme } from './theme/libraryThemes';
import { useThemeColors } from './theme/useThemeColors';

function LoadedApp(): ReactNode {
  const language = useAppStore(selectLanguage);
  useDeviceStateRefresh();
  useSnackbarTimeout();
  return (
    <LocaleContext value={LOCALES[language]}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </LocaleContext>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  const colors = useThemeColors();
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaperProvider theme={createPaperTheme(colors)}>
              <StatusBar style="light" />
              <ErrorBoundary>
                <StoreLoader>
                  <LoadedApp />
                </StoreLoader>
              </ErrorBoundary>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
