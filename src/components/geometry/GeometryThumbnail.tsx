import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ScreenPoint } from '../../services/model/projection';
import { decodeSketch, type Sketch } from '../../services/model/sketch';
import { SizedView } from '../layout/SizedView';
import type { Size } from '../layout/useLayoutSize';
import { useColors } from '../theme/theme';
import { createCirclesPath, createPolylinePath, createSquaresPath } from './pathData';

/** The margin on each side, as a fraction of the shorter side. */
const PADDING_FRACTION = 0.13;
/** A sketch with more points has thinner lines. */
const MAX_POINT_COUNT_FOR_BOLD_LINES = 40;

/** Fills its parent, which supplies the size and the background. It includes its own margin. */
export const GeometryThumbnail = memo(function GeometryThumbnail({ sketch }: { sketch: Sketch }) {
  return (
    <SizedView aria-hidden style={StyleSheet.absoluteFill}>
      {size => <SketchSvg sketch={sketch} {...size} />}
    </SizedView>
  );
});

function SketchSvg({ sketch, width, height }: Size & { sketch: Sketch }): ReactElement {
  const colors = useColors();
  const drawing = decodeSketch(sketch);
  const padding = PADDING_FRACTION * Math.min(width, height);
  const scale = Math.min(
    (width - 2 * padding) / (drawing.width || 1),
    (height - 2 * padding) / (drawing.height || 1),
  );
  const transformPoint = ({ x, y }: ScreenPoint): ScreenPoint => ({
    x: width / 2 + (x - drawing.width / 2) * scale,
    y: height / 2 + (y - drawing.height / 2) * scale,
  });
  const createPath = (polylines: ScreenPoint[][]): string =>
    polylines.map(points => createPolylinePath(points.map(transformPoint))).join('');

  return (
    <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
      {drawing.supports.length > 0 && (
        <Path d={createPath(drawing.supports)} stroke={colors.outline} strokeWidth={1} />
      )}
      {drawing.wires.length > 0 ? (
        <Path
          d={createPath(drawing.wires)}
          stroke={colors.geometryAccent}
          strokeWidth={drawing.wires.flat().length > MAX_POINT_COUNT_FOR_BOLD_LINES ? 1.1 : 1.8}
        />
      ) : (
        <Path
          d={`M${2 * padding} ${height / 2}H${width - 2 * padding}`}
          stroke={colors.outline}
          strokeWidth={1.8}
          strokeDasharray="1 5"
        />
      )}
      <Path
        d={
          createSquaresPath(drawing.loads.map(transformPoint), 4.4) +
          createCirclesPath(drawing.sources.map(transformPoint), 2.8)
        }
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={1.2}
      />
    </Svg>
  );
}
