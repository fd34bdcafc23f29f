import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PolarPlot } from '../../components/charts/polar/PolarPlot';
import { Touchable } from '../../components/controls/Touchable';
import { SizedView } from '../../components/layout/SizedView';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { MIN_TOUCH_TARGET } from '../../components/theme/metrics';
import { useColors } from '../../components/theme/theme';
import { MIN_GAIN_DBI } from '../../services/solver/resultTypes';
import { formatDecimal } from '../../services/units/decimal';
import type { AnalysisComparison } from './ComparisonFigures';

/** Draws as a point at the centre of the full circle. */
const EMPTY_PATTERN_DBI = Array<number>(360).fill(MIN_GAIN_DBI);

const PLANES = {
  azimuth: {
    name: 'Azimuth',
    gainsField: 'patternAz',
    peakField: 'azimuthMaxDeg',
    otherPlane: 'elevation',
  },
  elevation: {
    name: 'Elevation',
    gainsField: 'patternEl',
    peakField: 'elevMaxDeg',
    otherPlane: 'azimuth',
  },
} as const;

/** One pattern cut over that of the start, with a button that switches the plane. */
export function ComparisonPlot({
  analysis,
  startAnalysis,
  isBusy,
}: AnalysisComparison & { isBusy: boolean }): ReactElement {
  const colors = useColors();
  const [plane, setPlane] = useState<keyof typeof PLANES>('azimuth');
  const { name, gainsField, peakField, otherPlane } = PLANES[plane];
  const peakText = analysis
    ? `peak at ${formatDecimal(analysis[peakField], 0)}°`
    : 'not calculated';
  return (
    <View style={styles.plot}>
      <SizedView style={styles.plot}>
        {size => (
          <PolarPlot
            {...size}
            plane={plane}
            gainsDbi={analysis?.[gainsField] ?? EMPTY_PATTERN_DBI}
            referenceGainDbi={analysis ? undefined : 0}
            comparisonGainsDbi={startAnalysis?.[gainsField]}
            markerAngleDeg={analysis?.[peakField]}
            label={`${name} pattern, ${peakText}`}
          />
        )}
      </SizedView>
      <Touchable
        aria-label={`Show ${otherPlane} pattern`}
        onPress={() => setPlane(otherPlane)}
        style={styles.planeButton}
      >
        <AppText variant="label" color="textSecondary">
          {name}
        </AppText>
        <Icon icon={ArrowLeftRight} color="textSecondary" size={16} />
      </Touchable>
      {isBusy && (
        <ActivityIndicator
          aria-label="Calculating"
          color={colors.resultAccent}
          style={styles.indicator}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  planeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    paddingHorizontal: 16,
  },
  indicator: { position: 'absolute', right: 16, bottom: 4 },
});
