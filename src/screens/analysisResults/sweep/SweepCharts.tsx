import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CursorArea } from '../../../components/charts/CursorArea';
import { SeriesChart } from '../../../components/charts/sweep/SeriesChart';
import { createFrequencyScale } from '../../../components/charts/sweep/sweepScales';
import { SwrChart } from '../../../components/charts/sweep/SwrChart';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { useLayoutSize } from '../../../components/layout/useLayoutSize';
import { useFontScale } from '../../../components/theme/fontScale';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import { useUnits } from '../../../components/theme/units';
import type { IaruRegion } from '../../../services/rf/bands';
import {
  findLowestSwrIndex,
  findNearestPointIndex,
  type FrequencyRange,
} from '../../../services/rf/sweepAnalysis';
import type { SwrImpedancePoint } from '../../../services/rf/sweepCurve';
import { findBandsInRange } from '../../../services/rf/sweepRange';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatCount } from '../../../services/units/formatCount';
import { CursorReadouts } from './CursorReadouts';
import { clipOverlay, sampleOverlay, type MeasurementOverlay } from './measurementOverlay';
import { getMaxSmithDiameter, SmithView } from './SmithView';
import {
  createSeriesList,
  getFrequencyQuantity,
  SWEEP_VIEW_OPTIONS,
  type SweepView,
} from './sweepViews';
import { describeSweepPoint, useSweepCursor } from './useSweepCursor';

/** The charts keep this much height however long the panel is. */
const MIN_HEIGHT = 370;
const WINDOW_FRACTION = 0.5;
/** The lower chart's share of the height. */
const SERIES_HEIGHT_FRACTION = 0.35;
const SMITH_HEIGHT_FRACTION = 0.56;

interface SweepChartsProps {
  range: FrequencyRange;
  points: SweepPoint[];
  /** `points`, with any that are interpolated between them. */
  curvePoints: SwrImpedancePoint[];
  overlay: MeasurementOverlay;
  designFrequencyMHz: number;
  refImpedanceOhm: number;
  region: IaruRegion;
  view: SweepView;
  onChangeView: (view: SweepView) => void;
}

function describeSweep(
  pointCount: number,
  curvePoints: SwrImpedancePoint[],
  range: FrequencyRange,
): string {
  if (pointCount === 0) return 'SWR chart';
  const lowest = describeSweepPoint(curvePoints[findLowestSwrIndex(curvePoints)], range);
  return `SWR chart, ${formatCount(pointCount, 'point')}, lowest ${lowest}`;
}

export function SweepCharts({
  range,
  points,
  curvePoints,
  overlay,
  designFrequencyMHz,
  refImpedanceOhm,
  region,
  view,
  onChangeView,
}: SweepChartsProps): ReactElement {
  const units = useUnits();
  const windowHeight = useWindowDimensions().height;
  const { width, height, onLayout } = useLayoutSize();
  const fontScale = useFontScale();
  const cursor = useSweepCursor(points, range, designFrequencyMHz);
  const frequencyScale = useMemo(() => createFrequencyScale(range, width), [range, width]);
  const bands = useMemo(
    () => findBandsInRange(range, designFrequencyMHz, region),
    [range, designFrequencyMHz, region],
  );
  const visibleOverlay = useMemo(() => clipOverlay(overlay, range), [overlay, range]);
  const seriesList = useMemo(() => createSeriesList(view, points, units), [view, points, units]);

  const frequencyQuantity = getFrequencyQuantity(range);
  const measuredCursor = cursor.point && sampleOverlay(overlay, cursor.point.frequencyMHz);
  const isSmith = view === 'smith';
  const lowerHeight = Math.round(
    isSmith
      ? Math.min(SMITH_HEIGHT_FRACTION * height, getMaxSmithDiameter(width, fontScale))
      : SERIES_HEIGHT_FRACTION * height,
  );
  const minHeight = Math.max(MIN_HEIGHT, windowHeight * WINDOW_FRACTION);
  const chartProps = { width, frequencyScale, bands };

  return (
    <View style={[styles.viewport, { minHeight }]}>
      {!isSmith && (
        <CursorReadouts
          view={view}
          frequencyQuantity={frequencyQuantity}
          cursor={cursor.point}
          measuredCursor={measuredCursor}
        />
      )}
      <View style={styles.charts} onLayout={onLayout}>
        <View style={StyleSheet.absoluteFill}>
          <CursorArea
            label={describeSweep(points.length, curvePoints, range)}
            valueText={cursor.spokenValues}
            onMove={({ x }) =>
              cursor.selectIndex(findNearestPointIndex(points, frequencyScale.invert(x)))
            }
            onStep={cursor.stepIndex}
            isInScrollView
          >
            {width > 0 && (
              <SwrChart
                {...chartProps}
                height={height - lowerHeight}
                points={points}
                curvePoints={curvePoints}
                measuredPoints={visibleOverlay.points}
                measuredMinimumMHz={visibleOverlay.minimumMHz}
                designFrequencyMHz={designFrequencyMHz}
                cursor={
                  cursor.point && {
                    ...cursor.point,
                    text: frequencyQuantity.formatValue(cursor.point.frequencyMHz).number,
                  }
                }
              />
            )}
            {width > 0 && !isSmith && (
              <SeriesChart
                {...chartProps}
                height={lowerHeight}
                seriesList={seriesList}
                cursorIndex={cursor.index}
              />
            )}
          </CursorArea>
          {width > 0 && isSmith && (
            <SmithView
              diameter={lowerHeight}
              refImpedanceOhm={refImpedanceOhm}
              points={points}
              curvePoints={curvePoints}

              overlay={visibleOverlay}
              cursor={cursor}
              measuredCursor={measuredCursor}
            />
          )}
        </View>
      </View>
      <View style={styles.chips}>
        <ChipGroup
          label="Lower chart"
          options={SWEEP_VIEW_OPTIONS}
          value={view}
          onChange={onChangeView}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1 },
  charts: { flexGrow: 1, minHeight: 280 },
  chips: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 2 },
});
