import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { Section } from '../../components/layout/Section';
import { SettingRow } from '../../components/layout/SettingRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { FileErrorText } from '../../services/formats/fileErrorText';
import type { RestoreReport } from '../../services/storage/restoreProjects';
import type { Backup } from '../../services/stores/ProjectListStore';
import { useStores } from '../../services/stores/storesContext';
import { formatCount } from '../../services/units/formatCount';
import { ShareFileSheet } from '../export/ShareFileSheet';
import {
  BACKUP_FAILURE_TEXT,
  getBackupNotes,
  getRestoreErrorText,
  NO_PROJECTS_TEXT,
} from './backupText';
import { RestoreReportSheet } from './RestoreReportSheet';

type BackupState =
  | { status: 'idle' | 'backingUp' | 'picking' | 'restoring' }
  | { status: 'backedUp'; backup: Backup }
  | { status: 'restored'; report: RestoreReport }
  | { status: 'stopped'; tone: 'info' | 'danger'; text: FileErrorText };

export const BackupSection = observer(function BackupSection(): ReactElement {
  const { projectListStore, services } = useStores();
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  const closeSheet = (): void => setState({ status: 'idle' });
  const showFailure = (text: FileErrorText): void =>
    setState({ status: 'stopped', tone: 'danger', text });

  async function createBackup(): Promise<void> {
    if (state.status !== 'idle') return;
    setState({ status: 'backingUp' });
    try {
      const backup = await projectListStore.createBackup();
      if (backup.projectCount > 0) setState({ status: 'backedUp', backup });
      else if (backup.omittedCount > 0) showFailure(BACKUP_FAILURE_TEXT);
      else setState({ status: 'stopped', tone: 'info', text: NO_PROJECTS_TEXT });
    } catch {
      showFailure(BACKUP_FAILURE_TEXT);
    }
  }

  async function restoreBackup(): Promise<void> {
    if (state.status !== 'idle') return;
    setState({ status: 'picking' });
    try {
      const file = await services.filePicker.pickFile('backup');
      if (file === null) return setState({ status: 'idle' });
      setState({ status: 'restoring' });
      setState({ status: 'restored', report: await projectListStore.restoreBackup(file) });
    } catch (error) {
      showFailure(getRestoreErrorText(error));
    }
  }

  return (
    <Section title="Backup" detail="Cloud backups leave antennas out">
      <SettingRow
        label="Back up to a file"
        value={
          state.status === 'backingUp'
            ? 'Preparing…'
            : formatCount(projectListStore.projectCount, 'antenna')
        }
        onPress={createBackup}
      />
      <SettingRow
        label="Restore from a file"
        value={state.status === 'restoring' ? 'Restoring…' : undefined}
        onPress={restoreBackup}
      />
      {state.status === 'backedUp' && (
        <ShareFileSheet
          title={`Back up ${formatCount(state.backup.projectCount, 'antenna')}`}
          file={state.backup.file}
          notes={getBackupNotes(state.backup)}
          onClose={closeSheet}
        />
      )}
      {state.status === 'restored' && (
        <RestoreReportSheet report={state.report} onClose={closeSheet} />
      )}
      {state.status === 'stopped' && (
        <BottomSheet title="Backup" onClose={closeSheet}>
          <InlineAlert tone={state.tone} {...state.text} />
        </BottomSheet>
      )}
    </Section>
  );
});
