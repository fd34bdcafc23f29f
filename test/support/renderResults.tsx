import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { createDipoleDraft, launchStores } from './testStores';

/** Renders Analysis Results for `draft`, which is calculated first unless isCalculated is false. */
export async function renderResults({
  draft = createDipoleDraft(),
  services,
  initialTab,
  isCalculated = true,
} = {}) {
  const stores = await launchStores(services);
  await stores.openProjectStore.createProject(draft);
  if (isCalculated) await stores.calculationStore.runAnalysis();
  return renderApp({ stores, route: 'AnalysisResults', params: { initialTab } });
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
}

/** Saves at once, so that no autosave timer outlives the test. */
export async function editEnvironment({ openProjectStore }, changes) {
  openProjectStore.applyEdit('The environment was edited', ({ geometry, environment }) => ({
    geometry,
    environment: { ...environment, ...changes },
  }));
  await openProjectStore.flushSave();
}
