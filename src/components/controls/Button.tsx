import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { useIsNarrow } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { CONTROL_GAP, HEIGHTS, RADII } from '../theme/metrics';
import { useControlBackground } from '../theme/surface';
import { useColors } from '../theme/theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'warning';

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** In a row: this button's share of the spare width. */
  flexGrow?: number;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  flexGrow = 0,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasRoomForIcon = !useIsNarrow();
  const appearances: Record<ButtonVariant | 'disabled', [string, ColorName]> = {
    primary: [colors.action, 'actionForeground'],
    secondary: [useControlBackground(), 'text'],
    destructive: [colors.danger, 'actionForeground'],
    warning: [colors.warning, 'actionForeground'],
    disabled: [colors.divider, 'textSecondary'],
  };
  const [backgroundColor, foreground] = appearances[isDisabled ? 'disabled' : variant];

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, { backgroundColor, flexGrow }]}
    >
      {icon && hasRoomForIcon && <Icon icon={icon} color={foreground} />}
      <AppText variant="headline" color={foreground} align="center" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHTS.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: CONTROL_GAP,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  title: { flexShrink: 1 },
});
