import { least } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { Divider } from '../../../components/layout/Divider';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ValueRow } from '../../../components/layout/ValueRow';
import { AppText } from '../../../components/theme/AppText';
import { CONTROL_GAP } from '../../../components/theme/metrics';
import { ValueText } from '../../../components/theme/ValueText';
import { clampValue } from '../../../services/model/scalars';
import { findSwrBandwidths } from '../../../services/rf/sweepAnalysis';
import type { SweepCurve } from '../../../services/rf/sweepCurve';
import {
  joinFormattedValue,
  NO_VALUE,
  type FormattedValue,
} from '../../../services/units/quantity';
import { formatBandwidth, formatLowestSwr } from './findingText';

const BANDWIDTH_LABEL = 'SWR under 2';

interface Finding {
  label: string;
  value: FormattedValue;
}

/** Of several ranges, the one nearest to the design frequency. */
function describeBandwidth(curve: SweepCurve | null, designFrequencyMHz: number): Finding {
  if (curve === null) return { label: BANDWIDTH_LABEL, value: NO_VALUE };
  const bandwidths = findSwrBandwidths(curve.points);
  const nearest = least(bandwidths, ({ startMHz, stopMHz }) =>
    Math.abs(clampValue(designFrequencyMHz, startMHz, stopMHz) - designFrequencyMHz),
  );
  if (nearest === undefined) {
    const number = curve.isResolved ? 'Not in this sweep' : 'Not at these steps';
    return { label: BANDWIDTH_LABEL, value: { number, unit: '' } };
  }
  const position = ` · range ${bandwidths.indexOf(nearest) + 1} of ${bandwidths.length}`;
  return {
    label: BANDWIDTH_LABEL + (bandwidths.length > 1 ? position : ''),
    value: formatBandwidth(nearest, curve),
  };
}

interface SweepFindingsProps {
  /** null until a sweep has finished. */
  curve: SweepCurve | null;
  designFrequencyMHz: number;
  hasMeasurement: boolean;
}

/** The lowest SWR and the 2:1 range of the model. */
export function SweepFindings({
  curve,
  designFrequencyMHz,
  hasMeasurement,
}: SweepFindingsProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.findings}>
        <FindingDisplay
          label={hasMeasurement ? 'Model’s lowest SWR' : 'Lowest SWR'}
          value={curve ? formatLowestSwr(curve) : NO_VALUE}
        />
        <FindingDisplay {...describeBandwidth(curve, designFrequencyMHz)} />
      </View>
      {curve && !curve.isResolved ? (
        <AppText role="status" variant="label" color="warning">
          Too few steps for this range, so dips may be missing.
        </AppText>
      ) : (
        <Divider />
      )}
    </View>
  );
}

function FindingDisplay({ label, value }: Finding): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${joinFormattedValue(value)}`} style={styles.finding}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <ValueText value={value} color={useResultColorNames().figure} />
    </View>
  );
}

/** Every 2:1 range of a multiband antenna. It renders nothing for fewer than two. */
export function BandwidthList({ curve }: { curve: SweepCurve }): ReactElement | null {
  const { figure } = useResultColorNames();
  const bandwidths = findSwrBandwidths(curve.points);
  if (bandwidths.length < 2) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={BANDWIDTH_LABEL} />
      {bandwidths.map((bandwidth, index) => (
        <ValueRow
          key={bandwidth.startMHz}
          label={`Range ${index + 1}`}
          value={formatBandwidth(bandwidth, curve)}
          color={figure}
          isLast={index === bandwidths.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 14 },
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: CONTROL_GAP },
  finding: { flexGrow: 1 },
  list: { paddingTop: CONTROL_GAP },
});
