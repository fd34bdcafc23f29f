import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { IconButton } from '../../components/controls/IconButton';
import type { Option } from '../../components/controls/option';
import { Touchable } from '../../components/controls/Touchable';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { Divider } from '../../components/layout/Divider';
import { useBackHandler } from '../../components/layout/useBackHandler';
import { AppText } from '../../components/theme/AppText';
import { useIsNarrow } from '../../components/theme/fontScale';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../components/theme/metrics';
import type { VariableValues } from '../../services/optimization/designSpace';
import type { Objective } from '../../services/optimization/objectives';
import type { OptimizeStore } from '../../services/stores/OptimizeStore';
import type { TuneStore } from '../../services/stores/TuneStore';
import { BoomCorrectionNote } from './BoomCorrectionNote';
import { ComparisonViewport } from './ComparisonViewport';
import { OptimizationRow } from './OptimizationRow';
import { OptimizationStatus } from './OptimizationStatus';

const OBJECTIVE_OPTIONS: Option<Objective>[] = [
  { value: 'balanced', label: 'Balanced' },
  { value: 'gain', label: 'Gain' },
  { value: 'frontBack', label: 'Front/back' },
  { value: 'swr', label: 'SWR' },
];

interface OptimizeViewProps {
  store: OptimizeStore;
  tuneStore: TuneStore;
  onApply: (values: VariableValues) => void;
  onClose: () => void;
}

export const OptimizeView = observer(function OptimizeView({
  store,
  tuneStore,
  onApply,
  onClose,
}: OptimizeViewProps) {
  useBackHandler(onClose);
  useEffect(() => store.job.cancelJob, [store]);
  const { best } = store.optimization;
  const { frequencyMHz } = tuneStore.startModel.environment;
  return (
    <>
      <ComparisonViewport
        analysis={best?.analysis ?? tuneStore.analysis}
        startAnalysis={best && tuneStore.analysis}
        traceName={best ? 'Best found' : 'Start'}
        startTraceName="Start"
        isBusy={store.job.state.status === 'running' || tuneStore.status === 'solving'}
      />
      <ContentPanel>
        <FlatList
          data={store.variables}
          renderItem={({ item }) => (
            <OptimizationRow store={store} variable={item} frequencyMHz={frequencyMHz} />
          )}
          ListHeaderComponent={<OptimizeSettings store={store} />}
          ListFooterComponent={<BoomCorrectionNote model={tuneStore.startModel} />}
          windowSize={5}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.list}
        />
      </ContentPanel>
      <ActionBar hasDivider alerts={<OptimizationStatus store={store} />}>
        <OptimizeButtons store={store} onApply={onApply} />
      </ActionBar>
    </>
  );
});

const OptimizeSettings = observer(function OptimizeSettings({ store }: { store: OptimizeStore }) {
  const isAllSelected = store.selectedIds.length === store.variables.length;
  return (
    <>
      <AppText variant="label" color="textSecondary">
        Aim for
      </AppText>
      <ChipGroup
        label="Aim for"
        options={OBJECTIVE_OPTIONS}
        value={store.objective}
        onChange={store.setObjective}
      />
      <View style={styles.tableHeader}>
        <AppText variant="label" color="textSecondary">
          Allowed to change
        </AppText>
        {store.job.state.status === 'idle' ? (
          <Touchable
            onPress={() =>
              store.setSelectedIds(isAllSelected ? [] : store.variables.map(({ id }) => id))
            }
            style={styles.selectAll}
          >
            <AppText variant="label" weight="semiBold">
              {isAllSelected ? 'Select none' : 'Select all'}
            </AppText>
          </Touchable>
        ) : (
          <AppText variant="label" color="textSecondary">
            Start → best
          </AppText>
        )}
      </View>
      <Divider />
    </>
  );
});

const OptimizeButtons = observer(function OptimizeButtons({
  store,
  onApply,
}: Pick<OptimizeViewProps, 'store' | 'onApply'>) {
  const isNarrow = useIsNarrow();
  const { status } = store.job.state;
  const { best } = store.optimization;
  const runOptimization = (): Promise<void> => store.runOptimization();
  if (status === 'running')
    return <Button title="Cancel" variant="secondary" flexGrow={1} onPress={store.job.cancelJob} />;
  if (status === 'idle') {
    return (
      <Button
        title="Run"
        icon={Play}
        flexGrow={1}
        isDisabled={store.selectedIds.length === 0}
        onPress={runOptimization}
      />
    );
  }
  return (
    <>
      {isNarrow ? (
        <IconButton icon={RefreshCw} label="Run again" isFilled onPress={runOptimization} />
      ) : (
        <Button
          title="Run again"
          icon={RefreshCw}
          variant="secondary"
          flexGrow={1}
          onPress={runOptimization}
        />
      )}
      <Button
        title="Apply best"
        icon={Check}
        flexGrow={1}
        isDisabled={best === null}
        onPress={() => best && onApply(best.values)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  list: { paddingTop: 16, paddingHorizontal: SCREEN_GUTTER },
  tableHeader: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  selectAll: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
