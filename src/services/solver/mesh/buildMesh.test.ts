import { buildSource } from '../../../../test/support/editorModels';
import { buildDipoleRow, buildIdealModel } from '../../../../test/support/solverModels';
import { buildMesh } from './buildMesh';

function listSegmentLengthsM(rows, options = {}) {
  return buildMesh(buildIdealModel(rows, options)).segments.map(segment => segment.lengthM);
}

test('automatic segments are at most λ/20', () => {
  const longestM = Math.max(...listSegmentLengthsM([buildDipoleRow(3.3)]));
  expect(longestM).toBeLessThanOrEqual(0.05);
  expect(longestM).toBeGreaterThan(0.045);
});

test('the segment at a free end is λ/160', () => {
  expect(listSegmentLengthsM([buildDipoleRow(2)])[0]).toBeCloseTo(1 / 160, 9);
});

test('an electrically small antenna has at least ten segments across', () => {
  expect(
    Math.max(...listSegmentLengthsM([buildDipoleRow(0.01, { radiusMm: 0.01 })])),
  ).toBeLessThanOrEqual(0.001);
});

test('automatic segments of a thick wire are at least 4 radii long', () => {
  expect(Math.min(...listSegmentLengthsM([buildDipoleRow(0.9, { radiusMm: 20 })]))).toBeGreaterThan(
    0.0799,
  );
});

test('a count is used as given when the source is on a pulse', () => {
  expect(listSegmentLengthsM([buildDipoleRow(0.5, { segments: 8 })])).toHaveLength(8);
});

test('a source between two pulses adds one segment', () => {
  expect(listSegmentLengthsM([buildDipoleRow(0.5, { segments: 9 })])).toHaveLength(10);
});

test.each(['galerkin', 'pointMatching'])(
  '%s puts a source exactly at its position',
  solverMethod => {
    const model = buildIdealModel([buildDipoleRow(1)], {
      solverMethod,
      sources: [buildSource(0, 33.3)],
    });
    const { segments, sourceHalves } = buildMesh(model);
    const { startM, lengthM } = segments[Math.floor(sourceHalves[0] / 2)];
    expect(startM + (sourceHalves[0] % 2) * lengthM).toBeCloseTo(0.333, 9);
  },
);

test('an insulating section separates the parts of a wire', () => {
  const sections = [
    { lengthM: 0.1, radiusMm: 0 },
    { lengthM: 1, radiusMm: 1 },
  ];
  const taperSections = { origin: 'center', refinesEachSection: false, sections };
  const { vertices } = buildMesh(
    buildIdealModel([buildDipoleRow(1, { taperSections })], { sources: [buildSource(0, 20)] }),
  );
  expect(vertices.filter(({ halves }) => halves.length === 1)).toHaveLength(4);
});
