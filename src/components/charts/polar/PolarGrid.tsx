import { range } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { convertGainToRadius, type CutPlane } from '../../../services/rf/patternScale';
import { formatDecimal } from '../../../services/units/decimal';
import { createCirclesPath } from '../../geometry/pathData';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { STROKES } from '../chartStyle';
import { createRadialLinesPath, getPolarPoint } from '../radialPaths';
import { BEZEL_WIDTH, RING_LEVELS_DB, type PolarLayout, type RingLabel } from './polarLayout';

function createRingPath({ center, isHalfCircle }: PolarLayout, radius: number): string {
  if (!isHalfCircle) return createCirclesPath([center], radius);
  return `M${center.x - radius},${center.y}a${radius},${radius} 0 0 1 ${2 * radius},0`;
}

interface PolarGridProps {
  layout: PolarLayout;
  plane: CutPlane;
}

/** The face, rings, spokes and tick bezel of a polar plot. */
export const PolarGrid = memo(function PolarGrid({ layout, plane }: PolarGridProps): ReactElement {
  const colors = useColors();
  const { center, radius, isHalfCircle } = layout;
  const getAnglesDeg = (stepDeg: number): number[] => range(0, isHalfCircle ? 181 : 360, stepDeg);
  const ringsPath = RING_LEVELS_DB.map(levelDb =>
    createRingPath(layout, radius * convertGainToRadius(levelDb)),
  ).join('');
  const spokesPath = createRadialLinesPath(center, 0, radius, getAnglesDeg(30));
  const minorTicksPath = createRadialLinesPath(center, radius + 3, radius + 6, getAnglesDeg(5));
  const majorTicksPath =
    createRadialLinesPath(center, radius + 3, radius + BEZEL_WIDTH, getAnglesDeg(30)) +
    (isHalfCircle ? createRadialLinesPath(center, 0, radius + 3, [0, 180]) : '');

  return (
    <>
      <Path
        d={createRingPath(layout, radius)}
        {...STROKES.grid}
        stroke={colors.grid}
        fill={colors.surface}
      />
      <Path d={ringsPath + spokesPath} {...STROKES.grid} stroke={colors.grid} />
      <Path d={minorTicksPath} {...STROKES.grid} stroke={colors.outline} />
      <Path d={majorTicksPath} {...STROKES.annotation} stroke={colors.text} />
      {(isHalfCircle ? [0, 30, 60, 90] : [0, 90, plane === 'azimuth' ? 270 : -90]).map(angleDeg => {
        const { x, y } = getPolarPoint(center, radius + BEZEL_WIDTH + 10, angleDeg);
        return (
          <SvgLabel key={angleDeg} x={angleDeg === 30 ? x + 3 : x + 1} y={y + 4}>
            {`${formatDecimal(angleDeg, 0)}°`}
          </SvgLabel>
        );
      })}
    </>
  );
});

interface RingLabelsProps {
  layout: PolarLayout;
  labels: RingLabel[];
}

/** In a full circle, each label masks the ring behind it. */
export function RingLabels({
  layout: { center, isHalfCircle },
  labels,
}: RingLabelsProps): ReactElement {
  const colors = useColors();
  return (
    <>
      {!isHalfCircle && (
        <Path
          d={labels.map(({ x, y }) => `M${x - 10},${y - 6}h20v12h-20Z`).join('')}
          fill={colors.surface}
        />
      )}
      {labels.map(({ x, y, levelDb }) => (
        <SvgLabel key={levelDb} x={x} y={y + 4}>
          {formatDecimal(levelDb, 0)}
        </SvgLabel>
      ))}
      {isHalfCircle && (
        <SvgLabel x={center.x} y={center.y + 16}>
          dB
        </SvgLabel>
      )}
    </>
  );
}
