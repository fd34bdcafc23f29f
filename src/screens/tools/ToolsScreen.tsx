import { Activity, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import type { ScreenProps } from '../routes';
import { LossesTool } from './LossesTool';
import { MatchingTool } from './MatchingTool';

const TOOL_OPTIONS = [
  { value: 'matching', label: 'Matching' },
  { value: 'losses', label: 'Losses' },
] as const;

type Tool = (typeof TOOL_OPTIONS)[number]['value'];

export function ToolsScreen({ navigation, route }: ScreenProps<'Tools'>): ReactElement {
  const [tool, setTool] = useState<Tool>('matching');
  const load = route.params?.load;

  function selectTool(selectedTool: Tool): void {
    Keyboard.dismiss();
    setTool(selectedTool);
  }

  // Activity keeps the typed values of the tool that is not shown.
  return (
    <Screen>
      <ScreenHeader title="Tools" onBack={navigation.goBack} />
      <View style={styles.tabs}>
        <SegmentedControl label="Tool" options={TOOL_OPTIONS} value={tool} onChange={selectTool} />
      </View>
      <Activity mode={tool === 'matching' ? 'visible' : 'hidden'}>
        <MatchingTool initialLoad={load} />
      </Activity>
      <Activity mode={tool === 'losses' ? 'visible' : 'hidden'}>
        <LossesTool initialLoad={load} />
      </Activity>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 4 },
});
