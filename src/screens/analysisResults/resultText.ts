import type { Environment } from '../../services/model/types';
import type { CutPlane } from '../../services/rf/patternScale';
import type { Polarization } from '../../services/solver/resultTypes';
import { QUANTITIES, type Units } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';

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

export function formatAngle(angleDeg: number): string {
  return formatQuantity(QUANTITIES.angle, Math.round(angleDeg));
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
