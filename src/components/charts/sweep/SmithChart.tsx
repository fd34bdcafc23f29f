import { curveCatmullRom, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ScreenPoint } from '../../../services/model/projection';
import { useColors } from '../../theme/theme';
import { ChartMarker } from '../ChartMarker';
import { STROKES, useResultColorNames } from '../chartStyle';
import { SmithGrid } from './SmithGrid';
import { getSmithPosition, type Impedance, type SmithLayout } from './smithLayout';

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
