import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { createPickedFile } from '../../../test/fakes/fakeServices';
import { renderApp } from '../../../test/support/renderApp';
import {
  addDipole,
  createDipoleDraft,
  editFrequency,
  getProjectNames,
  launchStores,
  loadFrequencyMHz,
  restartStores,
} from '../../../test/support/testStores';

const getRow = () => screen.getByRole('button', { name: /^20 m dipole,/ });
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const renderOneProject = () => renderApp({ draft: createDipoleDraft() });

async function chooseRowAction(title) {
  await fireEvent(getRow(), 'longPress');
  await pressButton(title);
}

/** Launches the app on storage with one project, after `editStorage` has changed it. */
async function renderAfterRestart(editStorage) {
  const stores = await launchStores();
  const { storage } = stores.services;
  editStorage(storage, await addDipole(stores));
  return renderApp({ services: { storage } });
}

beforeEach(() => jest.useFakeTimers());

describe('rows', () => {
  test('a row has the name, frequency, template, time and SWR', async () => {
    const draft = createDipoleDraft({ templateId: 'half-wave-dipole' });
    const { calculationStore } = await renderApp({ draft });
    await act(calculationStore.runAnalysis);
    expect(getRow()).toHaveAccessibleName(
      /^20 m dipole, 14\.200 MHz, Half-wave dipole · \d\d:\d\d, SWR 1\.44, Good match$/,
    );
  });

  test('a project without a template or result reads Custom and Not calculated', async () => {
    await renderOneProject();
    expect(getRow()).toHaveTextContent(/Custom/);
    expect(getRow()).toHaveTextContent(/Not calculated/);
  });

  test('a stale SWR is marked', async () => {
    const stores = await renderOneProject();
    await act(async () => {
      await stores.calculationStore.runAnalysis();
      editFrequency(stores, 7);
      await stores.openProjectStore.flushSave();
    });
    expect(getRow()).toHaveAccessibleName(/SWR 1\.44, Out of date$/);
  });

  test('1,000 projects mount only a few rows', async () => {
    await renderAfterRestart(({ items }) => {
      const index = JSON.parse(items.get('project-index'));
      index.projects = range(1000).map(id => ({ ...index.projects[0], id: String(id) }));
      items.set('project-index', JSON.stringify(index));
    });
    expect(screen.getByPlaceholderText('Search 1000 antennas')).toBeOnTheScreen();
    expect(screen.getAllByText('20 m dipole').length).toBeLessThan(30);
  });

  test('Clear search brings back the rows that a search hid', async () => {
    await renderOneProject();
    await fireEvent.changeText(screen.getByLabelText('Search'), 'quad');
    expect(screen.getByText('No antennas match')).toBeOnTheScreen();
    await pressButton('Clear search');
    expect(getRow()).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Rename stores the new name', async () => {
    const stores = await renderOneProject();
    await chooseRowAction('Rename');
    await fireEvent.changeText(screen.getByLabelText('Name'), ' Attic dipole ');
    await pressButton('Save');
    expect(getProjectNames(await restartStores(stores))).toEqual(['Attic dipole']);
  });

  test('Rename refuses a blank name', async () => {
    await renderOneProject();
    await chooseRowAction('Rename');
    await fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Export shares a .maa file named after the project', async () => {
    const { services } = await renderOneProject();
    await chooseRowAction('Export .maa');
    await pressButton('Share');
    expect(services.shareService.sharedFiles).toMatchObject([{ fileName: '20 m dipole.maa' }]);
  });

  test('cancelling Delete keeps the project', async () => {
    await renderOneProject();
    await chooseRowAction('Delete');
    expect(screen.getByText('Delete “20 m dipole”?')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getRow()).toBeOnTheScreen();
  });

  test('a failed deletion is reported', async () => {
    const { services } = await renderOneProject();
    services.storage.shouldFailWrite = () => true;
    await chooseRowAction('Delete');
    await pressButton('Confirm');
    expect(screen.getByText('Could not delete')).toBeOnTheScreen();
  });

  test('screen readers get the actions of a long press', async () => {
    const stores = await renderOneProject();
    const labels = getRow().props.accessibilityActions.map(action => action.label);
    expect(labels).toEqual(['Rename', 'Duplicate', 'Export .maa', 'Delete']);
    await fireEvent(getRow(), 'accessibilityAction', { nativeEvent: { actionName: 'duplicate' } });
    expect(getProjectNames(stores)).toEqual(['20 m dipole', '20 m dipole copy']);
  });

  test('New blank opens the editor with the defaults from Settings', async () => {
    const { settingsStore, openProjectStore, navigation } = await renderApp();
    const defaults = { defaultRefImpedanceOhm: 75, defaultGroundType: 'real' };
    await act(() => settingsStore.updateSettings(defaults));
    await pressButton('New blank');
    const expectedEnvironment = { refImpedanceOhm: 75, groundType: 'real' };
    expect(openProjectStore.project.environment).toMatchObject(expectedEnvironment);
    expect(navigation.getCurrentRoute().name).toBe('GeometryEditor');
  });

  test.each([
    ['Import', 'gives a file', createPickedFile('yagi.maa', '')],
    ['ProjectList', 'is cancelled', null],
  ])('Import .maa ends on %s when the picker %s', async (expectedRoute, _, file) => {
    const { services, navigation } = await renderApp();
    services.filePicker.file = file;
    await pressButton('Import .maa');
    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });

  test('returning from the editor saves at once', async () => {
    const stores = await renderApp({ draft: createDipoleDraft(), route: 'GeometryEditor' });
    await act(() => {
      editFrequency(stores, 7);
      stores.navigation.goBack();
    });
    const { id } = stores.openProjectStore.project;
    expect(await loadFrequencyMHz(await restartStores(stores), id)).toBe(7);
  });
});

