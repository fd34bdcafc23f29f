import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsStaleContext } from '../../components/charts/chartStyle';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { useStores } from '../../services/stores/storesContext';
import { CurrentsTab } from './currents/CurrentsTab';
import { PatternTab } from './pattern/PatternTab';
import type { ResultTabProps } from './resultTabProps';
import { SummaryTab } from './summary/SummaryTab';
import { SweepTab } from './sweep/SweepTab';

const TAB_COMPONENTS = {
  summary: SummaryTab,
  pattern: PatternTab,
  sweep: SweepTab,
  currents: CurrentsTab,
};

const TAB_OPTIONS = [
  { value: 'summary', label: 'Summary' },
  { value: 'pattern', label: 'Pattern' },
  { value: 'sweep', label: 'Sweep' },
  { value: 'currents', label: 'Currents' },
] as const;

interface ResultTabsProps extends ResultTabProps {
  initialTab?: keyof typeof TAB_COMPONENTS;
}

export const ResultTabs = observer(function ResultTabs({
  initialTab = 'summary',
  ...tabProps
}: ResultTabsProps) {
  const { isStale } = useStores().openProjectStore;
  const [tab, setTab] = useState(initialTab);
  const Tab = TAB_COMPONENTS[tab];
  return (
    <IsStaleContext value={isStale}>
      <View style={styles.tabBar}>
        <SegmentedControl label="Results" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      </View>
      {/* The key resets cursors and selections, which index into one result. */}
      <Tab key={tabProps.result.id} {...tabProps} />
    </IsStaleContext>
  );
});

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 6 },
});
