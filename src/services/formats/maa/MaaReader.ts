import { parseFileNumber } from '../fileNumbers';
import { splitLines, type TextLine } from '../textLines';
import { MaaError } from './maaError';
import { COMMENT_PREFIX, findHeaderSection, TAPER_PREFIX, type SectionName } from './maaHeaders';
import { MaaRow } from './MaaRow';

function isHeader({ text }: TextLine): boolean {
  return text.startsWith('*');
}

function isKnownHeader({ text }: TextLine): boolean {
  return findHeaderSection(text) !== undefined;
}

function isMarker({ text }: TextLine): boolean {
  return text.startsWith(TAPER_PREFIX) || text.startsWith(COMMENT_PREFIX);
}

function hasNumber({ text }: TextLine): boolean {
  return text.split(/[\s,;]+/).some(token => parseFileNumber(token) !== null);
}

/** A cursor over the non-blank lines of a .maa file. */
export class MaaReader {
  /** The lines of the unknown sections that the cursor has passed. */
  readonly unknownLines: string[] = [];
  private readonly fileLines: TextLine[];
  private readonly lines: TextLine[];
  private lineIndex = 0;

  constructor(text: string) {
    this.fileLines = splitLines(text.trimEnd());
    this.lines = this.fileLines
      .filter(line => /[^\s,]/.test(line.text))
      .map(line => ({ lineNumber: line.lineNumber, text: line.text.trim() }));
    if (this.lines.length === 0) throw new MaaError({ code: 'foreignFormat', format: 'empty' });
  }

  /** The title is the line before a lone `*`. Either of the two can be absent. */
  readTitle(): string {
    const [first, second] = this.lines;
    const isTitle =
      second?.text === '*'
        ? first.text !== '*'
        : !isHeader(first) && parseFileNumber(first.text) === null;
    if (!isTitle) return '';
    this.lineIndex = 1;
    return first.text;
  }

  /** Reads the next row, skipping lines that start with `*`. */
  readRow(label: string): MaaRow {
    const rowIndex = this.findLineIndex(line => !isHeader(line));
    if (!this.isInBody(rowIndex)) {
      throw this.createRow(label, Math.max(rowIndex - 1, 0)).createError({
        code: 'truncated',
        rowLabel: label,
      });
    }
    this.lineIndex = rowIndex + 1;
    return this.createRow(label, rowIndex);
  }

  /** Reads the first row of a section; null when the file omits it and all later sections. */
  readSectionRow(section: SectionName, label: string): MaaRow | null {
    const headerIndex = this.findHeaderIndex(section);
    while (this.isAtUnknownSection(headerIndex)) {
      const rowIndex = this.findLineIndex(line => !isHeader(line));
      this.skipUnknownLines(this.findLineIndex(line => isHeader(line) || isMarker(line), rowIndex));
    }
    const rowIndex = this.findLineIndex(line => !isHeader(line));
    const isCutOffAfterHeader = rowIndex === this.lines.length && headerIndex >= 0;
    return this.isInBody(rowIndex) || isCutOffAfterHeader ? this.readRow(label) : null;
  }

  /** Skips past the next `$$$` line that a count follows. Without one, skips to the comment. */
  skipToTaperTable(): boolean {
    for (;;) {
      this.skipUnknownLines(this.findLineIndex(isMarker));
      if (!this.lines[this.lineIndex]?.text.startsWith(TAPER_PREFIX)) return false;
      const rowIndex = this.findLineIndex(line => !isHeader(line), this.lineIndex + 1);
      if (/^\d\w*[\s,]*$/.test(this.lines[rowIndex]?.text ?? '')) {
        this.lineIndex = rowIndex;
        return true;
      }
      this.skipUnknownLines(rowIndex);
    }
  }

  /** The text after the `###` header as written, blank lines included. */
  readCommentLines(): string[] {
    this.skipUnknownLines(this.findLineIndex(line => line.text.startsWith(COMMENT_PREFIX)));
    if (this.lineIndex === this.lines.length) return [];
    const { text, lineNumber } = this.lines[this.lineIndex];
    const laterLines = this.fileLines.slice(lineNumber).map(line => line.text);
    return [text.replace(/^#+[^#]*#*/, ''), ...laterLines];
  }

  private createRow(label: string, lineIndex: number): MaaRow {
    return new MaaRow(label, this.fileLines[this.lines[lineIndex].lineNumber - 1], this.fileLines);
  }

  /** Returns the line count when no line matches. */
  private findLineIndex(isMatch: (line: TextLine) => boolean, startIndex = this.lineIndex): number {
    let lineIndex = startIndex;
    while (lineIndex < this.lines.length && !isMatch(this.lines[lineIndex])) lineIndex++;
    return lineIndex;
  }

  /** False at a `$$$` or `###` line, and at the end of the file. */
  private isInBody(lineIndex: number): boolean {
    return lineIndex < this.lines.length && !isMarker(this.lines[lineIndex]);
  }

  /** Returns −1 when no unread header before the next marker names the section. */
  private findHeaderIndex(section: SectionName): number {
    const lineIndex = this.findLineIndex(
      line => isMarker(line) || findHeaderSection(line.text) === section,
    );
    return this.isInBody(lineIndex) ? lineIndex : -1;
  }

  /** Whether an unfamiliar header comes next, with rows that cannot be the expected section's. */
  private isAtUnknownSection(expectedHeaderIndex: number): boolean {
    const rowIndex = this.findLineIndex(line => !isHeader(line));
    const headers = this.lines.slice(this.lineIndex, rowIndex);
    if (headers.length === 0 || headers.some(isKnownHeader) || !this.isInBody(rowIndex)) {
      return false;
    }
    return expectedHeaderIndex > rowIndex || !hasNumber(this.lines[rowIndex]);
  }

  private skipUnknownLines(endIndex: number): void {
    for (; this.lineIndex < endIndex; this.lineIndex++) {
      this.unknownLines.push(this.lines[this.lineIndex].text);
    }
  }
}
