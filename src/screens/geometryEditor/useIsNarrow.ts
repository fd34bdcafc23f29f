import { useWindowDimensions } from 'react-native';

/** Three number fields side by side need this width. */
const MIN_REGULAR_WIDTH = 375;

/** Whether the window's width, divided by the font scale, is below minWidth. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
