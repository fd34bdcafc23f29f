import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeSweep } from '../../../../test/fakes/fakeAnalysis';
import { createPickedFile } from '../../../../test/fakes/fakeServices';
import { importSections } from '../../../../test/support/maaFiles';
import {
  editEnvironment,
  pressControl,
  renderResults,
} from '../../../../test/support/renderResults';
import { restartStores } from '../../../../test/support/testStores';

/** Γ = 0.5 is 150 Ω, which is SWR 3. */
const TOUCHSTONE_TEXT = '# MHz S RI R 50\n13.6 0.5 0\n13.9 0.1 0\n14.2 0.5 0\n';

function renderSweepTab() {
  return renderResults({ initialTab: 'sweep' });
}

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function openMeasurementFile({ services }, file) {
  services.filePicker.file = file;
  await pressControl('Compare');
  await pressControl('Open .s1p');
}

async function typeMeasurement(text) {
  await pressControl('Compare');
  await fillFields({ 'Frequency of the lowest SWR': text });
  await pressControl('Get advice');
}

test.each([
  [{ Start: '14', Stop: '14' }, 'Stop must be above start'],
  [{ Start: '15', Stop: '13' }, 'Stop must be above start'],
  [{ Stop: '3001' }, 'Enter 0.01 to 3000 MHz'],
  [{ Start: '14.2', Stop: '14.2000001' }, 'Stop is too close to start'],
  [{ Stop: '3000' }, 'Too high: needs over 2000 segments'],
  [{ Steps: '1' }, 'Enter a whole number, 2 to 201'],
  [{ Steps: '202' }, 'Enter a whole number, 2 to 201'],
])('%j is an inline error that disables Run sweep', async (textByLabel, expectedText) => {
  await renderSweepTab();
  await fillFields(textByLabel);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect(screen.getByRole('button', { name: 'Run sweep' })).toBeDisabled();
});

test('a running sweep counts its steps', async () => {
  const { services, openProjectStore } = await renderSweepTab();
  services.solver.behavior = 'slow';
  await fillFields({ Start: '13', Stop: '15', Steps: '21' });
  await pressControl('Run sweep');
  const sweepPoints = createFakeSweep(openProjectStore.project, [13, 13.1, 13.2]);
  await act(() => services.solver.reportProgress({ fraction: 0.1, sweepPoints }));
  expect(screen.getByText('3 of 21 steps')).toBeOnTheScreen();
});

test('cancelling a sweep keeps the previous one', async () => {
  const { services } = await renderSweepTab();
  await fillFields({ Steps: '11' });
  await pressControl('Run sweep');
  services.solver.behavior = 'slow';
  await fillFields({ Steps: '201' });
  await pressControl('Run sweep');
  await pressControl('Cancel');
  expect(screen.getByLabelText(/^SWR chart, 11 points/)).toBeOnTheScreen();
});

test('Recalculate repeats the sweep for the edited model', async () => {
  const app = await renderSweepTab();
  await pressControl('Run sweep');
  await act(() => editEnvironment(app, { refImpedanceOhm: 72 }));
  await pressControl('Recalculate');
  expect(screen.getByLabelText('SWR at 14.200 MHz: 1.00')).toBeOnTheScreen();
});

test('a sweep is repeated over its range after Recalculate on another tab', async () => {
  const app = await renderResults();
  await act(() => app.calculationStore.runSweep([14, 14.1, 14.2, 14.3]));
  await act(() => editEnvironment(app, { refImpedanceOhm: 72 }));
  await pressControl('Recalculate');
  await pressControl('Sweep', 'tab');
  expect(screen.getByLabelText(/^SWR chart, 4\spoints, lowest SWR 1.00/)).toBeOnTheScreen();
});

test('a typed range remains after a visit to another tab', async () => {
  await renderSweepTab();
  await fillFields({ Start: '12' });
  await pressControl('Summary', 'tab');
  await pressControl('Sweep', 'tab');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('12');
});

