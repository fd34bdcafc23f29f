import { range } from 'd3-array';
import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { convertGainToRadius } from '../../../services/rf/patternScale';
import { formatDecimal } from '../../../services/units/decimal';
import { joinFormattedValue } from '../../../services/units/quantity';
import { SizedView } from '../../layout/SizedView';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { useUnits } from '../../theme/units';
import { useGainRamp } from '../chartStyle';
import { estimateTextWidth, removeOverlappingLabels, type PositionedLabel } from '../labelLayout';

const HEIGHT = 28;
/** The scale expands toward the peak, so finer steps apply over a smaller range below it. */
const TICK_STEPS = [
  { stepDb: 10, rangeDb: 45 },
  { stepDb: 5, rangeDb: 15 },
];

/** The colour scale of a PatternSurface. */
export const GainLegend = memo(function GainLegend({
  referenceGainDbi,
}: {
  referenceGainDbi: number;
}): ReactElement {
  const colors = useColors();
  const ramp = useGainRamp();
  const units = useUnits();
  const gradientId = useId();
  const peakGain = units.convertGain(referenceGainDbi);
  const peakText = joinFormattedValue(units.formatGain(referenceGainDbi));
  const tickGains = TICK_STEPS.flatMap(({ stepDb, rangeDb }) =>
    range(Math.floor(peakGain / stepDb) * stepDb, peakGain - rangeDb, -stepDb),
  );

  function positionLabels(width: number): PositionedLabel[] {
    return removeOverlappingLabels([
      { x: width - estimateTextWidth(peakText) / 2, text: peakText },
      ...[...tickGains, Math.round(peakGain - 3)].map(gain => ({
        x: width * convertGainToRadius(gain - peakGain),
        text: formatDecimal(gain, 0),
      })),
    ]);
  }

  return (
    <SizedView aria-hidden style={{ height: HEIGHT }}>
      {({ width }) => {
        const ticks = positionLabels(width).slice(1);
        return (
          <Svg width={width} height={HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId}>
                {ramp.map((color, index) => (
                  <Stop key={color} offset={index / (ramp.length - 1)} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width={width} height={6} rx={3} fill={`url(#${gradientId})`} />
            <Path d={ticks.map(({ x }) => `M${x},8v4`).join('')} stroke={colors.outline} />
            {ticks.map(({ x, text }) => (
              <SvgLabel key={text} x={x} y={24}>
                {text}
              </SvgLabel>
            ))}
            <SvgLabel x={width} y={24} textAnchor="end">
              {peakText}
            </SvgLabel>
          </Svg>
        );
      }}
    </SizedView>
  );
});
