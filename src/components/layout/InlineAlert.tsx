import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { LIMITED_FONT_SCALE, useFontScale } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { useAnnouncement } from './useAnnouncement';

type AlertTone = 'info' | 'success' | 'warning' | 'danger';

const TONES: Record<AlertTone, { icon: LucideIcon; color: ColorName; tint: ColorName }> = {
  info: { icon: Info, color: 'textSecondary', tint: 'controlBackground' },
  success: { icon: Check, color: 'success', tint: 'successTint' },
  warning: { icon: TriangleAlert, color: 'warning', tint: 'warningTint' },
  danger: { icon: CircleAlert, color: 'danger', tint: 'dangerTint' },
};

interface InlineAlertProps {
  tone?: AlertTone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: { title: string; onPress: () => void };
}

export function InlineAlert({
  tone = 'info',
  icon,
  title,
  message,
  action,
}: InlineAlertProps): ReactElement {
  const { color, tint } = TONES[tone];
  const backgroundColor = useColors()[tint];
  useAnnouncement(tone === 'danger' || tone === 'success' ? (title ?? message) : null);
  const isStacked = useFontScale() > LIMITED_FONT_SCALE;
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, isStacked ? styles.actionBelow : styles.actionBeside]}
    >
      <AppText weight="semiBold" align="right">
        {action.title}
      </AppText>
    </Touchable>
  );
  return (
    <View style={[styles.alert, { backgroundColor }]}>
      <View style={styles.row}>
        <Icon icon={icon ?? TONES[tone].icon} color={color} />
        <View
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          accessible
          style={styles.text}
        >
          {title !== undefined && (
            <AppText weight="semiBold" color={color}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="caption" color={color}>
              {message}
            </AppText>
          )}
        </View>
        {!isStacked && actionButton}
      </View>
      {isStacked && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { paddingHorizontal: 14, borderRadius: RADII.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, paddingVertical: 12 },
  action: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { alignSelf: 'flex-end', marginTop: -16 },
});
