import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../components/theme/fontScale';
import { SCREEN_GUTTER } from '../../components/theme/metrics';

interface ScrollingTabProps {
  /** Spans the screen, above the panel. */
  viewport: ReactNode;
  children: ReactNode;
}

/** The viewport scrolls with the panel, so that neither is squeezed on a small phone. */
export function ScrollingTab({ viewport, children }: ScrollingTabProps): ReactElement {
  return (
    <ScrollArea contentStyle={styles.content}>
      <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{viewport}</MaxFontScaleContext>
      <ContentPanel fitsContent style={styles.panel}>
        {children}
      </ContentPanel>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: 0, paddingVertical: 0, justifyContent: 'space-between' },
  panel: { flexShrink: 0, gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12 },
});
