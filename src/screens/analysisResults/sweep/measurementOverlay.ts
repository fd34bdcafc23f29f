import type { Environment, Measurement } from '../../../services/model/types';
import {
  findMeasuredDip,
  selectMeasurementRefImpedanceOhm,
} from '../../../services/optimization/measuredDip';
import {
  containsFrequency,
  interpolateImpedance,
  type FrequencyRange,
} from '../../../services/rf/sweepAnalysis';
import type { SwrImpedancePoint } from '../../../services/rf/sweepCurve';
import { computeSwr } from '../../../services/rf/swr';

/** More points than this are closer together than a chart can show. */
const MAX_DRAWN_POINT_COUNT = 401;

export interface MeasurementOverlay {
  /** Empty unless the measurement is a file. */
  points: SwrImpedancePoint[];
  /** Differs from the model's when the antenna was measured through its transformer. */
  refImpedanceOhm: number;
  minimumMHz: number | null;
}

export function createMeasurementOverlay(
  measurement: Measurement | null,
  environment: Environment,
): MeasurementOverlay {
  const points = measurement?.type === 'sweep' ? measurement.points : [];
  const refImpedanceOhm = selectMeasurementRefImpedanceOhm(points, environment.refImpedanceOhm);
  const dip = measurement && findMeasuredDip(measurement, environment);
  return {
    points: points.map(point => ({ ...point, swr: computeSwr(point, refImpedanceOhm) })),
    refImpedanceOhm,
    minimumMHz: dip?.status === 'found' ? dip.frequencyMHz : null,
  };
}

/** The part of `overlay` that a chart of `range` draws. */
export function clipOverlay(
  overlay: MeasurementOverlay,
  range: FrequencyRange,
): MeasurementOverlay {
  const { minimumMHz } = overlay;
  const points = overlay.points.filter(point => containsFrequency(range, point.frequencyMHz));
  const stride = Math.ceil(points.length / MAX_DRAWN_POINT_COUNT);
  return {
    ...overlay,
    points: points.filter((_, index) => index % stride === 0),
    minimumMHz: minimumMHz !== null && containsFrequency(range, minimumMHz) ? minimumMHz : null,
  };
}

/** null outside the measured range. */
export function sampleOverlay(
  overlay: MeasurementOverlay,
  frequencyMHz: number,
): SwrImpedancePoint | null {
  const point = interpolateImpedance(overlay.points, frequencyMHz);
  return point && { ...point, swr: computeSwr(point, overlay.refImpedanceOhm) };
}
