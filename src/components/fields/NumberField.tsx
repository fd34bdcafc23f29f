import { useContext, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  formatFieldValue,
  type FormattedValue,
  type Quantity,
} from '../../services/units/quantity';
import { useLatestRef } from '../layout/useLatestRef';
import { AppText } from '../theme/AppText';
import type { KeypadTarget } from './activeField';
import { BaseInput } from './BaseInput';
import { FieldFrame, type FieldTextProps } from './FieldFrame';
import { FieldGroupContext, focusAdjacentInput, type InputElement } from './FieldGroup';
import { deleteBackward, replaceSelection, replaceText, type EditableText } from './textEditing';
import { useFittedFontSize } from './useFittedFontSize';
import { useTextSelection } from './useTextSelection';

export interface NumberFieldProps extends FieldTextProps {
  /** In stored units. null is an empty field, and NaN is text that does not parse. */
  value: number | null;
  quantity: Quantity;
  /** Called on every keystroke. The parent must pass the value back, valid or not. */
  onChangeValue: (value: number | null) => void;
  onEditingChange?: (isEditing: boolean) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

/** The typed text, with the value that it stands for. */
interface Draft {
  text: string;
  value: number | null;
}

/** A value from elsewhere, such as a band chip or Undo, replaces the typed text. */
function getEditingText(value: number | null, draft: Draft | null, quantity: Quantity): string {
  if (draft !== null && Object.is(draft.value, value)) return draft.text;
  return value === null || Number.isNaN(value) ? '' : quantity.formatInput(value);
}

/** Edited with the app's keypad. A calculated value shows more digits while the field is focused. */
export function NumberField({
  value,
  quantity,
  onChangeValue,
  onEditingChange,
  placeholder,
  autoFocus,
  ...textProps
}: NumberFieldProps): ReactElement {
  const inputRef = useRef<InputElement>(null);
  const groupInputs = useContext(FieldGroupContext);
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<Draft | null>(null);
  const { selection, setSelection, selectionProps } = useTextSelection();
  const text = getEditingText(value, draft, quantity);

  function editDraft(applyEdit: (current: EditableText) => EditableText): void {
    const edited = applyEdit({ text, selection });
    setSelection(edited.selection);
    if (edited.text === text) return;
    const parsedValue = edited.text.trim() === '' ? null : quantity.parseInput(edited.text);
    setDraft({ text: edited.text, value: parsedValue });
    onChangeValue(parsedValue);
  }

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    if (hasFocus) setSelection({ start: 0, end: text.length });
    // Unparsable text is kept, because no value can restore it.
    else if (!Number.isNaN(value)) setDraft(null);
    onEditingChange?.(hasFocus);
  }

  const editDraftRef = useLatestRef(editDraft);
  const keypadTarget = useMemo<KeypadTarget>(
    () => ({
      unitKeys: quantity.unitKeys,
      insertText: text => editDraftRef.current(current => replaceSelection(current, text)),
      deleteBackward: () => editDraftRef.current(deleteBackward),
      moveFocus: offset => focusAdjacentInput(groupInputs, inputRef.current, offset),
    }),
    [quantity.unitKeys, editDraftRef, groupInputs],
  );

  useEffect(() => {
    const input = inputRef.current;
    if (input === null) return;
    groupInputs.add(input);
    return () => void groupInputs.delete(input);
  }, [groupInputs]);

  const { number, unit }: FormattedValue =
    isFocused || value === null || Number.isNaN(value)
      ? { number: text, unit: quantity.getInputUnit(text) }
      : formatFieldValue(quantity, value);
  const fitProps = useFittedFontSize(number);

  return (
    <FieldFrame {...textProps} isFocused={isFocused}>
      <BaseInput
        ref={inputRef}
        aria-label={textProps.label}
        accessibilityHint={textProps.errorText ?? unit}
        keypadTarget={keypadTarget}
        placeholder={placeholder}
        autoFocus={autoFocus}
        value={number}
        selectTextOnFocus
        selection={isFocused ? selection : undefined}
        onChangeText={text => editDraft(current => replaceText(current, text))}
        onFocusChange={handleFocusChange}
        {...selectionProps}
        {...fitProps}
      />
      <AppText variant="caption" color="textSecondary" aria-hidden>
        {unit}
      </AppText>
    </FieldFrame>
  );
}
