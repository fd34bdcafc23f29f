import { importSections } from '../../../../test/support/maaFiles';
import { writeNec } from './writeNec';

const DIPOLE = '0, -5, 0, 0, 5, 0, 0.001, -1';
const GROUNDED_VERTICAL = { wires: ['0, 0, 0, 0, 0, 5, 0.001, -1'], sources: ['w1b, 0, 1'] };
const STEPPED_DIPOLE = {
  wires: ['0, -5, 0, 0, 5, 0, -0.001, -1'],
  tail: ['$$$', '1', '-0.001, 0, 4, 0.015, 99999.9, 0.01'],
};

function createDraft(sections) {
  return importSections({ wires: [DIPOLE], ...sections });
}

/** The numeric fields of each card with this mnemonic. */
function readCards(draft, mnemonic, options) {
  const cards = writeNec(draft, options).text.split('\r\n');
  return cards
    .filter(card => card.startsWith(mnemonic))
    .map(card => card.split(' ').slice(1).map(Number));
}

test('a dipole is a complete deck, fed on its middle segment', () => {
  expect(writeNec(createDraft()).text.split('\r\n')).toEqual([
    'CM Test antenna',
    'CM Exported by Wirelobe',
    'CE',
    'GW 1 81 0 -5 0 0 5 0 0.001',
    'GE 0',
    'EK',
    'EX 0 1 41 0 1 0',
    'FR 0 1 0 0 14.2 0',
    'RP 0 37 73 1000 0 0 5 5',
    'EN',
    '',
  ]);
});

test.each([-1, 20])(
  'with seg %i, a source at 33%% is within λ/3200 of a segment’s centre',
  segments => {
    const draft = createDraft({ wires: [`0, -5, 0, 0, 5, 0, 0.001, ${segments}`] });
    draft.geometry.sources[0].positionPct = 33;
    const [[, segmentCount]] = readCards(draft, 'GW');
    const [[, , segmentNumber]] = readCards(draft, 'EX');
    expect(Math.abs((10 * (segmentNumber - 0.5)) / segmentCount - 3.3)).toBeLessThan(21.1 / 3200);
  },
);

test('a source’s phase becomes a complex voltage', () => {
  expect(readCards(createDraft({ sources: ['w1c, 90, 2'] }), 'EX')[0].slice(4)).toEqual([0, 2]);
});

test('a source of 0 V is left out', () => {
  expect(readCards(createDraft({ sources: ['w1c, 0, 1', 'w1c5, 0, 0'] }), 'EX')).toHaveLength(1);
});

test('each tube of a stepped element is a wire', () => {
  expect(readCards(createDraft(STEPPED_DIPOLE), 'GW').map(fields => fields[8])).toEqual([
    0.01, 0.015, 0.01,
  ]);
});

test('an insulator is left out', () => {
  expect(readCards(createDraft({ wires: [DIPOLE, '0, 5, 0, 0, 6, 0, 0, -1'] }), 'GW')).toHaveLength(
    1,
  );
});

test('the height is added to z over ground', () => {
  expect(readCards(createDraft({ ground: '1, 12' }), 'GW')[0][4]).toBe(12);
});

test('real ground is Sommerfeld ground with the model’s soil', () => {
  expect(readCards(createDraft({ ground: '2, 12' }), 'GN')).toEqual([[2, 0, 0, 0, 13, 0.005]]);
});

test('a wire on real ground gets perfect ground, with the soil as a second medium', () => {
  const { text } = writeNec(createDraft({ ...GROUNDED_VERTICAL, ground: '2, 0' }));
  expect(text).toContain('GN 1\r\nGD 0 0 0 0 13 0.005 0 0\r\n');
});

test.each([
  // ωL = 892.2123 Ω for 10 µH at 14.2 MHz.
  ['a coil of Q 100', '0, 10, 0, 100', [0, 8.922123, 1e-5, 0]],
  ['a lossless trap', '0, 10, 60, 0', [1, 0, 1e-5, 6e-11]],
  ['a trap of Q 100', '0, 10, 60, 100', [1, 89230.15, 1.0001e-5, 6e-11]],
  ['a fixed impedance', '1, 300, -20', [4, 300, -20]],
  ['a Laplace load', '2, 100, 2', [4, 50, 0]],
])('%s becomes an LD card', (_name, values, [loadType, ...expectedValues]) => {
  expect(readCards(createDraft({ loads: [`w1c, ${values}`] }), 'LD')).toEqual([
    [loadType, 1, 41, 41, ...expectedValues],
  ]);
});

test('the material becomes a conductivity on every wire', () => {
  expect(readCards(createDraft({ ground: '0, 0, 3' }), 'LD')).toEqual([[5, 0, 0, 0, 35_714_290]]);
});

test('insulation becomes an inductance per metre', () => {
  const draft = createDraft();
  draft.environment.insulation = { thicknessMm: 1, permittivity: 2 };
  // 200 nH/m × (1 − 1/2) × ln 2.
  expect(readCards(draft, 'LD')).toEqual([[2, 1, 0, 0, 0, 6.931472e-8, 0]]);
});

test('a sweep becomes an FR card with its step', () => {
  const sweep = { startMHz: 13, stopMHz: 15, pointCount: 21 };
  expect(readCards(createDraft(), 'FR', { sweep })).toEqual([[0, 21, 0, 0, 13, 0.1]]);
});

test('a name and a comment stay inside CM cards of at most 80 bytes', () => {
  const draft = { ...createDraft(), name: 'Dipole\nEN', comment: `${'Антенна '.repeat(30)}\rGE 0` };
  const commentCards = writeNec(draft)
    .text.split('\r\nCE\r\n')[0]
    .split(/[\r\n]+/);
  expect(
    commentCards.filter(card => !card.startsWith('CM ') || Buffer.byteLength(card) > 80),
  ).toEqual([]);
});

test('a plain dipole has no notes', () => {
  expect(writeNec(createDraft()).notes).toEqual([]);
});

test.each([
  ['different diameters', STEPPED_DIPOLE],
  ['real ground', { ...GROUNDED_VERTICAL, ground: '2, 0' }],
  ['no Q', { loads: ['w1c, 0, 10, 0, 100'] }],
  ['Laplace', { loads: ['w1c, 2, 100, 2'] }],
  ['switched off', { loads: ['w1c, 1, 50, 0'], loadsEnabled: 0 }],
  ['wire’s end', { wires: [DIPOLE, '0, 5, 0, 9, 5, 0, 0.001, -1'], sources: ['w2b, 0, 1'] }],
])('a note mentions "%s"', (expectedText, sections) => {
  expect(writeNec(createDraft(sections)).notes).toEqual([expect.stringContaining(expectedText)]);
});
