import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import type { ColorName } from './colors';
import { useColors } from './theme';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight } from './typography';

interface SvgLabelProps extends Omit<TextProps, 'color'> {
  color?: ColorName;
  weight?: FontWeight;
}

/** Text inside a chart or drawing. By default it has the axis style and is centred on x. */
export function SvgLabel({
  color = 'textSecondary',
  weight = 'medium',
  ...textProps
}: SvgLabelProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      fill={colors[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={TEXT_STYLES.axis.fontSize}
      textAnchor="middle"
      {...textProps}
    />
  );
}
