import type { ReactElement } from 'react';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useStores } from '../../services/stores/storesContext';
import { RenameSheet } from '../common/RenameSheet';
import { ExportSheet } from '../export/ExportSheet';
import { ShareFileSheet } from '../export/ShareFileSheet';
import { getProjectActions } from './projectActions';
import { getEntryName, ProjectCard } from './ProjectCard';
import type { ProjectActions } from './useProjectActions';

/** The sheet of the current step of a row's action. */
export function ProjectSheet({
  sheet,
  handleAction,
  reportFailure,
  closeSheet,
}: ProjectActions): ReactElement | null {
  const { projectListStore } = useStores();
  switch (sheet?.type) {
    case undefined:
      return null;
    case 'showActions':
      return (
        <ActionSheet
          actions={getProjectActions(sheet.entry).map(({ name, ...action }) => ({
            ...action,
            onPress: () => handleAction(name, sheet.entry),
          }))}
          onClose={closeSheet}
        >
          <ProjectCard entry={sheet.entry} />
        </ActionSheet>
      );
    case 'rename':
      return (
        <RenameSheet
          name={getEntryName(sheet.entry)}
          onRename={name =>
            projectListStore
              .renameProject(sheet.entry.id, name)
              .catch(() => reportFailure('rename', sheet.entry))
          }
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${getEntryName(sheet.entry)}”?`}
          message="Its wires and results will be removed from this device. This cannot be undone."
          onConfirm={() =>
            projectListStore
              .deleteProject(sheet.entry.id)
              .catch(() => reportFailure('delete', sheet.entry))
          }
          onClose={closeSheet}
        />
      );
    case 'export':
      return <ExportSheet project={sheet.project} format="maa" onClose={closeSheet} />;
    case 'exportRawData':
      return <ShareFileSheet title="Export raw data" file={sheet.file} onClose={closeSheet} />;
    case 'failure':
      return (
        <BottomSheet title={getEntryName(sheet.entry)} onClose={closeSheet}>
          <InlineAlert
            tone="danger"
            title={sheet.actionName === 'delete' ? 'Could not delete' : 'Could not open'}
            message="The device’s storage did not respond. The antenna is unchanged."
            action={{
              title: 'Try again',
              onPress: () => handleAction(sheet.actionName, sheet.entry),
            }}
          />
        </BottomSheet>
      );
  }
}
