import { findFileName } from './fileUris';

test.each([
  ['file:///var/mobile/Inbox/20%20m%20Yagi%20%231.maa', '20 m Yagi #1.maa'],
  ['file:///var/mobile/Inbox/%D0%94%D0%B8%D0%BF%D0%BE%D0%BB%D1%8C.MAA', 'Диполь.MAA'],
  ['content://com.example.documents/document/primary%3ADownload%2Fyagi.maa', 'yagi.maa'],
  ['content://com.example.documents/document/primary%3Ayagi.maa', 'yagi.maa'],
  ['content://com.example.files/shared/sweep.s1p?account=a.b', 'sweep.s1p'],
])('the file name in %s is %s', (uri, expectedName) => {
  expect(findFileName(uri)).toBe(expectedName);
});

test('a content URI that ends in a numeric ID has no file name', () => {
  expect(findFileName('content://com.example.downloads/document/msf%3A1042')).toBeNull();
});

test('a URI with malformed percent-encoding has no file name', () => {
  expect(findFileName('content://com.example.files/100%.maa')).toBeNull();
});
