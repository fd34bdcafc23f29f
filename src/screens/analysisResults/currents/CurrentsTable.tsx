import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { MagnitudeBar } from '../../../components/charts/MagnitudeBar';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/theme/AppText';
import { useFontScale, useIsNarrow } from '../../../components/theme/fontScale';
import { Icon } from '../../../components/theme/Icon';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../../components/theme/metrics';
import { createStylesHook } from '../../../components/theme/theme';
import {
  createDecimalQuantity,
  formatQuantity,
  type Quantity,
} from '../../../services/units/quantity';
import type { CurrentRow } from './currentRows';

const PHASE = createDecimalQuantity('°', { decimalCount: 1 });
/** The list opens with this many rows above the selected one. */
const LEADING_ROW_COUNT = 2;

interface RowOptions {
  currentQuantity: Quantity;
  onSelect: (index: number) => void;
}

interface CurrentsTableProps extends RowOptions {
  ref: Ref<FlashListRef<CurrentRow>>;
  rows: CurrentRow[];
  magnitudeHeading: string;
  selectedIndex: number;
}

/** Equal widths in every row give the bars one scale. */
function useColumnStyles(): Record<'name' | 'magnitude' | 'phase', { minWidth: number }> {
  const fontScale = useFontScale();
  return {
    name: { minWidth: 76 * fontScale },
    magnitude: { minWidth: 48 * fontScale },
    phase: { minWidth: 58 * fontScale },
  };
}

export function CurrentsTable({
  ref,
  rows,
  magnitudeHeading,
  selectedIndex,
  ...rowOptions
}: CurrentsTableProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const columnStyles = useColumnStyles();
  const headingProps = { variant: 'label', color: 'textSecondary' } as const;
  return (
    <>
      <View aria-hidden style={[styles.row, styles.heading]}>
        <AppText {...headingProps}>{isNarrow ? 'Segment' : 'Wire · segment'}</AppText>
        <AppText {...headingProps} align="right" style={styles.magnitudeHeading}>
          {magnitudeHeading}
        </AppText>
        <AppText {...headingProps} align="right" style={columnStyles.phase}>
          Phase
        </AppText>
      </View>
      <FlashList
        ref={ref}
        data={rows}
        extraData={selectedIndex}
        initialScrollIndex={Math.max(selectedIndex - LEADING_ROW_COUNT, 0)}
        renderItem={({ item, index }) => (
          <TableRow {...rowOptions} row={item} index={index} isSelected={index === selectedIndex} />
        )}
      />
    </>
  );
}

interface TableRowProps extends RowOptions {
  row: CurrentRow;
  index: number;
  isSelected: boolean;
}

const TableRow = memo(function TableRow({
  row: { segment, segmentNumber, relativeMagnitude, isAtSource },
  index,
  isSelected,
  currentQuantity,
  onSelect,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const columnStyles = useColumnStyles();
  const { trace, figure } = useResultColorNames();
  const textProps = { color: figure, weight: isSelected ? 'semiBold' : 'regular' } as const;
  const phase = formatQuantity(PHASE, segment.phase);
  const name = `Wire ${segment.wireIndex + 1}, segment ${segmentNumber}${isAtSource ? ', at a source' : ''}`;
  return (
    <Touchable
      aria-label={`${name}: ${formatQuantity(currentQuantity, segment.mag)}, phase ${phase}`}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.name, columnStyles.name]}>
        <AppText {...textProps}>
          <AppText color="textSecondary">{segment.wireIndex + 1} · </AppText>
          {segmentNumber}
        </AppText>
        {isAtSource && <Icon icon={CircleDot} size={15} />}
      </View>
      <MagnitudeBar fraction={relativeMagnitude} color={trace} />
      <AppText {...textProps} align="right" style={columnStyles.magnitude}>
        {currentQuantity.formatValue(segment.mag).number}
      </AppText>
      <AppText {...textProps} align="right" style={columnStyles.phase}>
        {phase}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { minHeight: 34 },
  magnitudeHeading: { flex: 1 },
  selectedRow: { backgroundColor: colors.resultTint },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
