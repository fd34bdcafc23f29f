import { range } from 'd3-array';
import { createEndpoints } from '../../src/services/model/wireGeometry';
import { createProjectFromDraft } from '../../src/services/storage/projectLifecycle';
import { ProjectRepository } from '../../src/services/storage/ProjectRepository';
import { serializeRecord } from '../../src/services/storage/records';
import { createResultRecord } from '../../src/services/storage/resultRecord';
import { MemoryStorage } from '../fakes/memoryStorage';
import { addDipole, createDipoleDraft, launchStores, restartStores } from '../support/testStores';
import { replaceNumbers } from './replaceNumbers';

const MEGABYTE = 1_000_000;
/** No double has longer JSON text. */
const LONGEST_NUMBER = -0.0000012345678901234567;

/** One segment per wire, with coordinates at full precision. */
function createHelixGeometry(wireCount) {
  const getPoint = index => ({ x: Math.cos(index), y: Math.sin(index), z: index / 300 });
  const wires = range(wireCount).map(index => ({
    ...createEndpoints(getPoint(index), getPoint(index + 1)),
    radiusMm: 1,
    segments: 1,
  }));
  return { ...createDipoleDraft().geometry, wires };
}

beforeEach(() => jest.useFakeTimers());

test('30 solved projects of 2000 segments open after a restart, with values limited to 2 MB', async () => {
  const stores = await launchStores();
  stores.services.storage.maxValueBytes = 2 * MEGABYTE;
  const geometry = createHelixGeometry(2000);
  const ids = [];
  while (ids.length < 30) {
    ids.push(await addDipole(stores, { geometry }));
    await stores.calculationStore.runAnalysis();
  }

  const { openProjectStore } = await restartStores(stores);
  for (const id of ids) {
    await openProjectStore.openProject(id);
    expect(openProjectStore.project.geometry.wires).toHaveLength(2000);
    expect(openProjectStore.result.currents).toHaveLength(2000);
  }
});

test('a result of 2000 segments, 2000 sources and 201 sweep points is under 1 MB', async () => {
  const stores = await launchStores();
  const geometry = createHelixGeometry(2000);
  const sources = range(2000).map(wireIndex => ({ ...geometry.sources[0], wireIndex }));
  await addDipole(stores, { geometry: { ...geometry, sources } });
  await stores.calculationStore.runSweep(range(1, 202));
  const { result } = stores.openProjectStore;
  const { sphere, azimuthComponents, elevationComponents } = result;
  const largestResult = {
    ...replaceNumbers(result, LONGEST_NUMBER),
    ...replaceNumbers({ sphere, azimuthComponents, elevationComponents }, -100 / 3),
  };
  expect(serializeRecord(createResultRecord(largestResult)).length).toBeLessThan(MEGABYTE);
});

test('the index of 1,000 projects with the longest names and sketches is under 1 MB', async () => {
  const stores = await launchStores();
  await addDipole(stores, { name: '八'.repeat(60), templateId: 'a'.repeat(24) });
  await stores.calculationStore.runAnalysis();
  const [summary] = stores.projectListStore.summaries;
  const largestSummary = { ...replaceNumbers(summary, 1000 / 7), sketch: 'a'.repeat(500) };
  const indexRecord = serializeRecord({ projects: Array(1000).fill(largestSummary) });
  expect(Buffer.byteLength(indexRecord)).toBeLessThan(MEGABYTE);
});

test('launch with 1,000 projects reads only the index and the settings', async () => {
  const storage = new MemoryStorage();
  const projects = range(1000).map(() => createProjectFromDraft(createDipoleDraft()));
  await new ProjectRepository(storage).writeProjects(projects);
  storage.readKeys = [];

  const { projectListStore } = await launchStores({ storage });
  expect(projectListStore.summaries).toHaveLength(1000);
  expect(storage.readKeys.sort()).toEqual(['project-index', 'settings']);
});
