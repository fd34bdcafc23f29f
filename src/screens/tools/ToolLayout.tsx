import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsEditing } from '../../components/fields/activeField';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { AppText } from '../../components/theme/AppText';
import { useFontScale } from '../../components/theme/fontScale';
import { CONTROL_GAP, RADII, SCREEN_GUTTER } from '../../components/theme/metrics';

/** In pt at font scale 1. A shorter window cannot show the result and the inputs together. */
const MIN_SPLIT_WINDOW_HEIGHT = 640;

interface ToolLayoutProps {
  /** null while an input is invalid. */
  result: ReactNode;
  /** A button below the fields. */
  action?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

/** The result above the inputs. In a short window they scroll as one page, with the inputs first. */
export function ToolLayout({ result, action, children }: ToolLayoutProps): ReactElement {
  const isSplit = useWindowDimensions().height / useFontScale() >= MIN_SPLIT_WINDOW_HEIGHT;
  const isEditing = useIsEditing();
  const paddingBottom = useBottomPadding();
  const resultContent = result ?? (
    <AppText color="textSecondary" align="center" style={styles.placeholder}>
      Correct the marked value to see the result.
    </AppText>
  );
  const inputs = (
    <>
      {children}
      {action !== undefined && !isEditing && <View style={styles.action}>{action}</View>}
    </>
  );

  if (!isSplit) {
    return (
      <ScrollArea contentStyle={[styles.result, { paddingBottom }]}>
        <ContentPanel fitsContent style={[styles.inputs, styles.inlinePanel]}>
          {inputs}
        </ContentPanel>
        {resultContent}
      </ScrollArea>
    );
  }
  return (
    <>
      <View style={styles.resultFrame}>
        <ScrollArea contentStyle={styles.result}>{resultContent}</ScrollArea>
      </View>
      <ContentPanel fitsContent>
        <ScrollArea contentStyle={[styles.inputs, { paddingBottom }]}>{inputs}</ScrollArea>
      </ContentPanel>
    </>
  );
}

const styles = StyleSheet.create({
  resultFrame: { flex: 1 },
  result: { gap: 10, paddingTop: 12, paddingBottom: 12 },
  placeholder: { marginVertical: 'auto', paddingVertical: 16 },
  inputs: { gap: CONTROL_GAP },
  action: { paddingTop: CONTROL_GAP },
  inlinePanel: {
    flexShrink: 0,
    marginHorizontal: -SCREEN_GUTTER,
    marginBottom: CONTROL_GAP,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 16,
    borderRadius: RADII.panel,
  },
});
