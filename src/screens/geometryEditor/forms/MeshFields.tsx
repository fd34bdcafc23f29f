import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../../components/controls/Checkbox';
import { Touchable } from '../../../components/controls/Touchable';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { Columns } from '../../../components/layout/Columns';
import { AppText } from '../../../components/theme/AppText';
import { MIN_TOUCH_TARGET } from '../../../components/theme/metrics';
import { useUnits } from '../../../components/theme/units';
import { isInsulator } from '../../../services/model/connectivity';
import { AUTOMATIC_SEGMENTATION } from '../../../services/model/defaults';
import { QUANTITIES } from '../../../services/units/quantities';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { getRadiusQuantity } from '../radiusQuantity';
import { useHasRegularWidth } from '../useHasRegularWidth';
import type { WireChangeProps } from './wireFieldProps';

interface MeshFieldsProps extends WireChangeProps {
  solvedSegmentCount: number | undefined;
  onShowTubing: () => void;
}

/** The radius and the segment count. Typing a count switches automatic segmentation off. */
export function MeshFields({
  wire,
  solvedSegmentCount,
  onKeystroke,
  onChoice,
  onShowTubing,
}: MeshFieldsProps): ReactElement {
  const units = useUnits();
  const hasThirdColumn = useHasRegularWidth();
  const segmentCount = wire.segments > 0 ? wire.segments : solvedSegmentCount || 1;
  const stateAtFocus = useRef({ segmentCount, segments: wire.segments });

  // Invalid text restores the count at focus, and with it the automatic segmentation.
  function handleCountChange(typedCount: number): void {
    const isRestored = typedCount === stateAtFocus.current.segmentCount;
    onKeystroke({ ...wire, segments: isRestored ? stateAtFocus.current.segments : typedCount });
  }

  const automaticCheckbox = (
    <Checkbox
      label="Automatic"
      isChecked={wire.segments <= 0}
      onChange={isAutomatic =>
        onChoice({ ...wire, segments: isAutomatic ? AUTOMATIC_SEGMENTATION : segmentCount })
      }
    />
  );

  return (
    <>
      <Columns>
        {wire.taperSections ? (
          <FieldFrame label="Radius">
            <Touchable aria-label="Radius: stepped" onPress={onShowTubing} style={styles.link}>
              <AppText variant="fieldValue" numberOfLines={1}>
                Stepped
              </AppText>
            </Touchable>
          </FieldFrame>
        ) : (
          <EditorField
            label="Radius"
            quantity={getRadiusQuantity(units)}
            range={FIELD_RANGES.radius}
            value={wire.radiusMm}
            hint={isInsulator(wire) ? 'An insulator' : null}
            onChangeValue={radiusMm => onKeystroke({ ...wire, radiusMm })}
          />
        )}
        <EditorField
          label="Segments"
          quantity={QUANTITIES.dimensionless}
          range={FIELD_RANGES.segmentCount}
          value={segmentCount}
          onChangeValue={handleCountChange}
          onEditingChange={() => {
            stateAtFocus.current = { segmentCount, segments: wire.segments };
          }}
        />
        {hasThirdColumn && <View style={styles.checkbox}>{automaticCheckbox}</View>}
      </Columns>
      {!hasThirdColumn && automaticCheckbox}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  // Level with the inputs, which are below their labels.
  checkbox: { paddingTop: 24 },
});
