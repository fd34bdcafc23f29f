import { MIN_GAIN_DBI } from '../../../services/solver/resultTypes';
import type { Units } from '../../../services/units/quantities';
import { joinFormattedValue, type FormattedValue } from '../../../services/units/quantity';
import { formatAngle } from '../resultText';
import type { PatternCursor } from './usePatternCursor';

/** "≈" marks a gain between calculated directions. MIN_GAIN_DBI stands for no radiation. */
export function formatCursorGain(
  { gainDbi, isInterpolated }: { gainDbi: number; isInterpolated: boolean },
  units: Units,
): FormattedValue {
  if (gainDbi < MIN_GAIN_DBI + 0.05) return { number: 'None', unit: '' };
  const { number, unit } = units.formatGain(gainDbi);
  return { number: isInterpolated ? `≈${number}` : number, unit };
}

/** "11.0 dBi at 16°". */
export function describeCursor(cursor: PatternCursor, units: Units): string {
  return `${joinFormattedValue(formatCursorGain(cursor, units))} at ${formatAngle(cursor.angleDeg)}`;
}
