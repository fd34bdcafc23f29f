import { TextDecoder } from '@exodus/bytes/encoding.js';
import {
  FULL_FEATURED_MAA_TEXT,
  importMaaText,
  importSections,
} from '../../../../test/support/maaFiles';
import { exportMaa } from './exportMaa';
import { importMaa } from './importMaa';

const DIPOLE = importSections();

function createDraft({ geometry, environment, ...fields }) {
  return {
    ...DIPOLE,
    ...fields,
    geometry: { ...DIPOLE.geometry, ...geometry },
    environment: { ...DIPOLE.environment, ...environment },
  };
}

function exportText(draft, encoding = 'utf-8') {
  return new TextDecoder(encoding).decode(exportMaa(draft).file.bytes);
}

function reimportDraft(draft) {
  return importMaa(exportMaa(draft).file.bytes, 'other.maa').draft;
}

test('a dipole is written in MMANA’s layout', () => {
  expect(exportText(DIPOLE).replaceAll(',\t', ', ').split('\r\n')).toEqual([
    ...['Test antenna', '*', '14.2'],
    ...['***Wires***', '1', '0.0, -5.0, 0.0, 0.0, 5.0, 0.0, 0.001, 10'],
    ...['***Source***', '1, 0', 'w1c, 0.0, 1.0'],
    ...['***Load***', '0, 1'],
    ...['***Segmentation***', '400, 40, 2.0, 2'],
    ...['***G/H/M/R/AzEl/X***', '0, 0.0, 0, 50.0, 120, 60, 0.0', ''],
  ]);
});

test('a file that uses every section is equal after export and import', () => {
  const { draft } = importMaaText(FULL_FEATURED_MAA_TEXT);
  expect(reimportDraft(draft)).toEqual(draft);
});

test('the centre of 5 segments and the pulse beside it stay distinct', () => {
  const wires = ['0, -5, 0, 0, 5, 0, 0.001, 5'];
  const draft = importSections({ wires, sources: ['w1c, 0, 1', 'w1b2, 0, 1'] });
  expect(reimportDraft(draft).geometry.sources).toMatchObject([
    { positionPct: 50 },
    { positionPct: 60 },
  ]);
});

test('coordinates keep every digit, so that joined and grounded ends stay exact', () => {
  const wires = [{ ...DIPOLE.geometry.wires[0], x1: 0.1 + 0.2, z1: 1e-17, z2: Math.PI }];
  expect(reimportDraft(createDraft({ geometry: { wires } })).geometry.wires).toEqual(wires);
});

test.each([
  { topology: 'series', r: 5, l: 2, c: 100, qualityFactor: 0 },
  { topology: 'series', r: 0, l: 2, c: 100, qualityFactor: 150 },
  { topology: 'series', r: 5, l: 2, c: 0, qualityFactor: 150 },
  { topology: 'series', r: 5, l: 0, c: 100, qualityFactor: 0 },
  { topology: 'parallel', r: 1.5, l: 2, c: 60, qualityFactor: 200 },
  { topology: 'parallel', r: 470, l: 0, c: 60, qualityFactor: 0 },
])('the load %j is equal after export and import', circuit => {
  const loads = [{ wireIndex: 0, positionPct: 30, type: 'RLC', ...circuit }];
  expect(reimportDraft(createDraft({ geometry: { loads } })).geometry.loads).toEqual(loads);
});

describe.each([
  ['insulation', { insulation: { thicknessMm: 0.6, permittivity: 3.5 } }],
  ['soil', { groundType: 'real', groundHeightM: 9, groundPermittivity: 81, groundConductivity: 5 }],
  ['Brass', { conductorMaterial: 'brass' }],
])('%s, which .maa cannot hold,', (expectedText, environment) => {
  test('is named in a note', () => {
    expect(exportMaa(createDraft({ environment })).notes).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  test('is read back from the comment', () => {
    expect(reimportDraft(createDraft({ environment }))).toMatchObject({ comment: '', environment });
  });
});

test('a material changed in MMANA wins over the comment line', () => {
  const text = exportText(createDraft({ environment: { conductorMaterial: 'brass' } }));
  const { draft } = importMaaText(text.replace('0.0,\t3,\t50.0', '0.0,\t1,\t50.0'));
  expect(draft.environment.conductorMaterial).toBe('copper');
});

test('a user-defined material keeps its index', () => {
  expect(exportText(importSections({ ground: '0, 0, 8' }))).toContain('0,\t0.0,\t8,');
});

test('more than 512 wires are named in a note', () => {
  const draft = importSections({ wireCount: '1, 1, 513, 0, 1, 0', sources: [] });
  expect(exportMaa(draft).notes).toEqual([expect.stringContaining('513 wires')]);
});

describe('text', () => {
  test.each(['*', '*Star', '$$$ beam', '### 1', '14.2', '1, 2, 3'])(
    'the name "%s" is equal after export and import',
    name => {
      const draft = createDraft({ name });
      expect(reimportDraft(draft)).toEqual(draft);
    },
  );

  test('the title line has no leading marker and no line break', () => {
    expect(exportText(createDraft({ name: '* $$$ A\r\n7.1\n###' }))).toMatch(
      /^A 7\.1 ###\r\n\*\r\n14\.2\r\n/,
    );
  });

  test.each([
    '*\n***Wires***\n$$$\n1\n###',
    'Wirelobe: {"conductorMaterial":"tin"}',
    'Wirelobe: a fine app',
  ])('the comment %j is equal after export and import', comment => {
    const draft = createDraft({ comment });
    expect(reimportDraft(draft)).toEqual(draft);
  });

  test('a shortened title is written in full', () => {
    expect(exportText(importSections({ title: 'x'.repeat(70) }))).toMatch(/^x{70}\r/);
  });

  test('a new name replaces a shortened title', () => {
    expect(exportText({ ...importSections({ title: 'x'.repeat(70) }), name: 'New' })).toMatch(
      /^New\r/,
    );
  });
});

describe('encoding', () => {
  function createEncodedDraft(name, encoding) {
    return createDraft({
      name,
      environment: { maaSettings: { ...DIPOLE.environment.maaSettings, encoding } },
    });
  }

  describe.each([
    ['windows-1251', 'Диполь'],
    ['shift_jis', 'ダイポール'],
    ['windows-1252', 'Dipôle – 20 m'],
    ['utf-8', 'Диполь 50 Ω'],
  ])('%s', (encoding, name) => {
    test('is kept when the text fits', () => {
      expect(exportText(createEncodedDraft(name, encoding), encoding)).toContain(name);
    });

    test('is detected in the exported file', () => {
      const draft = createEncodedDraft(name, encoding);
      expect(reimportDraft(draft)).toEqual(draft);
    });
  });

  test('is UTF-8 when the text does not fit', () => {
    expect(exportText(createEncodedDraft('Диполь λ/2', 'windows-1251'))).toContain('Диполь λ/2');
  });
});
