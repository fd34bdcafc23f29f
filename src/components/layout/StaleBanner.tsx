import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { CONTROL_GAP } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { ActionBar } from './ActionBar';

interface StaleBannerProps {
  /** The latest edit, for example "Wire 4 was edited". */
  description?: string | null;
  onRecalculate: () => void;
  isDisabled?: boolean;
  /** Inline alerts, shown above the message. */
  alerts?: ReactNode;
  /** Secondary buttons. With them, the message takes a row of its own. */
  children?: ReactNode;
}

/** Replaces the ActionBar while the saved result is stale. */
export function StaleBanner({
  description,
  onRecalculate,
  isDisabled,
  alerts,
  children,
}: StaleBannerProps): ReactElement {
  const styles = useStyles();
  const hasButtons = children !== undefined;
  return (
    <ActionBar alerts={alerts} style={styles.banner}>
      <View style={[styles.message, hasButtons && styles.fullWidthMessage]}>
        <Icon icon={RefreshCw} color="warning" />
        <View role="status" aria-live="polite" accessible style={styles.text}>
          <AppText weight="semiBold" color="warning" style={styles.line}>
            Results are out of date
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.line}>
            {description ?? 'The antenna has changed'}
          </AppText>
        </View>
      </View>
      {children}
      <Button
        title="Recalculate"
        variant="warning"
        flexGrow={hasButtons ? 1 : 0}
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
  message: { flexGrow: 1, flexBasis: 130, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fullWidthMessage: { flexBasis: '100%' },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: CONTROL_GAP,
  },
  line: { maxWidth: '100%' },
}));
