import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { CONTROL_GAP } from '../theme/metrics';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="headline" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: CONTROL_GAP,
  },
  text: { maxWidth: '100%' },
});
