import { roundToDigits } from '../../model/scalars';
import { encodeUtf8 } from '../textEncoding';
import { removeControlCharacters, splitLines } from '../textLines';

const CARD_DIGIT_COUNT = 7;
/** A card has 80 columns, of which "CM " takes 3. Readers take any excess for another card. */
const MAX_COMMENT_SIZE_BYTES = 77;
/** A word with its leading spaces, cut so that it fits one card at 4 bytes per character. */
const WORD_PATTERN = /\s?\S{1,18}/gu;

/** A card in the free format that 4nec2, xnec2c and nec2c read. */
export function formatCard(mnemonic: string, ...values: number[]): string {
  return [mnemonic, ...values.map(value => roundToDigits(value, CARD_DIGIT_COUNT))].join(' ');
}

function wrapLine(text: string): string[] {
  const lines = [''];
  for (const word of removeControlCharacters(text).match(WORD_PATTERN) ?? []) {
    const extendedLine = lines[lines.length - 1] + word;
    if (encodeUtf8(extendedLine).length > MAX_COMMENT_SIZE_BYTES) lines.push(word.trimStart());
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

/** Every line of `text` becomes CM cards, so that none of it can be read as a command. */
export function formatCommentCards(text: string): string[] {
  return splitLines(text)
    .flatMap(line => wrapLine(line.text))
    .map(line => `CM ${line}`);
}
