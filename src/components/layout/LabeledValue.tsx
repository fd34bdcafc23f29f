import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { useIsLargeText } from '../theme/useIsLargeText';

/** The text of a row. With large text, a value that does not fit moves below its label. */
export function LabeledValue({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const canWrap = useIsLargeText();
  return (
    <View style={[styles.row, canWrap && styles.wrappingRow]}>
      <AppText style={canWrap ? styles.wrappingItem : styles.label}>{label}</AppText>
      <View style={canWrap ? styles.wrappingItem : styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingItem: { maxWidth: '100%' },
});
