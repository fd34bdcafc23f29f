import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/theme/AppText';
import { MaxFontScaleContext } from '../../../components/theme/fontScale';
import {
  HEIGHTS,
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_GUTTER,
} from '../../../components/theme/metrics';
import { createStylesHook } from '../../../components/theme/theme';
import { getItemName, type GeometryItem } from '../../../services/model/geometryItem';
import { useHasRegularWidth } from '../useHasRegularWidth';
import { describeRow, type TableCell, type TableColumn } from './tableColumns';

/** The window width in which the columns fit with the smaller text, at font scale 1. */
const MIN_WIDTH_FOR_COLUMNS = 320;

/** Large text grows only as far as the columns fit. A row's form shows its values at full size. */
function ColumnFontLimit({ children }: { children: ReactNode }): ReactElement {
  const maxFontScale =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / MIN_WIDTH_FOR_COLUMNS;
  return <MaxFontScaleContext value={Math.max(maxFontScale, 1)}>{children}</MaxFontScaleContext>;
}

export function HeaderRow({ columns }: { columns: TableColumn[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.headerRow]}>
      <ColumnFontLimit>
        <AppText variant="label" color="textSecondary" align="center" style={styles.number}>
          #
        </AppText>
        {columns.map(column => (
          <AppText
            key={column.names[0]}
            variant="label"
            color="textSecondary"
            align="right"
            style={{ flex: column.flex }}
          >
            {getHeading(column)}
          </AppText>
        ))}
      </ColumnFontLimit>
    </View>
  );
}

function getHeading({ names, unit }: TableColumn): string {
  if (names.length > 1) return names.map(name => `${name}, ${unit}`).join('\n');
  return unit ? `${names[0]}\n${unit}` : names[0];
}

interface ItemRowProps {
  item: GeometryItem;
  columns: TableColumn[];
  isSelected: boolean;
  onPress: () => void;
}

export function ItemRow({ item, columns, isSelected, onPress }: ItemRowProps): ReactElement {
  const styles = useStyles();
  const cells = columns.map(column => column.getCell(item.index));
  const rowNumber = item.index + 1;
  return (
    <Touchable
      aria-label={`${getItemName(item)}: ${describeRow(columns, cells)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <ColumnFontLimit>
        <View style={[styles.number, styles.badge, isSelected && styles.selectedBadge]}>
          <AppText
            variant={rowNumber < 100 ? 'label' : 'axis'}
            weight="semiBold"
            color={isSelected ? 'surface' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {rowNumber}
          </AppText>
        </View>
        {cells.map((cell, index) => (
          <Cell key={index} {...cell} flex={columns[index].flex} />
        ))}
      </ColumnFontLimit>
    </Touchable>
  );
}

/** A value with more characters needs the smaller text. */
const MAX_BODY_TEXT_LENGTH = 7;

function Cell({ values, note, flex }: TableCell & { flex: number }): ReactElement {
  const hasRegularWidth = useHasRegularWidth();
  const isLong = values.length > 1 && values.some(value => value.length > MAX_BODY_TEXT_LENGTH);
  return (
    <View style={{ flex }}>
      <AppText
        variant={hasRegularWidth && !isLong ? 'body' : 'caption'}
        align="right"
        numberOfLines={2}
        adjustsFontSizeToFit
      >
        {values.join('\n')}
      </AppText>
      {note !== undefined && (
        <AppText
          variant="axis"
          weight="regular"
          color="textSecondary"
          align="right"
          numberOfLines={1}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: HEIGHTS.wireRow - 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingHorizontal: SCREEN_GUTTER,
  },
  headerRow: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  number: { width: 28 },
  badge: {
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: colors.controlBackground,
  },
  selectedBadge: { backgroundColor: colors.geometryAccent },
}));
