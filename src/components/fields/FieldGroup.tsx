import {
  createContext,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';

export type InputElement = ComponentRef<typeof TextInput>;

/** The mounted inputs of one screen or sheet. */
export const FieldGroupContext = createContext(new Set<InputElement>());

/** Limits the keypad's Previous and Next to the fields inside it. */
export function FieldGroup({ children }: { children: ReactNode }): ReactElement {
  const [inputs] = useState(() => new Set<InputElement>());
  return <FieldGroupContext value={inputs}>{children}</FieldGroupContext>;
}

function compareReadingOrder(first: InputElement, second: InputElement): number {
  const firstBounds = first.getBoundingClientRect();
  const secondBounds = second.getBoundingClientRect();
  const isSameRow = Math.abs(firstBounds.top - secondBounds.top) < firstBounds.height;
  return isSameRow ? firstBounds.left - secondBounds.left : firstBounds.top - secondBounds.top;
}

/** Focuses the adjacent input in reading order. Beyond the first or last one, ends editing. */
export function focusAdjacentInput(
  inputs: Set<InputElement>,
  focusedInput: InputElement | null,
  offset: -1 | 1,
): void {
  const orderedInputs = [...inputs].sort(compareReadingOrder);
  const adjacentInput =
    orderedInputs[orderedInputs.findIndex(input => input === focusedInput) + offset];
  if (adjacentInput === undefined) Keyboard.dismiss();
  else adjacentInput.focus();
}
