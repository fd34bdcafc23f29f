import type { ScreenPoint } from '../../../services/model/projection';
import type { ImpedancePoint } from '../../../services/model/types';
import { computeReflectionCoefficient } from '../../../services/rf/swr';

/** Room for a marker on the outer circle. */
const MARGIN = 7;

export type Impedance = Pick<ImpedancePoint, 'zR' | 'zX'>;

export interface SmithLayout {
  /** The width and height of the chart, with its margin. */
  diameter: number;
  refImpedanceOhm: number;
}

/** The radius of the circle |Γ| = 1. */
export function getSmithRadius(diameter: number): number {
  return diameter / 2 - MARGIN;
}

/** A negative resistance has |Γ| above 1, and is drawn on the outer circle. */
export function getSmithPosition(
  impedance: Impedance,
  { diameter, refImpedanceOhm }: SmithLayout,
): ScreenPoint {
  const gamma = computeReflectionCoefficient(impedance, refImpedanceOhm);
  const { re, im } = gamma.mul(getSmithRadius(diameter) / Math.max(gamma.abs(), 1));
  return { x: diameter / 2 + re, y: diameter / 2 - im };
}
