import {
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

// These replace the library's own parts, which announce themselves as adjustable controls.

export const SHEET_HANDLE_HEIGHT = 20;

const SCRIM_OPACITY = 0.5;

/** animatedIndex runs from −1 (closed) to 0 (open). */
export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: SCRIM_OPACITY * Math.min(animatedIndex.get() + 1, 1),
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => sheet.close()}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.grid },
}));
