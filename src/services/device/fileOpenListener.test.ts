import { documents } from '../../../test/fakes/nativeFileModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking } from 'react-native';
import { createFileOpenListener } from './fileOpenListener';

const FILE_URI = 'file:///var/mobile/Documents/Inbox/20%20m%20Yagi.maa';
const CONTENT_URI = 'content://com.example.mail/attachments/1042';
const DOCUMENT_BYTES = Uint8Array.of(1, 2, 3);

function startListening(initialUrl) {
  const openedFiles = [];
  documents.set(FILE_URI, DOCUMENT_BYTES).set(CONTENT_URI, DOCUMENT_BYTES);
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);
  const unsubscribe = createFileOpenListener().subscribeToFiles(file => openedFiles.push(file));
  return { openedFiles, unsubscribe };
}

async function launchWithUrl(initialUrl) {
  const { openedFiles } = startListening(initialUrl);
  await flushPromises();
  return openedFiles;
}

async function emitUrl(url) {
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  await handleEvent({ url });
}

test('a launch from the home screen opens no file', async () => {
  expect(await launchWithUrl(null)).toEqual([]);
});

test.each([FILE_URI, CONTENT_URI])('a cold start with %s delivers its bytes', async uri => {
  const [file] = await launchWithUrl(uri);
  expect(await file.readBytes()).toEqual(DOCUMENT_BYTES);
});

test.each([FILE_URI, CONTENT_URI])('%s is delivered to the running app', async uri => {
  const openedFiles = await launchWithUrl(null);
  await emitUrl(uri);
  expect(await openedFiles[0].readBytes()).toEqual(DOCUMENT_BYTES);
});

test('the file has its decoded name and measured size', async () => {
  expect(await launchWithUrl(FILE_URI)).toMatchObject([
    { fileName: '20 m Yagi.maa', sizeBytes: 3 },
  ]);
});

test('a content URI without a file name gets a default name', async () => {
  expect(await launchWithUrl(CONTENT_URI)).toMatchObject([{ fileName: 'Untitled' }]);
});

test('an unreadable document is delivered, and its read rejects', async () => {
  const [file] = await launchWithUrl('content://revoked/yagi.maa');
  await expect(file.readBytes()).rejects.toThrow('Access denied');
});

test('a link that is not a document is ignored', async () => {
  expect(await launchWithUrl('otherapp://open/yagi.maa')).toEqual([]);
});

test('a file that is still being copied at unsubscription is not delivered', async () => {
  const { openedFiles, unsubscribe } = startListening(FILE_URI);
  unsubscribe();
  await flushPromises();
  expect(openedFiles).toEqual([]);
});

test('a second subscription does not open the launch file again', () => {
  const listener = createFileOpenListener();
  Linking.getInitialURL.mockResolvedValueOnce(null);
  const unsubscribe = listener.subscribeToFiles(jest.fn());
  unsubscribe();
  listener.subscribeToFiles(jest.fn());
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the link listener', () => {
  startListening(null).unsubscribe();
  expect(Linking.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
