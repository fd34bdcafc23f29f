import { minIndex } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { CursorArea } from '../../../components/charts/CursorArea';
import { SmithChart } from '../../../components/charts/sweep/SmithChart';
import { getSmithPosition } from '../../../components/charts/sweep/smithLayout';
import { TraceLegend } from '../../../components/charts/TraceLegend';
import { AppText } from '../../../components/theme/AppText';
import type { ScreenPoint } from '../../../services/model/projection';
import type { SwrImpedancePoint } from '../../../services/rf/sweepCurve';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatImpedance, formatSwr } from '../../../services/units/quantities';
import { joinFormattedValue, NO_VALUE } from '../../../services/units/quantity';
import type { MeasurementOverlay } from './measurementOverlay';
import type { SweepCursor } from './useSweepCursor';

/** With the chart's own margin, this aligns the circle with the screen gutter. */
const LEFT_PADDING = 13;
const READOUTS_GAP = 10;
const READOUTS_WIDTH = 128;

export function getMaxSmithDiameter(viewWidth: number, fontScale: number): number {
  return viewWidth - LEFT_PADDING - READOUTS_GAP - READOUTS_WIDTH * fontScale;
}

interface SmithViewProps {
  diameter: number;
  refImpedanceOhm: number;
  points: SweepPoint[];
  curvePoints: SwrImpedancePoint[];
  overlay: MeasurementOverlay;
  cursor: SweepCursor;
  measuredCursor: SwrImpedancePoint | null;
}

export function SmithView({
  points,
  curvePoints,
  overlay,
  cursor,
  measuredCursor,
  ...layout
}: SmithViewProps): ReactElement {
  function selectNearestPoint({ x, y }: ScreenPoint): void {
    const positions = points.map(point => getSmithPosition(point, layout));
    cursor.selectIndex(minIndex(positions, position => Math.hypot(position.x - x, position.y - y)));
  }

  return (
    <View style={styles.row}>
      <CursorArea
        label="Smith chart"
        valueText={cursor.spokenValues}
        onMove={selectNearestPoint}
        onStep={cursor.stepIndex}
        isInScrollView
      >
        <SmithChart
          {...layout}
          points={curvePoints}
          measuredPoints={overlay.points}
          measuredRefImpedanceOhm={overlay.refImpedanceOhm}
          cursor={cursor.point}
          measuredCursor={measuredCursor}
        />
      </CursorArea>
      <View style={styles.readouts}>
        <SmithReadout stroke="calculated" label="Model SWR" point={cursor.point} />
        {overlay.points.length > 0 && (
          <SmithReadout stroke="measured" label="Measured SWR" point={measuredCursor} />
        )}
      </View>
    </View>
  );
}

interface SmithReadoutProps {
  stroke: 'calculated' | 'measured';
  label: string;
  point: SwrImpedancePoint | null;
}

function SmithReadout({ stroke, label, point }: SmithReadoutProps): ReactElement {
  const { figure } = useResultColorNames();
  return (
    <View accessible>
      <TraceLegend stroke={stroke} label={label} />
      <AppText variant="metricLarge" color={figure}>
        {point ? formatSwr(point.swr) : NO_VALUE.number}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinFormattedValue(point ? formatImpedance(point) : NO_VALUE)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',

    gap: READOUTS_GAP,
    paddingLeft: LEFT_PADDING,
  },
  readouts: { flex: 1, maxWidth: 2 * READOUTS_WIDTH, gap: 14 },
});
