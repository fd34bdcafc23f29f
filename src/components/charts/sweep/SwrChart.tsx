import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ScreenPoint } from '../../../services/model/projection';
import type { Band } from '../../../services/rf/bands';
import {
  BANDWIDTH_SWR,
  findLowestSwrIndex,
  findSwrBandwidths,
  type SwrPoint,
} from '../../../services/rf/sweepAnalysis';
import { convertSwrToReflectionMagnitude, isSwrInfinite } from '../../../services/rf/swr';
import { createCirclesPath } from '../../geometry/pathData';
import type { Size } from '../../layout/useLayoutSize';
import { useColors } from '../../theme/theme';
import { ChartMarker } from '../ChartMarker';
import { STROKES, useResultColorNames } from '../chartStyle';
import { SWR_TICKS } from '../swrTicks';
import { BandShading } from './BandShading';
import { FREQUENCY_AXIS_HEIGHT, FrequencyAxis } from './FrequencyAxis';
import { createTracePath, getPlotRight, type LinearScale } from './sweepScales';
import { BandwidthBracket, OffsetArrow } from './swrAnnotations';
import { ValueGrid } from './ValueGrid';

/** The band labels are above this y. */
const PLOT_TOP = 21;
const MAX_VISIBLE_POINT_COUNT = 51;
/** The axis reaches at least this SWR. Above MAX_FINITE_AXIS_SWR it reaches ∞. */
const MIN_AXIS_SWR = 3.2;
const MAX_FINITE_AXIS_SWR = 12;

interface SwrSeriesProps {
  frequencyScale: LinearScale;
  bands: Band[];
  points: SwrPoint[];
  /** `points`, with any that are interpolated between them. */
  curvePoints?: SwrPoint[];
  measuredPoints: SwrPoint[];
}

interface SwrChartProps extends Size, SwrSeriesProps {
  designFrequencyMHz: number;
  measuredMinimumMHz: number | null;
  /** `text` is the formatted frequency. */
  cursor: (SwrPoint & { text: string }) | null;
}

function createReflectionScale(points: SwrPoint[], plotBottom: number): LinearScale {
  const maxSwr = Math.max(max(points, point => point.swr) ?? 5, MIN_AXIS_SWR);
  const maxReflection = maxSwr > MAX_FINITE_AXIS_SWR ? 1 : convertSwrToReflectionMagnitude(maxSwr);
  return scaleLinear([0, maxReflection], [plotBottom, PLOT_TOP]);
}

/** SWR against frequency, on an axis that is linear in |Γ|. */
export function SwrChart({
  width,
  height,
  designFrequencyMHz,
  measuredMinimumMHz,
  cursor,
  ...seriesProps
}: SwrChartProps): ReactElement {
  const colors = useColors();
  const { frequencyScale, points, curvePoints = points, measuredPoints } = seriesProps;
  const plotBottom = height - FREQUENCY_AXIS_HEIGHT;
  const reflectionScale = useMemo(
    () => createReflectionScale([...curvePoints, ...measuredPoints], plotBottom),
    [curvePoints, measuredPoints, plotBottom],
  );
  const bandwidths = useMemo(() => findSwrBandwidths(curvePoints), [curvePoints]);
  const getY = (swr: number): number => reflectionScale(convertSwrToReflectionMagnitude(swr));
  const cursorLabel = cursor && { x: frequencyScale(cursor.frequencyMHz), text: cursor.text };

  return (
    <Svg width={width} height={height}>
      <SwrSeries {...seriesProps} reflectionScale={reflectionScale} />
      {cursorLabel && (
        <Path
          d={`M${cursorLabel.x},${PLOT_TOP}V${plotBottom + 4}`}
          {...STROKES.annotation}
          stroke={colors.text}
        />
      )}
      {measuredMinimumMHz !== null && measuredPoints.length === 0 && (
        <Path
          d={`M${frequencyScale(measuredMinimumMHz)},${plotBottom - 20}V${PLOT_TOP}`}
          {...STROKES.measured}
          stroke={colors.text}
        />
      )}
      {measuredMinimumMHz === null ? (
        bandwidths.map(bandwidth => (
          <BandwidthBracket
            key={bandwidth.startMHz}
            bandwidth={bandwidth}
            hasLabel={bandwidths.length === 1}
            designFrequencyMHz={designFrequencyMHz}
            frequencyScale={frequencyScale}
            y={getY(BANDWIDTH_SWR)}
          />
        ))
      ) : (
        <OffsetArrow
          measuredMHz={measuredMinimumMHz}
          targetMHz={designFrequencyMHz}
          frequencyScale={frequencyScale}
          y={plotBottom - 9}
        />
      )}
      <FrequencyAxis frequencyScale={frequencyScale} y={plotBottom} cursorLabel={cursorLabel} />
      {cursor && <ChartMarker x={frequencyScale(cursor.frequencyMHz)} y={getY(cursor.swr)} />}
    </Svg>
  );
}

/** The parts that do not change when the cursor moves. A triangle marks the lowest SWR. */
const SwrSeries = memo(function SwrSeries({
  frequencyScale,
  reflectionScale,
  bands,
  points,
  curvePoints = points,
  measuredPoints,
}: SwrSeriesProps & { reflectionScale: LinearScale }): ReactElement {
  const colors = useColors();
  const traceColor = colors[useResultColorNames().trace];
  const getPosition = ({ frequencyMHz, swr }: SwrPoint): ScreenPoint => ({
    x: frequencyScale(frequencyMHz),
    y: reflectionScale(convertSwrToReflectionMagnitude(swr)),
  });
  const positions = curvePoints.map(getPosition);
  const lowestIndex = findLowestSwrIndex(curvePoints);
  const lowest =
    lowestIndex >= 0 && !isSwrInfinite(curvePoints[lowestIndex].swr) && positions[lowestIndex];

  return (
    <>
      <BandShading
        bands={bands}
        frequencyScale={frequencyScale}
        top={0}
        bottom={reflectionScale(0)}
        hasLabels
      />
      <ValueGrid
        ticks={SWR_TICKS.filter(tick => tick.value <= reflectionScale.domain()[1])}
        valueScale={reflectionScale}
        plotRight={getPlotRight(frequencyScale)}
      />
      <Path d={createTracePath(positions)} {...STROKES.calculated} stroke={traceColor} />
      {points.length <= MAX_VISIBLE_POINT_COUNT && (
        <Path
          testID="sweep-points"
          d={createCirclesPath(points.map(getPosition), 2.2)}
          fill={traceColor}
        />
      )}
      {lowest && <Path d={`M${lowest.x},${lowest.y - 9}l-4.5,-7h9Z`} fill={traceColor} />}
      <Path
        testID="measured-trace"
        d={createTracePath(measuredPoints.map(getPosition))}
        {...STROKES.measured}
        stroke={colors.text}
      />
    </>
  );
});
