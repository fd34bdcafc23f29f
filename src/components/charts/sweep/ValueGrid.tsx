import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { STROKES } from '../chartStyle';
import { PLOT_LEFT, type LinearScale } from './sweepScales';

interface ValueTick {
  value: number;
  text: string;
  fontSize?: number;
}

interface ValueGridProps {
  ticks: ValueTick[];
  valueScale: LinearScale;
  plotRight: number;
}

/** Labelled horizontal lines. The line at 0 is stronger. */
export function ValueGrid({ ticks, valueScale, plotRight }: ValueGridProps): ReactElement {
  const colors = useColors();
  const createLinesPath = (lineTicks: ValueTick[]): string =>
    lineTicks.map(({ value }) => `M${PLOT_LEFT},${valueScale(value)}H${plotRight}`).join('');
  return (
    <>
      <Path d={createLinesPath(ticks)} {...STROKES.grid} stroke={colors.grid} />
      <Path
        d={createLinesPath(ticks.filter(tick => tick.value === 0))}
        {...STROKES.grid}
        stroke={colors.outline}
      />
      {ticks.map(({ value, text, fontSize = TEXT_STYLES.axis.fontSize }) => (
        <SvgLabel
          key={value}
          x={PLOT_LEFT - 8}
          y={valueScale(value) + 4}
          textAnchor="end"
          fontSize={fontSize}
        >
          {text}
        </SvgLabel>
      ))}
    </>
  );
}
