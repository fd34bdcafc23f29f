import { observer } from 'mobx-react-lite';
import { useIsEditing } from '../../components/fields/activeField';
import { WireView } from '../../components/geometry/WireView';
import { Viewport } from '../../components/layout/Viewport';
import { useEditor } from './editorContext';

const HEIGHT_ABOVE_TABLE = 300;
const HEIGHT_ABOVE_FORM = 210;

export const EditorViewport = observer(function EditorViewport() {
  const editor = useEditor();
  const isKeypadOpen = useIsEditing();
  const { panel, tab, previewModel } = editor;
  const isAboveTable = panel === 'tabs' && tab !== 'environment';
  const allowsSelection = isAboveTable || panel === 'item';
  return (
    <Viewport height={isAboveTable ? HEIGHT_ABOVE_TABLE : HEIGHT_ABOVE_FORM}>
      <WireView
        model={previewModel ?? editor.modelStore.project}
        hasViewChips={isAboveTable && !isKeypadOpen}
        showsGround={panel !== 'item'}
        selectedItem={allowsSelection ? editor.selectedItem : null}
        isEditing={panel === 'item'}
        activeEnd={editor.activeEnd}
        onSelect={allowsSelection ? editor.handleDrawingTap : undefined}
      />
    </Viewport>
  );
});
