import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { MagnitudeBar } from '../../../components/charts/MagnitudeBar';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { AppText } from '../../../components/theme/AppText';
import { useFontScale } from '../../../components/theme/fontScale';
import { ValueText } from '../../../components/theme/ValueText';
import type { Analysis } from '../../../services/solver/resultTypes';
import { formatEfficiency, formatPowerShare } from './figures';

/** Fixed columns give every bar the same scale. */
const LABEL_WIDTH = 106;
const VALUE_WIDTH = 64;

export function PowerSplitSection({ analysis }: { analysis: Analysis }): ReactElement {
  const { trace, figure } = useResultColorNames();
  const fontScale = useFontScale();
  const { wireLossPct, loadLossPct, groundLossPct } = analysis.powerSplit;
  const lossStyle = { color: 'outline', formatShare: formatPowerShare } as const;
  const shares = [
    {
      label: 'Radiated',
      sharePct: analysis.efficiencyPct,
      color: trace,
      formatShare: formatEfficiency,
    },
    { label: 'Lost in wire', sharePct: wireLossPct, ...lossStyle },
    { label: 'Lost in loads', sharePct: loadLossPct, ...lossStyle },
    { label: 'Lost in ground', sharePct: groundLossPct, ...lossStyle },
  ] as const;
  return (
    <View style={styles.section}>
      <SectionHeader title="Where the power goes" />
      {shares.map(({ label, sharePct, color, formatShare }) => (
        <View key={label} accessible style={styles.row}>
          <AppText style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>{label}</AppText>
          <MagnitudeBar fraction={sharePct / 100} color={color} />
          <ValueText
            value={formatShare(sharePct)}
            color={figure}
            align="right"
            style={{ minWidth: VALUE_WIDTH * fontScale }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
