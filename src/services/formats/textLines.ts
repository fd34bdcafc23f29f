export interface TextLine {
  lineNumber: number;
  text: string;
}

/** The lines around a fault. The faulty value is text.slice(startIndex, endIndex) of its line. */
export interface FileExcerpt {
  lines: TextLine[];
  lineNumber: number;
  startIndex: number;
  endIndex: number;
}

const EXCERPT_LINE_COUNT_BEFORE = 6;
const EXCERPT_LINE_COUNT = 10;
const DOS_END_OF_FILE = '\x1a';

export function splitLines(text: string): TextLine[] {
  return text
    .replaceAll(DOS_END_OF_FILE, '')
    .split(/\r\n|\r|\n/)
    .map((lineText, lineIndex) => ({ lineNumber: lineIndex + 1, text: lineText }));
}

export function getLinesAround(lines: TextLine[], lineNumber: number): TextLine[] {
  const startIndex = Math.max(lineNumber - 1 - EXCERPT_LINE_COUNT_BEFORE, 0);
  return lines.slice(startIndex, startIndex + EXCERPT_LINE_COUNT);
}

/** Replaces each run of line breaks and other control characters, tabs aside, with a space. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[^\t -~\u0080-\uffff]+/g, ' ');
}
