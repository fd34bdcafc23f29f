import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from '../../../components/charts/CircularProgress';
import { Button } from '../../../components/controls/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ContentPanel } from '../../../components/layout/ContentPanel';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { SizedView } from '../../../components/layout/SizedView';
import { AppText } from '../../../components/theme/AppText';
import { ValueText } from '../../../components/theme/ValueText';
import type { Model } from '../../../services/model/types';
import { useStores } from '../../../services/stores/storesContext';
import { formatImpedance } from '../../../services/units/quantities';
import { joinFormattedValue } from '../../../services/units/quantity';
import { ModelSketch } from './ModelSketch';
import { describeRemainingTime } from './remainingTime';
import { StepRow } from './StepRow';

const MAX_DIAL_DIAMETER = 336;
const MIN_DIAL_DIAMETER_FOR_DISPLAY_TEXT = 260;

interface CalculatingViewProps {
  model: Model;
  onCancel: () => void;
}

export const CalculatingView = observer(function CalculatingView({
  model,
  onCancel,
}: CalculatingViewProps) {
  const { openProjectStore, calculationStore } = useStores();
  const { state } = calculationStore;
  if (state.status !== 'running') return null;

  const { fraction, impedance } = state.progress;
  const segmentCount = openProjectStore.validation?.segmentCount ?? 0;
  const cancelNote = openProjectStore.result !== null && (
    <AppText variant="caption" color="textSecondary" align="center">
      Cancelling keeps your previous results.
    </AppText>
  );
  return (
    <>
      <ProgressDial model={model} progressPct={Math.floor(100 * fraction)} />
      <ContentPanel fitsContent>
        <ScrollArea contentStyle={styles.steps}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              Calculating
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeRemainingTime(fraction, Date.now() - state.startTimeMs)}
            </AppText>
          </View>
          <StepRow status="completed" label="Segments" detail={String(segmentCount)} />
          <StepRow
            status={impedance ? 'completed' : 'running'}
            label="Currents and impedance"
            detail={impedance && joinFormattedValue(formatImpedance(impedance))}
          />
          <StepRow status={impedance ? 'running' : 'pending'} label="Pattern" />
        </ScrollArea>
      </ContentPanel>
      <ActionBar alerts={cancelNote}>
        <Button title="Cancel" variant="secondary" flexGrow={1} onPress={onCancel} />
      </ActionBar>
    </>
  );
});

function ProgressDial({ model, progressPct }: { model: Model; progressPct: number }): ReactElement {
  return (
    <SizedView style={styles.viewport}>
      {({ width, height }) => {
        const diameter = Math.min(width, height, MAX_DIAL_DIAMETER);
        return (
          <View style={styles.dial}>
            <CircularProgress label="Calculating" diameter={diameter} progressPct={progressPct}>
              <ModelSketch
                model={model}
                width={0.68 * diameter - 40}
                height={0.4 * diameter - 20}
              />
              <ValueText
                variant={diameter < MIN_DIAL_DIAMETER_FOR_DISPLAY_TEXT ? 'metricLarge' : 'display'}
                value={{ number: String(progressPct), unit: '%' }}
              />
            </CircularProgress>
          </View>
        );
      }}
    </SizedView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, minHeight: 170, margin: 8 },
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  steps: { gap: 0, paddingBottom: 8 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 2,
    paddingBottom: 16,
  },
});
