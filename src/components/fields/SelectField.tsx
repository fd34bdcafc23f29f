import { useState, type ReactElement } from 'react';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import type { FieldTextProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldTextProps {
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...textProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...textProps}
        valueText={selectedOption?.label ?? ''}
        detail={selectedOption?.detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={textProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
