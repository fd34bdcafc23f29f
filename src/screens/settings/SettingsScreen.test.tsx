import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/fakes/fakeServices';
import { renderApp } from '../../../test/support/renderApp';
import { createDipoleDraft, restartStores } from '../../../test/support/testStores';

const pressByRole = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const renderSettings = draft => renderApp({ route: 'Settings', draft });

test.each([
  ['radio', 'Dark', { theme: 'dark' }],
  ['tab', 'Feet', { lengthUnit: 'imperial' }],
  ['tab', 'dBd', { gainUnit: 'dBd' }],
  ['tab', '3', { iaruRegion: 3 }],
])('the %s %s is stored as %j', async (role, name, expectedSettings) => {
  const stores = await renderSettings();
  await pressByRole(role, name);
  expect((await restartStores(stores)).settingsStore.settings).toMatchObject(expectedSettings);
});

test('changing units changes no stored project', async () => {
  const { services, openProjectStore } = await renderSettings(createDipoleDraft());
  const items = Object.fromEntries(services.storage.items);
  await pressByRole('tab', 'Feet');
  await openProjectStore.flushSave();
  expect(Object.fromEntries(services.storage.items)).toMatchObject(items);
});

test('a reference impedance of 0 cannot be saved', async () => {
  await renderSettings();
  await pressByRole('button', /^Reference impedance/);
  await fireEvent.changeText(screen.getByLabelText('Impedance'), '0');
  expect(screen.getByText('Enter more than 0 Ω')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a chosen reference impedance becomes the default', async () => {
  const { settingsStore } = await renderSettings();
  await pressByRole('button', /^Reference impedance/);
  await pressByRole('radio', '75 Ω');
  await pressByRole('button', 'Save');
  expect(settingsStore.settings.defaultRefImpedanceOhm).toBe(75);
});

test('a failed write shows "Could not save"', async () => {
  const { services } = await renderSettings();
  services.storage.shouldFailWrite = () => true;
  await pressByRole('tab', 'dBd');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

test('a backup of no projects is not offered', async () => {
  await renderSettings();
  await pressByRole('button', /^Back up to a file/);
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('restoring another kind of file says what a backup is', async () => {
  const { services } = await renderSettings();
  services.filePicker.file = createPickedFile('yagi.maa', 'Yagi\n*\n14.2\n');
  await pressByRole('button', /^Restore from a file/);
  expect(screen.getByText('This is not a Wirelobe backup')).toBeOnTheScreen();
});

test('About credits the cable data by name and address', async () => {
  await renderSettings();
  await pressByRole('button', /^About Wirelobe/);
  const credit = /TA3HX Coax Cable Database \(github\.com\/TA3HRJ\/coax-cable-database\)/;
  expect(screen.getByText(credit)).toBeOnTheScreen();
});

test('Licences has the text of the font’s licence', async () => {
  await renderSettings();
  await pressByRole('button', /^Licences/);
  await pressByRole('button', /^IBM Plex Sans/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
