import { v5 as createDerivedUuid } from 'uuid';
import type { Project } from '../model/types';
import type { BackupContents } from './backupFile';
import { ProjectReadError } from './projectReadError';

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

interface RestoreStep {
  outcome: keyof RestoreReport;
  projectToWrite?: Project;
}

function compareWithStored(project: Project, storedProject: Project): RestoreStep {
  const ageDifferenceMs = Date.parse(project.updatedAt) - Date.parse(storedProject.updatedAt);
  if (ageDifferenceMs === 0) return { outcome: 'unchanged' };
  if (ageDifferenceMs < 0) return { outcome: 'newerKept' };
  const { lastResultId } = storedProject;
  return { outcome: 'updated', projectToWrite: { ...project, lastResultId } };
}

async function planStep(project: Project, target: RestoreTarget): Promise<RestoreStep> {
  try {
    return compareWithStored(project, await target.loadProject(project.id));
  } catch (error) {
    const failure = error instanceof ProjectReadError ? error.failure : 'readFailed';
    if (failure === 'readFailed') return { outcome: 'failed' };
    if (failure === 'missing') {
      return { outcome: 'added', projectToWrite: { ...project, lastResultId: null } };
    }
    // An unreadable record is never overwritten. The id of the copy is derived, so that a second
    // restore finds that copy.
    const id = createDerivedUuid(project.id, RESTORED_COPY_NAMESPACE);
    return planStep({ ...project, id }, target);
  }
}

/** Adds the projects that `target` lacks, and replaces those of which it has an older copy. */
export async function restoreProjects(
  { projects, corruptCount }: BackupContents,
  target: RestoreTarget,
): Promise<RestoreReport> {
  const report = {
    added: 0,
    updated: 0,
    newerKept: 0,
    unchanged: 0,
    corrupt: corruptCount,
    failed: 0,
  };
  for (let offset = 0; offset < projects.length; offset += BATCH_SIZE) {
    const batch = projects.slice(offset, offset + BATCH_SIZE);
    const steps = await Promise.all(batch.map(project => planStep(project, target)));
    const isWritten = await target
      .replaceProjects(steps.flatMap(step => step.projectToWrite ?? []))
      .then(
        () => true,
        () => false,
      );
    for (const { outcome, projectToWrite } of steps) {
      report[projectToWrite && !isWritten ? 'failed' : outcome] += 1;
    }
  }
  return report;
}
