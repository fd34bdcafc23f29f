import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { BANDWIDTH_SWR } from '../../../services/rf/sweepAnalysis';
import { convertSwrToReflectionMagnitude } from '../../../services/rf/swr';
import { formatSignificant, MINUS_SIGN } from '../../../services/units/decimal';
import { createCirclesPath } from '../../geometry/pathData';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { STROKES, useResultColorNames } from '../chartStyle';
import { estimateTextWidth, removeOverlappingLabels, type PositionedLabel } from '../labelLayout';
import { getSmithPosition, getSmithRadius, type SmithLayout } from './smithLayout';

/** Resistances and reactances of the grid, relative to the reference impedance. */
const GRID_VALUES = [0.2, 0.5, 1, 2, 5];
/** In order of priority. */
const LABELED_RESISTANCES = [1, 0.2, 0.5];
const LABEL_DIGIT_COUNT = 3;

/** The real axis, the circles of constant resistance and the arcs of constant reactance. */
function createGridPath(diameter: number): string {
  const center = diameter / 2;
  const radius = getSmithRadius(diameter);
  const right = center + radius;
  const circles = GRID_VALUES.map(resistance => {
    const circleRadius = radius / (1 + resistance);
    return createCirclesPath([{ x: right - circleRadius, y: center }], circleRadius);
  });
  const arcs = GRID_VALUES.flatMap(value => [value, -value]).map(zX => {
    const { x, y } = getSmithPosition({ zR: 0, zX }, { diameter, refImpedanceOhm: 1 });
    const arcRadius = radius / Math.abs(zX);
    return `M${right},${center}A${arcRadius},${arcRadius} 0 0 ${zX > 0 ? 1 : 0} ${x},${y}`;
  });
  return [`M${center - radius},${center}H${right}`, ...circles, ...arcs].join('');
}

function positionResistanceLabels(layout: SmithLayout): PositionedLabel[] {
  const labels = LABELED_RESISTANCES.map(resistance => {
    const zR = resistance * layout.refImpedanceOhm;
    const text = formatSignificant(zR, LABEL_DIGIT_COUNT);
    return { text, x: getSmithPosition({ zR, zX: 0 }, layout).x - estimateTextWidth(text) / 2 - 2 };
  });
  return removeOverlappingLabels(labels);
}

/** The face of a Smith chart, with the disc in which the SWR is under 2. */
export const SmithGrid = memo(function SmithGrid(layout: SmithLayout): ReactElement {
  const colors = useColors();
  const { traceLabel, patternFill } = useResultColorNames();
  const center = layout.diameter / 2;
  const radius = getSmithRadius(layout.diameter);
  const discRadius = radius * convertSwrToReflectionMagnitude(BANDWIDTH_SWR);
  const reactanceText = `j${formatSignificant(layout.refImpedanceOhm, LABEL_DIGIT_COUNT)}`;
  const centerProps = { cx: center, cy: center };

  return (
    <>
      <Circle {...centerProps} r={radius} fill={colors.surface} stroke={colors.outline} />
      <Circle {...centerProps} r={discRadius} fill={colors[patternFill]} fillOpacity={0.18} />
      <Path d={createGridPath(layout.diameter)} {...STROKES.grid} stroke={colors.grid} />
      <Circle {...centerProps} r={1.6} fill={colors.text} />
      {positionResistanceLabels(layout).map(({ text, x }) => (
        <SvgLabel key={text} x={x} y={center - 4}>
          {text}
        </SvgLabel>
      ))}
      <SvgLabel x={center - 4} y={center - radius + 18} textAnchor="end">
        {'+' + reactanceText}
      </SvgLabel>
      <SvgLabel x={center - 4} y={center + radius - 11} textAnchor="end">
        {MINUS_SIGN + reactanceText}
      </SvgLabel>
      <SvgLabel
        x={center - discRadius / 3}
        y={center + discRadius / 2 + 4}
        color={traceLabel}
        weight="semiBold"
      >
        2:1
      </SvgLabel>
    </>
  );
});
