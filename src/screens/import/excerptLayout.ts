import type { FileExcerpt, TextLine } from '../../services/formats/textLines';
import { clampValue } from '../../services/model/scalars';

/** Enough for any row of a real file. A damaged file can have a line of 1 MB. */
const MAX_DISPLAY_LENGTH = 100;
const MAX_VALUE_LENGTH = 40;

interface MarkedLine {
  wordsBefore: string[];
  /** Empty when the fault is in the line as a whole. */
  value: string;
  wordsAfter: string[];
}

/** Collapses tabs and spaces, and shortens a long text with an ellipsis. */
export function formatLineText(text: string, maxLength = MAX_DISPLAY_LENGTH): string {
  const collapsedText = text.replace(/\s+/g, ' ');
  return collapsedText.length > maxLength ? `${collapsedText.slice(0, maxLength)}…` : collapsedText;
}

/** A word keeps its trailing space, as a no-break space so that layout does not drop it. */
function splitWords(text: string): string[] {
  return (text.match(/\S{1,20} ?/g) ?? []).map(word => word.replace(' ', '\u00a0'));
}

export function splitAtValue(text: string, { startIndex, endIndex }: FileExcerpt): MarkedLine {
  const textBefore = formatLineText(text.slice(0, startIndex), Infinity);
  return {
    wordsBefore: splitWords(textBefore.slice(-MAX_DISPLAY_LENGTH)),
    value: formatLineText(text.slice(startIndex, endIndex), MAX_VALUE_LENGTH),
    wordsAfter: splitWords(formatLineText(text.slice(endIndex))),
  };
}

/** The faulty line and up to contextCount others, about two thirds of them before it. */
export function selectNearestLines(
  { lines, lineNumber }: FileExcerpt,
  contextCount: number,
): TextLine[] {
  const lineCount = clampValue(contextCount + 1, 1, lines.length);
  const faultyIndex = lineNumber - lines[0].lineNumber;
  const preferredIndex = faultyIndex - Math.round(((lineCount - 1) * 2) / 3);
  const startIndex = clampValue(preferredIndex, 0, lines.length - lineCount);
  return lines.slice(startIndex, startIndex + lineCount);
}
