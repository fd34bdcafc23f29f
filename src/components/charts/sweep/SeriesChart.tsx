import { scaleLinear } from 'd3-scale';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Band } from '../../../services/rf/bands';
import { formatSignificant } from '../../../services/units/decimal';
import { useLayoutSize, type Size } from '../../layout/useLayoutSize';
import { useColors } from '../../theme/theme';
import { ChartMarker } from '../ChartMarker';
import { STROKES, useResultColorNames } from '../chartStyle';
import { TraceLegend } from '../TraceLegend';
import { BandShading } from './BandShading';
import { createTracePath, getPlotRight, PLOT_LEFT, type LinearScale } from './sweepScales';
import { ValueGrid } from './ValueGrid';

const PLOT_TOP = 7;
const BOTTOM_MARGIN = 7;
const TICK_SPACING = 28;
/** The axis extends this far beyond the values, so that a constant does not show its noise. */
const VALUE_PADDING = 0.25;

export interface Series {
  label: string;
  stroke: 'calculated' | 'secondary';
  points: { frequencyMHz: number; value: number }[];
}

interface SeriesTracesProps {
  frequencyScale: LinearScale;
  bands: Band[];
  /** All in one unit, and at the same frequencies. */
  seriesList: Series[];
}

interface SeriesChartProps extends Size, SeriesTracesProps {
  cursorMHz: number | null;
}

function createValueScale(seriesList: Series[], height: number): LinearScale {
  const values = seriesList.flatMap(series => series.points.map(point => point.value));
  const domain =
    values.length === 0
      ? [-50, 100]
      : [Math.min(...values) - VALUE_PADDING, Math.max(...values) + VALUE_PADDING];
  return scaleLinear(domain, [height - BOTTOM_MARGIN, PLOT_TOP]).nice();
}

function formatTick(value: number): string {
  return Math.abs(value) >= 10_000
    ? `${formatSignificant(value / 1000, 4)}k`
    : formatSignificant(value, 5);
}

/** One or two quantities against frequency. It sits below a SwrChart and uses that chart's axis. */
export function SeriesChart({
  width,
  height,
  cursorMHz,
  ...traceProps
}: SeriesChartProps): ReactElement {
  const colors = useColors();
  const { frequencyScale, seriesList } = traceProps;
  const legend = useLayoutSize();
  const plotHeight = Math.max(height - legend.height, 0);
  const valueScale = useMemo(
    () => createValueScale(seriesList, plotHeight),
    [seriesList, plotHeight],
  );
  const cursorIndex = seriesList[0].points.findIndex(point => point.frequencyMHz === cursorMHz);
  const cursorPoint = seriesList[0].points[cursorIndex];
  const cursorX = cursorPoint && frequencyScale(cursorPoint.frequencyMHz);

  return (
    <View>
      <View style={styles.legend} onLayout={legend.onLayout}>
        {seriesList.map(({ stroke, label }) => (
          <TraceLegend key={stroke} stroke={stroke} label={label} />
        ))}
      </View>
      <Svg width={width} height={plotHeight}>
        <SeriesTraces {...traceProps} valueScale={valueScale} />
        {cursorPoint && (
          <>
            <Path
              d={`M${cursorX},${PLOT_TOP}V${plotHeight - BOTTOM_MARGIN}`}
              {...STROKES.annotation}
              stroke={colors.text}
            />
            {seriesList.map(({ stroke, points }) => (
              <ChartMarker
                key={stroke}
                x={cursorX}
                y={valueScale(points[cursorIndex].value)}
                isHollow={stroke === 'secondary'}
              />
            ))}
          </>
        )}
      </Svg>
    </View>
  );
}

const SeriesTraces = memo(function SeriesTraces({
  frequencyScale,
  valueScale,
  bands,
  seriesList,
}: SeriesTracesProps & { valueScale: LinearScale }): ReactElement {
  const traceColor = useColors()[useResultColorNames().trace];
  const [plotBottom] = valueScale.range();
  const ticks = valueScale
    .ticks(Math.max((plotBottom - PLOT_TOP) / TICK_SPACING, 3))
    .map(value => ({ value, text: formatTick(value) }));
  return (
    <>
      <BandShading
        bands={bands}
        frequencyScale={frequencyScale}
        top={PLOT_TOP}
        bottom={plotBottom}
      />
      <ValueGrid ticks={ticks} valueScale={valueScale} plotRight={getPlotRight(frequencyScale)} />
      {seriesList.map(({ stroke, points }) => (
        <Path
          key={stroke}
          d={createTracePath(
            points.map(point => ({
              x: frequencyScale(point.frequencyMHz),
              y: valueScale(point.value),
            })),
          )}
          {...STROKES[stroke]}
          stroke={traceColor}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  legend: { paddingLeft: PLOT_LEFT, flexDirection: 'row', gap: 12 },
});
