import { range } from 'd3-array';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { formatSignificant } from '../../services/units/decimal';
import { SvgLabel } from '../theme/SvgLabel';
import { useColors } from '../theme/theme';

export const TICK_SPACING = 7;
export const TICK_SCALE_HEIGHT = 44;
export const TICKS_PER_LABEL = 10;

const TICK_BASELINE = 24;
const LABEL_BASELINE = 38;
const INDEX_TOLERANCE = 1e-6;

interface TickScaleProps {
  /** Tick n is at the value n × tickInterval. */
  centerTickIndex: number;
  width: number;
  tickInterval: number;
  minimum: number;
  maximum: number;
  previousValue?: number;
  /** A label is value ÷ labelUnitSize, followed by labelSuffix. */
  labelUnitSize: number;
  labelSuffix: string;
}

/** The part of a TickSlider's scale that surrounds centerTickIndex. */
export const TickScale = memo(function TickScale(props: TickScaleProps): ReactElement {
  const { centerTickIndex, width, tickInterval, minimum, maximum, previousValue } = props;
  const colors = useColors();
  const sideTickCount = Math.floor(width / 2 / TICK_SPACING);
  const tickIndices = range(
    Math.max(centerTickIndex - sideTickCount, Math.ceil(minimum / tickInterval - INDEX_TOLERANCE)),
    Math.min(centerTickIndex + sideTickCount, maximum / tickInterval + INDEX_TOLERANCE),
  );
  const labeledIndices = tickIndices.filter(index => index % TICKS_PER_LABEL === 0);
  const getX = (index: number): number => width / 2 + (index - centerTickIndex) * TICK_SPACING;
  const buildTickPath = (indices: number[], length: number): string =>
    indices.map(index => `M${getX(index)} ${TICK_BASELINE}v${-length}`).join('');

  return (
    <Svg width={width} height={TICK_SCALE_HEIGHT}>
      <Path d={buildTickPath(tickIndices, 9)} stroke={colors.outline} strokeWidth={1} />
      <Path d={buildTickPath(labeledIndices, 16)} stroke={colors.text} strokeWidth={1.2} />
      {previousValue !== undefined && (
        <Path
          d={buildTickPath([previousValue / tickInterval], TICK_BASELINE)}
          stroke={colors.text}
          strokeWidth={1.6}
          strokeDasharray="3 3"
        />
      )}
      {labeledIndices.map(index => (
        <SvgLabel key={index} x={getX(index)} y={LABEL_BASELINE}>
          {formatSignificant((index * tickInterval) / props.labelUnitSize) + props.labelSuffix}
        </SvgLabel>
      ))}
    </Svg>
  );
});
