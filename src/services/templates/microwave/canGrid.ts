import { range } from 'd3-array';
import { ONE_SEGMENT_PER_WIRE, type Element, type Point } from '../elements';
import { computeEqualAreaRadius } from '../shapes';

const WALL_LINE_COUNT = 24;
/** The spokes of each radial step of the closed end, from the centre outward. */
const SPOKE_COUNTS = [6, 12, 24, 24];

/** The radius at which the wall's lines run. */
export function getGridRadiusM(canDiameterM: number): number {
  return computeEqualAreaRadius(canDiameterM / 2, WALL_LINE_COUNT);
}

/** The distance between adjacent lines of the wall. */
export function getGridCellM(canDiameterM: number): number {
  return 2 * getGridRadiusM(canDiameterM) * Math.sin(Math.PI / WALL_LINE_COUNT);
}

/**
 * A can along X with its closed end at x = 0, a ring at each of ringPositionsM, and one wall line
 * along its bottom. Each wire's circumference is half a cell, so the grid has the sheet's area.
 */
export function createCanGrid(canDiameterM: number, ringPositionsM: number[]): Element[] {
  const getPoint = (xM: number, turns: number, radialStep = SPOKE_COUNTS.length): Point => {
    const radiusM = (getGridRadiusM(canDiameterM) * radialStep) / SPOKE_COUNTS.length;
    return [xM, radiusM * Math.sin(2 * Math.PI * turns), -radiusM * Math.cos(2 * Math.PI * turns)];
  };
  const listTurns = (count: number): number[] => range(count).map(index => index / count);
  const createRing = (xM: number, sideCount: number, radialStep?: number): Point[] =>
    [...listTurns(sideCount), 0].map(turns => getPoint(xM, turns, radialStep));

  const wallLines = listTurns(WALL_LINE_COUNT).map(turns =>
    ringPositionsM.map(xM => getPoint(xM, turns)),
  );
  const wallRings = ringPositionsM.map(xM => createRing(xM, WALL_LINE_COUNT));
  const spokes = SPOKE_COUNTS.flatMap((count, step) =>
    listTurns(count).map(turns => [getPoint(0, turns, step), getPoint(0, turns, step + 1)]),
  );
  const endRings = SPOKE_COUNTS.map((count, step) => createRing(0, count, step)).slice(1);

  return [...wallLines, ...wallRings, ...spokes, ...endRings].map(points => ({
    name: 'Can',
    shape: 'sheet',
    points,
    diameterMm: (1000 * getGridCellM(canDiameterM)) / (2 * Math.PI),
    maxSegmentLengthM: ONE_SEGMENT_PER_WIRE,
  }));
}
