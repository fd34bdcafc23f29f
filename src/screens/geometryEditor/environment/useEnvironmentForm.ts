import { updateEnvironment } from '../../../services/model/edits/itemEdits';
import type { Environment } from '../../../services/model/types';
import { useEditor } from '../editorContext';

/** `subject` completes the edit's description, "The … was changed". */
type ApplyChanges = (subject: string, changes: Partial<Environment>) => void;

interface EnvironmentForm {
  environment: Environment;
  applyChoice: ApplyChanges;
  applyKeystroke: ApplyChanges;
}

/** Call it from an observer component. */
export function useEnvironmentForm(): EnvironmentForm {
  const { project, applyEdit, applyFieldEdit } = useEditor().modelStore;
  const bindEdit =
    (apply: typeof applyEdit): ApplyChanges =>
    (subject, changes) =>
      apply(`The ${subject} was changed`, model => updateEnvironment(model, changes));
  return {
    environment: project.environment,
    applyChoice: bindEdit(applyEdit),
    applyKeystroke: bindEdit(applyFieldEdit),
  };
}
