import { sum } from 'd3-array';
import { createProjection, VIEW_ANGLES } from '../../../services/model/projection';
import { createSurfaceMesh } from './surfaceMesh';
import { createSurfacePaths, UNITS_PER_POINT } from './surfacePaths';
import { COARSE_RESOLUTION, FINE_RESOLUTION } from './surfaceVertices';

const ISOTROPIC_GAINS_DBI = new Array(37 * 72).fill(0);
const PATHS_PER_LAYER = 6;
const PROJECTION = createProjection(VIEW_ANGLES.oblique, 100);

function parseQuads(paths) {
  const texts = paths.join('').match(/M[^M]*z/g);
  return texts.map(text => text.match(/-?\d+/g).map(digits => Number(digits) / UNITS_PER_POINT));
}

function computeQuadArea([x1, y1, x2, y2, x3, y3, x4, y4]) {
  return Math.abs((x3 - x1) * (y4 - y2) - (x4 - x2) * (y3 - y1)) / 2;
}

test('the visible faces of a sphere cover its disc once', () => {
  const paths = createSurfacePaths(
    createSurfaceMesh(ISOTROPIC_GAINS_DBI, 0, FINE_RESOLUTION),
    PROJECTION,
  );
  expect(sum(parseQuads(paths), computeQuadArea) / (Math.PI * 100 ** 2)).toBeCloseTo(1, 2);
});

test('a hemisphere is closed when seen from below', () => {
  const mesh = createSurfaceMesh(ISOTROPIC_GAINS_DBI.slice(0, 19 * 72), 0, FINE_RESOLUTION);
  const paths = createSurfacePaths(
    mesh,
    createProjection({ azimuthDeg: 0, elevationDeg: -90 }, 100),
  );
  expect(sum(parseQuads(paths), computeQuadArea) / (Math.PI * 100 ** 2)).toBeCloseTo(1, 2);
});

test('the near side of a sphere is the last layer to be drawn', () => {
  const paths = createSurfacePaths(
    createSurfaceMesh(ISOTROPIC_GAINS_DBI, 0, FINE_RESOLUTION),
    PROJECTION,
  );
  const lastLayerQuads = parseQuads(paths.slice(-PATHS_PER_LAYER));
  expect(sum(lastLayerQuads, computeQuadArea) / (Math.PI * 100 ** 2)).toBeCloseTo(1, 2);
});

test('a surface needs at most 150 native paths', () => {
  const mesh = createSurfaceMesh(ISOTROPIC_GAINS_DBI, 0, FINE_RESOLUTION);
  expect(createSurfacePaths(mesh, PROJECTION).length).toBeLessThanOrEqual(150);
});

test('a frame of a gesture draws at most 250 quads', () => {
  const paths = createSurfacePaths(
    createSurfaceMesh(ISOTROPIC_GAINS_DBI, 0, COARSE_RESOLUTION),
    PROJECTION,
  );
  expect(parseQuads(paths).length).toBeLessThanOrEqual(250);
});
