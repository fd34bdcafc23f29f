import Scissors from 'lucide-react-native/icons/scissors';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { useUnits } from '../../components/theme/units';
import { classifyResonance } from '../../services/optimization/resonanceOutcome';
import type { ResonateOutput } from '../../services/optimization/resonateModel';
import { getMatchQuality } from '../../services/rf/swr';
import { useStores } from '../../services/stores/storesContext';
import { formatImpedance, formatSwr, QUANTITIES } from '../../services/units/quantities';
import { formatQuantity, joinFormattedValue } from '../../services/units/quantity';
import { describeTrimChanges } from './variableChangeText';

function describeMismatch({ model, impedance }: ResonateOutput): string {
  const feedText = joinFormattedValue(formatImpedance(impedance));
  const referenceText = formatQuantity(QUANTITIES.impedance, model.environment.refImpedanceOhm);
  return `The feed point is ${feedText}, so it needs matching to ${referenceText}.`;
}

function ResonatedAlert({ output }: { output: ResonateOutput }): ReactElement {
  const { resonanceStore } = useStores();
  const { model, startImpedance, impedance, changes } = output;
  const changeText = describeTrimChanges(changes, useUnits(), model);
  const isMatched = getMatchQuality(impedance.swr) === 'good';
  return (
    <InlineAlert
      tone={isMatched ? 'success' : 'warning'}
      title={`Resonated: SWR ${formatSwr(startImpedance.swr)} → ${formatSwr(impedance.swr)}`}
      message={isMatched ? changeText : `${changeText} ${describeMismatch(output)}`}
      action={{ title: 'Undo', onPress: () => resonanceStore.undoResonance() }}
    />
  );
}

function UnchangedAlert({ output }: { output: ResonateOutput }): ReactElement {
  return classifyResonance(output) === 'alreadyAtMinimum' ? (
    <InlineAlert title="Trimming cannot lower this SWR" message={describeMismatch(output)} />
  ) : (
    <InlineAlert
      tone="warning"
      title="Cannot resonate this antenna"
      message="No resonance is within reach of trimming, so nothing was changed. Run a wide sweep to find the nearest one."
    />
  );
}

/** Offers Resonate beside a current result whose SWR is above 2, and reports what it did. */
export const ResonateAlert = observer(function ResonateAlert() {
  const { openProjectStore, resonanceStore } = useStores();
  const { result, isStale } = openProjectStore;
  const { appliedOutput, job } = resonanceStore;
  if (appliedOutput !== null) return <ResonatedAlert output={appliedOutput} />;
  if (result === null || isStale || getMatchQuality(result.swr) === 'good') return null;

  const onPress = (): Promise<void> => resonanceStore.resonateProject();
  const frequencyText = formatQuantity(QUANTITIES.frequency, result.frequencyMHz);
  switch (job.state.status) {
    case 'running':
      return (
        <InlineAlert
          icon={Scissors}
          title="Resonating…"
          message={`Trimming it to ${frequencyText}.`}
          action={{ title: 'Cancel', onPress: job.cancelJob }}
        />
      );
    case 'completed':
      return <UnchangedAlert output={job.state.output} />;
    case 'failed':
      return (
        <InlineAlert
          tone="danger"
          title="Could not resonate"
          message="Nothing was changed."
          action={{ title: 'Try again', onPress }}
        />
      );
    default:
      return (
        <InlineAlert
          icon={Scissors}
          title="Off resonance?"
          message={`Trim it to ${frequencyText}.`}
          action={{ title: 'Resonate', onPress }}
        />
      );
  }
});
