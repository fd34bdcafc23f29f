import { makeAutoObservable, observableRef } from 'mobx';

/** Holds back an action that would remove a field with invalid text, until the user confirms. */
export class InputGuardStore {
  invalidLabels: string[] = [];
  pendingAction: { run: () => void } | null = null;

  constructor() {
    makeAutoObservable(
      this,
      { invalidLabels: observableRef, pendingAction: observableRef },
      { autoBind: true },
    );
  }

  get hasInvalidInput(): boolean {
    return this.invalidLabels.length > 0;
  }

  setFieldInvalid(label: string, isInvalid: boolean): void {
    const otherLabels = this.invalidLabels.filter(otherLabel => otherLabel !== label);
    this.invalidLabels = isInvalid ? [...otherLabels, label] : otherLabels;
  }

  /** Runs the action now when every field is valid. */
  guardAction(run: () => void): void {
    if (this.hasInvalidInput) this.pendingAction = { run };
    else run();
  }

  cancelAction(): void {
    this.pendingAction = null;
  }
}
