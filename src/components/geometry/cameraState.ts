import {
  createProjection,
  projectPoint,
  type Projection,
  type ScreenPoint,
  type ViewAngles,
} from '../../services/model/projection';
import type { Vector3 } from '../../services/model/vector';
import type { Size } from '../layout/useLayoutSize';

// Every function here is a worklet.

export type CameraState = {
  azimuthDeg: number;
  elevationDeg: number;
  /** The view in which zoom 1 fills the frame. A drag keeps it, so rotation does not rescale. */
  fitAzimuthDeg: number;
  fitElevationDeg: number;
  zoom: number;
  /** In points. */
  panX: number;
  panY: number;
};

/** What the camera frames, in model space. */
export interface CameraSubject {
  /** The centre of rotation. */
  center: Vector3;
  /** At least one point. All of them are visible at zoom 1. */
  points: Vector3[];
  /** The smallest extent that may fill the frame. It limits the scale of a wire seen end on. */
  minExtent: number;
}

/** The size of the drawing, and the margins that stay clear at zoom 1. */
export interface CameraFrame extends Size {
  marginX: number;
  marginTop: number;
  marginBottom: number;
}

const DEGREES_PER_POINT = 0.45;
const MIN_ZOOM = 0.4;
const MAX_ZOOM = 200;

export function createFittedState({ azimuthDeg, elevationDeg }: ViewAngles): CameraState {
  'worklet';
  const fitAngles = { fitAzimuthDeg: azimuthDeg, fitElevationDeg: elevationDeg };
  return { azimuthDeg, elevationDeg, ...fitAngles, zoom: 1, panX: 0, panY: 0 };
}

/** The near side of the model follows a drag of deltaX, deltaY points. */
export function rotateCamera(state: CameraState, deltaX: number, deltaY: number): CameraState {
  'worklet';
  const elevationDeg = state.elevationDeg + deltaY * DEGREES_PER_POINT;
  return {
    ...state,
    azimuthDeg: state.azimuthDeg - deltaX * DEGREES_PER_POINT,
    elevationDeg: Math.min(Math.max(elevationDeg, -90), 90),
  };
}

export function panCamera(state: CameraState, deltaX: number, deltaY: number): CameraState {
  'worklet';
  return { ...state, panX: state.panX + deltaX, panY: state.panY + deltaY };
}

/** `focus`, which is relative to the centre of the drawing, stays under the fingers. */
export function zoomCamera(state: CameraState, factor: number, focus: ScreenPoint): CameraState {
  'worklet';
  const zoom = Math.min(Math.max(state.zoom * factor, MIN_ZOOM), MAX_ZOOM);
  const ratio = zoom / state.zoom;
  return {
    ...state,
    zoom,
    panX: focus.x + (state.panX - focus.x) * ratio,
    panY: focus.y + (state.panY - focus.y) * ratio,
  };
}

export function createCameraProjection(
  state: CameraState,
  { center, points, minExtent }: CameraSubject,
  { width, height, marginX, marginTop, marginBottom }: CameraFrame,
): Projection {
  'worklet';
  const fit = createProjection({
    azimuthDeg: state.fitAzimuthDeg,
    elevationDeg: state.fitElevationDeg,
  });
  const fitCenter = projectPoint(fit, center);
  const fitPoints = points.map(point => projectPoint(fit, point));
  const xValues = fitPoints.map(({ x }) => x - fitCenter.x);
  const yValues = fitPoints.map(({ y }) => y - fitCenter.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const fitScale = Math.min(
    Math.max(width - 2 * marginX, 1) / Math.max(right - left, minExtent),
    Math.max(height - marginTop - marginBottom, 1) / Math.max(bottom - top, minExtent),
  );

  const scale = fitScale * state.zoom;
  const pivot = projectPoint(createProjection(state, scale), center);
  const marginOffset = (marginTop - marginBottom) * state.zoom;
  return createProjection(state, scale, {
    x: (width - (left + right) * scale) / 2 + state.panX - pivot.x,
    y: (height - (top + bottom) * scale + marginOffset) / 2 + state.panY - pivot.y,
  });
}
