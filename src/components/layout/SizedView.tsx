import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayoutSize, type Size } from './useLayoutSize';

interface SizedViewProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Takes its size from `style` alone, then renders a drawing at that size. */
export function SizedView({ children, ...viewProps }: SizedViewProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View {...viewProps} onLayout={onLayout}>
      {width > 0 && height > 0 && (
        <View style={StyleSheet.absoluteFill}>{children({ width, height })}</View>
      )}
    </View>
  );
}
