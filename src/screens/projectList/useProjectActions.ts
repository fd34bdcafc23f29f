import { useCallback, useRef, useState } from 'react';
import type { OutputFile } from '../../services/appServices';
import { createTextFile } from '../../services/formats/outputFile';
import type { Project } from '../../services/model/types';
import { isReadable, type IndexEntry } from '../../services/storage/projectIndex';
import type { Stores } from '../../services/stores/createStores';
import { useStores } from '../../services/stores/storesContext';
import type { ScreenProps } from '../routes';
import type { ProjectActionHandler, ProjectActionName } from './projectActions';
import { getEntryName } from './ProjectCard';

type Navigation = ScreenProps<'ProjectList'>['navigation'];

type ProjectSheetState =
  | { type: 'showActions' | 'rename' | 'delete'; entry: IndexEntry }
  | { type: 'export'; project: Project }
  | { type: 'exportRawData'; file: OutputFile }
  | { type: 'failure'; actionName: ProjectActionName; entry: IndexEntry };

export interface ProjectActions {
  sheet: ProjectSheetState | null;
  handleAction: ProjectActionHandler;
  reportFailure: ProjectActionHandler;
  closeSheet: () => void;
}

/** Resolves to the sheet that the action continues in, if any. */
async function startAction(
  actionName: ProjectActionName,
  entry: IndexEntry,
  { projectListStore, openProjectStore }: Stores,
  navigation: Navigation,
): Promise<ProjectSheetState | null> {
  switch (actionName) {
    case 'open':
      await openProjectStore.openProject(entry.id);
      if (navigation.isFocused()) navigation.navigate('GeometryEditor');
      return null;
    case 'duplicate':
      await projectListStore.duplicateProject(entry.id);
      return null;
    case 'export':
      return { type: actionName, project: await projectListStore.loadProject(entry.id) };
    case 'exportRawData': {
      const text = await projectListStore.loadRawProject(entry.id);
      const file = createTextFile(
        `${getEntryName(entry)} raw data`,
        'json',
        text,
        'application/json',
      );
      return { type: actionName, file };
    }
    default:
      return { type: actionName, entry };
  }
}

export function useProjectActions(navigation: Navigation): ProjectActions {
  const stores = useStores();
  const [sheet, setSheet] = useState<ProjectSheetState | null>(null);
  const isActionPending = useRef(false);

  const reportFailure = useCallback<ProjectActionHandler>(
    (actionName, entry) => {
      const latestEntry = stores.projectListStore.entries.find(({ id }) => id === entry.id);
      // A row can be tapped while its deletion is in progress.
      if (latestEntry === undefined) return setSheet(null);
      // The action can have found the record unreadable. Its row's sheet then explains that.
      const isExplained = !isReadable(latestEntry) && (actionName === 'open' || isReadable(entry));
      setSheet(
        isExplained
          ? { type: 'showActions', entry: latestEntry }
          : { type: 'failure', actionName, entry },
      );
    },
    [stores],
  );

  const handleAction = useCallback<ProjectActionHandler>(
    (actionName, entry) => {
      if (isActionPending.current) return;
      isActionPending.current = true;
      startAction(actionName, entry, stores, navigation)
        .then(setSheet, () => reportFailure(actionName, entry))
        .finally(() => (isActionPending.current = false));
    },
    [stores, navigation, reportFailure],
  );

  return { sheet, handleAction, reportFailure, closeSheet: () => setSheet(null) };
}
