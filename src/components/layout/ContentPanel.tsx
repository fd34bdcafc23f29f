import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../theme/metrics';
import { IsOnSurfaceContext } from '../theme/surface';
import { createStylesHook } from '../theme/theme';

interface ContentPanelProps {
  /** Takes the height of its content. By default it takes the height that the Viewport leaves. */
  fitsContent?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The rounded panel below the Viewport. It has no padding: put a ScrollArea or a list inside. */
export function ContentPanel({
  fitsContent = false,
  style,
  children,
}: ContentPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.panel, fitsContent ? styles.contentHeight : styles.remainingHeight, style]}
    >
      <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  contentHeight: { flexShrink: 1 },
  remainingHeight: { flex: 1 },
}));
