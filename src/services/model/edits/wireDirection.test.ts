import { applyWireVector, getWireVector } from './wireDirection';

const WIRE = { x1: 1 / 3, y1: 0, z1: 10, x2: 1 / 3, y2: -4, z2: 7 };

test('a 3-4-5 wire that falls toward −Y has its length, azimuth and slope', () => {
  expect(getWireVector(WIRE)).toEqual({
    lengthM: 5,
    azimuthDeg: 270,
    elevationDeg: expect.closeTo(-36.8699, 4),
  });
});

test('the anchored end keeps its exact coordinates', () => {
  const endpoints = applyWireVector(WIRE, { lengthM: 8, azimuthDeg: 20, elevationDeg: -30 }, 0);
  expect(endpoints).toMatchObject({ x1: 1 / 3, y1: 0, z1: 10, z2: 6 });
});

test('a wire anchored at its centre grows equally at both ends', () => {
  const endpoints = applyWireVector(WIRE, { ...getWireVector(WIRE), lengthM: 10 }, 50);
  expect(endpoints).toEqual({ x1: 1 / 3, y1: 2, z1: 11.5, x2: 1 / 3, y2: -6, z2: 5.5 });
});
