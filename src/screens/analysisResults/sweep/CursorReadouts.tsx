import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { TraceLegend } from '../../../components/charts/TraceLegend';
import { MetricDisplay } from '../../../components/layout/MetricDisplay';
import { AppText } from '../../../components/theme/AppText';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import { useUnits } from '../../../components/theme/units';
import type { SwrImpedancePoint } from '../../../services/rf/sweepCurve';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatImpedance, formatSwr } from '../../../services/units/quantities';
import {
  formatQuantity,
  joinFormattedValue,
  type Quantity,
} from '../../../services/units/quantity';
import { getViewReadout, type SweepView } from './sweepViews';

interface CursorReadoutsProps {
  view: SweepView;
  frequencyQuantity: Quantity;
  cursor: SweepPoint | null;
  measuredCursor: SwrImpedancePoint | null;
}

/** The values at the cursor, above the charts so that the finger never covers them. */
export function CursorReadouts({
  view,
  frequencyQuantity,
  cursor,
  measuredCursor,
}: CursorReadoutsProps): ReactElement {
  const units = useUnits();
  const { figure } = useResultColorNames();
  if (cursor === null) {
    return (
      <View style={styles.readouts}>
        <AppText role="heading" variant="headline">
          No sweep yet
        </AppText>
        <AppText variant="caption" color="textSecondary">
          A sweep shows how the SWR changes with frequency.
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.readouts}>
      <View style={styles.row}>
        <MetricDisplay
          label={`SWR at ${formatQuantity(frequencyQuantity, cursor.frequencyMHz)}`}
          value={{ number: formatSwr(cursor.swr), unit: '' }}
          color={figure}
        />
        <View style={styles.viewReadout}>
          <MetricDisplay {...getViewReadout(view, cursor, units)} color={figure} align="right" />
        </View>
      </View>
      {measuredCursor && (
        <View accessible style={styles.row}>
          <TraceLegend stroke="measured" label={`Measured ${formatSwr(measuredCursor.swr)}`} />
          {(view === 'impedance' || view === 'smith') && (
            <AppText variant="label" color="textSecondary">
              {joinFormattedValue(formatImpedance(measuredCursor))}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: 8,
  },
  viewReadout: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, justifyContent: 'space-between' },
});
