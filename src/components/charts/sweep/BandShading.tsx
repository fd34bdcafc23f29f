import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Band } from '../../../services/rf/bands';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { useResultColorNames } from '../chartStyle';
import { clampCenter, estimateTextWidth, removeOverlappingLabels } from '../labelLayout';
import { getPlotRight, PLOT_LEFT, type LinearScale } from './sweepScales';

const MIN_BAND_WIDTH = 2;

interface BandShadingProps {
  /** Where two labels would overlap, the earlier band keeps its own. */
  bands: Band[];
  frequencyScale: LinearScale;
  top: number;
  bottom: number;
  hasLabels?: boolean;
}

export function BandShading({
  bands,
  frequencyScale,
  top,
  bottom,
  hasLabels = false,
}: BandShadingProps): ReactElement {
  const colors = useColors();
  const { traceLabel } = useResultColorNames();
  const columns = bands.map(({ name, startMHz, stopMHz }) => {
    const left = frequencyScale(startMHz);
    const width = Math.max(frequencyScale(stopMHz) - left, MIN_BAND_WIDTH);
    const text = bands.length === 1 ? `${name} band` : name;
    const textWidth = estimateTextWidth(text);
    const x = clampCenter(left + width / 2, textWidth, PLOT_LEFT, getPlotRight(frequencyScale));
    return { path: `M${left},${top}h${width}V${bottom}h${-width}Z`, text, x };
  });
  return (
    <>
      <Path d={columns.map(column => column.path).join('')} fill={colors.resultTint} />
      {hasLabels &&
        removeOverlappingLabels(columns).map(({ text, x }) => (
          <SvgLabel key={text} x={x} y={13} color={traceLabel} weight="semiBold">
            {text}
          </SvgLabel>
        ))}
    </>
  );
}
