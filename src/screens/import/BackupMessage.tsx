import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { BACKUP_TEXT } from '../../services/formats/maa/importErrorText';
import { FileIllustration } from './FileIllustration';
import { MessagePanel } from './MessagePanel';

interface BackupMessageProps {
  onOpenSettings: () => void;
  onClose: () => void;
}

export function BackupMessage({ onOpenSettings, onClose }: BackupMessageProps): ReactElement {
  return (
    <>
      <FileIllustration />
      <MessagePanel tone="info" icon={ArchiveRestore} {...BACKUP_TEXT} />
      <ActionBar>
        <Button title="Close" variant="secondary" onPress={onClose} />
        <Button title="Open Settings" flexGrow={1} onPress={onOpenSettings} />
      </ActionBar>
    </>
  );
}
