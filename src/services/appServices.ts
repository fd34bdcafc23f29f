import type { Solver } from './jobs/solver';

/** The subset of AsyncStorage that the app uses. `setMany` is one transaction. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export type PickedFileType = 'maa' | 'touchstone' | 'backup';

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(fileType: PickedFileType): Promise<PickedFile | null>;
}

export interface OutputFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type ShareOutcome = 'completed' | 'dismissed';

export interface ShareService {
  /** Opens the system share sheet. */
  shareFile(file: OutputFile): Promise<ShareOutcome>;
  /** Opens the system "Save to Files" dialog. */
  saveFile(file: OutputFile): Promise<ShareOutcome>;
}

export interface FileOpenListener {
  /**
   * Calls onFileOpen for each "Open with Wirelobe", including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToFiles(onFileOpen: (file: PickedFile) => void): () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  storage: KeyValueStorage;
  filePicker: FilePicker;
  shareService: ShareService;
  fileOpenListener: FileOpenListener;
  solver: Solver;
}