test('two steps on either side of a dip do not deny that there is one', async () => {
  await renderSweepTab();
  await fillFields({ Start: '13', Stop: '15', Steps: '2' });
  await pressControl('Run sweep');
  expect(screen.getByLabelText('SWR under 2: Not at these steps')).toBeOnTheScreen();
  expect(screen.getByText(/^Too few steps/)).toBeOnTheScreen();
});

test('the lowest SWR is found between two steps, with only the digits that are resolved', async () => {
  await renderSweepTab();
  await fillFields({ Start: '10', Stop: '20', Steps: '11' });
  await pressControl('Run sweep');
  expect(screen.getByLabelText('Lowest SWR: 1.44 at 14.20 MHz')).toBeOnTheScreen();
});

test('a stop frequency that is too high for a fixed segment count has a warning', async () => {
  await renderResults({ draft: importSections(), initialTab: 'sweep' });
  await fillFields({ Stop: '100' });
  expect(screen.getByText(/^Wire 1 has too few segments/)).toBeOnTheScreen();
});

test('a screen reader moves the cursor one point at a time', async () => {
  await renderSweepTab();
  await fillFields({ Start: '13', Stop: '15', Steps: '21' });
  await pressControl('Run sweep');
  const nativeEvent = { actionName: 'increment' };
  await fireEvent(screen.getByLabelText(/^SWR chart/), 'accessibilityAction', { nativeEvent });
  expect(screen.getByLabelText(/^SWR at 14.300 MHz/)).toBeOnTheScreen();
});

test.each([
  ['Share sweep as CSV', /\.csv$/],
  ['Share sweep as .s1p', /\.s1p$/],
])('%s shares a file of that type', async (actionTitle, expectedFileName) => {
  const { services } = await renderSweepTab();
  await pressControl('Run sweep');
  await pressControl('Share results');
  await pressControl(actionTitle);
  await pressControl('Share');
  expect(services.shareService.sharedFiles[0].fileName).toMatch(expectedFileName);
});

describe('a measurement', () => {
  test('that is typed is saved with the project', async () => {
    const app = await renderSweepTab();
    await typeMeasurement('13,9');
    const { openProjectStore } = await restartStores(app);
    await openProjectStore.openProject(app.openProjectStore.project.id);
    expect(openProjectStore.project.measurement).toEqual({
      type: 'swrMinimum',
      frequencyMHz: 13.9,
    });
  });

  test('outside the sweep extends the sweep', async () => {
    const { openProjectStore } = await renderSweepTab();
    await pressControl('Run sweep');
    await typeMeasurement('12.9');
    expect(openProjectStore.result.sweep[0].frequencyMHz).toBeLessThan(12.9);
  });

  test('from a file is read out at the cursor', async () => {
    await openMeasurementFile(
      await renderSweepTab(),
      createPickedFile('garden.s1p', TOUCHSTONE_TEXT),
    );
    expect(await screen.findByText('Measured 3.00')).toBeOnTheScreen();
  });

  test('from a malformed file is an error that names the line', async () => {
    const file = createPickedFile('garden.s1p', TOUCHSTONE_TEXT.replace('0.1', 'x'));
    await openMeasurementFile(await renderSweepTab(), file);
    expect(await screen.findByText('Line 3 could not be read')).toBeOnTheScreen();
  });

  test('is not created when the file picker is cancelled', async () => {
    const app = await renderSweepTab();
    await openMeasurementFile(app, null);
    expect(app.openProjectStore.project.measurement).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is removed after confirmation', async () => {
    const { openProjectStore } = await renderSweepTab();
    await typeMeasurement('13.9');
    await pressControl('Remove');
    await pressControl('Confirm');
    await act(() => openProjectStore.flushSave());
    expect(openProjectStore.project.measurement).toBeNull();
  });
});
