import { buildModel } from '../../../test/support/editorModels';
import { projectPoint, VIEW_ANGLES } from '../../services/model/projection';
import { createCameraProjection, createFittedState, rotateCamera, zoomCamera } from './cameraState';
import { createWireScene } from './wireView/wireScene';

const FRAME = { width: 400, height: 300, marginX: 40, marginTop: 20, marginBottom: 60 };
const FITTED_STATE = createFittedState(VIEW_ANGLES.oblique);

function projectDipoleEnds(halfLengthM, state) {
  const { subject } = createWireScene(buildModel([[0, -halfLengthM, 9, 0, halfLengthM, 9]]), true);
  return subject.points.map(point =>
    projectPoint(createCameraProjection(state, subject, FRAME), point),
  );
}

test.each([
  [0.137, 535],
  [2437, 0.028],
])('a dipole for %d MHz fills the width of the view', (_frequencyMHz, halfLengthM) => {
  const ends = projectDipoleEnds(halfLengthM, FITTED_STATE);
  expect(ends.map(({ x }) => Math.round(x))).toEqual([40, 360]);
});

test('a wire seen end on is at the centre of the margins', () => {
  const [end] = projectDipoleEnds(5, createFittedState(VIEW_ANGLES.side));
  expect(end).toEqual({ x: expect.closeTo(200), y: expect.closeTo(130) });
});

test('zooming keeps the point between the fingers in place', () => {
  const [end] = projectDipoleEnds(5, FITTED_STATE);
  const zoomedState = zoomCamera(FITTED_STATE, 3, { x: end.x - 200, y: end.y - 150 });
  expect(projectDipoleEnds(5, zoomedState)[0]).toEqual({
    x: expect.closeTo(end.x),
    y: expect.closeTo(end.y),
  });
});

test('a long drag stops at the view from above', () => {
  expect(rotateCamera(FITTED_STATE, 0, 5000).elevationDeg).toBe(90);
});
