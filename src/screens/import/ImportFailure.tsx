import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { getImportErrorText } from '../../services/formats/maa/importErrorText';
import { MaaError } from '../../services/formats/maa/maaError';
import {
  getMeasurementErrorText,
  TouchstoneError,
} from '../../services/formats/touchstone/touchstoneError';
import { CodeFrame } from './CodeFrame';
import { FileIllustration } from './FileIllustration';
import { MessagePanel } from './MessagePanel';

interface ImportFailureProps {
  error: unknown;
  onChooseFile: () => void;
  onClose: () => void;
}

export function ImportFailure({ error, onChooseFile, onClose }: ImportFailureProps): ReactElement {
  const { title, message } =
    error instanceof TouchstoneError ? getMeasurementErrorText(error) : getImportErrorText(error);
  const excerpt = error instanceof MaaError ? error.excerpt : null;
  return (
    <>
      {excerpt ? <CodeFrame excerpt={excerpt} /> : <FileIllustration />}
      <MessagePanel
        tone="danger"
        icon={FileX}
        title={title}
        message={`${message} Nothing was imported.`}
      />
      <ActionBar>
        <Button title="Close" variant="secondary" onPress={onClose} />
        <Button title="Choose another file" flexGrow={1} onPress={onChooseFile} />
      </ActionBar>
    </>
  );
}
