import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LABEL_FONT_SIZE, LABEL_WORD_SPACING, type Label } from '../../services/drawing/boxes';
import { formatDimension, listDimensionLetters } from '../../services/drawing/dimensionText';
import type { Drawing } from '../../services/drawing/drawing';
import { layoutDrawing, type DrawingLayout } from '../../services/drawing/layoutDrawing';
import { joinFormattedValue } from '../../services/units/quantity';
import { SizedView } from '../layout/SizedView';
import type { Size } from '../layout/useLayoutSize';
import { SvgLabel } from '../theme/SvgLabel';
import { useColors } from '../theme/theme';
import { useUnits } from '../theme/units';
import { FigurePaths } from './FigurePaths';

/** From the middle of a line of capitals and digits down to its baseline. */
const BASELINE_OFFSET = 0.35 * LABEL_FONT_SIZE;

interface DimensionDrawingProps {
  drawing: Drawing;
  /** Selects the unit and the resolution of the lengths. */
  frequencyMHz: number;
  /** Letters refer to the rows of a DimensionTable. */
  labelMode: 'letters' | 'values';
}

/** Fills its parent. */
export const DimensionDrawing = memo(function DimensionDrawing({
  drawing,
  frequencyMHz,
  labelMode,
}: DimensionDrawingProps) {
  const units = useUnits();
  const { dimensions } = drawing;
  const valueTexts = dimensions.map(dimension =>
    joinFormattedValue(formatDimension(dimension, units, frequencyMHz)),
  );
  const labelTexts = labelMode === 'values' ? valueTexts : listDimensionLetters(dimensions);
  const spokenTexts = dimensions.flatMap(({ label, line }, index) =>
    line ? [`${label} ${valueTexts[index]}`] : [],
  );
  return (
    <SizedView
      accessible
      role="img"
      aria-label={['Dimension drawing', ...spokenTexts].join(', ')}
      style={styles.frame}
    >
      {size => <DrawingSvg layout={layoutDrawing(drawing, labelTexts, size)} {...size} />}
    </SizedView>
  );
});

function getTextProps({ center: [x, y] }: Label): { x: number; y: number; fontSize: number } {
  return { x, y: y + BASELINE_OFFSET, fontSize: LABEL_FONT_SIZE };
}

function DrawingSvg({ layout, width, height }: Size & { layout: DrawingLayout }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={width} height={height} fill="none">
      <Path d={layout.extensionPath} stroke={colors.grid} />
      <Path d={layout.dimensionPath} stroke={colors.textSecondary} />
      <FigurePaths layout={layout} variant="drawing" />
      {layout.captions.map((caption, index) => (
        <SvgLabel key={index} weight="regular" {...getTextProps(caption)}>
          {caption.text}
        </SvgLabel>
      ))}
      {layout.labels.map((label, index) => (
        <SvgLabel
          key={index}
          color="text"
          weight="semiBold"
          wordSpacing={LABEL_WORD_SPACING}
          {...getTextProps(label)}
        >
          {label.text}
        </SvgLabel>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
