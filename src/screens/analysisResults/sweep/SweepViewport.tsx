import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { useLayoutSize } from '../../../components/layout/useLayoutSize';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import { CursorReadouts } from './CursorReadouts';
import { sampleOverlay } from './measurementOverlay';
import { SweepCharts, type SweepChartData } from './SweepCharts';
import { getFrequencyQuantity, SWEEP_VIEW_OPTIONS, type SweepView } from './sweepViews';
import { useSweepCursor } from './useSweepCursor';

/** The viewport keeps the larger of these heights, however long the panel is. */
const MIN_HEIGHT = 370;
const MIN_WINDOW_FRACTION = 0.5;

interface SweepViewportProps extends SweepChartData {
  onChangeView: (view: SweepView) => void;
}

/** The cursor's values, the charts, and the chips that select the lower chart. */
export function SweepViewport({ onChangeView, ...data }: SweepViewportProps): ReactElement {
  const { view, range, points, overlay, designFrequencyMHz } = data;
  const minHeight = Math.max(MIN_HEIGHT, MIN_WINDOW_FRACTION * useWindowDimensions().height);
  const { width, height, onLayout } = useLayoutSize();
  const cursor = useSweepCursor(points, range, designFrequencyMHz);
  const measuredCursor = cursor.point && sampleOverlay(overlay, cursor.point.frequencyMHz);

  return (
    <View style={[styles.viewport, { minHeight }]}>
      {view !== 'smith' && (
        <CursorReadouts
          view={view}
          frequencyQuantity={getFrequencyQuantity(range)}
          cursor={cursor.point}
          measuredCursor={measuredCursor}
        />
      )}
      <View style={styles.charts} onLayout={onLayout}>
        <View style={StyleSheet.absoluteFill}>
          <SweepCharts
            {...data}
            width={width}
            height={height}
            cursor={cursor}
            measuredCursor={measuredCursor}
          />
        </View>
      </View>
      <View style={styles.chips}>
        <ChipGroup
          label="Lower chart"
          options={SWEEP_VIEW_OPTIONS}
          value={view}
          onChange={onChangeView}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1 },
  charts: { flexGrow: 1, minHeight: 280 },
  chips: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 2 },
});
