import { CONDUCTOR_MATERIALS } from '../../model/conductorMaterials';
import { computeWavenumber } from '../physicalConstants';
import { computeInternalImpedance } from './internalImpedance';

const { copper, copperTube } = CONDUCTOR_MATERIALS;
const COPPER_SKIN_DEPTH_AT_1_MHZ_M = 66.39e-6;

// Rosa and Grover's table of R / R_DC for a solid wire, by x = √2 · radius / skin depth.
test.each([
  [0.1, 1],
  [2, 1.078],
  [5, 2.043],
  [10, 3.799],
  [50, 17.93],
])('at x = %f, a solid wire has %f times its DC resistance', (x, expectedRatio) => {
  const radiusM = (x * COPPER_SKIN_DEPTH_AT_1_MHZ_M) / Math.SQRT2;
  const dcOhmPerM = copper.resistivityOhmM / (Math.PI * radiusM ** 2);
  expect(
    computeInternalImpedance(copper, radiusM, computeWavenumber(1)).re / dcOhmPerM,
  ).toBeCloseTo(expectedRatio, 2);
});

test('a tube whose wall is many skin depths thick has the resistance of a rod', () => {
  const [tube, rod] = [copperTube, copper].map(material =>
    computeInternalImpedance(material, 0.01, computeWavenumber(14)),
  );
  expect(tube.re / rod.re).toBeCloseTo(1, 2);
});

test('a tube whose wall is far thinner than the skin depth conducts through 19% of a rod’s area', () => {
  const [tube, rod] = [copperTube, copper].map(material =>
    computeInternalImpedance(material, 1e-4, computeWavenumber(0.01)),
  );
  expect(rod.re / tube.re).toBeCloseTo(0.19, 3);
});
