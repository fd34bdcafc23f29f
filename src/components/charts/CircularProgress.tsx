import { range } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme/theme';
import { STROKES } from './chartStyle';
import { createRadialLinesPath } from './radialPaths';

interface CircularProgressProps {
  diameter: number;
  /** A whole number from 0 to 100. */
  progressPct: number;
  /** Read by screen readers. */
  label: string;
  /** Centred on the face. */
  children: ReactNode;
}

/** A dial with one tick per percent, clockwise from the top. */
export function CircularProgress({
  diameter,
  progressPct,
  label,
  children,
}: CircularProgressProps): ReactElement {
  const colors = useColors();
  const radius = diameter / 2;

  function createTicksPath(percentages: number[], outerInset: number, length: number): string {
    const anglesDeg = percentages.map(percentage => 90 - 3.6 * percentage);
    const outerRadius = radius - outerInset;
    return createRadialLinesPath(
      { x: radius, y: radius },
      outerRadius - length,
      outerRadius,
      anglesDeg,
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter}>
        <Circle cx={radius} cy={radius} r={radius - 31} fill={colors.surface} />
        <Path d={createTicksPath(range(progressPct, 100), 15, 8)} stroke={colors.outline} />
        <Path
          d={createTicksPath(range(progressPct), 9, 14)}
          {...STROKES.calculated}
          stroke={colors.resultAccent}
        />
        <Path
          d={createTicksPath([progressPct], 2, 23)}
          {...STROKES.calculated}
          stroke={colors.text}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.face]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ face: { alignItems: 'center', justifyContent: 'center' } });
