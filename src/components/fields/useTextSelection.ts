import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { EditableText } from './textEditing';

type Selection = EditableText['selection'];

interface TextSelection {
  selection: Selection;
  /** The new selection holds until the user touches the input or presses a hardware key. */
  setSelection: (selection: Selection) => void;
  selectionProps: Pick<
    TextInputProps,
    'onSelectionChange' | 'onKeyPress' | 'onStartShouldSetResponderCapture'
  >;
}

/**
 * The selection of a controlled TextInput. Both platforms also report selections that the user did
 * not make: at focus, and on Android after each change of `value`. Those describe the previous text,
 * so the next key would replace the wrong digits.
 */
export function useTextSelection(): TextSelection {
  const [selection, setSelection] = useState({ start: 0, end: 0 });
  const isUserSelectingRef = useRef(false);
  return {
    selection,
    setSelection(newSelection) {
      isUserSelectingRef.current = false;
      setSelection(newSelection);
    },
    selectionProps: {
      onSelectionChange({ nativeEvent }) {
        if (isUserSelectingRef.current) setSelection(nativeEvent.selection);
      },
      onKeyPress() {
        isUserSelectingRef.current = true;
      },
      onStartShouldSetResponderCapture() {
        isUserSelectingRef.current = true;
        return false;
      },
    },
  };
}
