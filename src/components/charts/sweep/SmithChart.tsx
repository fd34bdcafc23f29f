import { curveCatmullRom, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ScreenPoint } from '../../../services/model/projection';
import { BANDWIDTH_SWR } from '../../../services/rf/sweepAnalysis';
import {
  computeReflectionCoefficient,
  convertSwrToReflectionMagnitude,
} from '../../../services/rf/swr';
import { formatSignificant, MINUS_SIGN } from '../../../services/units/decimal';
import { createCirclesPath } from '../../geometry/pathData';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { ChartMarker } from '../ChartMarker';
import { STROKES, useResultColorNames } from '../chartStyle';
import { estimateTextWidth, removeOverlappingLabels } from '../labelLayout';

/** Room for a marker on the outer circle. */
const MARGIN = 7;
/** Resistances and reactances of the grid, relative to the reference impedance. */
const GRID_VALUES = [0.2, 0.5, 1, 2, 5];

interface Impedance {
  zR: number;
  zX: number;
}

interface SmithLayout {
  diameter: number;
  refImpedanceOhm: number;
}

interface SmithTracesProps extends SmithLayout {
  points: Impedance[];
  measuredPoints: Impedance[];
  /** The impedance at the centre for the measured trace. */
  measuredRefImpedanceOhm: number;
}

interface SmithChartProps extends SmithTracesProps {
  cursor: Impedance | null;
  measuredCursor: Impedance | null;
}

/** A negative resistance has |Γ| above 1, and is drawn on the outer circle. */
export function getSmithPosition(
  impedance: Impedance,
  { diameter, refImpedanceOhm }: SmithLayout,
): ScreenPoint {
  const gamma = computeReflectionCoefficient(impedance, refImpedanceOhm);
  const { re, im } = gamma.div(Math.max(gamma.abs(), 1));
  const center = diameter / 2;
  return { x: center + re * (center - MARGIN), y: center - im * (center - MARGIN) };
}

const generateCurve = line<ScreenPoint>(
  point => point.x,
  point => point.y,
)
  .curve(curveCatmullRom)
  .digits(1);

export function SmithChart({
  cursor,
  measuredCursor,
  ...traceProps
}: SmithChartProps): ReactElement {
  const { diameter, refImpedanceOhm, measuredRefImpedanceOhm } = traceProps;
  const measuredLayout = { diameter, refImpedanceOhm: measuredRefImpedanceOhm };
  return (
    <Svg width={diameter} height={diameter}>
      <SmithGrid diameter={diameter} refImpedanceOhm={refImpedanceOhm} />
      <SmithTraces {...traceProps} />
      {measuredCursor && (
        <ChartMarker {...getSmithPosition(measuredCursor, measuredLayout)} color="text" />
      )}
      {cursor && <ChartMarker {...getSmithPosition(cursor, traceProps)} />}
    </Svg>
  );
}

const SmithTraces = memo(function SmithTraces({
  points,
  measuredPoints,
  diameter,
  refImpedanceOhm,
  measuredRefImpedanceOhm,
}: SmithTracesProps): ReactElement {
  const colors = useColors();
  const { trace } = useResultColorNames();
  const createPath = (impedances: Impedance[], centerImpedanceOhm: number): string =>
    generateCurve(
      impedances.map(impedance =>
        getSmithPosition(impedance, { diameter, refImpedanceOhm: centerImpedanceOhm }),
      ),
    ) ?? '';
  return (
    <>
      <Path
        d={createPath(points, refImpedanceOhm)}
        {...STROKES.calculated}
        stroke={colors[trace]}
      />
      <Path
        d={createPath(measuredPoints, measuredRefImpedanceOhm)}
        {...STROKES.measured}
        stroke={colors.text}
      />
    </>
  );
});

const SmithGrid = memo(function SmithGrid({
  diameter,
  refImpedanceOhm,
}: SmithLayout): ReactElement {
  const colors = useColors();
  const { traceLabel, patternFill } = useResultColorNames();
  const center = diameter / 2;
  const radius = center - MARGIN;
  const right = center + radius;
  const discRadius = radius * convertSwrToReflectionMagnitude(BANDWIDTH_SWR);
  const getGridPosition = (zR: number, zX: number): ScreenPoint =>
    getSmithPosition({ zR, zX }, { diameter, refImpedanceOhm: 1 });

  const resistanceCircles = GRID_VALUES.map(resistance => {
    const circleRadius = radius / (1 + resistance);
    return createCirclesPath([{ x: right - circleRadius, y: center }], circleRadius);
  });
  const reactanceArcs = GRID_VALUES.flatMap(value => [value, -value]).map(reactance => {
    const { x, y } = getGridPosition(0, reactance);
    const arcRadius = radius / Math.abs(reactance);
    return `M${right},${center}A${arcRadius},${arcRadius} 0 0 ${reactance > 0 ? 1 : 0} ${x},${y}`;
  });
  const gridPath = [`M${MARGIN},${center}H${right}`, ...resistanceCircles, ...reactanceArcs].join(
    '',
  );
  const resistanceLabels = [1, 0.2, 0.5].map(resistance => {
    const text = formatSignificant(resistance * refImpedanceOhm, 3);
    return { text, x: getGridPosition(resistance, 0).x - estimateTextWidth(text) / 2 - 2 };
  });
  const referenceText = resistanceLabels[0].text;

  return (
    <>
      <Circle cx={center} cy={center} r={radius} fill={colors.surface} stroke={colors.outline} />
      <Circle
        cx={center}
        cy={center}
        r={discRadius}
        fill={colors[patternFill]}
        fillOpacity={0.18}
      />
      <Path d={gridPath} {...STROKES.grid} stroke={colors.grid} />
      <Circle cx={center} cy={center} r={1.6} fill={colors.text} />
      {removeOverlappingLabels(resistanceLabels).map(({ text, x }) => (
        <SvgLabel key={text} x={x} y={center - 4}>
          {text}
        </SvgLabel>
      ))}
      <SvgLabel x={center - 4} y={MARGIN + 18} textAnchor="end">{`+j${referenceText}`}</SvgLabel>
      <SvgLabel
        x={center - 4}
        y={right - 11}
        textAnchor="end"
      >{`${MINUS_SIGN}j${referenceText}`}</SvgLabel>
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
