import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useEditor, useEditorNavigation } from './editorContext';

/** Asks before invalid text is discarded, also when the user leaves the screen. */
export const DiscardPrompt = observer(function DiscardPrompt() {
  const { inputGuard, resetForms } = useEditor();
  const navigation = useEditorNavigation();
  const { hasInvalidInput, invalidLabels, pendingAction } = inputGuard;
  // An import that was confirmed above this screen has already replaced the open project.
  const isFocused = useIsFocused();
  usePreventRemove(hasInvalidInput && isFocused, ({ data }) =>
    inputGuard.guardAction(() => navigation.dispatch(data.action)),
  );

  if (pendingAction === null) return null;
  return (
    <ConfirmSheet
      title="Discard what you typed?"
      message={`The entry for ${invalidLabels.join(' and ')} is not valid, so the antenna keeps what it had before.`}
      confirmTitle="Discard"
      onClose={inputGuard.cancelAction}
      onConfirm={() => {
        resetForms();
        pendingAction.run();
      }}
    />
  );
});
