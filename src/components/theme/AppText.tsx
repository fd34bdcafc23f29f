import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from './colors';
import { useMaxFontScale } from './fontScale';
import { useColors } from './theme';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from './typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
