import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsEditing } from '../fields/activeField';

const MIN_BOTTOM_PADDING = 12;

/** Padding that clears the home indicator, which an open keypad or keyboard already does. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return Math.max(useIsEditing() ? 0 : insets.bottom, MIN_BOTTOM_PADDING);
}
