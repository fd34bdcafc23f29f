import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from '../../components/charts/CircularProgress';
import { AppText } from '../../components/theme/AppText';
import { ValueText } from '../../components/theme/ValueText';

const MAX_DIAMETER = 220;

export function TrimProgress({
  fraction,
  height,
}: {
  fraction: number;
  height: number;
}): ReactElement {
  const progressPct = Math.floor(100 * fraction);
  return (
    <View style={styles.frame}>
      <CircularProgress
        label="Trimming"
        diameter={Math.min(height - 8, MAX_DIAMETER)}
        progressPct={progressPct}
      >
        <ValueText variant="metricLarge" value={{ number: String(progressPct), unit: '%' }} />
        <AppText variant="caption" color="textSecondary">
          Trimming
        </AppText>
      </CircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
