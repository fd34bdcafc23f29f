import { useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { ScreenPoint } from '../../../services/model/projection';
import { getCutIndex } from '../../../services/rf/patternSampling';
import type { CutPlane } from '../../../services/rf/patternScale';
import { createPolylinePath } from '../../geometry/pathData';
import type { Size } from '../../layout/useLayoutSize';
import { useColors } from '../../theme/theme';
import { ChartMarker } from '../ChartMarker';
import { STROKES, useResultColorNames } from '../chartStyle';
import { GrowthTransition } from '../GrowthTransition';
import { createRadialLinesPath } from '../radialPaths';
import { PolarGrid, RingLabels } from './PolarGrid';
import { BEZEL_WIDTH, getPolarLayout, isHalfCircleCut, layoutTraces } from './polarLayout';

interface PolarPlotProps extends Size {
  plane: CutPlane;
  /** One gain per degree: 360 values, or 181 for a half circle. */
  gainsDbi: number[];
  /** A dashed trace on the same scale. */
  comparisonGainsDbi?: number[];
  /** The gain of the outer ring. A trace that exceeds it raises it. */
  referenceGainDbi?: number;
  markerAngleDeg?: number;
  /** A line from the centre through the marker to the bezel. */
  hasCursorLine?: boolean;
  /** Dotted lines from the centre to the trace. */
  guideAnglesDeg?: number[];
  /** Grows the traces from the centre when the plot mounts. */
  isAnimated?: boolean;
  /** The spoken summary. */
  label: string;
}

/** A pattern cut on the ARRL log scale, centred in `width` × `height`. */
export function PolarPlot({
  width,
  height,
  plane,
  gainsDbi,
  comparisonGainsDbi,
  referenceGainDbi = -Infinity,
  markerAngleDeg,
  hasCursorLine = false,
  guideAnglesDeg = [],
  isAnimated = false,
  label,
}: PolarPlotProps): ReactElement {
  const colors = useColors();
  const { trace, patternFill } = useResultColorNames();
  const gradientId = useId();
  const isHalfCircle = isHalfCircleCut(gainsDbi) && isHalfCircleCut(comparisonGainsDbi ?? []);
  const layout = useMemo(
    () => getPolarLayout({ width, height }, isHalfCircle),
    [width, height, isHalfCircle],
  );
  const { center, radius } = layout;

  const { points, tracePath, comparisonPath, ringLabels } = useMemo(
    () => layoutTraces(gainsDbi, comparisonGainsDbi ?? [], referenceGainDbi, layout),
    [gainsDbi, comparisonGainsDbi, referenceGainDbi, layout],
  );
  const getPointAt = (angleDeg: number): ScreenPoint => points[getCutIndex(angleDeg)] ?? center;
  const guidesPath = guideAnglesDeg
    .map(angleDeg => createPolylinePath([center, getPointAt(angleDeg)]))
    .join('');

  return (
    <View role="img" accessible aria-label={label} style={{ width, height }}>
      <Svg width={width} height={height}>
        <PolarGrid layout={layout} plane={plane} />
        <RingLabels layout={layout} labels={ringLabels} />
      </Svg>
      <GrowthTransition origin={center} isEnabled={isAnimated}>
        <Svg width={width} height={height}>
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={center.x}
              cy={center.y}
              r={radius}
            >
              <Stop offset={0} stopColor={colors[patternFill]} stopOpacity={0.04} />
              <Stop offset={1} stopColor={colors[patternFill]} stopOpacity={0.38} />
            </RadialGradient>
          </Defs>
          <Path
            d={tracePath}
            {...STROKES.calculated}
            stroke={colors[trace]}
            fill={`url(#${gradientId})`}
          />
          {comparisonGainsDbi && (
            <Path d={comparisonPath} {...STROKES.comparison} stroke={colors.text} />
          )}
          <Path d={guidesPath} {...STROKES.guide} stroke={colors[trace]} />
          {hasCursorLine && markerAngleDeg !== undefined && (
            <Path
              d={createRadialLinesPath(center, 0, radius + BEZEL_WIDTH, [markerAngleDeg])}
              {...STROKES.annotation}
              stroke={colors.text}
            />
          )}
          {markerAngleDeg !== undefined && <ChartMarker {...getPointAt(markerAngleDeg)} />}
        </Svg>
      </GrowthTransition>
    </View>
  );
}
