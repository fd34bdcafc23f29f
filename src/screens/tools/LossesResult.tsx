import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PowerFlowDiagram } from '../../components/diagrams/PowerFlowDiagram';
import { Divider } from '../../components/layout/Divider';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { MetricDisplay } from '../../components/layout/MetricDisplay';
import { CONTROL_GAP } from '../../components/theme/metrics';
import { computeLineLoss } from '../../services/rf/lineLoss';
import { formatPower } from '../../services/units/quantities';
import { createDecimalQuantity } from '../../services/units/quantity';

const LOSS_QUANTITY = createDecimalQuantity('dB', { decimalCount: 2 });

export interface LossesResultProps {
  matchedLossDb: number;
  antennaSwr: number;
  powerW: number;
  /** Why the figures are an estimate; null when they rest on published data. */
  estimateReason: string | null;
}

export function LossesResult({
  matchedLossDb,
  antennaSwr,
  powerW,
  estimateReason,
}: LossesResultProps): ReactElement {
  const loss = computeLineLoss(matchedLossDb, antennaSwr, powerW);
  return (
    <>
      <MetricDisplay
        label={estimateReason === null ? 'Power at the antenna' : 'Power at the antenna (estimate)'}
        variant="display"
        value={formatPower(loss.antennaPowerW)}
      />
      <PowerFlowDiagram powerW={powerW} loss={loss} />
      <Divider />
      <View style={styles.figures}>
        <MetricDisplay label="Matched loss" value={LOSS_QUANTITY.formatValue(loss.matchedLossDb)} />
        <MetricDisplay
          label="Added by SWR"
          value={LOSS_QUANTITY.formatValue(loss.additionalLossDb)}
        />
        <MetricDisplay label="Total loss" value={LOSS_QUANTITY.formatValue(loss.totalLossDb)} />
      </View>
      {estimateReason !== null && (
        <InlineAlert tone="warning" title="Estimate" message={estimateReason} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: CONTROL_GAP,
  },
});
