import { isNullGain } from '../../../services/rf/patternSampling';
import type { Units } from '../../../services/units/quantities';
import { joinFormattedValue, type FormattedValue } from '../../../services/units/quantity';
import { formatAngle } from '../resultText';
import type { PatternCursor } from './usePatternCursor';

type CursorGain = Pick<
  PatternCursor,
  'gainDbi' | 'peakGainDbi' | 'isInterpolated' | 'isUpperBound'
>;

export function formatCursorGain(
  { gainDbi, peakGainDbi, isInterpolated, isUpperBound }: CursorGain,
  units: Units,
): FormattedValue {
  if (isNullGain(gainDbi, peakGainDbi)) return { number: 'None', unit: '' };
  const { number, unit } = units.formatGain(gainDbi);
  if (isUpperBound) return { number: `≤${number}`, unit };
  return { number: isInterpolated ? `≈${number}` : number, unit };
}

/** "11.0 dBi at 16°". */
export function describeCursor(cursor: PatternCursor, units: Units): string {
  return `${joinFormattedValue(formatCursorGain(cursor, units))} at ${formatAngle(cursor.angleDeg)}`;
}
