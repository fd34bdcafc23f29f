import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Move from 'lucide-react-native/icons/move';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Radar from 'lucide-react-native/icons/radar';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scaling from 'lucide-react-native/icons/scaling';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/sheets/ActionSheet';
import { useStores } from '../../services/stores/storesContext';
import { findTemplate } from '../../services/templates/templateRegistry';
import { useEditor, useEditorNavigation } from './editorContext';

export type HeaderSheet = 'menu' | 'transforms' | 'rename' | 'maa' | 'nec';

interface EditorMenuProps {
  onOpenSheet: (sheet: HeaderSheet) => void;
  onClose: () => void;
}

/** Lists only the actions that the project's state allows. */
export const EditorMenu = observer(function EditorMenu({ onOpenSheet, onClose }: EditorMenuProps) {
  const { canRedo, result } = useStores().openProjectStore;
  const editor = useEditor();
  const { navigate } = useEditorNavigation();
  const { project, issues } = editor.modelStore;
  const template = findTemplate(project.templateId);
  const hasWires = project.geometry.wires.length > 0;
  const firstError = issues.find(({ isError }) => isError);

  // Another screen can change the model, which an open form would not notice.
  const closeFormThen = (action: () => void) => () => {
    editor.showPanel('tabs');
    action();
  };

  const actions: (SheetAction | false)[] = [
    canRedo && { title: 'Redo', icon: Redo2, onPress: editor.redoEdit },
    result !== null && {
      title: 'Results',
      icon: Radar,
      onPress: closeFormThen(() => navigate('AnalysisResults')),
    },
    hasWires && {
      title: 'Tune',
      icon: SlidersHorizontal,
      onPress: closeFormThen(() => (firstError ? editor.showIssue(firstError) : navigate('Tune'))),
    },
    hasWires && {
      title: 'Build sheet',
      icon: Ruler,
      onPress: closeFormThen(() => navigate('BuildSheet')),
    },
    template !== undefined && {
      title: 'Template settings',
      icon: LayoutTemplate,
      onPress: closeFormThen(() =>
        navigate('ParametricForm', { templateId: template.id, editsOpenProject: true }),
      ),
    },
    hasWires && {
      title: 'Move, rotate or scale',
      icon: Move,
      onPress: () => onOpenSheet('transforms'),
    },
    { title: 'Rename', icon: PencilLine, onPress: () => onOpenSheet('rename') },
    { title: 'Export .maa', icon: Share, onPress: () => onOpenSheet('maa') },
    { title: 'Export .nec', icon: Share, onPress: () => onOpenSheet('nec') },
  ];
  return <ActionSheet actions={actions.filter(action => action !== false)} onClose={onClose} />;
});

const TRANSFORMS = [
  { type: 'move', title: 'Move', description: 'Shift every wire along X, Y or Z', icon: Move },
  {
    type: 'rotate',
    title: 'Rotate',
    description: 'Turn or tilt the whole antenna',
    icon: RotateCw,
  },
  {
    type: 'scale',
    title: 'Scale',
    description: 'Make it larger or smaller by a percentage',
    icon: Scaling,
  },
  {
    type: 'rescale',
    title: 'Rescale to a frequency',
    description: 'The same design on another band',
    icon: AudioWaveform,
  },
] as const;

export function TransformMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { showPanel } = useEditor();
  const actions = TRANSFORMS.map(({ type, ...text }) => ({
    ...text,
    onPress: () => showPanel(type),
  }));
  return <ActionSheet actions={actions} onClose={onClose} />;
}
