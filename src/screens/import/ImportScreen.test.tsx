import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/fakes/fakeServices';
import { createMaaText } from '../../../test/support/maaFiles';
import { renderApp } from '../../../test/support/renderApp';
import { createDipoleDraft } from '../../../test/support/testStores';

const MAA_FILE = createPickedFile('dipole.maa', createMaaText());
const TOUCHSTONE_FILE = createPickedFile('vna.s1p', '# MHz S RI R 50\n14 0 0.5\n14.2 0 0');

async function openFile(file, options) {
  const app = await renderApp(options);
  await act(async () => app.services.fileOpenListener.openFile(file));
  return app;
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

function getRouteNames(app) {
  return app.navigation.getRootState().routes.map(route => route.name);
}

test('a file that launches the app is previewed above the Project List', async () => {
  const fileOpenListener = {
    subscribeToFiles(onFileOpen) {
      onFileOpen(MAA_FILE);
      return () => {};
    },
  };
  const app = await renderApp({ services: { fileOpenListener } });
  await screen.findByDisplayValue('Test antenna');
  expect(getRouteNames(app)).toEqual(['ProjectList', 'Import']);
});

test('Confirm creates the project under the edited name', async () => {
  const app = await openFile(MAA_FILE);
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Garden dipole ');
  await pressButton('Confirm import');
  expect(app.projectListStore.summaries).toMatchObject([{ name: 'Garden dipole' }]);
});

test('Confirm replaces the screens that were open with the editor', async () => {
  const app = await openFile(MAA_FILE, { route: 'Tools' });
  await pressButton('Confirm import');
  expect(getRouteNames(app)).toEqual(['ProjectList', 'GeometryEditor']);
});

test('a second opened file replaces the preview and its name', async () => {
  const app = await openFile(MAA_FILE);
  const secondFile = createPickedFile('dipole.maa', createMaaText({ title: 'Second' }));
  await act(async () => app.services.fileOpenListener.openFile(secondFile));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second');
});

test('Cancel creates no project', async () => {
  const app = await openFile(MAA_FILE);
  await pressButton('Cancel');
  expect(app.projectListStore.summaries).toEqual([]);
});

test('an empty name disables Confirm', async () => {
  await openFile(MAA_FILE);
  await fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeDisabled();
});

test('a file with frequency 0 is confirmed only once a frequency is entered', async () => {
  const app = await openFile(createPickedFile('zero.maa', createMaaText({ frequency: '0.0' })));
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeDisabled();
  await fireEvent.changeText(screen.getByLabelText('Frequency'), '7,1');
  await pressButton('Confirm import');
  expect(app.openProjectStore.project.environment.frequencyMHz).toBe(7.1);
});

test('a read failure offers another file', async () => {
  const app = await openFile({ ...MAA_FILE, readBytes: () => Promise.reject(new Error('EIO')) });
  expect(screen.getByText('Could not read this file')).toBeOnTheScreen();
  app.services.filePicker.file = MAA_FILE;
  await pressButton('Choose another file');
  expect(await screen.findByDisplayValue('Test antenna')).toBeOnTheScreen();
});

test('a .s1p file is saved as the measurement of the open project', async () => {
  const app = await openFile(TOUCHSTONE_FILE, { draft: createDipoleDraft() });
  await pressButton('Save measurement');
  expect(app.openProjectStore.project.measurement).toEqual({
    type: 'sweep',
    fileName: 'vna.s1p',
    points: [
      { frequencyMHz: 14, zR: 30, zX: 40 },
      { frequencyMHz: 14.2, zR: 50, zX: 0 },
    ],
  });
});

test('a .s1p file can be saved with another project', async () => {
  const app = await renderApp({ draft: { ...createDipoleDraft(), name: 'Built' } });
  await act(() => app.openProjectStore.createProject(createDipoleDraft()));
  await act(async () => app.services.fileOpenListener.openFile(TOUCHSTONE_FILE));
  await pressButton(/^Antenna/);
  await pressButton('Built');
  await pressButton('Save measurement');
  expect(app.openProjectStore.project).toMatchObject({
    name: 'Built',
    measurement: { type: 'sweep' },
  });
});

test('a backup leads to Settings', async () => {
  const app = await openFile(createPickedFile('copy', '{"format":"wirelobe-backup"}'));
  await pressButton('Open Settings');
  expect(getRouteNames(app)).toEqual(['ProjectList', 'Settings']);
});
