import type { Environment, ImpedancePoint, Measurement } from '../model/types';
import { computeSwr } from '../rf/swr';
import { findSwrDipMHz } from './swrDip';

export type MeasuredDip = { status: 'found'; frequencyMHz: number } | { status: 'noMinimum' };

export const ANALYZER_IMPEDANCE_OHM = 50;

/**
 * A sweep is taken either at the feed point or through the antenna's transformer or balun, where
 * the match is to 50 Ω. The reference that gives the lower SWR tells which.
 */
export function selectMeasurementRefImpedanceOhm(
  points: ImpedancePoint[],
  modelRefImpedanceOhm: number,
): number {
  const getLowestSwr = (refImpedanceOhm: number): number =>
    points.reduce((swr, point) => Math.min(swr, computeSwr(point, refImpedanceOhm)), Infinity);
  return getLowestSwr(ANALYZER_IMPEDANCE_OHM) < getLowestSwr(modelRefImpedanceOhm)
    ? ANALYZER_IMPEDANCE_OHM
    : modelRefImpedanceOhm;
}

/** The measured SWR minimum. Of several, the one nearest to the model's frequency. */
export function findMeasuredDip(measurement: Measurement, environment: Environment): MeasuredDip {
  if (measurement.type === 'swrMinimum') {
    return { status: 'found', frequencyMHz: measurement.frequencyMHz };
  }
  const refImpedanceOhm = selectMeasurementRefImpedanceOhm(
    measurement.points,
    environment.refImpedanceOhm,
  );
  const frequencyMHz = findSwrDipMHz(measurement.points, refImpedanceOhm, environment.frequencyMHz);
  return frequencyMHz === null ? { status: 'noMinimum' } : { status: 'found', frequencyMHz };
}
