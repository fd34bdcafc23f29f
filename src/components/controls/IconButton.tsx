import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from '../theme/Icon';
import { MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { useControlBackground } from '../theme/surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
  isFilled = false,
}: IconButtonProps): ReactElement {
  const backgroundColor = useControlBackground();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  disabled: { opacity: 0.35 },
});
