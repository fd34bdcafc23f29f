import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../../../components/controls/option';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { useIsEditing } from '../../../components/fields/activeField';
import { ContentPanel } from '../../../components/layout/ContentPanel';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../../components/theme/fontScale';
import { CONTROL_GAP, SCREEN_GUTTER } from '../../../components/theme/metrics';
import { listItems } from '../../../services/model/geometryItem';
import type { EditorTab } from '../../../services/stores/EditorStore';
import { useEditor, useGuardedAction } from '../editorContext';
import { EnvironmentTab } from '../environment/EnvironmentTab';
import { EmptyTab } from './EmptyTab';
import { IssueSummary } from './IssueSummary';
import { ItemTable } from './ItemTable';

const TAB_OPTIONS: Option<EditorTab>[] = [
  { value: 'wire', label: 'Wires' },
  { value: 'source', label: 'Sources' },
  { value: 'load', label: 'Loads' },
  { value: 'environment', label: 'Environment' },
];

export const TabsPanel = observer(function TabsPanel() {
  const editor = useEditor();
  const runGuarded = useGuardedAction();
  const isKeypadOpen = useIsEditing();
  return (
    <ContentPanel>
      <View style={styles.top}>
        <SegmentedControl
          label="Editor"
          options={TAB_OPTIONS}
          value={editor.tab}
          onChange={tab => runGuarded(() => editor.showTab(tab))}
        />
        <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
          {!isKeypadOpen && <IssueSummary />}
        </MaxFontScaleContext>
      </View>
      <TabContent />
    </ContentPanel>
  );
});

const TabContent = observer(function TabContent() {
  const { tab, modelStore } = useEditor();
  if (tab === 'environment') return <EnvironmentTab />;
  const isEmpty = listItems(modelStore.project.geometry, tab).length === 0;
  return isEmpty ? <EmptyTab type={tab} /> : <ItemTable key={tab} type={tab} />;
});

const styles = StyleSheet.create({
  top: { gap: CONTROL_GAP, paddingTop: 16, paddingBottom: 2, paddingHorizontal: SCREEN_GUTTER },
});
