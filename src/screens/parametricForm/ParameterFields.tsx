import { range, sort } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Columns } from '../../components/layout/Columns';
import { useUnits } from '../../components/theme/units';
import { findBand } from '../../services/rf/bands';
import { useStores } from '../../services/stores/storesContext';
import type { TemplateFormStore } from '../../services/stores/TemplateFormStore';
import type { FieldState } from '../../services/templates/formParameters';
import type { ParameterValue } from '../../services/templates/parameterField';
import { listTemplateBands } from '../../services/templates/templateBands';
import { getFieldErrorText, getFieldQuantity } from './fieldText';

/** A template's own fields have rank 0 and keep their order. */
const FIELD_RANKS: Record<string, number> = {
  frequencyMHz: -3,
  wireDiameterMm: -2,
  groundHeightM: -1,
  insulationMaterial: 1,
  insulationThicknessMm: 2,
};

/** The frequency with its band chips, then the other fields in pairs. */
export const ParameterFields = observer(function ParameterFields({
  store,
}: {
  store: TemplateFormStore;
}) {
  const { iaruRegion } = useStores().settingsStore.settings;
  const [frequencyState, ...otherStates] = sort(
    store.form.fieldStates,
    ({ field }) => FIELD_RANKS[field.id] ?? 0,
  );
  const bandOptions = listTemplateBands(store.template, iaruRegion).map(band => ({
    label: band.name,
    value: band.designMHz,
  }));
  return (
    <>
      <View style={styles.frequency}>
        <ParameterInput state={frequencyState} onChange={store.setValue} />
        <ChipGroup
          label="Bands"
          options={bandOptions}
          value={findBand(Number(frequencyState.value), iaruRegion)?.designMHz}
          onChange={frequencyMHz => store.setValue('frequencyMHz', frequencyMHz)}
        />
      </View>
      {range(0, otherStates.length, 2).map(index => (
        <Columns key={index}>
          {otherStates.slice(index, index + 2).map(state => (
            <ParameterInput key={state.field.id} state={state} onChange={store.setValue} />
          ))}
        </Columns>
      ))}
    </>
  );
});

interface ParameterInputProps {
  state: FieldState;
  onChange: (fieldId: string, value: ParameterValue) => void;
}

function ParameterInput({
  state: { field, value, error },
  onChange,
}: ParameterInputProps): ReactElement {
  const units = useUnits();
  const handleChange = (newValue: ParameterValue): void => onChange(field.id, newValue);
  if (field.type === 'choice') {
    return (
      <SelectField
        label={field.label}
        options={field.options}
        value={value}
        onChange={handleChange}
      />
    );
  }
  const quantity = getFieldQuantity(field, units);
  return (
    <NumberField
      label={field.label}
      hint={value === null ? null : field.hint}
      placeholder={field.emptyText}
      errorText={error && getFieldErrorText(error, quantity)}
      quantity={quantity}
      value={value as number | null}
      onChangeValue={handleChange}
    />
  );
}

const styles = StyleSheet.create({ frequency: { gap: 8, marginBottom: -4 } });
