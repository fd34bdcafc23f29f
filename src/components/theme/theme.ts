import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Builds the styles once per colour scheme, and returns the hook that selects the current ones. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: buildStyles(COLORS_BY_SCHEME.light),
    dark: buildStyles(COLORS_BY_SCHEME.dark),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
