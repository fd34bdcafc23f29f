import { range } from 'd3-array';
import type { DrawingPoint, DrawingSide, Polyline } from './drawing';

const STEPS_PER_TURN = 48;

/** The closed outline of a rectangle, and each of its sides. */
export function createRectangle(
  bottomLeft: DrawingPoint,
  topRight: DrawingPoint,
): Record<DrawingSide | 'outline', Polyline> {
  const bottomRight: DrawingPoint = [topRight[0], bottomLeft[1]];
  const topLeft: DrawingPoint = [bottomLeft[0], topRight[1]];
  return {
    outline: [bottomLeft, bottomRight, topRight, topLeft, bottomLeft],
    top: [topLeft, topRight],
    bottom: [bottomLeft, bottomRight],
    left: [bottomLeft, topLeft],
    right: [bottomRight, topRight],
  };
}

/** An elliptical arc. Angles are in turns, anticlockwise from +x. */
export function createArc(
  [centerX, centerY]: DrawingPoint,
  [radiusX, radiusY]: [number, number],
  [startTurns, endTurns] = [0, 1],
): Polyline {
  const stepCount = Math.ceil((endTurns - startTurns) * STEPS_PER_TURN);
  return range(stepCount + 1).map(index => {
    const angleRad = 2 * Math.PI * (startTurns + ((endTurns - startTurns) * index) / stepCount);
    return [centerX + radiusX * Math.cos(angleRad), centerY + radiusY * Math.sin(angleRad)];
  });
}

export function getMidpoint([start, end]: Polyline): DrawingPoint {
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}
