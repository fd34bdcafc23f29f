import { useContext, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TraceLegend } from '../../../components/charts/TraceLegend';
import { Divider } from '../../../components/layout/Divider';
import { KeepVisibleContext } from '../../../components/layout/ScrollArea';
import { AppText } from '../../../components/theme/AppText';
import type { Measurement } from '../../../services/model/types';
import { containsFrequency, type FrequencyRange } from '../../../services/rf/sweepAnalysis';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { LengthCorrectionCard } from '../../common/LengthCorrectionCard';
import { formatFrequency } from '../resultText';

interface MeasurementSectionProps {
  measurement: Measurement | null;
  /** The reference of the measured SWR. */
  refImpedanceOhm: number;
  chartRange: FrequencyRange;
}

/** The trimming advice and the measurement's legend. It renders nothing without a measurement. */
export function MeasurementSection({
  measurement,
  refImpedanceOhm,
  chartRange,
}: MeasurementSectionProps): ReactElement | null {
  const sectionRef = useRef<ComponentRef<typeof View>>(null);
  const keepVisible = useContext(KeepVisibleContext);
  const [initialMeasurement] = useState(measurement);
  if (measurement === null) return null;

  const isFile = measurement.type === 'sweep';
  const points = isFile ? measurement.points : [measurement];
  const label = isFile
    ? `Measured at ${formatQuantity(QUANTITIES.impedance, refImpedanceOhm)} · ${measurement.fileName}`
    : `Lowest SWR measured at ${formatFrequency(measurement.frequencyMHz)}`;

  /** On a small phone, the advice for a new measurement is below the charts. */
  function scrollIntoView(): void {
    if (measurement === initialMeasurement || sectionRef.current === null) return;
    const releaseSection = keepVisible(sectionRef.current);
    releaseSection();
  }

  return (
    <View ref={sectionRef} collapsable={false} onLayout={scrollIntoView} style={styles.section}>
      <LengthCorrectionCard />
      <TraceLegend stroke="measured" label={label} />
      {!points.some(point => containsFrequency(chartRange, point.frequencyMHz)) && (
        <AppText variant="caption" color="textSecondary">
          It is outside this sweep. Include {formatFrequency(points[0].frequencyMHz)} to see it.
        </AppText>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, paddingTop: 16 } });
