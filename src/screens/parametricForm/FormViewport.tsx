import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsEditing } from '../../components/fields/activeField';
import { DimensionDrawing } from '../../components/geometry/DimensionDrawing';
import { DIMENSION_ROW_HEIGHT, DimensionTable } from '../../components/geometry/DimensionTable';
import { SizedView } from '../../components/layout/SizedView';
import { Viewport } from '../../components/layout/Viewport';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import type { TemplateFormStore } from '../../services/stores/TemplateFormStore';

const DRAWING_HEIGHT = 176;
const MIN_DRAWING_HEIGHT = 124;
const MAX_VISIBLE_ROW_COUNT = 5;

/** All the rows if they fit. Otherwise it ends in half a row, which shows that the table scrolls. */
function computeTableHeight(rowCount: number, viewportHeight: number): number {
  const drawingHeight = Math.max(MIN_DRAWING_HEIGHT, 0.45 * viewportHeight);
  const fittingRowCount = (viewportHeight - drawingHeight) / DIMENSION_ROW_HEIGHT;
  const visibleRowCount =
    rowCount <= fittingRowCount ? rowCount : Math.round(fittingRowCount) - 0.4;
  return Math.max(visibleRowCount, 0) * DIMENSION_ROW_HEIGHT;
}

/** The drawing above its table. While the keypad hides the table, the drawing shows the values. */
export const FormViewport = observer(function FormViewport({
  store,
}: {
  store: TemplateFormStore;
}) {
  const isEditing = useIsEditing();
  const { drawing } = store;
  const { frequencyMHz } = store.lastValidParameters;
  const rowCount = isEditing ? 0 : drawing.dimensions.length;
  return (
    <Viewport
      height={DRAWING_HEIGHT + Math.min(rowCount, MAX_VISIBLE_ROW_COUNT) * DIMENSION_ROW_HEIGHT}
    >
      <SizedView style={styles.frame}>
        {({ height }) => (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View
              style={[styles.drawing, { height: height - computeTableHeight(rowCount, height) }]}
            >
              <DimensionDrawing
                drawing={drawing}
                frequencyMHz={frequencyMHz}
                labelMode={isEditing ? 'values' : 'letters'}
              />
            </View>
            {!isEditing && (
              <DimensionTable dimensions={drawing.dimensions} frequencyMHz={frequencyMHz} />
            )}
          </ScrollView>
        )}
      </SizedView>
    </Viewport>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER },
  drawing: { paddingTop: 6, paddingBottom: 10 },
});
