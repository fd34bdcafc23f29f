import {
  createMaaText,
  DIPOLE_WIRE_ROW,
  importMaaText,
  importSections,
} from '../../../../test/support/maaFiles';
import { getWireSections } from '../../model/taperSections';
import { supplyFrequency } from './importMaa';

function getNotes(sections) {
  return importMaaText(createMaaText(sections)).notes.join('\n');
}

describe('wires', () => {
  test('a radius in metres becomes millimetres', () => {
    const { wires } = importSections({ wires: ['1, 2, 3, 4, 5, 6, 8.000e-04, -1'] }).geometry;
    expect(wires).toEqual([
      { x1: 1, y1: 2, z1: 3, x2: 4, y2: 5, z2: 6, radiusMm: 0.8, segments: -1 },
    ]);
  });

  test('a row of 9 fields has the code that MMANA writes for its DM1 and DM2', () => {
    const { wires } = importSections({ wires: ['0, -5, 0, 0, 5, 0, 0.001, 300, 25'] }).geometry;
    expect(wires[0].segments).toBe(-2145844948);
  });

  test('a negative radius selects the first taper row with that key', () => {
    const { wires } = importSections({
      wires: ['0, -5, 0, 0, 5, 0, -0.002, -1'],
      tail: ['$$$', '2', '-0.002, 2, 1.8, 0.015, 5, 0.01', '-0.002, 1, 1, 0.5'],
    }).geometry;
    expect(wires[0]).toMatchObject({
      radiusMm: 15,
      taperSections: {
        origin: 'center',
        refinesEachSection: false,
        sections: [{ lengthM: 1.8, radiusMm: 15 }, { radiusMm: 10 }],
      },
    });
  });

  test.each(['0', '-1', '1e10'])('the last taper length is unbounded when it is %s', lengthText => {
    const { wires } = importSections({
      wires: ['0, -5, 0, 0, 5, 0, -0.002, -1'],
      tail: ['$$$', '1', `-0.002, 3, 4, 0.015, ${lengthText}, 0.01`],
    }).geometry;
    expect(getWireSections(wires[0]).at(-1)).toEqual({ startM: 4, endM: 10, radiusMm: 10 });
  });
});

describe('a stack', () => {
  test.each([
    ['centred', 0, [-4, 4]],
    ['upward', 1, [0, 8]],
    ['downward', 2, [0, -8]],
  ])('is %s for alignment %i', (_name, alignment, expectedZ) => {
    const { wires } = importSections({ wireCount: `1, 1, 2, 0, 8, ${alignment}` }).geometry;
    expect(wires.map(wire => wire.z1)).toEqual(expectedZ);
  });

  test('is centred in Y', () => {
    const { wires } = importSections({ wireCount: '1, 2, 1, 12, 0, 0' }).geometry;
    expect(wires.map(wire => wire.y1)).toEqual([-11, 1]);
  });

  test('divides the voltage among its copies', () => {
    expect(importSections({ wireCount: '1, 2, 1, 12, 0, 0' }).geometry.sources).toMatchObject([
      { wireIndex: 0, positionPct: 50, voltage: 0.5 },
      { wireIndex: 1, positionPct: 50, voltage: 0.5 },
    ]);
  });
});

describe('loads', () => {
  test.each([
    [
      'a coil',
      '0, 4.7, 0, 200',
      { type: 'RLC', topology: 'series', l: 4.7, c: 0, qualityFactor: 200 },
    ],
    ['a parallel trap', '0, 2, 60, 0', { type: 'RLC', topology: 'parallel', l: 2, c: 60 }],
    ['a fixed impedance', '1, 300, -20', { type: 'RX', r: 300, x: -20 }],
    ['a Laplace load', '2, 50, 1, 1e-8, 1e-9', { numerator: [50, 1e-8], denominator: [1, 1e-9] }],
    ['a series RLC', '2, 1, 0, 5e-10, 1e-10, 2e-16, 0', { topology: 'series', r: 5, l: 2, c: 100 }],
  ])('reads %s', (_name, values, expectedLoad) => {
    expect(importSections({ loads: [`w1c, ${values}`] }).geometry.loads).toMatchObject([
      expectedLoad,
    ]);
  });

  test('disabled loads are kept, even on a missing wire', () => {
    expect(importSections({ loads: ['w13c, 0, 0, 0, 0'], loadsEnabled: 0 })).toMatchObject({
      geometry: { loads: [{ wireIndex: 12, positionPct: 50 }] },
      environment: { loadsEnabled: false },
    });
  });

  test('the switch is on when there are no loads', () => {
    expect(importSections({ loadsEnabled: 0 }).environment.loadsEnabled).toBe(true);
  });
});

