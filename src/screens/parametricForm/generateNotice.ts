import type { Environment } from '../../services/model/types';
import { getMatchQuality } from '../../services/rf/swr';
import type { GeneratedProject } from '../../services/templates/generateProject';
import { findFeedAdvice } from '../../services/templates/templateModel';
import { formatSwr, type Units } from '../../services/units/quantities';
import { describeTrimChanges } from '../common/variableChangeText';

function describeCause({ groundType, insulation }: Environment): string {
  const causes = [groundType !== 'free' && 'the height', insulation !== null && 'the insulation'];
  return causes.filter(Boolean).join(' and ') || 'resonance';
}

/** What Generate trimmed, whether the match is poor, and how to feed the antenna. */
export function createGenerateNotice(
  { draft, changes, impedance }: GeneratedProject,
  units: Units,
): string {
  const sentences: string[] = [];
  if (changes.length > 0) {
    sentences.push(
      `Trimmed for ${describeCause(draft.environment)}.`,
      describeTrimChanges(changes, units, draft),
    );
  }
  if (impedance !== null && getMatchQuality(impedance.swr) !== 'good') {
    sentences.push(`The SWR is high: ${formatSwr(impedance.swr)}.`);
  }
  return [...sentences, findFeedAdvice(draft)].join(' ');
}