describe('storage faults', () => {
  test('"Could not save" stays until Try again succeeds', async () => {
    const { services } = await renderOneProject();
    services.storage.capacityBytes = services.storage.sizeBytes;
    await chooseRowAction('Duplicate');
    await pressButton('Try again');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    services.storage.capacityBytes = Infinity;
    await pressButton('Try again');
    expect(screen.queryByText('Could not save')).toBeNull();
  });

  test('a corrupt project offers its raw data', async () => {
    const { services } = await renderAfterRestart(({ items }, id) =>
      items.set(`project:${id}`, '{"wires":'),
    );
    await fireEvent.press(getRow());
    expect(screen.getByText('Could not be read')).toBeOnTheScreen();
    await pressButton('Export raw data');
    await pressButton('Share');
    const [{ bytes }] = services.shareService.sharedFiles;
    expect(Buffer.from(bytes).toString()).toBe('{"wires":');
  });

  test('a project whose read failed opens on Try again', async () => {
    const { services, navigation } = await renderAfterRestart(() => {});
    services.storage.shouldFailRead = () => true;
    await fireEvent.press(getRow());
    services.storage.shouldFailRead = () => false;
    await pressButton('Try again');
    expect(navigation.getCurrentRoute().name).toBe('GeometryEditor');
  });

  test('a tap on a second row during a slow read opens only the first', async () => {
    const stores = await launchStores();
    await addDipole(stores);
    await addDipole(stores, { name: 'Second' });
    await renderApp({ stores });
    const { storage } = stores.services;
    storage.getItem = key =>
      new Promise(resolve => setTimeout(resolve, 100, storage.items.get(key) ?? null));

    await fireEvent.press(getRow());
    await pressButton(/^Second,/);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(stores.openProjectStore.project.name).toBe('20 m dipole');
  });

  test('a failed launch offers Try again in place of the empty state', async () => {
    const { services } = await renderAfterRestart(storage => (storage.shouldFailRead = () => true));
    expect(screen.queryByText('No antennas yet')).toBeNull();
    services.storage.shouldFailRead = () => false;
    await pressButton('Try again');
    expect(getRow()).toBeOnTheScreen();
  });

  test('the loading state shows while the index is being read', async () => {
    const { services, projectListStore } = await renderAfterRestart(
      storage => (storage.shouldFailRead = () => true),
    );
    services.storage.getItem = () => new Promise(() => {});
    await act(() => void projectListStore.loadIndex());
    expect(screen.getByRole('progressbar', { name: 'Loading antennas' })).toBeOnTheScreen();
  });
});
