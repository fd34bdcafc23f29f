import type { ReactElement } from 'react';
import { Checkbox } from '../../components/controls/Checkbox';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Columns } from '../../components/layout/Columns';
import type { SheetOption } from '../../components/sheets/OptionSheet';
import { useUnits } from '../../components/theme/units';
import type { ImpedancePoint } from '../../services/model/types';
import { CABLE_TYPES, getCableLossDbPer100m, type CableType } from '../../services/rf/cables';
import { formatQuantity, type Quantity } from '../../services/units/quantity';
import { LossesResult } from './LossesResult';
import { ToolLayout } from './ToolLayout';
import { useLossesForm } from './useLossesForm';

function createCableOptions(
  frequencyMHz: number | null,
  attenuationQuantity: Quantity,
): SheetOption<CableType | null>[] {
  return [
    { value: null, label: 'Custom', description: 'Enter the loss from a data sheet' },
    ...CABLE_TYPES.map(cable => ({
      value: cable,
      label: cable.name,
      description: `${cable.partNumber} · ${cable.impedanceOhm}\u00a0Ω · VF\u00a0${cable.velocityFactor}`,
      detail:
        frequencyMHz === null
          ? undefined
          : formatQuantity(attenuationQuantity, getCableLossDbPer100m(cable, frequencyMHz)),
    })),
  ];
}

export function LossesTool({ initialLoad }: { initialLoad?: ImpedancePoint }): ReactElement {
  const { form, cable, setCable, isSwrAtRadio, setIsSwrAtRadio, swrFieldProps, resultProps } =
    useLossesForm(initialLoad);
  const cableOptions = createCableOptions(
    form.getValue('frequencyMHz'),
    useUnits().cableAttenuation,
  );
  const cableHint =
    cable && `${cable.partNumber} · SWR is relative to ${cable.impedanceOhm}\u00a0Ω`;
  return (
    <ToolLayout result={resultProps && <LossesResult {...resultProps} />}>
      <Columns>
        <SelectField
          label="Cable"
          options={cableOptions}
          value={cable}
          onChange={setCable}
          hint={cableHint}
        />
        {cable === null && <NumberField {...form.getFieldProps('customLossDbPer100m')} />}
      </Columns>
      <Columns>
        <NumberField {...form.getFieldProps('lengthM')} />
        <NumberField {...form.getFieldProps('frequencyMHz')} />
      </Columns>
      <Columns>
        <NumberField {...swrFieldProps} />
        <NumberField {...form.getFieldProps('powerW')} />
      </Columns>
      <Checkbox
        label="SWR was measured at the radio"
        isChecked={isSwrAtRadio}
        onChange={setIsSwrAtRadio}
      />
    </ToolLayout>
  );
}
