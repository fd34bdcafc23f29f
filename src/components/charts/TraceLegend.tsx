import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../theme/AppText';
import { useColors } from '../theme/theme';
import { STROKES, useResultColorNames } from './chartStyle';

interface TraceLegendProps {
  stroke: 'calculated' | 'secondary' | 'comparison' | 'measured';
  label: string;
}

/** A sample of a trace's line style, followed by its name. */
export function TraceLegend({ stroke, label }: TraceLegendProps): ReactElement {
  const colors = useColors();
  const { trace } = useResultColorNames();
  return (
    <View style={styles.legend}>
      <Svg width={20} height={6} style={styles.sample}>
        <Path
          d="M2,3H19"
          {...STROKES[stroke]}
          stroke={colors[stroke === 'calculated' || stroke === 'secondary' ? trace : 'text']}
        />
      </Svg>
      <AppText variant="label" color="textSecondary" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  sample: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
