import type { Environment } from '../../services/model/types';
import type { CutPlane } from '../../services/rf/patternScale';
import type { Polarization } from '../../services/solver/resultTypes';
import { QUANTITIES, type Units } from '../../services/units/quantities';
import {
  formatQuantity,
  joinFormattedValue,
  type FormattedValue,
} from '../../services/units/quantity';

const MAX_ANGLE_FOR_TENTHS_DEG = 5;

export const POLARIZATION_LABELS: Record<Polarization, string> = {
  total: 'Total',
  horizontal: 'Horizontal',
  vertical: 'Vertical',
  rightHand: 'Right-hand',
  leftHand: 'Left-hand',
};

export const PLANE_LABELS: Record<CutPlane, string> = {
  azimuth: 'Azimuth',
  elevation: 'Elevation',
};

export function formatFrequency(frequencyMHz: number): string {
  return formatQuantity(QUANTITIES.frequency, frequencyMHz);
}

/** Whole degrees, or tenths for a small angle. */
export function formatAngleValue(angleDeg: number): FormattedValue {
  const stepsPerDegree = Math.abs(angleDeg) < MAX_ANGLE_FOR_TENTHS_DEG ? 10 : 1;
  return QUANTITIES.angle.formatValue(Math.round(angleDeg * stepsPerDegree) / stepsPerDegree);
}

export function formatAngle(angleDeg: number): string {
  return joinFormattedValue(formatAngleValue(angleDeg));
}

/** "21.200 MHz · 12 m over real ground". */
export function describeEnvironment(
  { frequencyMHz, groundType, groundHeightM }: Environment,
  units: Units,
): string {
  const height = groundHeightM > 0 ? `${formatQuantity(units.distance, groundHeightM)} ` : '';
  const ground = groundType === 'free' ? 'free space' : `${height}over ${groundType} ground`;
  return `${formatFrequency(frequencyMHz)} · ${ground}`;
}
