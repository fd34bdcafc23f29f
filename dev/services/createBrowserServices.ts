import type { AppServices } from '../../src/services/appServices';
import { browserFileOpenListener, browserFilePicker, browserShareService } from './browserFiles';
import { createBrowserStorage } from './browserStorage';
import { createWorkerSolver } from './workerSolver';

export function createBrowserServices(): AppServices {
  return {
    storage: createBrowserStorage(),
    filePicker: browserFilePicker,
    shareService: browserShareService,
    fileOpenListener: browserFileOpenListener,
    solver: createWorkerSolver(),
  };
}
