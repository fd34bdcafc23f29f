import fc from 'fast-check';
import {
  createMaaText,
  FULL_FEATURED_MAA_TEXT,
  importMaaText,
} from '../../../../test/support/maaFiles';
import { MAX_FILE_SIZE_BYTES } from '../readFileBytes';
import { exportMaa } from './exportMaa';
import { importMaa } from './importMaa';
import { MaaError } from './maaError';

const EXPECTED_GEOMETRY = importMaaText(FULL_FEATURED_MAA_TEXT).draft.geometry;

test.each([
  ['LF line ends', text => text.replaceAll('\r\n', '\n')],
  ['CR line ends', text => text.replaceAll('\r\n', '\r')],
  ['blank lines', text => `\n \n${text.replaceAll('\r\n', '\r\n\t\r\n')}`],
  ['indented lines and tabs', text => text.replaceAll('\n', '\n  ').replaceAll(', ', ' \t,\t')],
  ['no spaces', text => text.replaceAll(' ', '')],
  ['upper case', text => text.toUpperCase()],
  ['trailing commas', text => text.replace(/\d\r/g, match => `${match[0]},,\r`)],
  ['a byte order mark', text => `\ufeff${text}`],
  ['a DOS end-of-file byte', text => `${text.split('###')[0].trimEnd()}\x1a`],
  ['unfamiliar headers', text => text.replace(/\*{3}.*\*{3}/g, '* Sección *')],
  ['a starred line among the rows', text => text.replace('w2c-1', '* second source\nw2c-1')],
])('a file with %s gives the same geometry', (_name, rewriteText) => {
  const { draft } = importMaaText(rewriteText(FULL_FEATURED_MAA_TEXT));
  expect(draft.geometry).toEqual(EXPECTED_GEOMETRY);
});

test('a UTF-16 file gives the same geometry', () => {
  const bytes = Buffer.from(`\ufeff${FULL_FEATURED_MAA_TEXT}`, 'utf16le');
  expect(importMaa(bytes, 'test.maa').draft.geometry).toEqual(EXPECTED_GEOMETRY);
});

test.each(['Wires', 'Source', 'Load', 'Segmentation', 'G/H/M'])(
  'an unknown section before the %s section is set aside',
  header => {
    const text = createMaaText().replace(`***${header}`, '***Other***\n1, 2\n$&');
    const { unknownLines } = importMaaText(text).draft.environment.maaSettings;
    expect(unknownLines).toEqual(['***Other***', '1, 2']);
  },
);

test('an unknown $$$ section is set aside', () => {
  const tail = ['$$$Other$$$', 'gain, 50'];
  const { unknownLines } = importMaaText(createMaaText({ tail })).draft.environment.maaSettings;
  expect(unknownLines).toEqual(tail);
});

describe('a mutated file', () => {
  const tokens = FULL_FEATURED_MAA_TEXT.split(/(, |\r\n)/);
  const replacement = fc.oneof(
    fc.constantFrom(
      '',
      ',',
      '\n',
      '*',
      '\n$$$\n',
      '\n###\n',
      '0',
      '-1',
      '1e308',
      '1e-308',
      '1.0000001',
      'w2e',
      'w9c',
      'NaN',
    ),
    fc.integer({ min: -5, max: 12 }).map(String),
    fc.integer().map(String),
    fc.double().map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const mutatedText = fc
    .array(fc.tuple(fc.nat(tokens.length - 1), replacement), { minLength: 1, maxLength: 3 })
    .map(mutations => Object.assign([...tokens], Object.fromEntries(mutations)).join(''));
  const truncatedText = fc
    .nat(FULL_FEATURED_MAA_TEXT.length)
    .map(length => FULL_FEATURED_MAA_TEXT.slice(0, length));

  /** Runs checkDraft on each file that imports, and fails on any error but a MaaError. */
  function assertForEachDraft(checkDraft) {
    const property = fc.property(
      fc.oneof({ arbitrary: mutatedText, weight: 5 }, { arbitrary: truncatedText, weight: 1 }),
      text => {
        let draft;
        try {
          draft = importMaaText(text).draft;
        } catch (error) {
          return error instanceof MaaError;
        }
        checkDraft(draft);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  test('gives a model of finite numbers or a MaaError', () => {
    // JSON turns NaN and Infinity into null.
    assertForEachDraft(draft => expect(JSON.parse(JSON.stringify(draft))).toEqual(draft));
  });

  test('that imports keeps its geometry through export and import', () => {
    assertForEachDraft(draft => {
      const { bytes, fileName } = exportMaa(draft).file;
      expect(importMaa(bytes, fileName).draft.geometry).toEqual(draft.geometry);
    });
  });
});

test('a file of 1 MB with 2000 wires imports', () => {
  const wires = Array.from({ length: 2000 }, (_, x) => `${x}, -5, 0, ${x}, 5, 0, 0.001, -1`);
  const text = createMaaText({ wires, tail: ['###'] }).padEnd(MAX_FILE_SIZE_BYTES, 'comment\n');
  expect(importMaaText(text).draft.geometry.wires).toHaveLength(2000);
});
