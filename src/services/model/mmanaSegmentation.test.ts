import { computeMmanaSegmentRuns, packSegmentCode } from './mmanaSegmentation';

const SETTINGS = { finestDivisor: 400, coarsestDivisor: 40, growthFactor: 2, endSegmentCount: 2 };
/** MMANA's wavelength at this frequency is 20 m, so λ/DM1 is 0.05 m and λ/DM2 is 0.5 m. */
const FREQUENCY_MHZ = 14.99;

/** Each run as "count×length". */
function describeRuns(lengthM, wireFields, settings = {}, frequencyMHz = FREQUENCY_MHZ) {
  const wire = {
    x1: 0,
    y1: 0,
    z1: 0,
    x2: lengthM,
    y2: 0,
    z2: 0,
    radiusMm: 1,
    segments: -1,
    ...wireFields,
  };
  return computeMmanaSegmentRuns(wire, { ...SETTINGS, ...settings }, frequencyMHz)
    .map(
      ({ startM, endM, segmentCount }) =>
        `${segmentCount}×${Number(((endM - startM) / segmentCount).toFixed(4))}`,
    )
    .join(' ');
}

function createTubing(refinesEachSection, radiiMm) {
  const sections = radiiMm.map(radiusMm => ({ lengthM: 2.1, radiusMm }));
  return { origin: 'end1', refinesEachSection, sections };
}

test('a 10.34 m wire at 14.05 MHz has the mesh that MMANA gives it', () => {
  expect(describeRuns(10.34, {}, {}, 14.05)).toBe(
    '2×0.0533 1×0.1067 1×0.2134 1×0.4268 16×0.5396 1×0.4268 1×0.2134 1×0.1067 2×0.0533',
  );
});

test.each([
  ['a positive count is used as given', 5, '5×0.88'],
  ['code 0 is an even count near λ/DM2', 0, '8×0.55'],
  ['code −2 tapers at end 1', -2, '2×0.05 1×0.1 1×0.2 1×0.4 7×0.5143'],
  ['code −3 tapers at end 2', -3, '7×0.5143 1×0.4 1×0.2 1×0.1 2×0.05'],
  ['code −100 sets DM1', -100, '2×0.2 1×0.4 4×0.7 1×0.4 2×0.2'],
  ['a packed code sets DM1 and DM2', packSegmentCode(100, 60), '2×0.2 10×0.36 2×0.2'],
])('%s', (_title, segments, expectedRuns) => {
  expect(describeRuns(4.4, { segments })).toBe(expectedRuns);
});

test('a wire too short for a taper is divided evenly near λ/DM1', () => {
  expect(describeRuns(0.22, {})).toBe('4×0.055');
});

test('EC below 2 counts as 2', () => {
  expect(describeRuns(5, {}, { endSegmentCount: 1 })).toBe(describeRuns(5, {}));
});

test('SC outside (1, 3] counts as 2', () => {
  expect(describeRuns(5, {}, { growthFactor: 1 })).toBe(describeRuns(5, {}));
});

test('tubing of types 2 and 3 is refined only at the ends of the wire', () => {
  expect(describeRuns(6.3, { taperSections: createTubing(false, [15, 12, 10]) })).toBe(
    '2×0.05 1×0.1 1×0.2 1×0.4 3×0.4333 4×0.525 3×0.4333 1×0.4 1×0.2 1×0.1 2×0.05',
  );
});

test('a positive count applies to each conducting section', () => {
  const taperSections = createTubing(true, [15, 0, 10]);
  expect(describeRuns(6.3, { segments: 2, taperSections })).toBe('2×1.05 2×1.05');
});
