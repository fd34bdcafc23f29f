import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { MAX_NAME_LENGTH } from '../../services/model/limits';

interface RenameSheetProps {
  name: string;
  /** Called after `onClose`, and only when the name has changed. */
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({ name, onRename, onClose }: RenameSheetProps): ReactElement {
  const [text, setText] = useState(name);
  const newName = text.trim();

  function handleSubmit(): void {
    if (newName === '') return;
    onClose();
    if (newName !== name) onRename(newName);
  }

  return (
    <BottomSheet
      title="Rename"
      onClose={onClose}
      footer={
        <>
          <Button title="Cancel" variant="secondary" onPress={onClose} />
          <Button title="Save" flexGrow={1} isDisabled={newName === ''} onPress={handleSubmit} />
        </>
      }
    >
      <TextField
        label="Name"
        autoFocus
        value={text}
        maxLength={MAX_NAME_LENGTH}
        errorText={newName === '' ? 'Enter a name' : null}
        hint={`${text.length} of ${MAX_NAME_LENGTH} characters`}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </BottomSheet>
  );
}
