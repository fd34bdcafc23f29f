import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { Project } from '../model/types';
import type { AnalysisResult } from '../solver/resultTypes';
import type { BackupContents } from '../storage/backupFile';
import {
  getLastResult,
  isReadable,
  summarizeProject,
  summarizeResult,
  type IndexEntry,
} from '../storage/projectIndex';
import { applyProjectChanges, isNewerProject } from '../storage/projectLifecycle';
import { ProjectReadError } from '../storage/projectReadError';
import type { ProjectRepository } from '../storage/ProjectRepository';
import { restoreProjects, type RestoreReport } from '../storage/restoreProjects';

export const AUTOSAVE_DELAY_MS = 500;

/**
 * The projects in memory: the open one, and every change that storage does not have yet. The other
 * stores read and write through it, so they agree, and a change stays until its write succeeds.
 */
export class WorkingCopyStore {
  openProject: Project | null = null;
  openResult: AnalysisResult | null = null;
  /** The stored index with the unsaved changes applied, as of the latest save attempt. */
  indexEntries: IndexEntry[] = [];
  hasSaveFailed = false;

  private readonly unsavedProjects = new Map<string, Project>();
  /** By project id. */
  private readonly unsavedResults = new Map<string, AnalysisResult>();
  /** Orders the operations that take several storage calls, so that none acts on an outdated read. */
  private readonly runExclusively = pLimit(1);
  private autosaveTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly repository: ProjectRepository) {
    makeObservable(this, {
      openProject: observableRef,
      openResult: observableRef,
      indexEntries: observableRef,
      hasSaveFailed: observable,
      setOpenProject: action,
      stageProject: action,
      refreshIndexEntries: action,
    });
  }

  async loadProject(id: string): Promise<Project> {
    const workingCopy = this.findWorkingCopy(id);
    if (workingCopy) return workingCopy;
    const previousIndex = this.repository.index;
    const outcome = await this.repository.readProject(id);
    if (this.repository.index !== previousIndex) this.refreshIndexEntries();
    if (outcome.status !== 'valid') throw new ProjectReadError(id, outcome.status);
    // The project can have been opened and edited during the read.
    return this.findWorkingCopy(id) ?? outcome.value;
  }

  async loadResult(projectId: string): Promise<AnalysisResult | null> {
    const workingCopy =
      this.openProject?.id === projectId ? this.openResult : this.unsavedResults.get(projectId);
    if (workingCopy) return workingCopy;
    const previousIndex = this.repository.index;
    const result = await this.repository.readResult(projectId);
    if (this.repository.index !== previousIndex) this.refreshIndexEntries();
    return result;
  }

  /** Includes every change that was requested before the call. */
  loadProjectWithResult(id: string): Promise<{ project: Project; result: AnalysisResult | null }> {
    return this.runExclusively(async () => ({
      project: await this.loadProject(id),
      result: await this.loadResult(id),
    }));
  }

  /** Stages changes to a project that need not be open. */
  changeProject(id: string, changes: Partial<Project>): Promise<void> {
    return this.runExclusively(async () => {
      this.stageProject(applyProjectChanges(await this.loadProject(id), changes));
    });
  }

  setOpenProject(project: Project | null, result: AnalysisResult | null): void {
    this.openProject = project;
    this.openResult = result;
  }

  /** Replaces the project, and its result if one is given, and schedules the autosave. */
  stageProject(project: Project, result?: AnalysisResult): void {
    this.unsavedProjects.set(project.id, project);
    if (result) this.unsavedResults.set(project.id, result);
    if (this.openProject?.id === project.id) {
      this.setOpenProject(project, result ?? this.openResult);
    }
    // Later edits do not postpone the timer, so that a long drag is saved as it goes.
    this.autosaveTimer ??= setTimeout(() => this.flushSave(), AUTOSAVE_DELAY_MS);
  }

  /** Tries to write every unsaved change. It never rejects: `hasSaveFailed` has the outcome. */
  flushSave(): Promise<void> {
    if (this.autosaveTimer !== null) clearTimeout(this.autosaveTimer);
    this.autosaveTimer = null;
    return this.runExclusively(async () => {
      if (this.unsavedProjects.size + this.unsavedResults.size === 0 && !this.hasSaveFailed) return;
      // Projects first: a result can be calculated again, so it must not take their space.
      const areProjectsSaved = await writeEach(this.unsavedProjects, project =>
        this.repository.writeProjects([project]),
      );
      const areResultsSaved =
        areProjectsSaved &&
        (await writeEach(this.unsavedResults, result => this.repository.writeResult(result)));
      runInAction(() => {
        this.hasSaveFailed = !areResultsSaved;
        this.refreshIndexEntries();
      });
    });
  }

  /** Rejects, and keeps the project, when storage cannot remove it. */
  deleteProject(id: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.repository.deleteProject(id);
      this.discardWorkingCopies([id]);
    });
  }

  restoreBackup(contents: BackupContents): Promise<RestoreReport> {
    return this.runExclusively(() =>
      restoreProjects(contents, {
        loadProject: id => this.loadProject(id),
        replaceProjects: projects => this.replaceProjects(projects),
      }),
    );
  }

  refreshIndexEntries(): void {
    const index = new Map(this.repository.index);
    for (const [id, project] of this.unsavedProjects) {
      index.set(id, summarizeProject(project, getLastResult(index.get(id))));
    }
    for (const [id, result] of this.unsavedResults) {
      const entry = index.get(id);
      if (isReadable(entry)) index.set(id, { ...entry, lastResult: summarizeResult(result) });
    }
    this.indexEntries = [...index.values()];
  }

  private findWorkingCopy(id: string): Project | undefined {
    return this.openProject?.id === id ? this.openProject : this.unsavedProjects.get(id);
  }

  /** A working copy that was edited during the write stays, and the next save writes it. */
  private async replaceProjects(projects: Project[]): Promise<void> {
    await this.repository.writeProjects(projects);
    const replacedProjects = projects.filter(project => {
      const workingCopy = this.findWorkingCopy(project.id);
      return workingCopy === undefined || !isNewerProject(workingCopy, project);
    });
    this.discardWorkingCopies(replacedProjects.map(project => project.id));
  }

  private discardWorkingCopies(ids: string[]): void {
    for (const id of ids) {
      this.unsavedProjects.delete(id);
      this.unsavedResults.delete(id);
      if (this.openProject?.id === id) this.setOpenProject(null, null);
    }
    this.refreshIndexEntries();
  }
}

/** Removes each value that was written, and resolves to whether every write succeeded. */
async function writeEach<Value>(
  unsavedValues: Map<string, Value>,
  writeValue: (value: Value) => Promise<void>,
): Promise<boolean> {
  let areAllWritten = true;
  for (const [id, value] of unsavedValues) {
    try {
      await writeValue(value);
      // A value that was staged during the write is still unsaved.
      if (unsavedValues.get(id) === value) unsavedValues.delete(id);
    } catch {
      areAllWritten = false;
    }
  }
  return areAllWritten;
}
