import { observer } from 'mobx-react-lite';
import { useIsEditing } from '../../components/fields/activeField';
import { WireView } from '../../components/geometry/WireView';
import { Viewport } from '../../components/layout/Viewport';
import { useIsLargeText } from '../../components/theme/useIsLargeText';
import { AxesGuide } from './AxesGuide';
import { useEditor } from './editorContext';

const FULL_HEIGHT = 300;
const HEIGHT_ABOVE_LONG_FORM = 216;
/** Leaves room for all eight fields of a wire. */
const HEIGHT_WITH_KEYPAD = 132;
const LARGE_TEXT_HEIGHT_FACTOR = 0.7;

export const EditorViewport = observer(function EditorViewport() {
  const editor = useEditor();
  const isKeypadOpen = useIsEditing();
  const { panel, tab, previewModel } = editor;
  const { project } = editor.modelStore;
  const isAboveEnvironment = panel === 'tabs' && tab === 'environment';
  const isAboveLongForm = panel === 'item' || isAboveEnvironment;
  const allowsSelection = previewModel === null && !isAboveEnvironment;
  const heightFactor = useIsLargeText() ? LARGE_TEXT_HEIGHT_FACTOR : 1;
  return (
    <Viewport
      height={heightFactor * (isAboveLongForm ? HEIGHT_ABOVE_LONG_FORM : FULL_HEIGHT)}
      editingHeight={HEIGHT_WITH_KEYPAD}
    >
      {project.geometry.wires.length === 0 ? (
        <AxesGuide />
      ) : (
        <WireView
          model={previewModel ?? project}
          hasViewChips={!isAboveLongForm && !isKeypadOpen}
          showsGround={panel !== 'item'}
          selectedItem={allowsSelection ? editor.selectedItem : null}
          isEditing={panel === 'item'}
          activeEnd={editor.activeEnd}
          onSelect={allowsSelection ? editor.handleDrawingTap : undefined}
        />
      )}
    </Viewport>
  );
});
