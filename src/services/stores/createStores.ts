import type { AppServices } from '../appServices';
import { ProjectRepository } from '../storage/ProjectRepository';
import { CalculationStore } from './CalculationStore';
import { ImportStore } from './ImportStore';
import { OpenProjectStore } from './OpenProjectStore';
import { ProjectListStore } from './ProjectListStore';
import { SettingsStore } from './SettingsStore';
import { WorkingCopyStore } from './WorkingCopyStore';

export interface Stores {
  services: AppServices;
  settingsStore: SettingsStore;
  projectListStore: ProjectListStore;
  openProjectStore: OpenProjectStore;
  calculationStore: CalculationStore;
  importStore: ImportStore;
}

export function createStores(services: AppServices): Stores {
  const repository = new ProjectRepository(services.storage);
  const workingCopies = new WorkingCopyStore(repository);
  const openProjectStore = new OpenProjectStore(workingCopies);
  return {
    services,
    settingsStore: new SettingsStore(services.storage),
    projectListStore: new ProjectListStore(repository, workingCopies),
    openProjectStore,
    calculationStore: new CalculationStore(services.solver, openProjectStore),
    importStore: new ImportStore(services.filePicker),
  };
}

/** The launch reads: the settings and the project index. It never rejects. */
export async function loadStores({ settingsStore, projectListStore }: Stores): Promise<void> {
  await Promise.all([settingsStore.loadSettings(), projectListStore.loadIndex()]);
}
