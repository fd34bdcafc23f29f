// A model-based test: random user actions overlap on storage whose calls are slow and can fail.
import fc from 'fast-check';
import { createBackupFile } from '../../src/services/storage/backupFile';
import { createPickedFile } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';
import { createStoredItems } from '../support/sampleProjects';
import { createDipoleDraft, editFrequency, launchStores } from '../support/testStores';

const BACKUP_FREQUENCY_MHZ = 50;

let storedProjects, storedItems;

beforeAll(async () => {
  jest.useFakeTimers();
  const drafts = ['First', 'Second'].map(name => createDipoleDraft({ name, ageHours: 1 }));
  ({ projects: storedProjects, items: storedItems } = await createStoredItems(drafts));
});

/** Newer than the stored project, and older than any change that the test makes. */
function createBackup(project) {
  const updatedAt = new Date(Date.parse(project.updatedAt) + 1000).toISOString();
  const environment = { ...project.environment, frequencyMHz: BACKUP_FREQUENCY_MHZ };
  const { fileName, bytes } = createBackupFile([{ ...project, updatedAt, environment }]);
  return createPickedFile(fileName, bytes);
}

/** Each call takes its delay and outcome from `calls`, and is immediate once that is empty. */
function createUnreliableStorage(storage, calls) {
  const wrapMethod = methodName => async argument => {
    const { delayMs, isFailure } = calls.shift() ?? {};
    if (delayMs) await new Promise(resolve => setTimeout(resolve, delayMs));
    if (isFailure) throw new Error(`Injected failure: methodName=${methodName}`);
    return storage[methodName](argument);
  };
  const methodNames = ['getItem', 'getAllKeys', 'setMany', 'removeMany'];
  return Object.fromEntries(methodNames.map(methodName => [methodName, wrapMethod(methodName)]));
}

/** `run` rejects when the action fails. `predict` maps a project's state, where null is deleted. */
const ACTIONS = {
  open: { run: ({ openProjectStore }, { id }) => openProjectStore.openProject(id) },
  calculate: { isInEditor: true, run: ({ calculationStore }) => calculationStore.runAnalysis() },
  edit: {
    isInEditor: true,
    run: async (stores, _, stepNumber) => editFrequency(stores, stepNumber),
    predict: (state, _, stepNumber) =>
      state && { ...state, frequencyMHz: stepNumber, isChanged: true },
  },
  rename: {
    run: ({ projectListStore }, { id }, stepNumber) =>
      projectListStore.renameProject(id, `Name ${stepNumber}`),
    predict: (state, _, stepNumber) =>
      state && { ...state, name: `Name ${stepNumber}`, isChanged: true },
  },
  delete: {
    run: ({ projectListStore }, { id }) => projectListStore.deleteProject(id),
    predict: () => null,
  },
  restore: {
    async run({ projectListStore }, project) {
      const report = await projectListStore.restoreBackup(createBackup(project));
      if (report.failed > 0) throw new Error(`The restore failed: id=${project.id}`);
    },
    predict: (state, { name }) =>
      state?.isChanged ? state : { name, frequencyMHz: BACKUP_FREQUENCY_MHZ },
  },
};

/** Starts each action without waiting for earlier ones, and returns those that succeeded. */
async function runSteps(stores, steps) {
  const startedSteps = [];
  for (const [index, { actionName, projectIndex, delayMs }] of steps.entries()) {
    const action = ACTIONS[actionName];
    const project = action.isInEditor
      ? stores.openProjectStore.project
      : storedProjects[projectIndex];
    const isBeingDeleted = startedSteps.some(
      step => step.action === ACTIONS.delete && step.project.id === project?.id && !step.status,
    );
    if (action.isInEditor && (project === null || isBeingDeleted)) continue;
    const step = { action, project, stepNumber: index + 1 };
    startedSteps.push(step);
    action.run(stores, project, step.stepNumber).then(
      () => (step.status = 'succeeded'),
      () => (step.status = 'failed'),
    );
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  await jest.runAllTimersAsync();
  return startedSteps.filter(step => step.status === 'succeeded');
}

function predictProjects(succeededSteps) {
  return storedProjects.flatMap(project => {
    let state = { name: project.name, frequencyMHz: project.environment.frequencyMHz };
    for (const {
      action,
      project: { id },
      stepNumber,
    } of succeededSteps) {
      if (id === project.id && action.predict) state = action.predict(state, project, stepNumber);
    }
    return state ? { id: project.id, name: state.name, frequencyMHz: state.frequencyMHz } : [];
  });
}

async function listProjectsAfterRestart(items) {
  const { projectListStore } = await launchStores({ storage: new MemoryStorage(items) });
  return projectListStore.entries.map(({ id, name, frequencyMHz }) => ({ id, name, frequencyMHz }));
}

const stepArbitrary = fc.record({
  actionName: fc.constantFrom('open', 'edit', ...Object.keys(ACTIONS)),
  projectIndex: fc.constantFrom(0, 0, 1),
  delayMs: fc.constantFrom(0, 30, 200, 700),
});
const callArbitrary = fc.record({
  delayMs: fc.constantFrom(0, 20, 150, 400),
  isFailure: fc.constantFrom(false, false, false, false, true),
});

function createExample(delayMsByActionName, callDelaysMs) {
  const steps = Object.entries(delayMsByActionName).map(([actionName, delayMs]) => ({
    actionName,
    projectIndex: 0,
    delayMs,
  }));
  return [steps, callDelaysMs.map(delayMs => ({ delayMs, isFailure: false }))];
}

/** Rare in random runs: an edit during the read of a rename, and during the write of a restore. */
const EXAMPLES = [
  createExample({ open: 0, rename: 200, edit: 0 }, [20, 0, 400]),
  createExample({ open: 0, restore: 200, edit: 0 }, [0, 0, 400]),
];

test('storage ends with exactly the changes that succeeded, in the order they were made', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 14, size: 'max' }),
    fc.array(callArbitrary, { maxLength: 40, size: 'max' }),
    async (steps, calls) => {
      const storage = new MemoryStorage(storedItems);
      const remainingCalls = [];
      const stores = await launchStores({
        storage: createUnreliableStorage(storage, remainingCalls),
      });
      remainingCalls.push(...calls);

      const expectedProjects = new Set(predictProjects(await runSteps(stores, steps)));
      remainingCalls.length = 0;
      if (stores.openProjectStore.hasSaveFailed) await stores.openProjectStore.flushSave();

      const items = Object.fromEntries(storage.items);
      const itemsWithoutIndex = { ...items, 'project-index': '' };
      expect(new Set(await listProjectsAfterRestart(items))).toEqual(expectedProjects);
      expect(new Set(await listProjectsAfterRestart(itemsWithoutIndex))).toEqual(expectedProjects);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200, examples: EXAMPLES });
}, 120_000);
