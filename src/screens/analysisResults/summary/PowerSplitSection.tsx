import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { MagnitudeBar } from '../../../components/charts/MagnitudeBar';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { AppText } from '../../../components/theme/AppText';
import { ValueText } from '../../../components/theme/ValueText';
import type { Analysis } from '../../../services/solver/resultTypes';
import { formatPowerShare } from './figures';

export function PowerSplitSection({ analysis }: { analysis: Analysis }): ReactElement {
  const { trace, figure } = useResultColorNames();
  const { wireLossPct, loadLossPct, groundLossPct } = analysis.powerSplit;
  const shares = [
    { label: 'Radiated', sharePct: analysis.efficiencyPct, color: trace },
    { label: 'Lost in wire', sharePct: wireLossPct, color: 'outline' },
    { label: 'Lost in loads', sharePct: loadLossPct, color: 'outline' },
    { label: 'Lost in ground', sharePct: groundLossPct, color: 'outline' },
  ] as const;
  return (
    <View style={styles.section}>
      <SectionHeader title="Where the power goes" />
      {shares.map(({ label, sharePct, color }) => (
        <View key={label} accessible style={styles.row}>
          <AppText style={styles.label}>{label}</AppText>
          <MagnitudeBar fraction={sharePct / 100} color={color} />
          <ValueText
            value={formatPowerShare(sharePct)}
            color={figure}
            align="right"
            style={styles.value}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { minWidth: 104, flexShrink: 1 },
  value: { minWidth: 64 },
});
