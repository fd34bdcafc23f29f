import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { Icon } from '../theme/Icon';

interface StatusLineProps {
  text: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Whether screen readers announce each new text. */
  isLive?: boolean;
}

/** One caption above the buttons of an ActionBar. */
export function StatusLine({
  text,
  icon,
  iconColor = 'textSecondary',
  isLive = false,
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={iconColor} size={16} />}
      <AppText
        variant="caption"
        color="textSecondary"
        aria-live={isLive ? 'polite' : 'off'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 2 },
  text: { flex: 1 },
});
