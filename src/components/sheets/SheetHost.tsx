import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../layout/useLayoutSize';

interface SheetHostState {
  /** The height above the keypad or keyboard; 0 before the first layout. */
  hostHeight: number;
  /** Hides the screen from screen readers until the returned function is called. */
  registerModalSheet: () => () => void;
}

export const SheetHostContext = createContext<SheetHostState>({
  hostHeight: 0,
  registerModalSheet: () => () => {},
});

/**
 * Renders every sheet in the app's own view tree. A native Modal would cover the keypad, and iOS
 * can drop a file picker or share sheet that opens while one closes.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { height, onLayout } = useLayoutSize();
  const [modalSheetCount, setModalSheetCount] = useState(0);
  const registerModalSheet = useCallback(() => {
    setModalSheetCount(count => count + 1);
    return () => setModalSheetCount(count => count - 1);
  }, []);
  const hostState = useMemo(
    () => ({ hostHeight: height, registerModalSheet }),
    [height, registerModalSheet],
  );

  return (
    <View style={styles.container} onLayout={onLayout}>
      <SheetHostContext value={hostState}>
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={modalSheetCount > 0} style={styles.container}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </SheetHostContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
