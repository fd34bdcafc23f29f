import type { Environment } from '../../services/model/types';
import { getMatchQuality } from '../../services/rf/swr';
import type { GeneratedProject } from '../../services/templates/generateProject';
import { formatSwr, type Units } from '../../services/units/quantities';
import { describeTrimChanges } from '../common/variableChangeText';

function describeCause({ groundType, insulation }: Environment): string {
  const causes = [groundType !== 'free' && 'the height', insulation !== null && 'the insulation'];
  return causes.filter(Boolean).join(' and ') || 'resonance';
}

/** What Generate trimmed, whether the match is still poor, and how to feed the antenna. */
export function createGenerateNotice(
  { draft, trim, feedAdvice }: GeneratedProject,
  units: Units,
): string {
  const { environment } = draft;
  const sentences: string[] = [];
  if (trim !== null && trim.changes.length > 0) {
    sentences.push(
      `Trimmed for ${describeCause(environment)}.`,
      describeTrimChanges(trim.changes, units, environment.frequencyMHz),
    );
  }
  if (trim !== null && getMatchQuality(trim.impedance.swr) !== 'good') {
    sentences.push(`The SWR is still ${formatSwr(trim.impedance.swr)}.`);
  }
  return [...sentences, feedAdvice].join(' ');
}
