import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/App';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { launchStores } from './testStores';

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
    <AppProviders stores={appStores} ref={navigation} initialState={{ routes }}>
      {element ?? <RootNavigator />}
    </AppProviders>,
  );
  return { ...appStores, navigation };
}
