import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;
/** In pt at font scale 1. */
const MIN_SIDE_BY_SIDE_WIDTH = 275;

/** Whether the system's text size requires columns to stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE || width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
