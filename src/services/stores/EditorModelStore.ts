import { makeAutoObservable, observableRef } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { locateIssues, type LocatedIssue } from '../model/issueLookup';
import type { ModelValidation } from '../model/modelIssue';
import type { Model, Project } from '../model/types';
import type { OpenProjectStore } from './OpenProjectStore';

export type ModelEdit = (model: Model) => Model;

/** With more wires, validation waits for a pause in typing. */
const MAX_LIVE_VALIDATION_WIRE_COUNT = 100;
const TYPING_PAUSE_MS = 700;

/** The open model as the editor changes it: keystrokes share an undo step and stay cheap. */
export class EditorModelStore {
  private mergeKey = createUuid();
  private heldValidation: ModelValidation | null = null;
  private releaseTimer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(private readonly openProjectStore: OpenProjectStore) {
    makeAutoObservable<this, 'heldValidation' | 'releaseTimer'>(
      this,
      { heldValidation: observableRef, releaseTimer: false },
      { autoBind: true },
    );
  }

  get project(): Project {
    return requireOpen(this.openProjectStore.project);
  }

  get validation(): ModelValidation {
    return this.heldValidation ?? requireOpen(this.openProjectStore.validation);
  }

  get issues(): LocatedIssue[] {
    return locateIssues(this.validation);
  }

  /** One undo step. */
  applyEdit(description: string, editModel: ModelEdit): void {
    this.endFieldEdit();
    this.openProjectStore.applyEdit(description, editModel);
  }

  /** One keystroke. It must not add or delete items, because the validation can lag behind it. */
  applyFieldEdit(description: string, editModel: ModelEdit): void {
    if (this.project.geometry.wires.length > MAX_LIVE_VALIDATION_WIRE_COUNT) this.holdValidation();
    this.openProjectStore.applyEdit(description, editModel, { mergeKey: this.mergeKey });
  }

  /** Closes the undo step of the keystrokes so far, and brings the validation up to date. */
  endFieldEdit(): void {
    this.mergeKey = createUuid();
    this.releaseValidation();
  }

  private holdValidation(): void {
    clearTimeout(this.releaseTimer);
    this.heldValidation = this.validation;
    this.releaseTimer = setTimeout(this.releaseValidation, TYPING_PAUSE_MS);
  }

  private releaseValidation(): void {
    clearTimeout(this.releaseTimer);
    this.heldValidation = null;
  }
}

function requireOpen<Value>(value: Value | null): Value {
  if (value === null) throw new Error('Expected an open project: openProjectStore.project is null');
  return value;
}
