import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../../components/fields/NumberField';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { useFontScale } from '../../../components/theme/fontScale';
import { CONTROL_GAP } from '../../../components/theme/metrics';
import { QUANTITIES } from '../../../services/units/quantities';
import { createDecimalQuantity } from '../../../services/units/quantity';
import type { SweepFormValues } from './sweepForm';
import type { SweepForm } from './useSweepForm';

/** Three decimals would hide the limits of a narrow sweep, and overflow the field at 2400 MHz. */
const SWEEP_LIMIT = createDecimalQuantity('MHz', { digitCount: 7 });

const FIELDS = [
  { name: 'startMHz', label: 'Start', quantity: SWEEP_LIMIT, minWidth: 128 },
  { name: 'stopMHz', label: 'Stop', quantity: SWEEP_LIMIT, minWidth: 128 },
  { name: 'pointCount', label: 'Steps', quantity: QUANTITIES.dimensionless, minWidth: 60 },
] as const;

/** A field with an error takes at least this width, so that its message is readable. */
const MIN_ERROR_WIDTH = 128;

interface SweepFieldsProps {
  form: SweepForm;
  onChange: (values: SweepFormValues) => void;
}

export function SweepFields({ form, onChange }: SweepFieldsProps): ReactElement {
  const { values, errorTexts, coarseWireIndex } = form;
  const fontScale = useFontScale();
  return (
    <>
      <View style={styles.row}>
        {FIELDS.map(({ name, label, quantity, minWidth }) => (
          <View
            key={name}
            style={[
              styles.field,
              { flexBasis: (errorTexts[name] ? MIN_ERROR_WIDTH : minWidth) * fontScale },
            ]}
          >
            <NumberField
              label={label}
              quantity={quantity}
              value={values[name]}
              errorText={errorTexts[name]}
              onChangeValue={value => onChange({ ...values, [name]: value })}
            />
          </View>
        ))}
      </View>
      {coarseWireIndex !== null && (
        <InlineAlert
          tone="warning"
          message={`Wire ${coarseWireIndex + 1} has too few segments for the stop frequency, so the top of the sweep is less accurate.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CONTROL_GAP },
  field: { flexGrow: 1, flexShrink: 1 },
});
