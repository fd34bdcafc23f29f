import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from '../../../components/layout/rowStyles';
import { AppText } from '../../../components/theme/AppText';
import { useIsNarrow } from '../../../components/theme/fontScale';
import { useUnits } from '../../../components/theme/units';
import { ValueText } from '../../../components/theme/ValueText';
import type { CutAnalysis } from '../../../services/solver/resultTypes';
import {
  formatImpedance,
  formatSwr,
  QUANTITIES,
  type Units,
} from '../../../services/units/quantities';
import type { FormattedValue } from '../../../services/units/quantity';

const METHOD_LABELS = ['Most accurate', 'MMANA-compatible'];

const ROW_FORMATTERS: Record<string, (analysis: CutAnalysis, units: Units) => FormattedValue> = {
  Impedance: formatImpedance,
  SWR: ({ swr }) => ({ number: formatSwr(swr), unit: '' }),
  Gain: ({ gainDbi }, units) => units.formatGain(gainDbi, 2),
  'Front/rear': ({ frontRearDb }) => QUANTITIES.decibels.formatValue(frontRearDb),
  Segments: ({ segmentCount }) => QUANTITIES.dimensionless.formatValue(segmentCount),
};

interface MethodTableProps {
  /** The `galerkin` analysis, then the `pointMatching` one. */
  columns: (CutAnalysis | null)[];
  /** Fills a column that is null. */
  missingValue: FormattedValue;
}

/** In a narrow window, each row's label takes a line of its own. */
export function MethodTable({ columns, missingValue }: MethodTableProps): ReactElement {
  const rowStyles = useRowStyles();
  const units = useUnits();
  const labelStyle = { width: useIsNarrow() ? '100%' : '25%' } as const;
  return (
    <View>
      <View accessible style={[rowStyles.row, styles.row]}>
        <View style={labelStyle} />
        {METHOD_LABELS.map(label => (
          <AppText
            key={label}
            variant="label"
            color="textSecondary"
            align="right"
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </View>
      {Object.entries(ROW_FORMATTERS).map(([label, formatCell]) => (
        <View key={label} accessible style={[rowStyles.row, styles.row]}>
          <AppText style={labelStyle}>{label}</AppText>
          {columns.map((column, index) => (
            <ValueText
              key={index}
              variant="body"
              weight="medium"
              align="right"
              value={column ? formatCell(column, units) : missingValue}
              style={styles.cell}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexWrap: 'wrap', alignContent: 'center', gap: 0 },
  cell: { flexGrow: 1, flexBasis: '37%' },
});
