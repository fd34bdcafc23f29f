import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PowerFlowDiagram } from '../../components/diagrams/PowerFlowDiagram';
import { Divider } from '../../components/layout/Divider';
import { MetricDisplay } from '../../components/layout/MetricDisplay';
import { AppText } from '../../components/theme/AppText';
import { useFontScale } from '../../components/theme/fontScale';
import { Icon } from '../../components/theme/Icon';
import { CONTROL_GAP, RADII } from '../../components/theme/metrics';
import { useColors } from '../../components/theme/theme';
import { computeLineLoss } from '../../services/rf/lineLoss';
import { formatDecimal } from '../../services/units/decimal';
import { formatPower } from '../../services/units/quantities';
import type { FormattedValue } from '../../services/units/quantity';

const MIN_NOTE_WIDTH = 150;

/** To 0.01 dB, without a final zero: "2.53 dB", "0.9 dB". */
function formatLoss(lossDb: number): FormattedValue {
  return { number: formatDecimal(lossDb, 2).replace(/0$/, ''), unit: 'dB' };
}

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
      <View style={styles.figures}>
        <MetricDisplay
          label="Power at the antenna"
          variant="display"
          value={formatPower(loss.antennaPowerW)}
        />
        {estimateReason !== null && <EstimateNote reason={estimateReason} />}
      </View>
      <PowerFlowDiagram powerW={powerW} loss={loss} />
      <Divider />
      <View style={styles.figures}>
        <MetricDisplay label="Matched loss" value={formatLoss(loss.matchedLossDb)} />
        <MetricDisplay label="Added by SWR" value={formatLoss(loss.additionalLossDb)} />
        <MetricDisplay label="Total loss" value={formatLoss(loss.totalLossDb)} />
      </View>
    </>
  );
}

function EstimateNote({ reason }: { reason: string }): ReactElement {
  const flexBasis = MIN_NOTE_WIDTH * useFontScale();
  return (
    <View accessible style={[styles.note, { flexBasis, backgroundColor: useColors().warningTint }]}>
      <View style={styles.noteTitle}>
        <Icon icon={TriangleAlert} color="warning" size={16} />
        <AppText variant="label" weight="semiBold" color="warning">
          Estimate
        </AppText>
      </View>
      <AppText variant="caption" color="warning">
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: CONTROL_GAP,
    columnGap: 12,
  },
  note: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  noteTitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
