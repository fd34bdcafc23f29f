import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { FormattedValue } from '../../services/units/quantity';
import { AppText, type AppTextProps } from './AppText';
import { useMaxFontScale } from './fontScale';
import { createStylesHook } from './theme';
import { TEXT_STYLES } from './typography';

interface ValueTextProps extends AppTextProps {
  value: FormattedValue;
}

/** A number with its unit in the caption style. The degree sign stays with the number. */
export function ValueText({
  value,
  variant = 'fieldValue',
  ...textProps
}: ValueTextProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale(variant);
  const hasSeparateUnit = value.unit !== '' && value.unit !== '°';
  const unitStyle = [styles.unit, variant === 'display' && styles.displayUnit];
  return (
    <AppText variant={variant} {...textProps}>
      {value.number}
      {hasSeparateUnit ? (
        <Text maxFontSizeMultiplier={maxFontScale} style={unitStyle}>
          &nbsp;{value.unit}
        </Text>
      ) : (
        value.unit
      )}
    </AppText>
  );
}

const useStyles = createStylesHook(colors => ({
  // No lineHeight: on Android a nested one replaces that of the whole line.
  unit: {
    fontFamily: TEXT_STYLES.caption.fontFamily,
    fontSize: TEXT_STYLES.caption.fontSize,
    letterSpacing: 0,
    color: colors.textSecondary,
  },
  displayUnit: { fontSize: TEXT_STYLES.title.fontSize },
}));
