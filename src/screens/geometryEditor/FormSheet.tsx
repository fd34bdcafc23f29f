import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useIsEditing } from '../../components/fields/activeField';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { TitleBlock, type TitleBlockProps } from '../../components/layout/TitleBlock';
import { useBackHandler } from '../../components/layout/useBackHandler';
import { DURATIONS_MS, SCREEN_GUTTER } from '../../components/theme/metrics';
import { SaveFailureAlert } from '../common/SaveFailureAlert';
import { NoticeAlert } from './editorAlerts';

interface FormSheetProps extends TitleBlockProps {
  /** Called on Android's Back and on a screen reader's escape gesture. */
  onClose: () => void;
  /** Icon buttons beside the title. */
  headerActions?: ReactNode;
  /** Shown with `footer`, while the keypad is closed. */
  alert?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A form that takes the place of the tabs. It is part of the screen's column and not a BottomSheet,
 * so that it never covers the drawing and cannot be dragged away while it holds invalid text.
 */
export function FormSheet({
  onClose,
  headerActions,
  alert,
  footer,
  children,
  ...titleProps
}: FormSheetProps): ReactElement {
  const isKeypadOpen = useIsEditing();
  const alerts = (
    <>
      <NoticeAlert />
      <SaveFailureAlert />
      {alert}
    </>
  );
  return (
    <ContentPanel>
      {useIsFocused() && <BackHandler onBackPress={onClose} />}
      <Animated.View
        role="dialog"
        aria-label={titleProps.title}
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(DURATIONS_MS.segment)}
        style={styles.sheet}
      >
        <View style={styles.header}>
          <TitleBlock {...titleProps} />
          {headerActions}
        </View>
        <ScrollArea contentStyle={styles.content}>{children}</ScrollArea>
        {!isKeypadOpen && (
          <ActionBar alerts={alerts} hasDivider>
            {footer}
          </ActionBar>
        )}
      </Animated.View>
    </ContentPanel>
  );
}

function BackHandler({ onBackPress }: { onBackPress: () => void }): null {
  useBackHandler(onBackPress);
  return null;
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 14,
    paddingBottom: 6,
    paddingLeft: SCREEN_GUTTER,
    paddingRight: 8,
  },
  content: { paddingTop: 4, paddingBottom: 10, gap: 10 },
});
