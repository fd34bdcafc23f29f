import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { StaleBanner } from '../../components/layout/StaleBanner';
import { AppText } from '../../components/theme/AppText';
import { useStores } from '../../services/stores/storesContext';
import { SaveFailureAlert } from '../common/SaveFailureAlert';
import { CalculationFailureAlert } from './calculation/CalculationFailureAlert';

interface ResultsActionBarProps {
  /** The buttons for a current result. A running sweep or the stale banner replaces them. */
  children: ReactNode;
}

export const ResultsActionBar = observer(function ResultsActionBar({
  children,
}: ResultsActionBarProps) {
  const { openProjectStore, calculationStore } = useStores();
  const { runningSweep } = calculationStore;
  const alerts = (
    <>
      <SaveFailureAlert />
      <CalculationFailureAlert />
    </>
  );

  if (runningSweep) {
    const count = `${runningSweep.points.length} of ${runningSweep.range.pointCount} steps`;
    return (
      <ActionBar alerts={alerts} hasDivider>
        <View
          accessible
          role="progressbar"
          aria-label="Sweeping"
          aria-valuetext={count}
          style={styles.progress}
        >
          <AppText weight="semiBold">Sweeping</AppText>
          <AppText variant="caption" color="textSecondary">
            {count}
          </AppText>
        </View>
        <Button
          title="Cancel"
          variant="secondary"
          flexGrow={1}
          onPress={calculationStore.cancelRun}
        />
      </ActionBar>
    );
  }
  if (openProjectStore.isStale) {
    return (
      <StaleBanner
        alerts={alerts}
        description={openProjectStore.lastEditDescription}
        onRecalculate={calculationStore.runAnalysis}
      />
    );
  }
  return (
    <ActionBar alerts={alerts} hasDivider>
      {children}
    </ActionBar>
  );
});

const styles = StyleSheet.create({ progress: { flex: 2 } });
