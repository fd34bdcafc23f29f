import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { ScreenPoint } from '../../services/model/projection';
import { useLayoutSize } from '../layout/useLayoutSize';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';

const EDGE_MARGIN = 8;
const MAX_FONT_SCALE = 1.3;

interface FloatingLabelProps {
  /** The centre of the label. null hides it. */
  position: DerivedValue<ScreenPoint | null>;
  /** Puts the label's left edge, not its centre, at `position`. */
  isLeftAligned?: boolean;
  /** Keeps the label inside a drawing of this width. */
  drawingWidth?: number;
  color?: ColorName;
  /** Makes the label a filled pill. */
  backgroundColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Text over a drawing. It is a View, because SVG text cannot be moved from the UI thread. */
export function FloatingLabel({
  position,
  isLeftAligned = false,
  drawingWidth,
  color = 'textSecondary',
  backgroundColor,
  style,
  children,
}: FloatingLabelProps): ReactElement {
  const colors = useColors();
  const { width, height, onLayout } = useLayoutSize();
  const positionStyle = useAnimatedStyle(() => {
    const point = position.get();
    const left = (point?.x ?? 0) - (isLeftAligned ? 0 : width / 2);
    const translateX =
      drawingWidth === undefined
        ? left
        : Math.max(Math.min(left, drawingWidth - width - EDGE_MARGIN), EDGE_MARGIN);
    return {
      opacity: point === null || width === 0 ? 0 : 1,
      transform: [{ translateX }, { translateY: (point?.y ?? 0) - height / 2 }],
    };
  });
  const pillStyle = backgroundColor && [styles.pill, { backgroundColor: colors[backgroundColor] }];

  return (
    <Animated.View onLayout={onLayout} style={[styles.label, pillStyle, style, positionStyle]}>
      <AppText
        variant="axis"
        color={color}
        weight={backgroundColor ? 'semiBold' : 'medium'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {children}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.badge },
  text: { fontSize: 12, lineHeight: 16 },
});
