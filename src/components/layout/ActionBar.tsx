import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FontScaleLimit } from '../theme/FontScaleLimit';
import { CONTROL_GAP, SCREEN_GUTTER } from '../theme/metrics';
import { IsOnSurfaceContext } from '../theme/surface';
import { createStylesHook } from '../theme/theme';
import { useBottomPadding } from './useBottomPadding';

interface ActionBarProps {
  /** Inline alerts, shown above the buttons. */
  alerts?: ReactNode;
  /** For a bar below a list that scrolls under it. */
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Buttons, with the primary action last. */
  children: ReactNode;
}

export function ActionBar({
  alerts,
  hasDivider = false,
  style,
  children,
}: ActionBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.bar, hasDivider && styles.divider, { paddingBottom }, style]}>
      <IsOnSurfaceContext value>
        <FontScaleLimit>
          {alerts}
          <View style={styles.buttons}>{children}</View>
        </FontScaleLimit>
      </IsOnSurfaceContext>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    gap: CONTROL_GAP,
    paddingTop: 10,
    paddingHorizontal: SCREEN_GUTTER,
    backgroundColor: colors.surface,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: CONTROL_GAP },
}));
