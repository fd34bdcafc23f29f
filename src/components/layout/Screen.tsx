import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldGroup } from '../fields/FieldGroup';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

const MIN_TOP_PADDING = 8;

/** The column of a screen: ScreenHeader, Viewport, ContentPanel and ActionBar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: Math.max(top, MIN_TOP_PADDING), paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.column}>
        <FieldGroup>{children}</FieldGroup>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
