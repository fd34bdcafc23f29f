export type PulseAnchor = 'b' | 'c' | 'e';

/** A pulse counted from the beginning, centre or end of a wire. */
export interface RelativePosition {
  wireIndex: number;
  anchor: PulseAnchor;
  offset: number;
}

/** `pulseIndex` counts the pulses of the whole model. */
export type MaaPosition = RelativePosition | { pulseIndex: number };

export const ANCHOR_POSITIONS_PCT: Record<PulseAnchor, number> = { b: 0, c: 50, e: 100 };

/**
 * Authors type a Cyrillic "с" for "c". It is often the file's only non-ASCII byte, and can then be
 * decoded as any non-ASCII character.
 */
const RELATIVE_PATTERN = /^w(\d{1,6})([bce]|[\u0080-\uffff])([+-]?\d{1,12})?$/;
/** With the Cyrillic letters that look like B and E. Any other letter is `c`. */
const ANCHORS_BY_LETTER: Partial<Record<string, PulseAnchor>> = {
  b: 'b',
  e: 'e',
  '\u0432': 'b',
  '\u0435': 'e',
};

/** Parses `w2c`, `w1b3`, `w1c-1` or a bare pulse number; returns null for any other token. */
export function parseMaaPosition(token: string): MaaPosition | null {
  if (/^\d{1,9}$/.test(token)) return { pulseIndex: Number(token) - 1 };
  const match = RELATIVE_PATTERN.exec(token.replace(/\s/g, '').toLowerCase());
  if (!match || Number(match[1]) === 0) return null;
  const [, wireNumber, letter, offset = '0'] = match;
  const anchor = ANCHORS_BY_LETTER[letter] ?? 'c';
  return { wireIndex: Number(wireNumber) - 1, anchor, offset: Number(offset) };
}

export function formatMaaPosition({ wireIndex, anchor, offset }: RelativePosition): string {
  return `w${wireIndex + 1}${anchor}${offset === 0 ? '' : offset}`;
}
