import { importMaa } from '../../src/services/formats/maa/importMaa';

export const DIPOLE_WIRE_ROW = '0, -5, 0, 0, 5, 0, 0.001, 10';

/**
 * The text of a .maa file: by default a centre-fed 10 m dipole with 10 segments. The wire rows
 * start on line 6. `tail` holds the lines after the ground row.
 */
export function createMaaText({
  title = 'Test antenna',
  frequency = '14.2',
  wires = [DIPOLE_WIRE_ROW],
  wireCount = String(wires.length),
  sources = ['w1c, 0, 1'],
  loads = [],
  loadsEnabled = 1,
  segmentation = '400, 40, 2, 2',
  ground = '0, 0, 0, 50, 120, 60, 0',
  tail = [],
} = {}) {
  return [
    ...[title, '*', frequency],
    ...['***Wires***', wireCount, ...wires],
    ...['***Source***', `${sources.length}, 0`, ...sources],
    ...['***Load***', `${loads.length}, ${loadsEnabled}`, ...loads],
    ...['***Segmentation***', segmentation],
    ...['***G/H/M/R/AzEl/X***', ground],
    ...tail,
    '',
  ].join('\r\n');
}

/** Uses every section of the format. */
export const FULL_FEATURED_MAA_TEXT = createMaaText({
  wires: [
    '0, 0, 0, 0, 0, 6.5, -0.001, -1',
    '0, 0, 6.5, 4.123456789, 0, 6.5, 8.000e-04, -2',
    '0, 0, 6.5, -4, 0, 6.5, 0.001, 300, 25',
    '-4, 0, 6.5, -4, 0, 3, 0, 0',
  ],
  sources: ['w1b, 0, 1', 'w2c-1, 90, 0.5'],
  loads: [
    'w1b2, 0, 4.7, 0, 200',
    'w2e1, 0, 2, 60, 150',
    'w3b, 1, 300, -20',
    'w3c, 2, 50, 1, 1e-8, 1e-9',
  ],
  ground: '2, 0, 4, 75, 100, 45, 0',
  tail: [
    ...['***Optimizer***', 'gain, 50'],
    ...['$$$Taper wire set$$$', '1', '-0.001, 3, 2, 0.02, 2, 0.015, 99999.9, 0.01'],
    ...['###Comment###', 'First line', '* second line'],
  ],
});

export function importMaaText(text, fileName = 'test.maa') {
  return importMaa(new TextEncoder().encode(text), fileName);
}

/** The draft of the file that `createMaaText` makes from `sections`. */
export function importSections(sections) {
  return importMaaText(createMaaText(sections)).draft;
}

/** The value that `action` throws. */
export function catchError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
  throw new Error('Expected action to throw');
}

export const YAGI_MAA_TEXT = createMaaText({
  title: '2 m portable Yagi',
  frequency: '145.0',
  wires: [
    '0.0, -0.530, 0.0, 0.0, 0.530, 0.0, 0.003, 15',
    '0.4, -0.483, 0.0, 0.4, 0.483, 0.0, 0.003, 15',
    '0.76, -0.45216, 0.0, 0.76, 0.45216, 0.0, 0.003, 15',
  ],
  sources: ['w2c, 0, 1'],
});
