import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/theme/AppText';
import { MAX_SEGMENT_COUNT } from '../../services/model/limits';
import { useStores } from '../../services/stores/storesContext';
import { formatCount } from '../../services/units/formatCount';
import { QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import { RenameSheet } from '../common/RenameSheet';
import { ExportSheet } from '../export/ExportSheet';
import { useEditor, useEditorNavigation, useGuardedAction } from './editorContext';
import { EditorMenu, TransformMenu, type HeaderSheet } from './EditorMenu';
import { useHasRegularWidth } from './useHasRegularWidth';

export const EditorHeader = observer(function EditorHeader() {
  const { openProjectStore } = useStores();
  const editor = useEditor();
  const navigation = useEditorNavigation();
  const runGuarded = useGuardedAction();
  const [sheet, setSheet] = useState<HeaderSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { project, validation } = editor.modelStore;
  const isOverLimit = validation.segmentCount > MAX_SEGMENT_COUNT;
  const segmentText = useHasRegularWidth()
    ? `${validation.segmentCount} of ${MAX_SEGMENT_COUNT} segments`
    : formatCount(validation.segmentCount, 'segment').replace(' ', '\u00a0');

  const subtitle = (
    <>
      {formatQuantity(QUANTITIES.frequency, project.environment.frequencyMHz)}
      {' · '}
      <AppText
        variant="caption"
        color={isOverLimit ? 'danger' : 'textSecondary'}
        weight={isOverLimit ? 'semiBold' : undefined}
      >
        {segmentText}
      </AppText>
    </>
  );

  return (
    <>
      <ScreenHeader title={project.name} subtitle={subtitle} onBack={navigation.goBack}>
        <IconButton
          icon={Undo2}
          label="Undo"
          isDisabled={!openProjectStore.canUndo}
          onPress={() => runGuarded(editor.undoEdit)}
        />
        <IconButton
          icon={Ellipsis}
          label="Menu"
          onPress={() => runGuarded(() => setSheet('menu'))}
        />
      </ScreenHeader>
      {sheet === 'menu' && <EditorMenu onOpenSheet={setSheet} onClose={closeSheet} />}
      {sheet === 'transforms' && <TransformMenu onClose={closeSheet} />}
      {sheet === 'rename' && (
        <RenameSheet
          name={project.name}
          onRename={name => openProjectStore.updateProject({ name })}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'maa' || sheet === 'nec') && (
        <ExportSheet project={project} format={sheet} onClose={closeSheet} />
      )}
    </>
  );
});
