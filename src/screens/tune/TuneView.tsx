import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { useDelayedFlag } from '../../components/layout/useDelayedFlag';
import { DURATIONS_MS, SCREEN_GUTTER } from '../../components/theme/metrics';
import type { DesignVariable } from '../../services/model/designVariable';
import type { VariableValues } from '../../services/optimization/designSpace';
import type { TuneStore } from '../../services/stores/TuneStore';
import { BoomCorrectionNote } from './BoomCorrectionNote';
import { ComparisonViewport } from './ComparisonViewport';
import { TuneAlert } from './TuneAlert';
import { VariableSlider } from './VariableSlider';
import { createVariableTabs } from './variableTabs';

interface TuneViewProps {
  store: TuneStore;
  onApply: (values: VariableValues) => void;
  onOptimize: () => void;
}

export const TuneView = observer(function TuneView({ store, onApply, onOptimize }: TuneViewProps) {
  const tabs = useMemo(() => createVariableTabs(store.space.variables), [store]);
  const [selectedTab, setSelectedTab] = useState(tabs[0]);
  const { status, analysis, isChanged } = store;
  // A fast model is solving throughout a drag, but its figures are never out of date for long.
  const mayBeSlow = analysis === null || store.solveDurationMs > DURATIONS_MS.progressDelay;
  const isSolveSlow = useDelayedFlag(status === 'solving' && mayBeSlow, DURATIONS_MS.progressDelay);
  const isUnsolvable = status === 'invalid' || status === 'failed';
  return (
    <>
      <ComparisonViewport
        analysis={analysis}
        startAnalysis={isChanged ? store.startAnalysis : null}
        traceName="Now"
        startTraceName="Previous"
        isStale={isSolveSlow || isUnsolvable}
        isBusy={isSolveSlow}
      />
      <ContentPanel>
        {tabs.length > 1 && (
          <View style={styles.tabs}>
            <SegmentedControl
              label="What to tune"
              options={tabs.map(tab => ({ label: tab.label, value: tab }))}
              value={selectedTab}
              onChange={setSelectedTab}
            />
          </View>
        )}
        <FlatList
          key={selectedTab.label}
          data={selectedTab.variables}
          renderItem={({ item }) => <VariableRow store={store} variable={item} />}
          ListFooterComponent={<BoomCorrectionNote model={store.startModel} />}
          initialNumToRender={5}
          windowSize={5}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.list}
        />
      </ContentPanel>
      <ActionBar hasDivider alerts={<TuneAlert store={store} />}>
        <Button
          title="Optimise"
          icon={Crosshair}
          variant="secondary"
          flexGrow={1}
          isDisabled={isUnsolvable}
          onPress={onOptimize}
        />
        <Button
          title="Apply"
          icon={Check}
          flexGrow={2}
          isDisabled={isUnsolvable || !isChanged}
          onPress={() => onApply(store.values)}
        />
      </ActionBar>
    </>
  );
});

interface VariableRowProps {
  store: TuneStore;
  variable: DesignVariable;
}

const VariableRow = observer(function VariableRow({ store, variable }: VariableRowProps) {
  if (variable.kind === 'height' && store.model.environment.groundType === 'free') {
    return (
      <View style={styles.alert}>
        <InlineAlert
          message="In free space, height has no effect."
          action={{
            title: 'Add ground',
            onPress: () => store.setValue(variable.id, variable.value),
          }}
        />
      </View>
    );
  }
  return (
    <VariableSlider
      variable={variable}
      value={store.values[variable.id] ?? variable.value}
      frequencyMHz={store.startModel.environment.frequencyMHz}
      onChange={store.setValue}
    />
  );
});

const styles = StyleSheet.create({
  tabs: { paddingTop: 16, paddingHorizontal: SCREEN_GUTTER },
  list: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 2 },
  alert: { paddingTop: 16 },
});
