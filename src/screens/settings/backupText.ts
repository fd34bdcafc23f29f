import { getReadErrorText, type FileErrorText } from '../../services/formats/fileErrorText';
import { BackupFileError, type BackupFileFailure } from '../../services/storage/backupFile';
import type { Backup } from '../../services/stores/ProjectListStore';
import { formatCount } from '../../services/units/formatCount';

const FAILURE_TEXTS: Record<BackupFileFailure, FileErrorText> = {
  notBackup: {
    title: 'This is not a Wirelobe backup',
    message:
      'A backup is a .json file whose name starts with “Wirelobe backup”. To open a .maa file, use Import .maa.',
  },
  corrupt: {
    title: 'This backup is damaged',
    message: 'It may have been cut short while it was copied. Nothing was changed.',
  },
  newerVersion: {
    title: 'This backup is from a newer version',
    message: 'Update Wirelobe to restore it. Nothing was changed.',
  },
};

export const BACKUP_FAILURE_TEXT: FileErrorText = {
  title: 'Could not read your antennas',
  message: 'No backup was made. Try again, or export their raw data from the list of antennas.',
};

export const NO_PROJECTS_TEXT: FileErrorText = {
  title: 'Nothing to back up yet',
  message: 'Create or import an antenna first.',
};

export function getRestoreErrorText(error: unknown): FileErrorText {
  return error instanceof BackupFileError ? FAILURE_TEXTS[error.failure] : getReadErrorText(error);
}

export function getBackupNotes({ omittedCount }: Backup): string[] {
  const notes = [
    'Keep the file somewhere other than this device. Results are not included: calculate them again after a restore.',
  ];
  if (omittedCount === 0) return notes;
  return [`Left out: ${formatCount(omittedCount, 'antenna')} that could not be read.`, ...notes];
}
