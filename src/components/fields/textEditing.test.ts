import { deleteBackward, replaceSelection, replaceText } from './textEditing';

const setCaret = (text, index) => ({ text, selection: { start: index, end: index } });

test('an insertion replaces the selected text', () => {
  expect(replaceSelection({ text: '14.2', selection: { start: 0, end: 4 } }, '7')).toEqual(
    setCaret('7', 1),
  );
});

test('an insertion goes at the caret', () => {
  expect(replaceSelection(setCaret('142', 2), '.')).toEqual(setCaret('14.2', 3));
});

test('deleteBackward removes the character before the caret', () => {
  expect(deleteBackward(setCaret('14.2', 3))).toEqual(setCaret('142', 2));
});

test('deleteBackward at index 0 changes nothing', () => {
  expect(deleteBackward(setCaret('14', 0))).toEqual(setCaret('14', 0));
});

test('replaceText puts the caret after the pasted characters', () => {
  expect(replaceText(setCaret('12', 1), '1992')).toEqual(setCaret('1992', 3));
});
