import { useMemo, type ReactElement } from 'react';
import { CursorArea } from '../../../components/charts/CursorArea';
import { SeriesChart } from '../../../components/charts/sweep/SeriesChart';
import { createFrequencyScale } from '../../../components/charts/sweep/sweepScales';
import { SwrChart } from '../../../components/charts/sweep/SwrChart';
import type { Size } from '../../../components/layout/useLayoutSize';
import { useFontScale } from '../../../components/theme/fontScale';
import { useUnits } from '../../../components/theme/units';
import type { IaruRegion } from '../../../services/rf/bands';
import { findNearestPointIndex, type FrequencyRange } from '../../../services/rf/sweepAnalysis';
import type { SweepCurve, SwrImpedancePoint } from '../../../services/rf/sweepCurve';
import { findBandsInRange } from '../../../services/rf/sweepRange';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatCount } from '../../../services/units/formatCount';
import { joinFormattedValue } from '../../../services/units/quantity';
import { formatLowestSwr } from './findingText';
import { clipOverlay, type MeasurementOverlay } from './measurementOverlay';
import { getMaxSmithDiameter, SmithView } from './SmithView';
import { createSeriesList, getFrequencyQuantity, type SweepView } from './sweepViews';
import type { SweepCursor } from './useSweepCursor';

/** The lower chart's share of the height. */
const SERIES_HEIGHT_FRACTION = 0.35;
const SMITH_HEIGHT_FRACTION = 0.56;

export interface SweepChartData {
  view: SweepView;
  range: FrequencyRange;
  points: SweepPoint[];
  /** null until a sweep has finished. */
  curve: SweepCurve | null;
  overlay: MeasurementOverlay;
  designFrequencyMHz: number;
  refImpedanceOhm: number;
  region: IaruRegion;
}

interface SweepChartsProps extends SweepChartData, Size {
  cursor: SweepCursor;
  measuredCursor: SwrImpedancePoint | null;
}

function describeSweep({ points, curve }: SweepChartData): string {
  if (curve === null) return 'SWR chart';
  const lowest = joinFormattedValue(formatLowestSwr(curve));
  return `SWR chart, ${formatCount(points.length, 'point')}, lowest SWR ${lowest}`;
}

/** The SWR chart above the chart that `view` selects. `width` is 0 before the first layout. */
export function SweepCharts(props: SweepChartsProps): ReactElement {
  const { view, range, points, overlay, designFrequencyMHz, region, cursor, width, height } = props;
  const units = useUnits();
  const maxSmithDiameter = getMaxSmithDiameter(width, useFontScale());
  const frequencyScale = useMemo(() => createFrequencyScale(range, width), [range, width]);
  const bands = useMemo(
    () => findBandsInRange(range, designFrequencyMHz, region),
    [range, designFrequencyMHz, region],
  );
  const visibleOverlay = useMemo(() => clipOverlay(overlay, range), [overlay, range]);
  const seriesList = useMemo(() => createSeriesList(view, points, units), [view, points, units]);

  const curvePoints = props.curve?.points ?? points;
  const isSmith = view === 'smith';
  const lowerHeight = Math.round(
    isSmith
      ? Math.min(SMITH_HEIGHT_FRACTION * height, maxSmithDiameter)
      : SERIES_HEIGHT_FRACTION * height,
  );
  const swrCursor = cursor.point && {
    ...cursor.point,
    text: getFrequencyQuantity(range).formatValue(cursor.point.frequencyMHz).number,
  };
  const chartProps = { width, frequencyScale, bands };

  return (
    <>
      <CursorArea
        label={describeSweep(props)}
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
            cursor={swrCursor}
          />
        )}
        {width > 0 && !isSmith && (
          <SeriesChart
            {...chartProps}
            height={lowerHeight}
            seriesList={seriesList}
            cursorMHz={cursor.point?.frequencyMHz ?? null}
          />
        )}
      </CursorArea>
      {width > 0 && isSmith && (
        <SmithView
          diameter={lowerHeight}
          refImpedanceOhm={props.refImpedanceOhm}
          points={points}
          curvePoints={curvePoints}
          overlay={visibleOverlay}
          cursor={cursor}
          measuredCursor={props.measuredCursor}
        />
      )}
    </>
  );
}
