import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ScreenPoint } from '../../../services/model/projection';
import type { FrequencyRange } from '../../../services/rf/sweepAnalysis';
import { SCREEN_GUTTER } from '../../theme/metrics';

/** The value labels are to the left of this x. */
export const PLOT_LEFT = 46;

export type LinearScale = ScaleLinear<number, number>;

/** Maps MHz to x in a chart that spans the screen. Frequencies outside `range` map to its ends. */
export function createFrequencyScale(range: FrequencyRange, width: number): LinearScale {
  return scaleLinear([range.startMHz, range.stopMHz], [PLOT_LEFT, width - SCREEN_GUTTER]).clamp(
    true,
  );
}

export function getPlotRight(frequencyScale: LinearScale): number {
  return frequencyScale.range()[1];
}

const generateCurve = line<ScreenPoint>(
  point => point.x,
  point => point.y,
)
  .curve(curveMonotoneX)
  .digits(1);

/** A smooth curve that adds no minimum or maximum between its points. */
export function createTracePath(points: ScreenPoint[]): string {
  return generateCurve(points) ?? '';
}
