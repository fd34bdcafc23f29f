import { getSmithPosition } from './smithLayout';

/** The outer circle has a radius of 100 around (107, 107). */
const LAYOUT = { diameter: 214, refImpedanceOhm: 50 };

test.each([
  ['a match is at the center', { zR: 50, zX: 0 }, 107, 107],
  ['a short circuit is at the left', { zR: 0, zX: 0 }, 7, 107],
  ['an inductive reactance of 50 Ω is at the top', { zR: 0, zX: 50 }, 107, 7],
  ['a negative resistance is on the outer circle', { zR: -20, zX: 0 }, 7, 107],
])('%s', (_, impedance, expectedX, expectedY) => {
  expect(getSmithPosition(impedance, LAYOUT)).toEqual({
    x: expect.closeTo(expectedX),
    y: expect.closeTo(expectedY),
  });
});
