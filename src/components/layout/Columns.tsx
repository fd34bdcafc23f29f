import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_GAP } from '../theme/metrics';
import { useIsLargeText } from '../theme/useIsLargeText';

/** Gives each child an equal share of the width. With large text the children stack. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(
        children,
        child => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CONTROL_GAP },
  stack: { gap: 12 },
  column: { flex: 1 },
});
