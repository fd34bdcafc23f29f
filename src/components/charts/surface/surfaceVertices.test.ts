import { greatest, max, min, range } from 'd3-array';
import { computeNorm } from '../../../services/model/vector';
import { COARSE_RESOLUTION, FINE_RESOLUTION, sampleVertexRows } from './surfaceVertices';

/** A hemisphere with rows 1° apart. */
function createFineGains(getGainDbi) {
  return range(90, -1, -1).flatMap(elevationDeg => new Array(72).fill(getGainDbi(elevationDeg)));
}

test('the coarse mesh keeps a beam that is one grid point wide', () => {
  const gainsDbi = range(37 * 72).map(index => (index === 17 * 72 + 7 ? 20 : 0));
  const vertices = sampleVertexRows(gainsDbi, 20, COARSE_RESOLUTION).flat();
  expect(max(vertices, computeNorm)).toBeCloseTo(1, 5);
});

test('a beam toward azimuth 90° and elevation −30° points along +Y and down', () => {
  const gainsDbi = range(37 * 72).map(index => (index === 24 * 72 + 18 ? 20 : 0));
  const tip = greatest(sampleVertexRows(gainsDbi, 20, FINE_RESOLUTION).flat(), computeNorm);
  expect(tip).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0.866), z: expect.closeTo(-0.5) });
});

test('the fine mesh has a ground lobe that is 1° wide at its own elevation', () => {
  const gainsDbi = createFineGains(elevationDeg => (elevationDeg === 3 ? 0 : -30));
  const tip = greatest(sampleVertexRows(gainsDbi, 0, FINE_RESOLUTION).flat(), computeNorm);
  expect(tip.z).toBeCloseTo(0.0523, 4);
});

test('the coarse mesh follows the tips of ground lobes that are closer than its rows', () => {
  const gainsDbi = createFineGains(elevationDeg => (elevationDeg % 3 === 0 ? 0 : -30));
  const rowsAboveOrigin = sampleVertexRows(gainsDbi, 0, COARSE_RESOLUTION).slice(0, -1);
  expect(min(rowsAboveOrigin.flat(), computeNorm)).toBeCloseTo(1);
});
