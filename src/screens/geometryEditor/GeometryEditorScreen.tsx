import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { EditorStore } from '../../services/stores/EditorStore';
import { useStores } from '../../services/stores/storesContext';
import type { ScreenProps } from '../routes';
import { DiscardPrompt } from './DiscardPrompt';
import { EditorActionBar } from './EditorActionBar';
import { EditorContext, useEditor } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { EditorViewport } from './EditorViewport';
import { ItemPanel } from './forms/ItemPanel';
import { TabsPanel } from './tabs/TabsPanel';
import { TransformPanel } from './transforms/TransformPanel';

export const GeometryEditorScreen = observer(function GeometryEditorScreen(
  props: ScreenProps<'GeometryEditor'>,
) {
  const { project } = useStores().openProjectStore;
  return project && <ProjectEditor key={project.id} {...props} />;
});

function ProjectEditor({ navigation, route }: ScreenProps<'GeometryEditor'>): ReactElement {
  const { openProjectStore } = useStores();
  const [editor] = useState(() => new EditorStore(openProjectStore));
  const notice = route.params?.notice;

  useEffect(() => {
    if (notice === undefined) return;
    editor.showNotice(notice);
    navigation.setParams({ notice: undefined });
  }, [notice, editor, navigation]);

  useFocusEffect(useCallback(() => () => void openProjectStore.flushSave(), [openProjectStore]));

  return (
    <EditorContext value={editor}>
      <Screen>
        <EditorHeader />
        <EditorViewport />
        <ActivePanel />
        <DiscardPrompt />
      </Screen>
    </EditorContext>
  );
}

const ActivePanel = observer(function ActivePanel() {
  const { panel, selectedItem, formRevision } = useEditor();
  if (panel === 'item') return selectedItem && <ItemPanel item={selectedItem} />;
  if (panel !== 'tabs') return <TransformPanel key={formRevision} type={panel} />;
  return (
    <>
      <TabsPanel />
      <EditorActionBar />
    </>
  );
});
