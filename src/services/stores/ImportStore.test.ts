import { createFakeServices, createPickedFile } from '../../../test/fakes/fakeServices';
import { createMaaText } from '../../../test/support/maaFiles';
import { FileTooLargeError, MAX_FILE_SIZE_BYTES } from '../formats/readFileBytes';
import { ImportStore } from './ImportStore';

const MAA_FILE = createPickedFile('dipole.maa', createMaaText());
const TOUCHSTONE_TEXT = '# Hz S RI R 50\n7100000 0 0.5';

function createStore(pickerFields = {}) {
  return new ImportStore({ ...createFakeServices().filePicker, ...pickerFields });
}

test('cancelling the picker changes nothing', async () => {
  const store = createStore({ file: null });
  await store.previewFile(MAA_FILE);
  const previousState = store.state;
  expect(await store.pickFile()).toBe(false);
  expect(store.state).toBe(previousState);
});

test('pickFile resolves while the file is still being read', async () => {
  const store = createStore({ file: { ...MAA_FILE, readBytes: () => new Promise(() => {}) } });
  expect(await store.pickFile()).toBe(true);
  expect(store.state).toEqual({ status: 'reading', fileName: 'dipole.maa' });
});

test('a picker failure becomes the failed state', async () => {
  const store = createStore({ error: new Error('No document provider') });
  expect(await store.pickFile()).toBe(true);
  expect(store.state.status).toBe('failed');
});

test('a file over 1 MB is refused before it is read', async () => {
  const store = createStore();
  const readBytes = jest.fn();
  await store.previewFile({ fileName: 'big.maa', sizeBytes: MAX_FILE_SIZE_BYTES + 1, readBytes });
  expect(store.state.error).toBeInstanceOf(FileTooLargeError);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a slow file does not replace one that was opened after it', async () => {
  const store = createStore();
  let finishReading;
  const readBytes = () => new Promise(resolve => (finishReading = resolve));
  const slowPreview = store.previewFile({ fileName: 'slow.maa', sizeBytes: 1, readBytes });
  await store.previewFile(MAA_FILE);
  finishReading(await MAA_FILE.readBytes());
  await slowPreview;
  expect(store.state.fileName).toBe('dipole.maa');
});

test.each([
  ['YAGI.MAA', 'model', createMaaText()],
  ['attachment', 'model', createMaaText()],
  ['SWEEP.S1P', 'sweep', TOUCHSTONE_TEXT],
  ['attachment', 'sweep', TOUCHSTONE_TEXT],
  ['attachment', 'backup', '{"format":"wirelobe-backup","projects":[]}'],
  ['Wirelobe backup 2027-01-09.json', 'backup', ' '.repeat(MAX_FILE_SIZE_BYTES + 1)],
])('the file "%s" is recognised as a %s', async (fileName, expectedType, text) => {
  const store = createStore();
  await store.previewFile(createPickedFile(fileName, text));
  expect(store.state.content.type).toBe(expectedType);
});
