import { useCallback, useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { AppText } from '../theme/AppText';
import { HEIGHTS, MIN_TOUCH_TARGET, RADII, SCREEN_GUTTER } from '../theme/metrics';
import { useControlBackground } from '../theme/surface';
import { useColors } from '../theme/theme';
import { useLayoutSize } from '../layout/useLayoutSize';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  /** A value that no option has selects none. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Read by screen readers. */
  label: string;
}

/** A scrolling row of chips. Place it inside the screen gutter: it extends over it on both sides. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  label,
}: ChipGroupProps<Value>): ReactElement {
  const colors = useColors();
  const controlBackground = useControlBackground();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const chipCenters = useRef<number[]>([]);
  // A pressed chip stays under the finger, or a double tap would select its neighbour.
  const pressedIndex = useRef<number | null>(null);
  const { width, onLayout } = useLayoutSize();
  const selectedIndex = options.findIndex(option => option.value === value);

  const centerSelectedChip = useCallback(() => {
    const center = chipCenters.current[selectedIndex];
    if (center === undefined || width === 0 || selectedIndex === pressedIndex.current) return;
    pressedIndex.current = null;
    scrollViewRef.current?.scrollTo({ x: Math.max(center - width / 2, 0), animated: false });
  }, [selectedIndex, width]);
  useEffect(centerSelectedChip, [centerSelectedChip]);

  function handleChipLayout(index: number, layout: LayoutRectangle): void {
    chipCenters.current[index] = layout.x + layout.width / 2;
    if (index === selectedIndex) centerSelectedChip();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onLayout={onLayout}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              pressedIndex.current = index;
              onChange(option.value);
            }}
            onLayout={event => handleChipLayout(index, event.nativeEvent.layout)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: isSelected ? colors.action : controlBackground },
              ]}
            >
              <AppText weight="medium" color={isSelected ? 'actionForeground' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  content: { gap: 6, paddingHorizontal: SCREEN_GUTTER },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: HEIGHTS.chip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.chip,
  },
});
