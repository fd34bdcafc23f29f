import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';

/** Takes the spare width of its row, and fills `fraction` of it, from 0 to 1. */
export function MagnitudeBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactElement {
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { flexGrow: fraction, backgroundColor }]} />
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row' },
  bar: { height: 6, borderRadius: 3 },
});
