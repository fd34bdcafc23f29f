import { range } from 'd3-array';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { STROKES } from '../charts/chartStyle';
import { createRadialLinesPath } from '../charts/radialPaths';
import { createCirclesPath } from '../geometry/pathData';
import { useColors } from '../theme/theme';
import { createDipolePatternPath, ORIGIN } from './dipolePaths';

const RADIUS = 150;
const MINOR_TICKS_PATH = createRadialLinesPath(ORIGIN, RADIUS + 3, RADIUS + 6, range(0, 360, 5));
const MAJOR_TICKS_PATH = createRadialLinesPath(ORIGIN, RADIUS + 3, RADIUS + 10, range(0, 360, 30));
const RINGS_PATH = [1 / 3, 2 / 3]
  .map(scale => createCirclesPath([ORIGIN], RADIUS * scale))
  .join('');
const PATTERN_PATH = createDipolePatternPath(RADIUS);
const CONTOUR_PATHS = [0.8, 0.6, 0.4].map(scale => createDipolePatternPath(RADIUS * scale));

/** A dipole inside its radiation pattern, on a polar dial. */
export function DipoleArtwork({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const patternProps = { fill: colors.patternFill, fillOpacity: 0.11, stroke: colors.resultAccent };
  return (
    <Svg width={size} height={size} viewBox="-162 -162 324 324">
      <Circle r={RADIUS} {...STROKES.grid} stroke={colors.grid} fill={colors.surface} />
      <Path d={RINGS_PATH} {...STROKES.grid} stroke={colors.grid} />
      <Path d={MINOR_TICKS_PATH} {...STROKES.grid} stroke={colors.outline} />
      <Path d={MAJOR_TICKS_PATH} {...STROKES.annotation} stroke={colors.text} />
      {CONTOUR_PATHS.map((path, index) => (
        <Path key={index} d={path} {...patternProps} strokeWidth={0.7} strokeOpacity={0.5} />
      ))}
      <Path d={PATTERN_PATH} {...STROKES.calculated} {...patternProps} />
      <Path
        d="M-120 0H120"
        stroke={colors.geometryAccent}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Circle r={9} fill={colors.surface} stroke={colors.text} strokeWidth={1.8} />
      <Circle r={3} fill={colors.text} />
    </Svg>
  );
}
