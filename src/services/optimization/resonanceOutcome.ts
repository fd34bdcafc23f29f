import { getMatchQuality } from '../rf/swr';
import type { ResonateOutput } from './resonateModel';

export type ResonanceOutcome = 'resonated' | 'alreadyAtMinimum' | 'outOfReach';

const MIN_SWR_DECREASE_FRACTION = 0.02;
/** Where the reactance exceeds this multiple of the resistance, a minimum is not a resonance. */
const MAX_REACTANCE_RATIO = 1;

/** Only the model of a `resonated` output is worth applying. */
export function classifyResonance({
  startImpedance,
  impedance,
  isAtLimit,
}: ResonateOutput): ResonanceOutcome {
  const { zR, zX, swr } = impedance;
  const isReactive = getMatchQuality(swr) === 'poor' && Math.abs(zX) > MAX_REACTANCE_RATIO * zR;
  if (isAtLimit || isReactive) return 'outOfReach';
  return swr < startImpedance.swr * (1 - MIN_SWR_DECREASE_FRACTION)
    ? 'resonated'
    : 'alreadyAtMinimum';
}
