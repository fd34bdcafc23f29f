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

interface OpenSheet {
  id: string;
  /** A modal sheet hides the screen from screen readers. */
  isModal: boolean;
  onClose: () => void;
}

interface SheetHostState {
  /** The height above the keypad or keyboard; 0 before the first layout. */
  hostHeight: number;
  /** Excludes a sheet that is still visible during its closing animation. */
  openSheets: OpenSheet[];
  /** Returns the function that unregisters the sheet. */
  registerSheet: (sheet: OpenSheet) => () => void;
}

export const SheetHostContext = createContext<SheetHostState>({
  hostHeight: 0,
  openSheets: [],
  registerSheet: () => () => {},
});

/**
 * Renders every sheet in the app's own view tree. A native Modal would cover the keypad, and iOS
 * can drop a file picker or share sheet that opens while one closes.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { height, onLayout } = useLayoutSize();
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);
  const registerSheet = useCallback((sheet: OpenSheet) => {
    setOpenSheets(sheets => [...sheets, sheet]);
    return () => setOpenSheets(sheets => sheets.filter(otherSheet => otherSheet !== sheet));
  }, []);
  const hostState = useMemo(
    () => ({ hostHeight: height, openSheets, registerSheet }),
    [height, openSheets, registerSheet],
  );
  const hasModalSheet = openSheets.some(sheet => sheet.isModal);

  return (
    <View style={styles.container} onLayout={onLayout}>
      <SheetHostContext value={hostState}>
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={hasModalSheet} style={styles.container}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </SheetHostContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
