import type { Vector3 } from './vector';

// Every function here is a worklet, so that gestures can project on the UI thread.

/** The direction from the model toward the viewer. Azimuth runs from +X toward +Y. */
export interface ViewAngles {
  azimuthDeg: number;
  elevationDeg: number;
}

/** A position on the screen: x runs right and y runs down. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** An orthographic projection: x = right · point + origin.x, and y = down · point + origin.y. */
export interface Projection {
  right: Vector3;
  down: Vector3;
  /** The unit vector toward the viewer. */
  toward: Vector3;
  origin: ScreenPoint;
}

/** `top` has +X at the right, as the azimuth plot does. `front` looks back along the main beam. */
export const VIEW_ANGLES = {
  oblique: { azimuthDeg: -32, elevationDeg: 24 },
  top: { azimuthDeg: -90, elevationDeg: 90 },
  front: { azimuthDeg: 0, elevationDeg: 0 },
  side: { azimuthDeg: -90, elevationDeg: 0 },
} satisfies Record<string, ViewAngles>;

export type ViewName = keyof typeof VIEW_ANGLES;

/** `scale` is in screen units per model unit, and `origin` is where the model's origin appears. */
export function createProjection(
  { azimuthDeg, elevationDeg }: ViewAngles,
  scale = 1,
  origin: ScreenPoint = { x: 0, y: 0 },
): Projection {
  'worklet';
  const sinAzimuth = Math.sin((azimuthDeg * Math.PI) / 180);
  const cosAzimuth = Math.cos((azimuthDeg * Math.PI) / 180);
  const sinElevation = Math.sin((elevationDeg * Math.PI) / 180);
  const cosElevation = Math.cos((elevationDeg * Math.PI) / 180);
  return {
    right: { x: -sinAzimuth * scale, y: cosAzimuth * scale, z: 0 },
    down: {
      x: sinElevation * cosAzimuth * scale,
      y: sinElevation * sinAzimuth * scale,
      z: -cosElevation * scale,
    },
    toward: { x: cosElevation * cosAzimuth, y: cosElevation * sinAzimuth, z: sinElevation },
    origin,
  };
}

export function projectPoint({ right, down, origin }: Projection, point: Vector3): ScreenPoint {
  'worklet';
  return {
    x: origin.x + right.x * point.x + right.y * point.y,
    y: origin.y + down.x * point.x + down.y * point.y + down.z * point.z,
  };
}
