import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsStaleContext } from '../../components/charts/chartStyle';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { useStores } from '../../services/stores/storesContext';
import { CurrentsTab } from './currents/CurrentsTab';
import { PatternTab } from './pattern/PatternTab';
import type { ResultProps, TabOptions } from './resultTabProps';
import { SummaryTab } from './summary/SummaryTab';
import { SweepTab } from './sweep/SweepTab';

const TAB_COMPONENTS = {
  summary: SummaryTab,
  pattern: PatternTab,
  sweep: SweepTab,
  currents: CurrentsTab,
};

const TABS = [
  { value: 'summary', label: 'Summary' },
  { value: 'pattern', label: 'Pattern' },
  { value: 'sweep', label: 'Sweep' },
  { value: 'currents', label: 'Currents' },
] as const;

const DEFAULT_TAB_OPTIONS: TabOptions = {
  patternView: 'surface',
  polarization: 'total',
  patternOverlay: null,
  sweepView: 'impedance',
  sweepFormValues: null,
};

interface ResultTabsProps extends ResultProps {
  initialTab?: keyof typeof TAB_COMPONENTS;
}

export const ResultTabs = observer(function ResultTabs({
  project,
  result,
  initialTab = 'summary',
}: ResultTabsProps) {
  const { isStale } = useStores().openProjectStore;
  const [tab, setTab] = useState(initialTab);
  const [options, setOptions] = useState(DEFAULT_TAB_OPTIONS);
  const Tab = TAB_COMPONENTS[tab];
  return (
    <IsStaleContext value={isStale}>
      <View style={styles.tabBar}>
        <SegmentedControl label="Results" options={TABS} value={tab} onChange={setTab} />
      </View>
      {/* The key resets cursors and selections, which index into one result. */}
      <Tab
        key={result.id}
        project={project}
        result={result}
        options={options}
        onChangeOptions={changes => setOptions(previous => ({ ...previous, ...changes }))}
      />
    </IsStaleContext>
  );
});

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 6 },
});
