import fc from 'fast-check';
import {
  buildCoil,
  buildModel,
  buildSource,
  DIPOLE_ROW,
  STEPPED_DIPOLE_ROW,
} from '../../../../test/support/editorModels';
import { createInProcessSolver } from '../../../../test/fakes/inProcessSolver';
import { requestAnalysis } from '../../jobs/solverRequests';
import { findElements } from '../connectivity';
import { getWireSections } from '../taperSections';
import { getWireLengthM } from '../wireGeometry';
import { findGroundedPoints, moveModel, rescaleModel, rotateModel, scaleModel } from './transforms';

const SCALE_ALL = { scalesRadii: true, scalesHeight: true };
const SCALE_LENGTHS = { scalesRadii: false, scalesHeight: false };

const INVERTED_L = buildModel(
  [
    [0.1, 0.2, -7.3, 0.1, 0.2, 1 / 3],
    [0.1, 0.2, 1 / 3, Math.PI, Math.E, 0.7],
  ],
  { groundType: 'real', groundHeightM: 7.3 },
);

const arbitraryNumber = (min, max) => fc.double({ min, max, noNaN: true });
const arbitraryOffset = arbitraryNumber(-50, 50);
const transformedModel = fc.oneof(
  fc
    .record({ x: arbitraryOffset, y: arbitraryOffset, z: arbitraryNumber(0, 50) })
    .map(offset => moveModel(INVERTED_L, offset)),
  fc
    .tuple(fc.constantFrom('x', 'y', 'z'), arbitraryNumber(-45, 45))
    .map(([axis, angleDeg]) => rotateModel(INVERTED_L, axis, angleDeg)),
  fc
    .tuple(arbitraryNumber(0.01, 100), fc.constantFrom(SCALE_ALL, SCALE_LENGTHS))
    .map(([factor, options]) => scaleModel(INVERTED_L, factor, options)),
);

test('joined ends stay joined through any transform', () => {
  fc.assert(
    fc.property(transformedModel, ({ geometry }) => findElements(geometry.wires).length === 1),
  );
});

test('a grounded end stays grounded through any transform', () => {
  fc.assert(fc.property(transformedModel, model => findGroundedPoints(model).length === 1));
});

test('a quarter turn about Z takes +Y exactly to −X', () => {
  const [wire] = rotateModel(buildModel([DIPOLE_ROW]), 'z', 90).geometry.wires;
  expect(wire).toMatchObject({ x1: 5, y1: 0, x2: -5, y2: 0 });
});

test('tilting a grounded antenna keeps the length of the grounded wire', () => {
  const [wire] = rotateModel(INVERTED_L, 'x', 30).geometry.wires;
  expect(getWireLengthM(wire)).toBeCloseTo(7.3 + 1 / 3, 8);
});

test('scaling without the height leaves a level wire at its height', () => {
  const model = buildModel([[0, -5, 12, 0, 5, 12]], { groundType: 'real' });
  expect(scaleModel(model, 2, SCALE_LENGTHS).geometry.wires[0]).toMatchObject({ y2: 10, z2: 12 });
});

test('scaling without the radii lengthens the tubing steps and keeps their radii', () => {
  const [wire] = scaleModel(buildModel([STEPPED_DIPOLE_ROW]), 2, SCALE_LENGTHS).geometry.wires;
  expect(getWireSections(wire)[1]).toEqual({ startM: 2, endM: 6, radiusMm: 8 });
});

test('a rescaled lossless antenna with tubing and loads has the same impedance', async () => {
  const network = {
    wireIndex: 0,
    positionPct: 70,
    type: 'Laplace',
    numerator: [5, 1e-6],
    denominator: [1, 2e-9],
  };
  const model = buildModel([STEPPED_DIPOLE_ROW], {
    sources: [buildSource(0)],
    loads: [{ ...buildCoil(0, 20), topology: 'parallel', c: 10 }, network],
    ...{ conductorMaterial: 'lossless', groundType: 'perfect', groundHeightM: 6 },
  });
  const analyze = subject =>
    requestAnalysis(createInProcessSolver(), subject, new AbortController().signal, {
      patternDetail: 'none',
    });

  const original = await analyze(model);
  const rescaled = await analyze(rescaleModel(model, 50.1, SCALE_ALL));

  expect(Math.hypot(rescaled.zR - original.zR, rescaled.zX - original.zX)).toBeLessThan(0.01);
});
