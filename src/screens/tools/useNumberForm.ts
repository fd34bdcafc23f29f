import { useState } from 'react';
import type { NumberFieldProps } from '../../components/fields/NumberField';
import type { Quantity } from '../../services/units/quantity';
import { getRangeErrorText, isInRange, type ValueRange } from '../../services/units/valueRange';

interface FieldDefinition {
  label: string;
  quantity: Quantity;
  range: ValueRange;
}

export interface NumberForm<Name extends string> {
  /** null while the field is empty or invalid. */
  getValue(name: Name): number | null;
  setValues(values: Partial<Record<Name, number | null>>): void;
  getFieldProps(name: Name): NumberFieldProps;
}

/** The state of a tool's NumberFields, each validated against its range. */
export function useNumberForm<Name extends string>(
  fields: Record<Name, FieldDefinition>,
  initialValues: Record<NoInfer<Name>, number>,
): NumberForm<Name> {
  const [values, setAllValues] = useState<Record<Name, number | null>>(initialValues);
  return {
    getValue: name => (isInRange(values[name], fields[name].range) ? values[name] : null),
    setValues: changes => setAllValues(current => ({ ...current, ...changes })),
    getFieldProps(name) {
      const { label, quantity, range } = fields[name];
      return {
        label,
        quantity,
        value: values[name],
        errorText: getRangeErrorText(values[name], range, quantity),
        onChangeValue: value => setAllValues(current => ({ ...current, [name]: value })),
      };
    },
  };
}
