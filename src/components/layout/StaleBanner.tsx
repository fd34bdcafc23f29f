import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { createStylesHook } from '../theme/theme';
import { ActionBar } from './ActionBar';

interface StaleBannerProps {
  /** The latest edit, for example "Wire 4 was edited". */
  description?: string | null;
  onRecalculate: () => void;
  isDisabled?: boolean;
  /** Inline alerts, shown above the message. */
  alerts?: ReactNode;
}

/** Replaces the ActionBar while the saved result is stale. */
export function StaleBanner({
  description,
  onRecalculate,
  isDisabled,
  alerts,
}: StaleBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <ActionBar alerts={alerts} style={styles.banner}>
      <Icon icon={RefreshCw} color="warning" />
      <View role="status" aria-live="polite" accessible style={styles.message}>
        <AppText weight="semiBold" color="warning">
          Results are out of date
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {description ?? 'The antenna has changed'}
        </AppText>
      </View>
      <Button
        title="Recalculate"
        variant="warning"
        isDisabled={isDisabled}
        onPress={onRecalculate}
      />
    </ActionBar>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    borderTopWidth: 1,
    borderTopColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1, minWidth: 100, marginLeft: 2 },
}));
