import type {
  FileOpenListener,
  FilePicker,
  OutputFile,
  PickedFile,
  ShareOutcome,
  ShareService,
} from '../../src/services/appServices';

function createPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.length ? createPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

async function downloadFile({ fileName, mimeType, bytes }: OutputFile): Promise<ShareOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}

export const browserShareService: ShareService = {
  shareFile: downloadFile,
  saveFile: downloadFile,
};

/** Dropping a file on the preview stands in for "Open with Wirelobe". */
export const browserFileOpenListener: FileOpenListener = {
  subscribeToFiles(onFileOpen) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) onFileOpen(createPickedFile(file));
    }
    document.addEventListener('dragover', event => event.preventDefault(), options);
    document.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },
};
