import { useWindowDimensions } from 'react-native';

/** In pt at font scale 1. */
const MIN_REGULAR_WIDTH = 375;

/** Whether a row holds three number fields, and the header holds its full subtitle. */
export function useHasRegularWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_REGULAR_WIDTH;
}
