import { sort } from 'd3-array';
import { v5 as createDerivedUuid } from 'uuid';
import { getModelHash } from '../model/modelHash';
import type { Project } from '../model/types';
import type { BackupContents } from './backupFile';
import { isNewerProject } from './projectLifecycle';
import { getReadFailure } from './projectReadError';

/** Before Android 12, SQLite accepts at most 999 parameters in one statement. */
const BATCH_SIZE = 200;
const RESTORED_COPY_NAMESPACE = '5f0c2f0e-6d1b-4c57-9a53-0b6f1d0c7e42';

/** The number of projects in the backup that had each outcome. */
export interface RestoreReport {
  added: number;
  /** The backup's copy was newer, and replaced the stored one. */
  updated: number;
  /** The stored copy was newer, and was kept. */
  newerKept: number;
  unchanged: number;
  /** The record in the file is not a valid project. */
  corrupt: number;
  /** Storage failed. */
  failed: number;
}

interface RestoreTarget {
  loadProject(id: string): Promise<Project>;
  replaceProjects(projects: Project[]): Promise<void>;
}

type RestoreOutcome = keyof RestoreReport;

interface RestoreStep {
  outcome: RestoreOutcome;
  projectToWrite?: Project;
}

/** The id is derived from the record, so that a second restore of the same file finds this copy. */
function createRestoredCopy(project: Project): Project {
  const recordKey = [project.id, project.updatedAt, getModelHash(project)].join();
  return { ...project, id: createDerivedUuid(recordKey, RESTORED_COPY_NAMESPACE) };
}

/** A file that was edited or merged can repeat an id. The newest record keeps it. */
function assignUniqueIds(projects: Project[]): Project[] {
  const projectsById = new Map<string, Project>();
  for (let project of sort(projects, ({ updatedAt }) => -Date.parse(updatedAt))) {
    while (projectsById.has(project.id)) project = createRestoredCopy(project);
    projectsById.set(project.id, project);
  }
  return [...projectsById.values()];
}

async function planStep(project: Project, target: RestoreTarget): Promise<RestoreStep> {
  const stored = await target.loadProject(project.id).catch(getReadFailure);
  if (stored === 'readFailed') return { outcome: 'failed' };
  if (stored === 'missing') {
    return { outcome: 'added', projectToWrite: { ...project, lastResultId: null } };
  }
  // An unreadable record is never overwritten.
  if (typeof stored === 'string') return planStep(createRestoredCopy(project), target);
  if (isNewerProject(stored, project)) return { outcome: 'newerKept' };
  if (isNewerProject(project, stored)) {
    return {
      outcome: 'updated',
      projectToWrite: { ...project, lastResultId: stored.lastResultId },
    };
  }
  // Equal times with different models mean that the file was edited outside the app.
  const isUnchanged = getModelHash(project) === getModelHash(stored);
  return isUnchanged ? { outcome: 'unchanged' } : planStep(createRestoredCopy(project), target);
}

/** Writes in one transaction, and resolves to the outcome of each project. */
async function restoreBatch(projects: Project[], target: RestoreTarget): Promise<RestoreOutcome[]> {
  const steps = await Promise.all(projects.map(project => planStep(project, target)));
  try {
    await target.replaceProjects(steps.flatMap(step => step.projectToWrite ?? []));
    return steps.map(step => step.outcome);
  } catch {
    return steps.map(step => (step.projectToWrite ? 'failed' : step.outcome));
  }
}

/** Adds the projects that `target` lacks, and replaces those of which it has an older copy. */
export async function restoreProjects(
  contents: BackupContents,
  target: RestoreTarget,
): Promise<RestoreReport> {
  const corrupt = contents.corruptCount;
  const report = { added: 0, updated: 0, newerKept: 0, unchanged: 0, corrupt, failed: 0 };
  const projects = assignUniqueIds(contents.projects);
  for (let offset = 0; offset < projects.length; offset += BATCH_SIZE) {
    const outcomes = await restoreBatch(projects.slice(offset, offset + BATCH_SIZE), target);
    for (const outcome of outcomes) report[outcome] += 1;
  }
  return report;
}
