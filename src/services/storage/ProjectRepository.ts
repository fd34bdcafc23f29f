import { dequal } from 'dequal';
import pLimit from 'p-limit';
import type { KeyValueStorage } from '../appServices';
import type { Project } from '../model/types';
import type { AnalysisResult } from '../solver/resultTypes';
import { createChunkedStorage } from './chunkedStorage';
import {
  createIndex,
  getLastResult,
  indexRecordSchema,
  isReadable,
  summarizeProject,
  summarizeResult,
  type IndexEntry,
  type ProjectIndex,
} from './projectIndex';
import { createProjectRecord, projectRecordSchema } from './projectRecord';
import { readRecord, serializeRecord, type ReadOutcome } from './records';
import { createResultRecord, resultRecordSchema } from './resultRecord';
import { getProjectIds, getProjectKey, getResultKey, INDEX_KEY } from './storageKeys';

/**
 * Projects, their results and the index in storage. Operations run one at a time, because
 * AsyncStorage does not order overlapping calls. A rejected write has changed nothing.
 */
export class ProjectRepository {
  /** Describes the records in storage. Empty until it has loaded. */
  index: ProjectIndex = new Map();
  private isIndexLoaded = false;
  private readonly runExclusively = pLimit(1);
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = createChunkedStorage(storage);
  }

  loadIndex(): Promise<void> {
    return this.enqueueOperation(async () => {});
  }

  /** Also corrects the project's index entry, so that a failure shows in the list. */
  readProject(id: string): Promise<ReadOutcome<Project>> {
    return this.enqueueOperation(async () => {
      const outcome = await this.readProjectRecord(id);
      const entry = this.index.get(id);
      // A failed read is no evidence against the entry.
      if (!entry || outcome.status === 'readFailed') return outcome;
      if (outcome.status !== 'valid') {
        await this.correctEntry({ id, name: entry.name, failure: outcome.status });
      } else if (!isReadable(entry) || entry.updatedAt !== outcome.value.updatedAt) {
        await this.correctEntry(summarizeProject(outcome.value, getLastResult(entry)));
      }
      return outcome;
    });
  }

  /** Resolves to null when the result is missing or unreadable: it can be calculated again. */
  readResult(projectId: string): Promise<AnalysisResult | null> {
    return this.enqueueOperation(async () => {
      const outcome = await readRecord(this.storage, getResultKey(projectId), resultRecordSchema);
      const result = outcome.status === 'valid' ? outcome.value : null;
      const entry = this.index.get(projectId);
      if (isReadable(entry) && outcome.status !== 'readFailed') {
        await this.correctEntry({ ...entry, lastResult: summarizeResult(result) });
      }
      return result;
    });
  }

  readRawProject(id: string): Promise<string | null> {
    return this.enqueueOperation(() => this.storage.getItem(getProjectKey(id)));
  }

  /** Writes the projects and the index in one transaction. */
  writeProjects(projects: Project[]): Promise<void> {
    return this.enqueueOperation(() => {
      const records = projects.map(project => [
        getProjectKey(project.id),
        serializeRecord(createProjectRecord(project)),
      ]);
      const entries = projects.map(project =>
        summarizeProject(project, getLastResult(this.index.get(project.id))),
      );
      return this.writeWithIndex(Object.fromEntries(records), entries);
    });
  }

  /** Writes the result and the index in one transaction. Drops the result of a deleted project. */
  writeResult(result: AnalysisResult): Promise<void> {
    return this.enqueueOperation(async () => {
      const entry = this.index.get(result.projectId);
      if (!isReadable(entry)) return;
      await this.writeWithIndex(
        { [getResultKey(result.projectId)]: serializeRecord(createResultRecord(result)) },
        [{ ...entry, lastResult: summarizeResult(result) }],
      );
    });
  }

  /**
   * Removes the index together with the records. That one step needs no free space, and leaves
   * no state in which the index and the records disagree.
   */
  deleteProject(id: string): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.storage.removeMany([INDEX_KEY, getProjectKey(id), getResultKey(id)]);
      await this.replaceIndex([...this.index.values()].filter(entry => entry.id !== id));
    });
  }

  /** Every operation needs the whole index, so each first retries a load that has failed. */
  private enqueueOperation<Value>(runOperation: () => Promise<Value>): Promise<Value> {
    return this.runExclusively(async () => {
      if (!this.isIndexLoaded) await this.readOrRebuildIndex();
      this.isIndexLoaded = true;
      return runOperation();
    });
  }

  private async readOrRebuildIndex(): Promise<void> {
    const outcome = await readRecord(this.storage, INDEX_KEY, indexRecordSchema);
    if (outcome.status !== 'valid') {
      const entries: IndexEntry[] = [];
      for (const id of getProjectIds(await this.storage.getAllKeys())) {
        entries.push(await this.rebuildEntry(id));
      }
      return this.replaceIndex(entries);
    }
    this.index = createIndex(outcome.value.projects);
    // The storage can have recovered, or the app been updated, since an entry was found unreadable.
    for (const { id, name } of outcome.value.projects.filter(entry => !isReadable(entry))) {
      await this.correctEntry(await this.rebuildEntry(id, name));
    }
  }

  private async rebuildEntry(id: string, knownName: string | null = null): Promise<IndexEntry> {
    const project = await this.readProjectRecord(id);
    if (project.status !== 'valid') return { id, name: knownName, failure: project.status };
    const result = await readRecord(this.storage, getResultKey(id), resultRecordSchema);
    return summarizeProject(project.value, result.status === 'valid' ? result.value : null);
  }

  private async readProjectRecord(id: string): Promise<ReadOutcome<Project>> {
    const outcome = await readRecord(this.storage, getProjectKey(id), projectRecordSchema);
    return outcome.status === 'valid' && outcome.value.id !== id ? { status: 'corrupt' } : outcome;
  }

  private async correctEntry(entry: IndexEntry): Promise<void> {
    if (dequal(entry, this.index.get(entry.id))) return;
    await this.replaceIndex([...this.index.values(), entry]);
  }

  /** For entries that already describe storage. The index is a cache, so its write may fail. */
  private async replaceIndex(entries: IndexEntry[]): Promise<void> {
    this.index = createIndex(entries);
    await this.writeWithIndex({}, []).catch(() => {});
  }

  private async writeWithIndex(
    records: Record<string, string>,
    changedEntries: IndexEntry[],
  ): Promise<void> {
    const index = createIndex([...this.index.values(), ...changedEntries]);
    const indexRecord = serializeRecord({ projects: [...index.values()] });
    await this.storage.setMany({ ...records, [INDEX_KEY]: indexRecord });
    this.index = index;
  }
}
