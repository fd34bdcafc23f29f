import { useEffect, useRef, useState, type ReactElement } from 'react';
import { getRangeErrorText, isInRange, type ValueRange } from '../../services/units/valueRange';
import { useLatestRef } from '../layout/useLatestRef';
import { NumberField, type NumberFieldProps } from './NumberField';

interface ValidatedNumberFieldProps extends Omit<NumberFieldProps, 'value' | 'onChangeValue'> {
  value: number;
  range: ValueRange;
  /** Receives only values inside `range`, or the value from before this edit. */
  onChangeValue: (value: number) => void;
  /** Called with true when the text becomes invalid, and with false when that ends or on unmount. */
  onInvalidChange?: (isInvalid: boolean) => void;
}

/**
 * A NumberField bound directly to stored data. Invalid text stays in the field with its message,
 * and the stored value returns to what it was at focus, so "5000" does not leave "500" behind.
 */
export function ValidatedNumberField({
  value,
  range,
  onChangeValue,
  onInvalidChange,
  onEditingChange,
  errorText,
  ...fieldProps
}: ValidatedNumberFieldProps): ReactElement {
  const valueAtFocus = useRef(value);
  const [rejection, setRejection] = useState<{ typedValue: number | null; storedValue: number }>();
  const isInvalid = rejection !== undefined && Object.is(rejection.storedValue, value);

  const onInvalidChangeRef = useLatestRef(onInvalidChange);
  useEffect(() => {
    if (!isInvalid) return;
    const notifyParent = onInvalidChangeRef.current;
    notifyParent?.(true);
    return () => notifyParent?.(false);
  }, [isInvalid, onInvalidChangeRef]);

  function handleChange(typedValue: number | null): void {
    const isValid = isInRange(typedValue, range);
    const storedValue = isValid ? typedValue : valueAtFocus.current;
    setRejection(isValid ? undefined : { typedValue, storedValue });
    if (!Object.is(storedValue, value)) onChangeValue(storedValue);
  }

  function handleEditingChange(isEditing: boolean): void {
    if (isEditing) valueAtFocus.current = value;
    onEditingChange?.(isEditing);
  }

  return (
    <NumberField
      {...fieldProps}
      value={isInvalid ? rejection.typedValue : value}
      errorText={
        isInvalid ? getRangeErrorText(rejection.typedValue, range, fieldProps.quantity) : errorText
      }
      onChangeValue={handleChange}
      onEditingChange={handleEditingChange}
    />
  );
}
