import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importMaa } from '../../src/services/formats/maa/importMaa';
import { getModelHash } from '../../src/services/model/modelHash';
import { TEMPLATES } from '../../src/services/templates/templateRegistry';
import { createInProcessSolver } from '../fakes/inProcessSolver';
import { createFormModel } from '../support/templateModels';
import { addDipole, launchStores, restartStores } from '../support/testStores';
import { COMPLETE_PROJECT } from './completeProject';
import { replaceNumbers } from './replaceNumbers';

const REFERENCE_DIRECTORY = join(__dirname, '../fixtures/reference');

/** A field that the schemas omit would change the hash, and make every saved result stale. */
async function expectModelToSurviveRestart(model) {
  const stores = await launchStores();
  const id = await addDipole(stores, model);
  const { projectListStore } = await restartStores(stores);
  expect(getModelHash(await projectListStore.loadProject(id))).toBe(getModelHash(model));
}

test.each(TEMPLATES.map(template => template.id))('the template %s survives a restart', id =>
  expectModelToSurviveRestart(createFormModel(id, {})),
);

test.each(readdirSync(REFERENCE_DIRECTORY).filter(fileName => fileName.endsWith('.maa')))(
  'the imported %s survives a restart',
  fileName => {
    const bytes = readFileSync(join(REFERENCE_DIRECTORY, fileName));
    return expectModelToSurviveRestart(importMaa(bytes, fileName).draft);
  },
);

test.each([NaN, Infinity, 0, -1.5, 1e308])(
  'a model whose numbers are all %p survives a restart',
  number => expectModelToSurviveRestart(replaceNumbers(COMPLETE_PROJECT, number)),
);

test('a result of the real solver survives a restart', async () => {
  const stores = await launchStores({ solver: createInProcessSolver() });
  const id = await addDipole(stores);
  await stores.calculationStore.runSweep([14, 14.4]);
  const { sphere, azimuthComponents, elevationComponents, ...exactFields } = JSON.parse(
    JSON.stringify(stores.openProjectStore.result),
  );
  const result = await (await restartStores(stores)).projectListStore.loadResult(id);
  expect(result).toMatchObject(exactFields);
  expect(result.sphere.total[0]).toBeCloseTo(sphere.total[0], 3);
});
