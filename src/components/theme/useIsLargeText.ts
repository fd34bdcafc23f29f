import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Whether the system's text size requires columns to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
