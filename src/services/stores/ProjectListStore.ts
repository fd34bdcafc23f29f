import { action, computed, makeObservable, observable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { OutputFile, PickedFile } from '../appServices';
import type { Project } from '../model/types';
import type { AnalysisResult } from '../solver/resultTypes';
import { createBackupFile, readBackupFile } from '../storage/backupFile';
import { isReadable, type IndexEntry, type ProjectSummary } from '../storage/projectIndex';
import { createProjectFromDraft, createUniqueName } from '../storage/projectLifecycle';
import { ProjectReadError } from '../storage/projectReadError';
import type { ProjectRepository } from '../storage/ProjectRepository';
import type { RestoreReport } from '../storage/restoreProjects';
import type { WorkingCopyStore } from './WorkingCopyStore';

type LoadStatus = 'loading' | 'loaded' | 'failed';

export interface Backup {
  file: OutputFile;
  projectCount: number;
  omittedCount: number;
}

/** A method that needs a project rejects with ProjectReadError when it cannot be read. */
export class ProjectListStore {
  loadStatus: LoadStatus = 'loading';

  constructor(
    private readonly repository: ProjectRepository,
    private readonly workingCopies: WorkingCopyStore,
  ) {
    makeObservable<this, 'setLoadStatus'>(this, {
      loadStatus: observable,
      projectCount: computed,
      summaries: computed,
      setLoadStatus: action,
    });
  }

  /** Every project, the unreadable ones included, with the latest addition last. */
  get entries(): IndexEntry[] {
    return this.workingCopies.indexEntries;
  }

  get projectCount(): number {
    return this.entries.length;
  }

  get summaries(): ProjectSummary[] {
    return this.entries.filter(isReadable);
  }

  async loadIndex(): Promise<void> {
    this.setLoadStatus('loading');
    try {
      await this.repository.loadIndex();
      this.workingCopies.refreshIndexEntries();
      this.setLoadStatus('loaded');
    } catch {
      this.setLoadStatus('failed');
    }
  }

  loadProject(id: string): Promise<Project> {
    return this.workingCopies.loadProject(id);
  }

  loadResult(projectId: string): Promise<AnalysisResult | null> {
    return this.workingCopies.loadResult(projectId);
  }

  /** The stored text, whether or not it is a valid record. */
  async loadRawProject(id: string): Promise<string> {
    const text = await this.repository.readRawProject(id);
    if (text === null) throw new ProjectReadError(id, 'missing');
    return text;
  }

  getUniqueName(name: string, suffix = ''): string {
    const existingNames = this.summaries.map(summary => summary.name);
    return createUniqueName(name, suffix, existingNames);
  }

  async renameProject(id: string, name: string): Promise<void> {
    await this.workingCopies.changeProject(id, { name });
    await this.workingCopies.flushSave();
  }

  /** Copies the model and its result. The measurement and the ticked cuts stay with the original. */
  async duplicateProject(id: string): Promise<void> {
    const { project, result } = await this.workingCopies.loadProjectWithResult(id);
    const name = this.getUniqueName(project.name, ' copy');
    const copy = createProjectFromDraft({ ...project, name });
    const resultCopy = result ? { ...result, id: createUuid(), projectId: copy.id } : undefined;
    this.workingCopies.stageProject({ ...copy, lastResultId: resultCopy?.id ?? null }, resultCopy);
    await this.workingCopies.flushSave();
  }

  async deleteProject(id: string): Promise<void> {
    await this.workingCopies.deleteProject(id);
    // The freed space can let a failed save succeed.
    await this.workingCopies.flushSave();
  }

  /** The file includes unsaved changes. It omits the projects that cannot be read. */
  async createBackup(): Promise<Backup> {
    await this.repository.loadIndex();
    this.workingCopies.refreshIndexEntries();
    const outcomes = await Promise.allSettled(this.entries.map(({ id }) => this.loadProject(id)));
    const projects = outcomes.flatMap(outcome =>
      outcome.status === 'fulfilled' ? [outcome.value] : [],
    );
    return {
      file: createBackupFile(projects),
      projectCount: projects.length,
      omittedCount: outcomes.length - projects.length,
    };
  }

  /** Rejects with BackupFileError, and changes nothing, when `file` is not a usable backup. */
  async restoreBackup(file: PickedFile): Promise<RestoreReport> {
    const contents = await readBackupFile(file);
    if (this.loadStatus === 'failed') await this.loadIndex();
    return this.workingCopies.restoreBackup(contents);
  }

  private setLoadStatus(loadStatus: LoadStatus): void {
    this.loadStatus = loadStatus;
  }
}
