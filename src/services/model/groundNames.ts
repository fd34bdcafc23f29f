import type { GroundType } from './types';

export const GROUND_NAMES: Record<GroundType, string> = {
  free: 'Free space',
  perfect: 'Perfect ground',
  real: 'Real ground',
};
