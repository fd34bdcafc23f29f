import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { NumberField } from '../../components/fields/NumberField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { DesignVariable } from '../../services/model/designVariable';
import type { Quantity } from '../../services/units/quantity';
import { getRangeErrorText, isInRange } from '../../services/units/valueRange';

interface VariableSheetProps {
  variable: DesignVariable;
  quantity: Quantity;
  onChange: (value: number) => void;
  onClose: () => void;
}

/** Takes a typed value, for a change that is too large or too exact for the slider. */
export function VariableSheet({
  variable,
  quantity,
  onChange,
  onClose,
}: VariableSheetProps): ReactElement {
  const [value, setValue] = useState<number | null>(variable.value);

  function handleSubmit(): void {
    onClose();
    if (isInRange(value, variable)) onChange(value);
  }

  return (
    <BottomSheet
      title="Enter a value"
      onClose={onClose}
      footer={
        <Button
          title="Set"
          flexGrow={1}
          isDisabled={!isInRange(value, variable)}
          onPress={handleSubmit}
        />
      }
    >
      <NumberField
        autoFocus
        label={variable.label}
        quantity={quantity}
        value={value}
        errorText={getRangeErrorText(value, variable, quantity)}
        onChangeValue={setValue}
      />
    </BottomSheet>
  );
}
