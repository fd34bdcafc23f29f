import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_GUTTER } from '../theme/metrics';
import { ContentPanel } from './ContentPanel';
import { ScrollArea } from './ScrollArea';
import { useBottomPadding } from './useBottomPadding';

interface ScrollingPanelProps {
  /** Shown on the screen's background, above the panel. */
  header: ReactNode;
  /** Sections. */
  children: ReactNode;
}

/** The body of a screen without an ActionBar: a header and a panel that scroll together. */
export function ScrollingPanel({ header, children }: ScrollingPanelProps): ReactElement {
  const paddingBottom = useBottomPadding() + 8;
  return (
    <ScrollArea contentStyle={styles.content}>
      {header}
      <ContentPanel fitsContent style={[styles.panel, { paddingBottom }]}>
        {children}
      </ContentPanel>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: 0, paddingVertical: 0 },
  panel: { flexGrow: 1, flexShrink: 0, gap: 8, paddingTop: 8, paddingHorizontal: SCREEN_GUTTER },
});
