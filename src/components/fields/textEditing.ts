export interface EditableText {
  text: string;
  selection: { start: number; end: number };
}

/** For a paste or a hardware key: the caret keeps its distance from the end of the text. */
export function replaceText({ text, selection }: EditableText, newText: string): EditableText {
  const suffixLength = Math.max(text.length - selection.end, 0);
  const caretIndex = Math.max(newText.length - suffixLength, 0);
  return { text: newText, selection: { start: caretIndex, end: caretIndex } };
}

export function replaceSelection(
  { text, selection }: EditableText,
  insertedText: string,
): EditableText {
  const prefix = text.slice(0, selection.start) + insertedText;
  return {
    text: prefix + text.slice(selection.end),
    selection: { start: prefix.length, end: prefix.length },
  };
}

/** Deletes the selection, or the character before the caret when nothing is selected. */
export function deleteBackward({ text, selection: { start, end } }: EditableText): EditableText {
  const deletionStart = start === end ? Math.max(start - 1, 0) : start;
  return replaceSelection({ text, selection: { start: deletionStart, end } }, '');
}
