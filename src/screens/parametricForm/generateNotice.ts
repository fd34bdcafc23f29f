import type { Environment } from '../../services/model/types';
import type { VariableChange } from '../../services/optimization/designSpace';
import { getMatchQuality } from '../../services/rf/swr';
import type { GeneratedProject } from '../../services/templates/generateProject';
import { formatSwr, QUANTITIES, type Units } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';

function describeCause({ groundType, insulation }: Environment): string {
  const causes = [
    groundType !== 'free' && 'the height',
    insulation !== null && 'the insulation',
  ].filter(Boolean);
  return causes.length === 0 ? 'resonance' : causes.join(' and ');
}

/** Empty when the change is too small to show. */
function describeChange(
  { variable, value }: VariableChange,
  units: Units,
  frequencyMHz: number,
): string {
  const quantity =
    variable.kind === 'capacitance'
      ? QUANTITIES.capacitance
      : units.getLengthQuantity(frequencyMHz);
  const [before, after] = [variable.value, value].map(amount => formatQuantity(quantity, amount));
  return before === after ? '' : `${variable.label.toLowerCase()} from ${before} to ${after}`;
}

/** What Generate trimmed, whether the match is still poor, and how to feed the antenna. */
export function createGenerateNotice(
  { draft, trim, feedAdvice }: GeneratedProject,
  units: Units,
): string {
  if (trim === null) return feedAdvice;
  const { environment } = draft;
  const changeTexts = trim.changes
    .map(change => describeChange(change, units, environment.frequencyMHz))
    .filter(Boolean);
  const { swr } = trim.impedance;
  return [
    changeTexts.length > 0 &&
      `Trimmed for ${describeCause(environment)}: ${changeTexts.join(', ')}.`,
    getMatchQuality(swr) !== 'good' && `The SWR is still ${formatSwr(swr)}.`,
    feedAdvice,
  ]
    .filter(Boolean)
    .join(' ');
}
