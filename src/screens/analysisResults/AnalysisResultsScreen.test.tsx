import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeSolver } from '../../../test/fakes/fakeSolver';
import { createInProcessSolver } from '../../../test/fakes/inProcessSolver';
import { editEnvironment, pressControl, renderResults } from '../../../test/support/renderResults';
import { createFormModel } from '../../../test/support/templateModels';
import { createDipoleDraft } from '../../../test/support/testStores';

async function startFirstRun(behavior) {
  const solver = createFakeSolver({ behavior });
  const app = await renderResults({ services: { solver }, isCalculated: false });
  await pressControl('Calculate');
  return app;
}

async function startRecalculation(behavior) {
  const app = await renderResults();
  await act(() => editEnvironment(app, { frequencyMHz: 14.3 }));
  app.services.solver.behavior = behavior;
  await pressControl('Recalculate');
  return app;
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a slow run', () => {
  test('shows its progress only after 300 ms', async () => {
    await startFirstRun('slow');
    await advanceTime(290);
    expect(screen.queryByRole('heading', { name: 'Calculating' })).toBeNull();
    await advanceTime(20);
    expect(screen.getByRole('heading', { name: 'Calculating' })).toBeOnTheScreen();
  });

  test('shows the impedance before the pattern is finished', async () => {
    const { services } = await startFirstRun('slow');
    await advanceTime(300);
    const impedance = { zR: 52.2, zX: 5.2, swr: 1.12 };
    await act(() => services.solver.reportProgress({ fraction: 0.7, impedance }));
    expect(screen.getByText('52.2 + j5.2 Ω')).toBeOnTheScreen();
  });

  test('estimates the remaining time from the elapsed time', async () => {
    const { services } = await startFirstRun('slow');
    await advanceTime(5900);
    await act(() => services.solver.reportProgress({ fraction: 0.75 }));
    expect(screen.getByText('About 2 s left')).toBeOnTheScreen();
  });

  test('ends on the Summary', async () => {
    const { services } = await startFirstRun('slow');
    await advanceTime(300);
    await act(() => services.solver.finishJob());
    expect(screen.getByLabelText('Impedance: 72.0 + j0.0 Ω')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('keeps the previous results', async () => {
    await startRecalculation('slow');
    await advanceTime(300);
    await pressControl('Cancel');
    expect(screen.getByLabelText('SWR at 50 Ω: 1.44')).toBeOnTheScreen();
    expect(screen.getByText('Last calculated at 14.200 MHz')).toBeOnTheScreen();
  });

  test('goes back when there are no previous results', async () => {
    const { navigation } = await startFirstRun('slow');
    await advanceTime(300);
    await pressControl('Cancel');
    expect(navigation.getCurrentRoute().name).toBe('ProjectList');
  });
});

describe('a failed run', () => {
  test('is reported beside the previous results', async () => {
    await startRecalculation('failing');
    expect(screen.getByText('Could not calculate')).toBeOnTheScreen();
    expect(screen.getByLabelText('SWR at 50 Ω: 1.44')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { services } = await startFirstRun('failing');
    services.solver.behavior = 'immediate';
    await pressControl('Try again');
    expect(screen.getByLabelText('SWR at 50 Ω: 1.44')).toBeOnTheScreen();
  });
});

describe('a refused run', () => {
  test('names the fault', async () => {
    await startFirstRun('refusing');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not calculate.*Add a source/);
  });

  test('leads to the editor', async () => {
    const { navigation } = await startFirstRun('refusing');
    await pressControl('Edit');
    expect(navigation.getCurrentRoute().name).toBe('GeometryEditor');
  });
});

test('the cursor reads an upper bound on the lobe envelope of a very high antenna', async () => {
  const model = createFormModel('half-wave-dipole', { frequencyMHz: 435, groundHeightM: 20 });
  const services = { solver: createInProcessSolver() };
  await renderResults({ draft: createDipoleDraft(model), services, initialTab: 'pattern' });
  // 2.15 dBi plus 6 dB of ground reflection.
  expect(screen.getByLabelText('Gain at cursor: ≤8.1 dBi')).toBeOnTheScreen();
});

test('the selected pattern view remains after Recalculate', async () => {
  const app = await renderResults({ initialTab: 'pattern' });
  await fireEvent.press(within(screen.getByLabelText('View')).getByText('Azimuth'));
  await act(() => editEnvironment(app, { frequencyMHz: 14.3 }));
  await pressControl('Recalculate');
  expect(screen.getByText(/^Outer ring/)).toBeOnTheScreen();
});

test.each(['summary', 'pattern', 'sweep', 'currents'])(
  'the %s tab offers Recalculate after every wire is deleted',
  async initialTab => {
    const { openProjectStore } = await renderResults({ initialTab });
    const geometry = { wires: [], sources: [], loads: [] };
    await act(() =>
      openProjectStore.applyEdit('Wire 1 was deleted', model => ({ ...model, geometry })),
    );
    expect(screen.getByText('Wire 1 was deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Recalculate' })).toBeOnTheScreen();
  },
);
