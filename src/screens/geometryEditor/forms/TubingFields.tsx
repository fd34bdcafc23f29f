import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { IconButton } from '../../../components/controls/IconButton';
import { Columns } from '../../../components/layout/Columns';
import { AppText } from '../../../components/theme/AppText';
import { useUnits } from '../../../components/theme/units';
import { ValueText } from '../../../components/theme/ValueText';
import {
  addSection,
  deleteSection,
  getTipLengthM,
  getTubing,
  updateSection,
  updateTubing,
} from '../../../services/model/edits/tubingEdits';
import { useGuardedAction } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { TubingProfile } from './TubingProfile';
import type { WireChangeProps } from './wireFieldProps';

const ORIGIN_OPTIONS = [
  { value: 'center', label: 'From the centre' },
  { value: 'end1', label: 'From end 1' },
] as const;

interface TubingFieldsProps extends WireChangeProps {
  frequencyMHz: number;
}

/** The diameter of a plain wire, or the sections of a telescoping element. */
export function TubingFields(props: TubingFieldsProps): ReactElement {
  const runGuarded = useGuardedAction();
  const { wire, onChoice } = props;
  const { origin, sections } = getTubing(wire);
  const isStepped = sections.length > 1;
  return (
    <>
      {isStepped && <TubingProfile wire={wire} />}
      {isStepped && (
        <ChipGroup
          label="Steps"
          options={ORIGIN_OPTIONS}
          value={origin}
          onChange={value => onChoice(updateTubing(wire, { origin: value }))}
        />
      )}
      {sections.map((_, index) => (
        <SectionRow key={`${index} of ${sections.length}`} {...props} index={index} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {isStepped
          ? 'Lengths are the exposed part of each tube.'
          : 'For telescoping tubes, add a step for each thinner one.'}
        {isStepped &&
          origin === 'center' &&
          ' Tube 1 is the whole centre piece; the others are on each side.'}
      </AppText>
      <Button
        title="Add a step"
        icon={Plus}
        variant="secondary"
        onPress={() => runGuarded(() => onChoice(addSection(wire)))}
      />
    </>
  );
}

function SectionRow({
  wire,
  frequencyMHz,
  index,
  onKeystroke,
  onChoice,
}: TubingFieldsProps & { index: number }): ReactElement {
  const units = useUnits();
  const runGuarded = useGuardedAction();
  const { sections } = getTubing(wire);
  const isStepped = sections.length > 1;
  const lengthQuantity = units.getLengthQuantity(frequencyMHz);
  const tipLengthM = getTipLengthM(wire);

  const diameterField = (
    <EditorField
      label={isStepped ? `Tube ${index + 1} diameter` : 'Diameter'}
      quantity={isStepped ? units.thickness : units.wireDiameter}
      range={FIELD_RANGES.diameter}
      value={2 * sections[index].radiusMm}
      onChangeValue={diameterMm =>
        onKeystroke(updateSection(wire, index, { radiusMm: diameterMm / 2 }))
      }
    />
  );
  if (!isStepped) return diameterField;

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <Columns>
          {diameterField}
          {index < sections.length - 1 ? (
            <EditorField
              label={`Tube ${index + 1} length`}
              quantity={lengthQuantity}
              range={FIELD_RANGES.length}
              value={sections[index].lengthM}
              onChangeValue={lengthM => onKeystroke(updateSection(wire, index, { lengthM }))}
            />
          ) : (
            <View accessible style={styles.tip}>
              <AppText variant="label" color={tipLengthM > 0 ? 'textSecondary' : 'warning'}>
                {tipLengthM > 0 ? 'The rest' : 'No length is left'}
              </AppText>
              <ValueText value={lengthQuantity.formatValue(tipLengthM)} style={styles.tipValue} />
            </View>
          )}
        </Columns>
      </View>
      <View style={styles.removeButton}>
        <IconButton
          icon={X}
          label={`Remove tube ${index + 1}`}
          color="textSecondary"
          onPress={() => runGuarded(() => onChoice(deleteSection(wire, index)))}
        />
      </View>
    </View>
  );
}

// The vertical offsets put the tip's length and the button level with the inputs.
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fields: { flex: 1 },
  tip: { gap: 17 },
  tipValue: { paddingLeft: 13 },
  removeButton: { paddingTop: 24, marginRight: -12 },
});
