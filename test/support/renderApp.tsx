import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeypadHost } from '../../src/components/fields/KeypadHost';
import { SheetHost } from '../../src/components/sheets/SheetHost';
import { UnitsContext } from '../../src/components/theme/units';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { StoresContext } from '../../src/services/stores/storesContext';
import { createUnits } from '../../src/services/units/quantities';
import { launchStores } from './testStores';

const Providers = observer(function Providers({ stores, navigationProps, children }) {
  const { settings } = stores.settingsStore;
  const units = useMemo(() => createUnits(settings), [settings]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <UnitsContext value={units}>
            <NavigationContainer {...navigationProps}>
              <KeypadHost>
                <SheetHost>{children}</SheetHost>
              </KeypadHost>
            </NavigationContainer>
          </UnitsContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

/**
 * Renders the app's screens on fake services, and resolves to the stores and `navigation`. Options:
 * - `services` replaces some of the fakes, or `stores` supplies stores from `launchStores`;
 * - `draft` becomes the open project;
 * - `route` and `params` name a screen to show above the Project List;
 * - `element` is rendered in place of the navigator.
 */
export async function renderApp({ services, stores, draft, route, params, element } = {}) {
  const appStores = stores ?? (await launchStores(services));
  if (draft) await appStores.openProjectStore.createProject(draft);
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'ProjectList' }, ...(route ? [{ name: route, params }] : [])];
  await render(
    <Providers stores={appStores} navigationProps={{ ref: navigation, initialState: { routes } }}>
      {element ?? <RootNavigator />}
    </Providers>,
  );
  return { ...appStores, navigation };
}
