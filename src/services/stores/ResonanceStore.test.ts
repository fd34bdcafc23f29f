import { createInProcessSolver } from '../../../test/fakes/inProcessSolver';
import { createDipoleDraft, launchStores } from '../../../test/support/testStores';
import { changeEnvironment } from '../../../test/support/tuningModels';

/** Resonates a 14.2 MHz dipole at frequencyMHz. */
async function resonateDipole(frequencyMHz) {
  const stores = await launchStores({ solver: createInProcessSolver() });
  await stores.openProjectStore.createProject(
    changeEnvironment(createDipoleDraft(), { frequencyMHz }),
  );
  await stores.resonanceStore.resonateProject();
  return stores;
}

test('the project is recalculated to the reported SWR', async () => {
  const { openProjectStore, resonanceStore } = await resonateDipole(15);
  expect(openProjectStore.result.swr).toBe(resonanceStore.appliedOutput.impedance.swr);
});

test('one undo restores the geometry', async () => {
  const { openProjectStore, resonanceStore } = await resonateDipole(15);
  await resonanceStore.undoResonance();
  expect(openProjectStore.project.geometry).toEqual(createDipoleDraft().geometry);
});

test('a later edit ends the report, so that its Undo cannot undo that edit', async () => {
  const { openProjectStore, resonanceStore } = await resonateDipole(15);
  openProjectStore.applyEdit('Edit', project => changeEnvironment(project, { frequencyMHz: 16 }));
  await openProjectStore.flushSave();
  expect(resonanceStore.appliedOutput).toBeNull();
});

test('a resonance that is out of reach changes nothing', async () => {
  const { openProjectStore } = await resonateDipole(5);
  expect(openProjectStore.canUndo).toBe(false);
});
