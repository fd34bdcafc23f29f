import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { createInProcessSolver } from '../../../../test/fakes/inProcessSolver';
import { importSections } from '../../../../test/support/maaFiles';
import {
  editEnvironment,
  pressControl,
  renderResults,
} from '../../../../test/support/renderResults';
import { createFormModel } from '../../../../test/support/templateModels';
import { createDipoleDraft } from '../../../../test/support/testStores';
import { importMaa } from '../../../services/formats/maa/importMaa';
import { DEFAULT_ENVIRONMENT } from '../../../services/model/defaults';
import { findFeedAdvice } from '../../../services/templates/templateModel';

function importReferenceModel(fileName) {
  return importMaa(readFileSync(`test/fixtures/reference/${fileName}`), fileName).draft;
}

function renderSolvedResults(draft) {
  return renderResults({ draft, services: { solver: createInProcessSolver() } });
}

function readFigure(label) {
  const accessibleName = screen.getByLabelText(new RegExp(`^${label}: `)).props.accessibilityLabel;
  return accessibleName.split(': ')[1];
}

test('tapping a figure explains it', async () => {
  await renderResults();
  await pressControl('Front/back: 0.0 dB');
  expect(screen.getByText(/How much weaker the signal is straight behind/)).toBeOnTheScreen();
});

test('the gain follows the dBd setting', async () => {
  const { settingsStore } = await renderResults();
  await act(() => settingsStore.updateSettings({ gainUnit: 'dBd' }));
  expect(readFigure('Gain')).toBe('0.0\u00a0dBd');
});

test('Open in Matching passes the impedance and frequency', async () => {
  const { navigation } = await renderResults();
  await pressControl('Open in Matching');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tools',
    params: { load: { frequencyMHz: 14.2, zR: 72, zX: 0 } },
  });
});

test('a second source has its own row', async () => {
  await renderResults({ draft: importReferenceModel('phased-dipoles.maa') });
  expect(screen.getByText('Source 2 · SWR 1.44')).toBeOnTheScreen();
});

describe('a first source of negative resistance', () => {
  const draft = importSections({
    wires: ['0, -5.1, 0, 0, 5.1, 0, 0.001, 10', '1.5, -5.1, 0, 1.5, 5.1, 0, 0.001, 10'],
    sources: ['w1c, 0, 1', 'w2c, -90, 1'],
  });

  test('is explained', async () => {
    await renderSolvedResults(draft);
    expect(screen.getByText('Source 1 absorbs power')).toBeOnTheScreen();
  });

  test('is not offered Resonate', async () => {
    await renderSolvedResults(draft);
    expect(screen.queryByText('Resonate')).toBeNull();
  });
});

test('an efficiency far below 1% keeps two digits', async () => {
  const { geometry } = createFormModel('half-wave-dipole', { frequencyMHz: 14.2 });
  const environment = { ...DEFAULT_ENVIRONMENT, frequencyMHz: 0.01 };
  await renderSolvedResults(createDipoleDraft({ geometry, environment }));
  expect(readFigure('Efficiency')).toMatch(/^0\.1\d%$/);
});

test('a template project shows its feed advice', async () => {
  const model = createFormModel('folded-dipole', {});
  await renderResults({ draft: createDipoleDraft(model) });
  expect(screen.getByText(findFeedAdvice(model))).toBeOnTheScreen();
});

test('the results of a Cantenna are labelled approximate', async () => {
  await renderResults({ draft: createDipoleDraft({ templateId: 'cantenna' }) });
  expect(screen.getByText('Approximate results')).toBeOnTheScreen();
});

test('a grounded vertical says that its currents assume perfect ground', async () => {
  await renderSolvedResults(createDipoleDraft(createFormModel('ground-mounted-vertical', {})));
  expect(screen.getByText(/assume perfect ground/)).toBeOnTheScreen();
});

describe('Compare with MMANA', () => {
  test('is offered only for an imported model', async () => {
    await renderResults();
    expect(screen.queryByText('Compare with MMANA')).toBeNull();
  });

  test('runs the pointMatching method', async () => {
    const { services } = await renderResults({ draft: importReferenceModel('dipole-20m.maa') });
    await pressControl('Compare with MMANA');
    const methods = services.solver.jobs.map(job => job.input.environment.solverMethod);
    expect(methods).toEqual(['galerkin', 'pointMatching']);
  });

  test('reports a failure', async () => {
    const { services } = await renderResults({ draft: importReferenceModel('dipole-20m.maa') });
    services.solver.behavior = 'failing';
    await pressControl('Compare with MMANA');
    expect(await screen.findByText('Could not calculate')).toBeOnTheScreen();
  });
});

describe('a 40 m dipole 1.5 m over soil', () => {
  const model = createFormModel('half-wave-dipole', { frequencyMHz: 7.1 });
  const environment = {
    ...DEFAULT_ENVIRONMENT,
    frequencyMHz: 7.1,
    groundType: 'real',
    groundHeightM: 1.5,
  };
  const draft = createDipoleDraft({ geometry: model.geometry, environment });

  test('has an efficiency far below 100%', async () => {
    await renderSolvedResults(draft);
    expect(parseFloat(readFigure('Efficiency'))).toBeLessThan(25);
  });

  test('has another efficiency over poor soil than over average soil', async () => {
    const app = await renderSolvedResults(draft);
    const averageSoilPct = parseFloat(readFigure('Efficiency'));
    await act(() => editEnvironment(app, { groundConductivity: 0.002 }));
    await pressControl('Recalculate');
    expect(parseFloat(readFigure('Efficiency'))).not.toBe(averageSoilPct);
  });
});
