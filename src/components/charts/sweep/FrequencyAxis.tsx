import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { RADII } from '../../theme/metrics';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { STROKES } from '../chartStyle';
import {
  clampCenter,
  estimateTextWidth,
  removeOverlappingLabels,
  type PositionedLabel,
} from '../labelLayout';
import { getPlotRight, type LinearScale } from './sweepScales';

export const FREQUENCY_AXIS_HEIGHT = 30;

const TICK_SPACING = 64;
const BADGE = { height: 22, padding: 7, fontSize: 12 };

interface FrequencyAxisProps {
  frequencyScale: LinearScale;
  y: number;
  /** The cursor's frequency, shown on a badge that replaces the labels under it. */
  cursorLabel: PositionedLabel | null;
}

export function FrequencyAxis({
  frequencyScale,
  y,
  cursorLabel,
}: FrequencyAxisProps): ReactElement {
  const colors = useColors();
  const plotRight = getPlotRight(frequencyScale);
  const tickCount = Math.floor(plotRight / TICK_SPACING);
  const formatTick = frequencyScale.tickFormat(tickCount, 'f');
  const ticks = frequencyScale
    .ticks(tickCount)
    .map(frequencyMHz => ({ x: frequencyScale(frequencyMHz), text: formatTick(frequencyMHz) }));

  const badgeWidth = estimateTextWidth(cursorLabel?.text ?? '', BADGE.fontSize) + 2 * BADGE.padding;
  const badgeX = cursorLabel ? clampCenter(cursorLabel.x, badgeWidth, 0, plotRight + 12) : Infinity;
  const labels = removeOverlappingLabels([{ x: plotRight - 11, text: 'MHz' }, ...ticks]).filter(
    ({ x, text }) => Math.abs(x - badgeX) > (badgeWidth + estimateTextWidth(text)) / 2 + 2,
  );

  return (
    <>
      <Path
        d={ticks.map(({ x }) => `M${x},${y}v5`).join('')}
        {...STROKES.grid}
        stroke={colors.outline}
      />
      {labels.map(({ x, text }) => (
        <SvgLabel key={text} x={x} y={y + 19}>
          {text}
        </SvgLabel>
      ))}
      {cursorLabel && (
        <>
          <Rect
            x={badgeX - badgeWidth / 2}
            y={y + 4}
            width={badgeWidth}
            height={BADGE.height}
            rx={RADII.badge}
            fill={colors.action}
          />
          <SvgLabel
            x={badgeX}
            y={y + 19.5}
            color="actionForeground"
            weight="semiBold"
            fontSize={BADGE.fontSize}
          >
            {cursorLabel.text}
          </SvgLabel>
        </>
      )}
    </>
  );
}
