import { greatest, range } from 'd3-array';
import {
  computeDotProduct,
  interpolateVectors,
  type Vector3,
} from '../../../services/model/vector';
import type { CameraSubject } from '../../geometry/cameraState';
import type { SurfaceMesh } from './surfaceMesh';
import { getSurfacePoint } from './surfaceVertices';

/** The camera fits the mesh's outermost vertex in each of these directions. */
const SUPPORT_AZIMUTHS_DEG = range(0, 360, 30);
const SUPPORT_ELEVATIONS_DEG = [-65, 0, 65];

export function createSurfaceSubject({ vertices }: SurfaceMesh): CameraSubject {
  const points = range(0, vertices.length, 3).map(offset => ({
    x: vertices[offset],
    y: vertices[offset + 1],
    z: vertices[offset + 2],
  }));

  function findOutermostPoint(azimuthDeg: number, elevationDeg: number): Vector3 {
    const direction = getSurfacePoint({ azimuthDeg, elevationDeg }, 0);
    return greatest(points, point => computeDotProduct(point, direction)) ?? direction;
  }

  function findMidpoint(azimuthDeg: number, elevationDeg: number): Vector3 {
    const oppositePoint = findOutermostPoint(azimuthDeg + 180, -elevationDeg);
    return interpolateVectors(findOutermostPoint(azimuthDeg, elevationDeg), oppositePoint, 0.5);
  }

  return {
    center: { x: findMidpoint(0, 0).x, y: findMidpoint(90, 0).y, z: findMidpoint(0, 90).z },
    points: SUPPORT_ELEVATIONS_DEG.flatMap(elevationDeg =>
      SUPPORT_AZIMUTHS_DEG.map(azimuthDeg => findOutermostPoint(azimuthDeg, elevationDeg)),
    ),
    minExtent: 0.5,
  };
}
