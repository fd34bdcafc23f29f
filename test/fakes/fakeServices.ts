import { createFakeSolver } from './fakeSolver';
import { MemoryStorage } from './memoryStorage';

/** `content` is text, which becomes UTF-8, or bytes. */
export function createPickedFile(fileName, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Resolves to `file`, where null is a cancelled picker, or rejects with `error` when it is set. */
function createFakeFilePicker() {
  return {
    file: null,
    error: null,
    async pickFile() {
      if (this.error) throw this.error;
      return this.file;
    },
  };
}

/** Records each file and resolves to `outcome`, or rejects with `error` when it is set. */
function createFakeShareService() {
  async function recordFile(files, file) {
    if (shareService.error) throw shareService.error;
    files.push(file);
    return shareService.outcome;
  }
  const shareService = {
    outcome: 'completed',
    error: null,
    sharedFiles: [],
    savedFiles: [],
    shareFile: file => recordFile(shareService.sharedFiles, file),
    saveFile: file => recordFile(shareService.savedFiles, file),
  };
  return shareService;
}

/** `openFile` simulates "Open with Wirelobe". */
function createFakeFileOpenListener() {
  const listeners = new Set();
  return {
    subscribeToFiles(onFileOpen) {
      listeners.add(onFileOpen);
      return () => listeners.delete(onFileOpen);
    },
    openFile: file => listeners.forEach(onFileOpen => onFileOpen(file)),
  };
}

export function createFakeServices(overrides = {}) {
  return {
    storage: new MemoryStorage(),
    filePicker: createFakeFilePicker(),
    shareService: createFakeShareService(),
    fileOpenListener: createFakeFileOpenListener(),
    solver: createFakeSolver(),
    ...overrides,
  };
}
