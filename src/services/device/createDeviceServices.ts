import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../appServices';
import { createFileOpenListener } from './fileOpenListener';
import { pickFile } from './filePicker';
import { saveFile, shareFile } from './shareService';
import { createWorkletSolver } from './workletSolver';

/** Changing the name would hide the saved projects of every installed app. */
const DATABASE_NAME = 'wirelobe';

export function createDeviceServices(): AppServices {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    filePicker: { pickFile },
    shareService: { shareFile, saveFile },
    fileOpenListener: createFileOpenListener(),
    solver: createWorkletSolver(),
  };
}
