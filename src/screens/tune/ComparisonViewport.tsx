import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IsStaleContext } from '../../components/charts/chartStyle';
import { TraceLegend } from '../../components/charts/TraceLegend';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { useIsLargeText } from '../../components/theme/useIsLargeText';
import { ValueText } from '../../components/theme/ValueText';
import { formatImpedance } from '../../services/units/quantities';
import { joinFormattedValue } from '../../services/units/quantity';
import { ComparisonFigures, NO_VALUE, type AnalysisComparison } from './ComparisonFigures';
import { ComparisonPlot } from './ComparisonPlot';

/** Fractions of the window's height. Above the second, which large text needs, the content scrolls. */
const MIN_PLOT_HEIGHT_FRACTION = 0.31;
const MAX_HEIGHT_FRACTION = 0.44;

interface ComparisonViewportProps extends AnalysisComparison {
  traceName: string;
  startTraceName: string;
  /** Whether `analysis` belongs to an earlier position. */
  isStale?: boolean;
  isBusy: boolean;
}

/** The figures and pattern of a design beside those of the design that it started from. */
export const ComparisonViewport = memo(function ComparisonViewport({
  traceName,
  startTraceName,
  isStale = false,
  isBusy,
  ...comparison
}: ComparisonViewportProps): ReactElement {
  const { height } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const impedance = comparison.analysis ? formatImpedance(comparison.analysis) : NO_VALUE;
  return (
    <IsStaleContext value={isStale}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.viewport, { maxHeight: MAX_HEIGHT_FRACTION * height }]}
      >
        <View style={[!isStacked && styles.row, { minHeight: MIN_PLOT_HEIGHT_FRACTION * height }]}>
          <View style={isStacked ? styles.figureRow : styles.figureColumn}>
            <ComparisonFigures
              analysis={comparison.analysis}
              startAnalysis={isStale ? null : comparison.startAnalysis}
            />
          </View>
          <ComparisonPlot {...comparison} isBusy={isBusy} />
        </View>
        <View style={styles.footer}>
          <ValueText
            aria-label={`Impedance: ${joinFormattedValue(impedance)}`}
            variant="body"
            weight="medium"
            color={isStale ? 'textSecondary' : 'text'}
            value={impedance}
            style={styles.impedance}
          />
          <TraceLegend stroke="calculated" label={traceName} />
          {comparison.startAnalysis && <TraceLegend stroke="comparison" label={startTraceName} />}
        </View>
      </ScrollView>
    </IsStaleContext>
  );
});

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', paddingRight: 4 },
  figureColumn: {
    width: 100,
    justifyContent: 'space-around',
    marginLeft: SCREEN_GUTTER,
    marginRight: -12,
  },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginHorizontal: SCREEN_GUTTER,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 2,
    paddingBottom: 10,
  },
  impedance: { flexGrow: 1, flexShrink: 0 },
});
