import { createContext, useContext } from 'react';
import type { UnitKey } from '../../services/units/quantity';

/** The operations that the keypad performs on the focused NumberField. */
export interface KeypadTarget {
  unitKeys: UnitKey[];
  insertText(text: string): void;
  deleteBackward(): void;
  moveFocus(offset: -1 | 1): void;
}

/** The focused field. `keypadTarget` is null for one that uses the system keyboard. */
export interface ActiveField {
  keypadTarget: KeypadTarget | null;
}

/** Makes a field the active one, and returns the function that deactivates it. */
export const ActivateFieldContext = createContext<(field: ActiveField) => () => void>(
  () => () => {},
);

export const IsEditingContext = createContext(false);

/** Whether the keypad or the system keyboard is open. */
export function useIsEditing(): boolean {
  return useContext(IsEditingContext);
}

/** False while the enclosing sheet opens, because its fields are still outside the window. */
export const CanAutoFocusContext = createContext(true);
