import { getModelHash } from '../../src/services/model/modelHash';
import { createProjectFromDraft } from '../../src/services/storage/projectLifecycle';
import { ProjectRepository } from '../../src/services/storage/ProjectRepository';
import { createFakeAnalysis } from '../fakes/fakeAnalysis';
import { MemoryStorage } from '../fakes/memoryStorage';

const MS_PER_HOUR = 3_600_000;

/** The stored items of `samples`: drafts with an optional `ageHours`, `swr` and `isStale`. */
export async function createStoredItems(samples) {
  const storage = new MemoryStorage();
  const repository = new ProjectRepository(storage);
  const projects = samples.map(({ ageHours = 0, ...draft }) => ({
    ...createProjectFromDraft(draft),
    updatedAt: new Date(Date.now() - ageHours * MS_PER_HOUR).toISOString(),
  }));
  await repository.writeProjects(projects);
  for (const [index, project] of projects.entries()) {
    const { swr, isStale } = samples[index];
    if (swr === undefined) continue;
    await repository.writeResult({
      ...createFakeAnalysis(project),
      swr,
      id: `result-${index}`,
      projectId: project.id,
      computedAt: project.updatedAt,
      modelHash: isStale ? 'other' : getModelHash(project),
      sweep: [],
    });
  }
  return { projects, items: Object.fromEntries(storage.items) };
}
