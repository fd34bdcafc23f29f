import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { EmptyState } from '../../components/layout/EmptyState';
import { ScrollArea } from '../../components/layout/ScrollArea';

/** On a small phone the inputs scroll, so that the result keeps the rest of the window. */
const MAX_PANEL_HEIGHT_FRACTION = 0.46;

interface ToolLayoutProps {
  /** null while an input is invalid. */
  result: ReactNode;
  /** The content of the input panel. */
  children: ReactNode;
}

export function ToolLayout({ result, children }: ToolLayoutProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_PANEL_HEIGHT_FRACTION;
  return (
    <>
      <View style={styles.result}>
        {result === null ? (
          <EmptyState
            title="Check the marked value"
            message="The result appears as soon as every value is valid."
          />
        ) : (
          <ScrollArea>{result}</ScrollArea>
        )}
      </View>
      <ContentPanel fitsContent style={{ maxHeight }}>
        {children}
      </ContentPanel>
    </>
  );
}

const styles = StyleSheet.create({ result: { flex: 1 } });
