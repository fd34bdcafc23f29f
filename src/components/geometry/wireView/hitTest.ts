import { least } from 'd3-array';
import type { GeometryItem } from '../../../services/model/geometryItem';
import { computeDistanceToLine } from '../../../services/model/polylines';
import {
  projectPoint,
  type Projection,
  type ScreenPoint,
} from '../../../services/model/projection';
import type { Geometry } from '../../../services/model/types';
import type { Vector3 } from '../../../services/model/vector';
import { getEnd1, getEnd2 } from '../../../services/model/wireGeometry';
import { MIN_TOUCH_TARGET } from '../../theme/metrics';
import { findPositionPoint } from './wireScene';

/** Smaller than a wire's reach, so that a short wire with a marker on it can still be tapped. */
const MARKER_REACH = 14;
const WIRE_REACH = MIN_TOUCH_TARGET / 2;

interface Candidate {
  item: GeometryItem;
  distance: number;
}

function findNearest(candidates: Candidate[], reach: number): GeometryItem | null {
  const nearest = least(candidates, ({ distance }) => distance);
  return nearest !== undefined && nearest.distance <= reach ? nearest.item : null;
}

/** The source or load under `tap`, otherwise the nearest wire within reach, otherwise null. */
export function findTappedItem(
  geometry: Geometry,
  projection: Projection,
  tap: ScreenPoint,
): GeometryItem | null {
  const measureDistance = (start: Vector3, end: Vector3): number =>
    computeDistanceToLine(tap, projectPoint(projection, start), projectPoint(projection, end));

  const markers = (['source', 'load'] as const).flatMap(type =>
    geometry[`${type}s`].map((position, index): Candidate => {
      const point = findPositionPoint(geometry.wires, position);
      return { item: { type, index }, distance: point ? measureDistance(point, point) : Infinity };
    }),
  );
  const wires = geometry.wires.map((wire, index): Candidate => ({
    item: { type: 'wire', index },
    distance: measureDistance(getEnd1(wire), getEnd2(wire)),
  }));
  return findNearest(markers, MARKER_REACH) ?? findNearest(wires, WIRE_REACH);
}
