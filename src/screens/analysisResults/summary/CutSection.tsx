import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPolarPlotHeight, isHalfCircleCut } from '../../../components/charts/polar/polarLayout';
import { PolarPlot } from '../../../components/charts/polar/PolarPlot';
import { useLayoutSize } from '../../../components/layout/useLayoutSize';
import { AppText } from '../../../components/theme/AppText';
import { useUnits } from '../../../components/theme/units';
import { useIsLargeText } from '../../../components/theme/useIsLargeText';
import { findHalfPowerAnglesDeg, getCutGains } from '../../../services/rf/patternSampling';
import type { CutPlane } from '../../../services/rf/patternScale';
import type { AnalysisResult } from '../../../services/solver/resultTypes';
import { describeCut } from '../cutDescription';
import { FigureDisplay } from './FigureDisplay';
import type { Figure } from './figures';

const MAX_PLOT_WIDTH = 420;

interface CutSectionProps {
  result: AnalysisResult;
  plane: CutPlane;
  figures: Figure[];
}

/** A polar plot beside its figures. With large text the figures are above it. */
export function CutSection({ result, plane, figures }: CutSectionProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { width, onLayout } = useLayoutSize();
  const { title, position, peakAngleDeg, spokenSummary } = describeCut(result, plane, useUnits());
  const gainsDbi = getCutGains(result, plane, 'total');
  return (
    <View style={!isLargeText && styles.row}>
      <View style={styles.figures}>
        <View>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {position}
          </AppText>
        </View>
        {figures.map(figure => (
          <FigureDisplay key={figure.label} figure={figure} />
        ))}
      </View>
      <View style={!isLargeText && styles.plot} onLayout={onLayout}>
        {width > 0 && (
          <PolarPlot
            width={width}
            height={getPolarPlotHeight(Math.min(width, MAX_PLOT_WIDTH), isHalfCircleCut(gainsDbi))}
            plane={plane}
            gainsDbi={gainsDbi}
            referenceGainDbi={result.gainDbi}
            markerAngleDeg={peakAngleDeg}
            guideAnglesDeg={
              plane === 'azimuth' ? findHalfPowerAnglesDeg(gainsDbi, peakAngleDeg) : [peakAngleDeg]
            }
            isAnimated
            label={spokenSummary}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: { minWidth: 104, gap: 8 },
  // The "0°" label extends over the gutter.
  plot: { flex: 1, marginRight: -8, marginVertical: -6 },
});
