import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './components/theme/ThemeProvider';
import { NavigationHost, type NavigationHostProps } from './navigation/NavigationHost';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/error/ErrorBoundary';
import type { AppServices } from './services/appServices';
import { createStores, loadStores, type Stores } from './services/stores/createStores';
import { StoresContext } from './services/stores/storesContext';

export function App({ services }: { services: AppServices }): ReactElement {
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    void loadStores(stores);
    // The OS can end a background app at any time.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') void stores.openProjectStore.flushSave();
    });
    return () => subscription.remove();
  }, [stores]);

  return (
    <AppProviders stores={stores}>
      <RootNavigator />
    </AppProviders>
  );
}

export const AppProviders = observer(function AppProviders({
  stores,
  ...navigationProps
}: NavigationHostProps & { stores: Stores }): ReactElement | null {
  const { isLoaded, settings } = stores.settingsStore;
  // Until the theme is known, the native window shows the launch screen's background.
  if (!isLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresContext value={stores}>
            <ThemeProvider
              theme={settings.theme}
              lengthUnit={settings.lengthUnit}
              gainUnit={settings.gainUnit}
            >
              <ErrorBoundary onError={() => void stores.openProjectStore.flushSave()}>
                <NavigationHost {...navigationProps} />
              </ErrorBoundary>
            </ThemeProvider>
          </StoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
