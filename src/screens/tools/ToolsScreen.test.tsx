import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { createDipoleDraft, launchStores } from '../../../test/support/testStores';

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function renderLossesTool() {
  await renderApp({ route: 'Tools' });
  await fireEvent.press(screen.getByRole('tab', { name: 'Losses' }));
}

test('a load equal to the source is reported as already matched', async () => {
  await renderApp({ route: 'Tools', params: { load: { zR: 50, zX: 0, frequencyMHz: 7 } } });
  expect(screen.getByText('Already matched')).toBeOnTheScreen();
});

test('a load resistance of 0 has an inline error', async () => {
  await renderApp({ route: 'Tools' });
  await enterText('Load R', '0');
  expect(screen.getByText('Enter more than 0 Ω')).toBeOnTheScreen();
});

test('picking a calculated project fills in its resistance', async () => {
  const stores = await launchStores();
  await stores.openProjectStore.createProject({ ...createDipoleDraft(), name: 'Garden dipole' });
  await stores.calculationStore.runAnalysis();
  await renderApp({ stores, route: 'Tools' });

  await fireEvent.press(screen.getByRole('button', { name: 'Use an antenna’s impedance' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Garden dipole' }));

  expect(await screen.findByLabelText('Load R')).toHaveDisplayValue('72');
});

test('a frequency outside the published range is labelled an estimate', async () => {
  await renderLossesTool();
  await enterText('Frequency', '2400');
  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});

test('an SWR at the radio that the cable loss makes impossible has an inline error', async () => {
  await renderLossesTool();
  await fireEvent.press(screen.getByRole('checkbox'));
  await enterText('SWR at the radio', '20');
  expect(screen.getByText(/which this cable shows with no antenna/)).toBeOnTheScreen();
});

test('Losses starts with the SWR of the antenna that opened the tools', async () => {
  await renderApp({ route: 'Tools', params: { load: { zR: 200, zX: 0, frequencyMHz: 7 } } });
  await fireEvent.press(screen.getByRole('tab', { name: 'Losses' }));
  expect(screen.getByLabelText('SWR at the antenna')).toHaveDisplayValue('4');
});
