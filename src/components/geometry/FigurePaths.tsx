import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { DrawingLayout } from '../../services/drawing/layoutDrawing';
import { useColors } from '../theme/theme';
import { createCirclesPath, createSquaresPath } from './pathData';

const VARIANTS = {
  sketch: { wireWidth: 1.9, radius: 3.2, strokeWidth: 1.2 },
  drawing: { wireWidth: 3, radius: 6.7, strokeWidth: 1.6 },
};
const DENSE_WIRE_WIDTH_FACTOR = 0.62;
const SOURCE_DOT_RADIUS = 2.4;

interface FigurePathsProps {
  layout: DrawingLayout;
  variant: keyof typeof VARIANTS;
}

/** The supports, wires, loads and sources of a drawing. Place it inside an Svg. */
export function FigurePaths({ layout, variant }: FigurePathsProps): ReactElement {
  const colors = useColors();
  const { wireWidth, radius, strokeWidth } = VARIANTS[variant];
  const sources = layout.sources.map(([x, y]) => ({ x, y }));
  const loads = layout.loads.map(([x, y]) => ({ x, y }));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={layout.supportPath} stroke={colors.outline} />
      <Path
        d={layout.wirePath}
        stroke={colors.geometryAccent}
        strokeWidth={wireWidth * (layout.isDense ? DENSE_WIRE_WIDTH_FACTOR : 1)}
      />
      <Path
        d={createSquaresPath(loads, 1.8 * radius) + createCirclesPath(sources, radius)}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={strokeWidth}
      />
      {variant === 'drawing' && (
        <Path d={createCirclesPath(sources, SOURCE_DOT_RADIUS)} fill={colors.text} />
      )}
    </G>
  );
}
