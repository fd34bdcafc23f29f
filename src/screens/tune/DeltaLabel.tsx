import type { ReactElement } from 'react';
import { AppText } from '../../components/theme/AppText';
import { formatSignedDecimal } from '../../services/units/decimal';

/** A larger change, such as one from an SWR of ∞, has no useful digits. */
const MAX_DISPLAYED_DELTA = 99;

interface DeltaLabelProps {
  /** null keeps the line empty. */
  delta: number | null;
  decimalCount: number;
  isLowerBetter?: boolean;
}

/** The change of a figure, with a word that says whether it is an improvement. */
export function DeltaLabel({
  delta,
  decimalCount,
  isLowerBetter = false,
}: DeltaLabelProps): ReactElement {
  if (delta === null || Number(delta.toFixed(decimalCount)) === 0) {
    return (
      <AppText variant="label" color="textSecondary" aria-hidden={delta === null}>
        {delta === null ? ' ' : 'No change'}
      </AppText>
    );
  }
  const isBetter = isLowerBetter ? delta < 0 : delta > 0;
  const amount =
    Math.abs(delta) > MAX_DISPLAYED_DELTA ? 'Far' : formatSignedDecimal(delta, decimalCount);
  return (
    <AppText variant="label" color={isBetter ? 'success' : 'warning'} numberOfLines={1}>
      {`${amount} ${isBetter ? 'better' : 'worse'}`}
    </AppText>
  );
}
