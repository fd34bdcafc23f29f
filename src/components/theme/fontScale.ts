import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { TEXT_STYLES, type TextVariant } from './typography';

/** WCAG asks for 200%. */
const MAX_FONT_SCALE = 2;
/**
 * For text that cannot scroll, such as bars and tabs, and for styles that start large. It is the
 * largest standard size on iOS, above which the system's own bars do not grow either.
 */
export const LIMITED_FONT_SCALE = 1.35;
/** In pt at font scale 1. */
const MIN_REGULAR_WIDTH = 340;

/** The upper limit on the system's font scale for all text below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(variant: TextVariant): number {
  const maxFontScale = useContext(MaxFontScaleContext);
  const isLargeStyle = TEXT_STYLES[variant].fontSize > TEXT_STYLES.title.fontSize;
  return isLargeStyle ? Math.min(maxFontScale, LIMITED_FONT_SCALE) : maxFontScale;
}

/** The factor by which text of this variant is enlarged here. */
export function useFontScale(variant: TextVariant = 'body'): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant));
}

/** Whether a line holds few characters, because the phone is small or the text is large. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
