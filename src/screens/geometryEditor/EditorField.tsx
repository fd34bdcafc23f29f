import type { ComponentProps, ReactElement } from 'react';
import { ValidatedNumberField } from '../../components/fields/ValidatedNumberField';
import { useEditor } from './editorContext';

export type EditorFieldProps = Omit<ComponentProps<typeof ValidatedNumberField>, 'onInvalidChange'>;

/** A number field whose keystrokes form one undo step, and whose invalid text is guarded. */
export function EditorField({ onEditingChange, ...fieldProps }: EditorFieldProps): ReactElement {
  const { modelStore, inputGuard } = useEditor();
  return (
    <ValidatedNumberField
      {...fieldProps}
      onInvalidChange={isInvalid => inputGuard.setFieldInvalid(fieldProps.label, isInvalid)}
      onEditingChange={isEditing => {
        modelStore.endFieldEdit();
        onEditingChange?.(isEditing);
      }}
    />
  );
}
