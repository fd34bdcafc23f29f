import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDimension, listDimensionLetters } from '../../services/drawing/dimensionText';
import type { Dimension } from '../../services/drawing/drawing';
import { getWavelengthM } from '../../services/model/wavelength';
import { formatDecimal } from '../../services/units/decimal';
import type { Units } from '../../services/units/quantities';
import { formatQuantity, joinFormattedValue } from '../../services/units/quantity';
import { AppText } from '../theme/AppText';
import { useIsNarrow } from '../theme/fontScale';
import { createStylesHook } from '../theme/theme';
import { useUnits } from '../theme/units';
import { ValueText } from '../theme/ValueText';

export const DIMENSION_ROW_HEIGHT = 37;

interface DimensionTableProps {
  dimensions: Dimension[];
  frequencyMHz: number;
}

/** An element's position along the boom, or else a length in wavelengths. */
function formatDetail(
  { kind, value, positionM }: Dimension,
  units: Units,
  frequencyMHz: number,
): string {
  if (positionM !== undefined)
    return `at ${formatQuantity(units.getLengthQuantity(frequencyMHz), positionM)}`;
  return kind === 'length' ? `${formatDecimal(value / getWavelengthM(frequencyMHz), 3)} λ` : '';
}

/** Its letters are those of a DimensionDrawing of the same dimensions. */
export const DimensionTable = memo(function DimensionTable({
  dimensions,
  frequencyMHz,
}: DimensionTableProps) {
  const letters = listDimensionLetters(dimensions);
  return (
    <View role="list" aria-label="Dimensions">
      {dimensions.map((dimension, index) => (
        <DimensionRow
          key={index}
          letter={letters[index]}
          dimension={dimension}
          frequencyMHz={frequencyMHz}
        />
      ))}
    </View>
  );
});

function DimensionRow({
  letter,
  dimension,
  frequencyMHz,
}: {
  letter: string;
  dimension: Dimension;
  frequencyMHz: number;
}): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  // A position is needed to build the antenna, but a length in wavelengths is not.
  const isDetailVisible = !useIsNarrow() || dimension.positionM !== undefined;
  const value = formatDimension(dimension, units, frequencyMHz);
  const detail = formatDetail(dimension, units, frequencyMHz);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${dimension.label}: ${joinFormattedValue(value)}`}
      accessibilityHint={detail}
      style={styles.row}
    >
      <AppText weight="semiBold" style={styles.letter}>
        {letter}
      </AppText>
      <AppText style={styles.label}>{dimension.label}</AppText>
      {isDetailVisible && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      <ValueText value={value} align="right" style={styles.value} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: DIMENSION_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  letter: { minWidth: 18 },
  label: { flexGrow: 1, flexBasis: 84 },
  value: { minWidth: 80 },
}));