describe('the environment', () => {
  test('has the ground, height, material and reference impedance of the file', () => {
    expect(importSections({ ground: '2, 12.5, 4, 112, 120, 60, 0' }).environment).toMatchObject({
      groundType: 'real',
      groundHeightM: 12.5,
      conductorMaterial: 'aluminiumTube',
      refImpedanceOhm: 112,
    });
  });

  test('takes MMANA’s defaults for short settings rows', () => {
    expect(importSections({ segmentation: '600, 60', ground: '1, 20' }).environment).toMatchObject({
      conductorMaterial: 'lossless',
      refImpedanceOhm: 50,
      maaSettings: { segmentation: { finestDivisor: 600, growthFactor: 2, endSegmentCount: 1 } },
    });
  });

  test('takes defaults for a file that ends after its source block', () => {
    const { draft } = importMaaText(createMaaText().split('***Load***')[0]);
    expect(draft.environment).toMatchObject({ groundType: 'free', refImpedanceOhm: 50 });
  });

  test('takes the soil from a converter’s height and material fields', () => {
    const text = `Converted\n7.1\n*W*\n1\n${DIPOLE_WIRE_ROW}\n*S*\n1\nw1c, 0, 1\n*L*\n0\n*G*\n2, 30, 20, 50, 0, 0, 0`;
    expect(importMaaText(text).draft.environment).toMatchObject({
      groundConductivity: 0.03,
      groundPermittivity: 20,
      groundHeightM: 0,
    });
  });

  test('a frequency supplied for a file with none locates the pulses at that frequency', () => {
    const sections = { wires: ['0, 0, 0, 0, 0, 10, 0.001, -1'], sources: ['w1b, 0, 1'] };
    const maaImport = importMaaText(createMaaText({ ...sections, frequency: '0.0' }));
    expect(supplyFrequency(maaImport, 7.1)).toEqual(
      importSections({ ...sections, frequency: '7.1' }),
    );
  });
});

describe('text', () => {
  test('an empty title takes the file name', () => {
    expect(importMaaText(createMaaText({ title: '' }), 'YAGI.MAA').draft.name).toBe('YAGI');
  });

  test('a missing title line takes the file name', () => {
    expect(importMaaText(createMaaText({ title: '' }).trimStart()).draft.name).toBe('test');
  });

  test('a numeric title is not the frequency', () => {
    expect(importSections({ title: '40' })).toMatchObject({
      name: '40',
      environment: { frequencyMHz: 14.2 },
    });
  });

  test('a long title is shortened to 60 characters', () => {
    expect(importSections({ title: 'x'.repeat(70) }).name).toBe('x'.repeat(60));
  });

  test('the comment can start on the line of its header', () => {
    expect(importSections({ tail: ['###Comment### First', 'Second'] }).comment).toBe(
      'First\nSecond',
    );
  });

  test('the comment runs to the end of the file', () => {
    const lines = ['First', '', '* starred', '$$$ 1, 2', '### last'];
    expect(importSections({ tail: ['###Comment###', ...lines] }).comment).toBe(lines.join('\n'));
  });
});

describe('notes', () => {
  test('a plain file has none', () => {
    expect(getNotes({})).toBe('');
  });

  test.each([
    ['no source', { sources: [] }],
    ['stack of 4', { wireCount: '1, 2, 2, 12, 8, 0' }],
    [
      'wire number has changed',
      { wires: [DIPOLE_WIRE_ROW, '0, 5, 0, 0, 6, 0, 0.001, 2'], sources: ['w1c5, 0, 1'] },
    ],
    ['average soil', { ground: '2, 10' }],
    ['copper is assumed', { ground: '0, 0, 7' }],
    ['50 Ω is assumed', { ground: '0, 0, 0, 0.0' }],
    ['switched off', { loads: ['w1c, 1, 50, 0'], loadsEnabled: 0 }],
    ['insulator', { wires: [DIPOLE_WIRE_ROW, '0, 5, 0, 0, 6, 0, 0, -1'] }],
    ['shortened', { title: 'x'.repeat(70) }],
    ['not used by Wirelobe', { tail: ['***Other***', '1, 2'] }],
  ])('mention "%s"', (expectedText, sections) => {
    expect(getNotes(sections)).toContain(expectedText);
  });
});
