import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IsStaleContext } from '../../components/charts/chartStyle';
import { TraceLegend } from '../../components/charts/TraceLegend';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../components/theme/fontScale';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { ValueText } from '../../components/theme/ValueText';
import { clampValue } from '../../services/model/scalars';
import { formatImpedance } from '../../services/units/quantities';
import { joinFormattedValue, NO_VALUE } from '../../services/units/quantity';
import { ComparisonFigures, type AnalysisComparison } from './ComparisonFigures';
import { ComparisonPlot } from './ComparisonPlot';

/** Of the window's height. */
const MIN_PLOT_HEIGHT_FRACTION = 0.31;
/** The figures must stay beside the sliders, so large text enlarges them only in a taller window. */
const WINDOW_HEIGHT_PER_FONT_SCALE = 600;
/** At font scale 1. It is fixed, so that the plot keeps its size while the figures change. */
const FIGURE_COLUMN_SIZE = { width: 100, height: 204 };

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
  const { height, fontScale } = useWindowDimensions();
  const maxFontScale = clampValue(height / WINDOW_HEIGHT_PER_FONT_SCALE, 1, LIMITED_FONT_SCALE);
  const figureScale = Math.min(fontScale, maxFontScale);
  const rowHeight = Math.max(
    MIN_PLOT_HEIGHT_FRACTION * height,
    FIGURE_COLUMN_SIZE.height * figureScale,
  );
  const impedance = comparison.analysis ? formatImpedance(comparison.analysis) : NO_VALUE;
  return (
    <IsStaleContext value={isStale}>
      <MaxFontScaleContext value={maxFontScale}>
        <View style={[styles.row, { height: rowHeight }]}>
          <View style={[styles.figureColumn, { width: FIGURE_COLUMN_SIZE.width * figureScale }]}>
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
      </MaxFontScaleContext>
    </IsStaleContext>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 4 },
  figureColumn: {
    justifyContent: 'space-around',
    marginLeft: SCREEN_GUTTER,
    marginRight: -12,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 2,
    paddingBottom: 10,
  },
  impedance: { flexGrow: 1, flexShrink: 0 },
});
