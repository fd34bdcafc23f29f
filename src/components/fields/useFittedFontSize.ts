import type { TextInputProps } from 'react-native';
import { clampValue } from '../../services/model/scalars';
import { useLayoutSize } from '../layout/useLayoutSize';
import { useFontScale } from '../theme/fontScale';
import { TEXT_STYLES } from '../theme/typography';

const MIN_FONT_SIZE = 11;
/** IBM Plex Sans has tabular digits. A point, a space or a prime is about half as wide. */
const DIGIT_WIDTH_EM = 0.6;
const NARROW_CHARACTERS = /[.,′ ]/g;
const CARET_WIDTH = 2;

/** Shrinks a number to the width of its input, because TextInput has no adjustsFontSizeToFit. */
export function useFittedFontSize(text: string): Pick<TextInputProps, 'onLayout' | 'style'> {
  const { width, onLayout } = useLayoutSize();
  const fontScale = useFontScale('fieldValue');
  if (width === 0 || text === '') return { onLayout };
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const widthEm = (text.length - narrowCount / 2) * DIGIT_WIDTH_EM;
  const scaledFontSize = clampValue(
    (width - CARET_WIDTH) / widthEm,
    MIN_FONT_SIZE,
    TEXT_STYLES.fieldValue.fontSize * fontScale,
  );
  return { onLayout, style: { fontSize: scaledFontSize / fontScale } };
}
