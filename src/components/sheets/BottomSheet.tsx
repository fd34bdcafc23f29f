import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { CanAutoFocusContext } from '../fields/activeField';
import { FieldGroup } from '../fields/FieldGroup';
import { ActionBar } from '../layout/ActionBar';
import { ScrollArea } from '../layout/ScrollArea';
import { TitleBlock } from '../layout/TitleBlock';
import { useBackHandler } from '../layout/useBackHandler';
import { useBottomPadding } from '../layout/useBottomPadding';
import { useLatestRef } from '../layout/useLatestRef';
import { DURATIONS_MS, MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '../theme/metrics';
import { IsOnSurfaceContext } from '../theme/surface';
import { SheetDialog } from './SheetDialog';
import { SheetHostContext } from './SheetHost';
import { SHEET_HANDLE_HEIGHT, SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

const TOP_MARGIN = 8;
const ANIMATION_CONFIG = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  /** Called on Back, a backdrop tap or a drag down. The parent then unmounts the sheet. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Icon buttons beside the title. The default is a Close button. */
  headerActions?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** false omits the backdrop, so that the screen above the sheet stays visible and usable. */
  isModal?: boolean;
  children: ReactNode;
}

/**
 * Opens when it mounts and closes when it unmounts. Its content renders in the SheetHost, so it
 * receives the app's contexts but not those of the screen.
 */
export function BottomSheet({
  onClose,
  title,
  subtitle,
  headerActions,
  footer,
  isModal = true,
  children,
}: BottomSheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const id = useId();
  const [hasOpened, setHasOpened] = useState(false);
  const { hostHeight, registerSheet } = useContext(SheetHostContext);
  const maxHeight = hostHeight - useSafeAreaInsets().top - TOP_MARGIN - SHEET_HANDLE_HEIGHT;
  const marginHorizontal = Math.max((useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2, 0);
  const bottomPadding = useBottomPadding();

  useBackHandler(onClose);
  const onCloseRef = useLatestRef(onClose);
  useEffect(
    () => registerSheet({ id, isModal, onClose: () => onCloseRef.current() }),
    [id, isModal, onCloseRef, registerSheet],
  );
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The modal also reports the closing animation that follows an unmount, when modalRef is null.
  function handleDismiss(): void {
    if (modalRef.current !== null) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableContentPanningGesture={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={isModal ? SheetBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal }}
      onChange={index => setHasOpened(index >= 0)}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <SheetDialog
          sheetId={id}
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ maxHeight, paddingBottom: footer ? 0 : bottomPadding }}
        >
          <IsOnSurfaceContext value>
            {title !== undefined && (
              <View style={styles.header}>
                <TitleBlock title={title} subtitle={subtitle} />
                {headerActions ?? <IconButton icon={X} label="Close" onPress={onClose} />}
              </View>
            )}
            <ScrollArea contentStyle={styles.content}>
              <CanAutoFocusContext value={hasOpened}>
                <FieldGroup>{children}</FieldGroup>
              </CanAutoFocusContext>
            </ScrollArea>
            {footer && <ActionBar>{footer}</ActionBar>}
          </IsOnSurfaceContext>
        </SheetDialog>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: 8,
  },
  content: { paddingVertical: 4 },
});
