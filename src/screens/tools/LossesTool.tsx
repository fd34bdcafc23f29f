import type { ReactElement } from 'react';
import { Checkbox } from '../../components/controls/Checkbox';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Columns } from '../../components/layout/Columns';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import type { SheetOption } from '../../components/sheets/OptionSheet';
import { useUnits } from '../../components/theme/units';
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
      description: `${cable.partNumber} · ${cable.impedanceOhm} Ω · VF ${cable.velocityFactor}`,
      detail:
        frequencyMHz === null
          ? undefined
          : formatQuantity(attenuationQuantity, getCableLossDbPer100m(cable, frequencyMHz)),
    })),
  ];
}

export function LossesTool({
  initialFrequencyMHz,
}: {
  initialFrequencyMHz?: number;
}): ReactElement {
  const { form, cable, setCable, isSwrAtRadio, setIsSwrAtRadio, swrFieldProps, resultProps } =
    useLossesForm(initialFrequencyMHz);
  const cableOptions = createCableOptions(
    form.getValue('frequencyMHz'),
    useUnits().cableAttenuation,
  );
  const cableHint = cable && `${cable.partNumber} · SWR is relative to ${cable.impedanceOhm} Ω`;
  const paddingBottom = useBottomPadding();
  return (
    <ToolLayout result={resultProps && <LossesResult {...resultProps} />}>
      <ScrollArea contentStyle={{ paddingBottom, gap: 8 }}>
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
      </ScrollArea>
    </ToolLayout>
  );
}
