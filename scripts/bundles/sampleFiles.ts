import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeText } from '../../src/services/formats/textEncoding';
import type { TextEncoding } from '../../src/services/model/maaSettings';
import { PROJECT_DIRECTORY } from '../projectDirectory';

const MODEL_PATH = join(PROJECT_DIRECTORY, 'test/fixtures/reference/trap-dipole-low-band.maa');

const TITLES: [TextEncoding, string][] = [
  ['utf-8', 'Dipôle 40/20 m: 50 Ω 📡'],
  ['windows-1251', 'Диполь с трапами для двух диапазонов, питание в середине полотна'],
  ['shift_jis', 'トラップ付きダイポールアンテナの計算例です'],
];

/** The bytes of one .maa file in each encoding that import detects and export writes. */
export function createSampleFiles(): number[][] {
  const text = readFileSync(MODEL_PATH, 'utf8');
  return TITLES.map(([encoding, title]) => [...encodeText(text.replace(/.*/, title), encoding)]);
}
