import { createProjection, projectPoint, VIEW_ANGLES } from './projection';

test.each([
  ['top', 1, -2],
  ['front', 2, -3],
  ['side', 1, -3],
])('the %s view shows the point (1, 2, 3) at (%d, %d)', (viewName, x, y) => {
  const point = projectPoint(createProjection(VIEW_ANGLES[viewName]), { x: 1, y: 2, z: 3 });
  expect(point).toEqual({ x: expect.closeTo(x, 12), y: expect.closeTo(y, 12) });
});
