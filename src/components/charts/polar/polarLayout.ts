import { least } from 'd3-array';
import type { ScreenPoint } from '../../../services/model/projection';
import { convertGainToRadius } from '../../../services/rf/patternScale';
import { createPolylinePath } from '../../geometry/pathData';
import type { Size } from '../../layout/useLayoutSize';
import { getPolarPoint } from '../radialPaths';

export const RING_LEVELS_DB = [-3, -10, -20];
export const BEZEL_WIDTH = 10;

/** Room for the bezel and for the angle labels outside it. */
const MARGINS = { left: BEZEL_WIDTH + 1, right: BEZEL_WIDTH + 18, vertical: BEZEL_WIDTH + 16 };
const RING_LABEL_HALF_SIZE = { width: 13, height: 8 };
/** In order of preference. Each lies between two spokes. */
const RING_LABEL_ANGLES_DEG = [195, 225, 255, 165, 135, 105, 345, 315, 285];

export interface PolarLayout {
  center: ScreenPoint;
  /** The radius of the 0 dB ring. */
  radius: number;
  isHalfCircle: boolean;
}

export interface RingLabel extends ScreenPoint {
  levelDb: number;
}

interface TraceLayout {
  points: ScreenPoint[];
  tracePath: string;
  comparisonPath: string;
  ringLabels: RingLabel[];
}

/** A cut has one sample per degree: 181 from horizon to horizon, or 360. */
export function isHalfCircleCut(samples: unknown[]): boolean {
  return samples.length < 360;
}

/** The largest plot that fits `size`, centred in it. */
export function getPolarLayout({ width, height }: Size, isHalfCircle: boolean): PolarLayout {
  const radius = Math.min(
    (width - MARGINS.left - MARGINS.right) / 2,
    (height - 2 * MARGINS.vertical) / (isHalfCircle ? 1 : 2),
  );
  const center = {
    x: Math.min(width / 2, width - MARGINS.right - radius),
    y: (height + (isHalfCircle ? radius : 0)) / 2,
  };
  return { center, radius: Math.max(radius, 1), isHalfCircle };
}

/** The height at which a plot fills `width`. */
export function getPolarPlotHeight(width: number, isHalfCircle: boolean): number {
  const diameter = width - MARGINS.left - MARGINS.right;
  return (isHalfCircle ? diameter / 2 : diameter) + 2 * MARGINS.vertical;
}

function getTracePoints(
  gainsDbi: number[],
  referenceGainDbi: number,
  { center, radius }: PolarLayout,
): ScreenPoint[] {
  return gainsDbi.map((gainDbi, angleDeg) =>
    getPolarPoint(center, radius * convertGainToRadius(gainDbi - referenceGainDbi), angleDeg),
  );
}

function isWithinLabel(label: ScreenPoint, point: ScreenPoint, scale: number): boolean {
  return (
    Math.abs(point.x - label.x) < scale * RING_LABEL_HALF_SIZE.width &&
    Math.abs(point.y - label.y) < scale * RING_LABEL_HALF_SIZE.height
  );
}

/** Places the ring labels where the traces cross the fewest, and omits any that would overlap. */
function positionRingLabels(layout: PolarLayout, tracePoints: ScreenPoint[]): RingLabel[] {
  const { center, radius, isHalfCircle } = layout;
  const origin = isHalfCircle ? { x: center.x, y: center.y + 12 } : center;
  const candidates = (isHalfCircle ? [180] : RING_LABEL_ANGLES_DEG).map(angleDeg =>
    RING_LEVELS_DB.map(levelDb => ({
      levelDb,
      ...getPolarPoint(origin, radius * convertGainToRadius(levelDb), angleDeg),
    }))
      .filter(
        (label, index, labels) => index === 0 || !isWithinLabel(label, labels[index - 1], 1.6),
      )
      .filter(label => !tracePoints.some(point => isWithinLabel(label, point, 1))),
  );
  return least(candidates, labels => -labels.length) ?? [];
}

function createTracePath(points: ScreenPoint[]): string {
  return createPolylinePath(points) + (isHalfCircleCut(points) ? '' : 'Z');
}

/** The outer ring is at the highest gain of either trace, and at least minOuterGainDbi. */
export function layoutTraces(
  gainsDbi: number[],
  comparisonGainsDbi: number[],
  minOuterGainDbi: number,
  layout: PolarLayout,
): TraceLayout {
  const outerGainDbi = Math.max(minOuterGainDbi, ...gainsDbi, ...comparisonGainsDbi);
  const points = getTracePoints(gainsDbi, outerGainDbi, layout);
  const comparisonPoints = getTracePoints(comparisonGainsDbi, outerGainDbi, layout);
  return {
    points,
    tracePath: createTracePath(points),
    comparisonPath: createTracePath(comparisonPoints),
    ringLabels: positionRingLabels(layout, [...points, ...comparisonPoints]),
  };
}
