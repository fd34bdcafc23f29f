import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { useRowStyles } from '../../../components/layout/rowStyles';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { AppText } from '../../../components/theme/AppText';
import { useUnits } from '../../../components/theme/units';
import { ValueText } from '../../../components/theme/ValueText';
import type { Model } from '../../../services/model/types';
import type { CutAnalysis } from '../../../services/solver/resultTypes';
import {
  formatImpedance,
  formatSwr,
  QUANTITIES,
  type Units,
} from '../../../services/units/quantities';
import type { FormattedValue } from '../../../services/units/quantity';
import { getSolverErrorText } from '../calculation/solverErrorText';
import { useMethodAnalysis } from './useMethodAnalysis';

const METHOD_LABELS = ['Most accurate', 'MMANA-compatible'];

const ROW_FORMATTERS: Record<string, (analysis: CutAnalysis, units: Units) => FormattedValue> = {
  Impedance: formatImpedance,
  SWR: ({ swr }) => ({ number: formatSwr(swr), unit: '' }),
  Gain: ({ gainDbi }, units) => units.formatGain(gainDbi, 2),
  'Front/rear': ({ frontRearDb }) => QUANTITIES.decibels.formatValue(frontRearDb),
  Segments: ({ segmentCount }) => QUANTITIES.dimensionless.formatValue(segmentCount),
};

interface MethodComparisonSheetProps {
  model: Model;
  /** The current analysis of `model`, by its own method. */
  analysis: CutAnalysis;
  onClose: () => void;
}

/** Runs the solver method that the model does not use, and shows the two side by side. */
export function MethodComparisonSheet({
  model,
  analysis,
  onClose,
}: MethodComparisonSheetProps): ReactElement {
  const rowStyles = useRowStyles();
  const units = useUnits();
  const usesGalerkin = model.environment.solverMethod === 'galerkin';
  const state = useMethodAnalysis(model, usesGalerkin ? 'pointMatching' : 'galerkin');
  const otherAnalysis = state.status === 'completed' ? state.analysis : null;
  const columns = usesGalerkin ? [analysis, otherAnalysis] : [otherAnalysis, analysis];
  const missingValue = { number: '', unit: state.status === 'running' ? 'Calculating…' : '–' };

  return (
    <BottomSheet title="Compare with MMANA" onClose={onClose}>
      <View>
        <View accessible style={[rowStyles.row, styles.row]}>
          <View style={styles.label} />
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
            <AppText style={styles.label}>{label}</AppText>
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
      {state.status === 'failed' && (
        <InlineAlert
          tone="danger"
          title="Could not calculate"
          message={getSolverErrorText(state.error)}
        />
      )}
      <AppText color="textSecondary">
        MMANA checks the field at one point of each segment, so its reactance shifts with the
        segment count, most of all at bends. The most accurate method checks it along the whole
        wire.
        {model.environment.groundType === 'real' &&
          ' MMANA also finds the impedance over perfect ground, which matters below about 0.2 wavelengths.'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Both columns are Wirelobe’s own. Choose the method on the editor’s Environment tab.
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, gap: 4 },
  label: { flex: 4, minWidth: 78 },
  cell: { flex: 6 },
});
