import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that receives `onLayout`; 0 × 0 until its first layout. */
export function useLayoutSize(): Size & { onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return { width, height, onLayout };
}
