import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CursorArea } from '../../../components/charts/CursorArea';
import { getPolarLayout, isHalfCircleCut } from '../../../components/charts/polar/polarLayout';
import { PolarPlot } from '../../../components/charts/polar/PolarPlot';
import { getPolarAngleDeg } from '../../../components/charts/radialPaths';
import { TraceLegend } from '../../../components/charts/TraceLegend';
import { SizedView } from '../../../components/layout/SizedView';
import type { Size } from '../../../components/layout/useLayoutSize';
import { AppText } from '../../../components/theme/AppText';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import { useUnits } from '../../../components/theme/units';
import type { ScreenPoint } from '../../../services/model/projection';
import { clampValue } from '../../../services/model/scalars';
import { getCutGains, getCutIndex } from '../../../services/rf/patternSampling';
import { type Analysis, type Polarization } from '../../../services/solver/resultTypes';
import { joinFormattedValue } from '../../../services/units/quantity';
import { describeCut } from '../cutDescription';
import { describeCursor, formatCursorGain } from './cursorGain';
import type { PatternOverlay } from './OverlayField';
import { showsLobeEnvelope, type PatternCursor } from './usePatternCursor';

const SCREEN_READER_STEP_DEG = 5;

interface CutViewProps {
  analysis: Analysis;
  polarization: Polarization;
  overlay: PatternOverlay | null;
  cursor: PatternCursor;
}

/** The large polar plot of the cursor's plane. A touch moves the cursor to its angle. */
export function CutView({ analysis, polarization, overlay, cursor }: CutViewProps): ReactElement {
  const units = useUnits();
  const { plane, angleDeg, angleRange } = cursor;
  const { spokenSummary } = describeCut(analysis, plane, units);
  const gainsDbi = getCutGains(analysis, plane, polarization);
  const overlayGainsDbi = overlay ? getCutGains(overlay.analysis, plane, polarization) : undefined;
  const referenceGainDbi = Math.max(analysis.gainDbi, overlay?.analysis.gainDbi ?? -Infinity);

  /** An azimuth becomes 0° to 359°. An elevation is taken nearest to the middle of its range. */
  function moveToAngle(targetDeg: number): void {
    const { minimum, maximum } = angleRange;
    const lowestDeg = plane === 'azimuth' ? 0 : (minimum + maximum) / 2 - 180;
    cursor.setAngle(clampValue(lowestDeg + getCutIndex(targetDeg - lowestDeg), minimum, maximum));
  }

  function moveToPoint(point: ScreenPoint, size: Size): void {
    const isHalfCircle = [gainsDbi, overlayGainsDbi ?? []].every(isHalfCircleCut);
    moveToAngle(getPolarAngleDeg(getPolarLayout(size, isHalfCircle).center, point));
  }

  return (
    <>
      <SizedView style={styles.plot}>
        {size => (
          <CursorArea
            label={spokenSummary}
            valueText={describeCursor(cursor, units)}
            onMove={point => moveToPoint(point, size)}
            onStep={direction => moveToAngle(angleDeg + SCREEN_READER_STEP_DEG * direction)}
          >
            <PolarPlot
              {...size}
              plane={plane}
              gainsDbi={gainsDbi}
              comparisonGainsDbi={overlayGainsDbi}
              referenceGainDbi={referenceGainDbi}
              markerAngleDeg={angleDeg}
              hasCursorLine
              label={spokenSummary}
            />
          </CursorArea>
        )}
      </SizedView>
      <View style={styles.legend}>
        {overlay && <OverlayLegend overlay={overlay} polarization={polarization} cursor={cursor} />}
        <AppText variant="caption" color="textSecondary">
          Outer ring {joinFormattedValue(units.formatGain(referenceGainDbi))}
        </AppText>
      </View>
    </>
  );
}

/** The overlay is cut through its own peak, so the legend says where. */
function OverlayLegend({
  overlay,
  polarization,
  cursor,
}: Omit<CutViewProps, 'analysis'> & { overlay: PatternOverlay }): ReactElement {
  const units = useUnits();
  const { position } = describeCut(overlay.analysis, cursor.plane, units);
  // A pattern over ground has no value below the horizon.
  const gainDbi =
    getCutGains(overlay.analysis, cursor.plane, polarization)[getCutIndex(cursor.angleDeg)] ??
    -Infinity;
  const peakGainDbi = overlay.analysis.gainDbi;
  const isUpperBound = showsLobeEnvelope(overlay.analysis, cursor.plane);
  const gain = joinFormattedValue(
    formatCursorGain({ gainDbi, peakGainDbi, isInterpolated: false, isUpperBound }, units),
  );
  return <TraceLegend stroke="comparison" label={`Overlay ${position}: ${gain}`} />;
}

const styles = StyleSheet.create({
  plot: { flex: 1, marginHorizontal: 12, marginVertical: 4 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    paddingHorizontal: SCREEN_GUTTER,
  },
});
