import { AUTOMATIC_SEGMENTATION, DEFAULT_ENVIRONMENT } from '../../src/services/model/defaults';
import { createStores, loadStores } from '../../src/services/stores/createStores';
import { createFakeServices } from '../fakes/fakeServices';

/** The app's stores after launch, on fake services. `stores.services` has the fakes. */
export async function launchStores(serviceOverrides = {}) {
  const stores = createStores(createFakeServices(serviceOverrides));
  await loadStores(stores);
  return stores;
}

/** New stores on the same storage, as after the OS has ended the app. */
export function restartStores(stores) {
  return launchStores({ storage: stores.services.storage });
}

/** A ProjectDraft of a centre-fed dipole for 14.2 MHz in free space. */
export function createDipoleDraft(overrides = {}) {
  const endpoints = { x1: 0, y1: -5.12, z1: 0, x2: 0, y2: 5.12, z2: 0 };
  return {
    name: '20 m dipole',
    comment: '',
    templateId: null,
    templateParams: null,
    geometry: {
      wires: [{ ...endpoints, radiusMm: 1, segments: AUTOMATIC_SEGMENTATION }],
      sources: [{ wireIndex: 0, positionPct: 50, voltage: 1, phaseDeg: 0 }],
      loads: [],
    },
    environment: DEFAULT_ENVIRONMENT,
    ...overrides,
  };
}

/** Creates and opens a dipole, and resolves to its id after the first save attempt. */
export async function addDipole({ openProjectStore }, overrides = {}) {
  await openProjectStore.createProject(createDipoleDraft(overrides));
  return openProjectStore.project.id;
}

export function editFrequency({ openProjectStore }, frequencyMHz, options) {
  openProjectStore.applyEdit(
    'The frequency was changed',
    ({ geometry, environment }) => ({ geometry, environment: { ...environment, frequencyMHz } }),
    options,
  );
}

export function getProjectNames({ projectListStore }) {
  return projectListStore.summaries.map(summary => summary.name).sort();
}

export async function loadFrequencyMHz({ projectListStore }, id) {
  return (await projectListStore.loadProject(id)).environment.frequencyMHz;
}
