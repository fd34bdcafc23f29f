import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { NumberField } from '../../components/fields/NumberField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import { getRangeErrorText, isInRange, POSITIVE_RANGE } from '../../services/units/valueRange';

const IMPEDANCE_OPTIONS = [50, 75, 200, 300, 450].map(value => ({
  value,
  label: formatQuantity(QUANTITIES.impedance, value),
}));

interface DefaultImpedanceSheetProps {
  initialImpedanceOhm: number;
  onSave: (impedanceOhm: number) => void;
  onClose: () => void;
}

export function DefaultImpedanceSheet({
  initialImpedanceOhm,
  onSave,
  onClose,
}: DefaultImpedanceSheetProps): ReactElement {
  const [impedanceOhm, setImpedanceOhm] = useState<number | null>(initialImpedanceOhm);
  const isValid = isInRange(impedanceOhm, POSITIVE_RANGE);

  const handleSave = (): void => {
    onClose();
    if (isValid) onSave(impedanceOhm);
  };

  return (
    <BottomSheet
      title="Reference impedance"
      subtitle="For new antennas"
      onClose={onClose}
      footer={<Button title="Save" flexGrow={1} isDisabled={!isValid} onPress={handleSave} />}
    >
      <NumberField
        label="Impedance"
        autoFocus
        quantity={QUANTITIES.impedance}
        value={impedanceOhm}
        errorText={getRangeErrorText(impedanceOhm, POSITIVE_RANGE, QUANTITIES.impedance)}
        hint="SWR is worked out against this. A design that is fed through a balun or transformer keeps its own."
        onChangeValue={setImpedanceOhm}
      />
      <ChipGroup
        label="Common impedances"
        options={IMPEDANCE_OPTIONS}
        value={impedanceOhm}
        onChange={setImpedanceOhm}
      />
    </BottomSheet>
  );
}
