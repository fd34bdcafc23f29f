import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  /** Replaces the visible label. The whole row is the touch target. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled,
  children,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} color="actionForeground" size={16} />}
      </View>
      <View style={styles.content}>{children ?? <AppText>{label}</AppText>}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.action, backgroundColor: colors.action },
  content: { flexGrow: 1, flexShrink: 1 },
}));
