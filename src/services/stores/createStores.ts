import type { AppServices } from '../appServices';
import { ProjectRepository } from '../storage/ProjectRepository';
import { CalculationStore } from './CalculationStore';
import { ImportStore } from './ImportStore';
import { OpenProjectStore } from './OpenProjectStore';
import { ProjectListStore } from './ProjectListStore';
import { ResonanceStore } from './ResonanceStore';
import { SettingsStore } from './SettingsStore';
import { WorkingCopyStore } from './WorkingCopyStore';

export interface Stores {
  services: AppServices;
  settingsStore: SettingsStore;
  projectListStore: ProjectListStore;
  openProjectStore: OpenProjectStore;
  calculationStore: CalculationStore;
  resonanceStore: ResonanceStore;
  importStore: ImportStore;
}

export function createStores(services: AppServices): Stores {
  const repository = new ProjectRepository(services.storage);
  const workingCopies = new WorkingCopyStore(repository);
  const openProjectStore = new OpenProjectStore(workingCopies);
  const calculationStore = new CalculationStore(services.solver, openProjectStore);
  return {
    services,
    settingsStore: new SettingsStore(services.storage),
    projectListStore: new ProjectListStore(repository, workingCopies),
    openProjectStore,
    calculationStore,
    resonanceStore: new ResonanceStore(services.solver, openProjectStore, calculationStore),
    importStore: new ImportStore(services.filePicker),
  };
}

/** The launch reads: the settings and the project index. It never rejects. */
export async function loadStores({ settingsStore, projectListStore }: Stores): Promise<void> {
  await Promise.all([settingsStore.loadSettings(), projectListStore.loadIndex()]);
}
