import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { KeyValueStorage } from '../appServices';
import { readRecord, serializeRecord } from '../storage/records';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../storage/settingsRecord';
import { SETTINGS_KEY } from '../storage/storageKeys';

export class SettingsStore {
  settings = DEFAULT_SETTINGS;
  /** True once the first read has ended, whatever its outcome. */
  isLoaded = false;
  /** A newer version wrote the stored settings, so changes last for this session only. */
  isReadOnly = false;
  hasSaveFailed = false;

  private hasReadStorage = false;
  /** Applied over the stored settings when those are read late. */
  private sessionChanges: Partial<Settings> = {};
  private readonly runExclusively = pLimit(1);

  constructor(private readonly storage: KeyValueStorage) {
    makeObservable(this, {
      settings: observableRef,
      isLoaded: observable,
      isReadOnly: observable,
      hasSaveFailed: observable,
      updateSettings: action,
    });
  }

  loadSettings(): Promise<void> {
    return this.runExclusively(() => this.readSettings());
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    this.sessionChanges = { ...this.sessionChanges, ...changes };
    this.settings = { ...this.settings, ...changes };
    return this.saveSettings();
  }

  /** Never rejects: `hasSaveFailed` has the outcome. */
  async saveSettings(): Promise<void> {
    const hasSaveFailed = await this.runExclusively(() => this.writeSettings()).then(
      () => false,
      () => true,
    );
    runInAction(() => (this.hasSaveFailed = hasSaveFailed));
  }

  private async readSettings(): Promise<void> {
    const outcome = await readRecord(this.storage, SETTINGS_KEY, settingsSchema);
    this.hasReadStorage = outcome.status !== 'readFailed';
    runInAction(() => {
      if (outcome.status === 'valid') this.settings = { ...outcome.value, ...this.sessionChanges };
      this.isReadOnly = outcome.status === 'newerVersion';
      this.isLoaded = true;
    });
  }

  private async writeSettings(): Promise<void> {
    if (!this.hasReadStorage) await this.readSettings();
    if (!this.hasReadStorage) {
      throw new Error(`Refusing to overwrite a record that was not read: key=${SETTINGS_KEY}`);
    }
    if (this.isReadOnly) return;
    await this.storage.setMany({ [SETTINGS_KEY]: serializeRecord(this.settings) });
  }
}
