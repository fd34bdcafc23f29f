import { dequal } from 'dequal';
import { action, actionBound, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { getModelHash } from '../model/modelHash';
import type { ModelValidation } from '../model/modelIssue';
import type { Model, ParametricModel, Project, ProjectDraft } from '../model/types';
import type { AnalysisResult } from '../solver/resultTypes';
import { validateModel } from '../solver/validation/validateModel';
import {
  applyProjectChanges,
  createProjectFromDraft,
  pickParametricModel,
} from '../storage/projectLifecycle';
import type { WorkingCopyStore } from './WorkingCopyStore';

const MAX_UNDO_STEP_COUNT = 200;

/** The model on the other side of an edit: before it on the undo stack, after it on the redo stack. */
interface HistoryStep {
  description: string;
  model: ParametricModel;
}

type ProjectDetails = Pick<Project, 'name' | 'comment' | 'measurement' | 'completedCutIds'>;

/** The project that the editor and the screens after it show. */
export class OpenProjectStore {
  private undoSteps: HistoryStep[] = [];
  private redoSteps: HistoryStep[] = [];
  private lastEdit: { description: string; mergeKey?: string } | null = null;
  /** A slow read must not replace a project that was opened or created after it started. */
  private requestedProjectId: string | null = null;

  constructor(private readonly workingCopies: WorkingCopyStore) {
    makeObservable<this, 'undoSteps' | 'redoSteps' | 'lastEdit'>(this, {
      undoSteps: observableRef,
      redoSteps: observableRef,
      lastEdit: observableRef,
      isStale: computed,
      validation: computed,
      createProject: action,
      applyEdit: action,
      setResult: action,
      undoEdit: actionBound,
      redoEdit: actionBound,
    });
  }

  get project(): Project | null {
    return this.workingCopies.openProject;
  }

  get result(): AnalysisResult | null {
    return this.workingCopies.openResult;
  }

  get isStale(): boolean {
    const { project, result } = this;
    return project !== null && result !== null && result.modelHash !== getModelHash(project);
  }

  get validation(): ModelValidation | null {
    return this.project && validateModel(this.project);
  }

  /** The edit that produced the current model; null after an undo or before the first edit. */
  get lastEditDescription(): string | null {
    return this.lastEdit?.description ?? null;
  }

  get canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  /** True while a change to any project is in memory only, after a failed write. */
  get hasSaveFailed(): boolean {
    return this.workingCopies.hasSaveFailed;
  }

  /** Rejects with ProjectReadError, and keeps the current project, when `id` cannot be read. */
  async openProject(id: string): Promise<void> {
    this.requestedProjectId = id;
    const { project, result } = await this.workingCopies.loadProjectWithResult(id);
    if (this.requestedProjectId !== id || this.project?.id === id) return;
    runInAction(() => this.replaceProject(project, result));
  }

  /** The project is open on return. The promise resolves after the first save attempt. */
  createProject(draft: ProjectDraft): Promise<void> {
    const project = createProjectFromDraft(draft);
    this.requestedProjectId = project.id;
    this.replaceProject(project, null);
    this.workingCopies.stageProject(project);
    return this.flushSave();
  }

  /**
   * Applies one undoable edit. Consecutive edits with the same mergeKey share an undo step, and an
   * edit that changes nothing has none. When editModel returns a Model, the template fields stay.
   */
  applyEdit(
    description: string,
    editModel: (project: Project) => Model | ParametricModel,
    { mergeKey }: { mergeKey?: string } = {},
  ): void {
    const project = this.requireProject();
    const previousModel = pickParametricModel(project);
    const model = pickParametricModel({ ...previousModel, ...editModel(project) });
    if (dequal(model, previousModel)) return;
    if (mergeKey === undefined || mergeKey !== this.lastEdit?.mergeKey) {
      const step = { description, model: previousModel };
      this.undoSteps = [...this.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT);
    }
    const cancelsMergedEdits = dequal(model, this.undoSteps.at(-1)?.model);
    if (cancelsMergedEdits) this.undoSteps = this.undoSteps.slice(0, -1);
    this.lastEdit = cancelsMergedEdits ? null : { description, mergeKey };
    this.redoSteps = [];
    this.stageChanges(model);
  }

  undoEdit(): void {
    const step = this.undoSteps.at(-1);
    if (!step) return;
    this.undoSteps = this.undoSteps.slice(0, -1);
    this.redoSteps = [...this.redoSteps, this.applyStep(step)];
    this.lastEdit = null;
  }

  redoEdit(): void {
    const step = this.redoSteps.at(-1);
    if (!step) return;
    this.redoSteps = this.redoSteps.slice(0, -1);
    this.undoSteps = [...this.undoSteps, this.applyStep(step)];
    this.lastEdit = { description: step.description };
  }

  /** Changes fields that affect no result and have no undo step. */
  updateProject(details: Partial<ProjectDetails>): void {
    this.stageChanges(details);
  }

  /** Drops a result whose project is no longer open. */
  setResult(result: AnalysisResult): void {
    if (this.project?.id !== result.projectId) return;
    // The next edit must not merge, so that one undo returns to the calculated model.
    this.lastEdit = this.lastEdit && { description: this.lastEdit.description };
    this.workingCopies.stageProject({ ...this.project, lastResultId: result.id }, result);
  }

  /** Writes the unsaved changes of every project now. It never rejects: see `hasSaveFailed`. */
  flushSave(): Promise<void> {
    return this.workingCopies.flushSave();
  }

  private replaceProject(project: Project, result: AnalysisResult | null): void {
    this.undoSteps = [];
    this.redoSteps = [];
    this.lastEdit = null;
    this.workingCopies.setOpenProject(project, result);
  }

  /** Returns the step that reverses this one. */
  private applyStep({ description, model }: HistoryStep): HistoryStep {
    const previousModel = pickParametricModel(this.requireProject());
    this.stageChanges(model);
    return { description, model: previousModel };
  }

  private stageChanges(changes: Partial<Project>): void {
    this.workingCopies.stageProject(applyProjectChanges(this.requireProject(), changes));
  }

  private requireProject(): Project {
    if (!this.project) throw new Error('No project is open: call openProject or createProject');
    return this.project;
  }
}
