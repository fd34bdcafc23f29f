import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { SheetAction } from '../../components/sheets/ActionSheet';
import { isReadable, type IndexEntry } from '../../services/storage/projectIndex';

export type ProjectActionName =
  'open' | 'showActions' | 'rename' | 'duplicate' | 'export' | 'exportRawData' | 'delete';

export type ProjectActionHandler = (actionName: ProjectActionName, entry: IndexEntry) => void;

type ProjectAction = Omit<SheetAction, 'onPress'> & { name: ProjectActionName };

const DELETE_ACTION: ProjectAction = {
  name: 'delete',
  title: 'Delete',
  icon: Trash,
  isDestructive: true,
};

/** What a long press offers, and what the row offers to screen readers. */
export function getProjectActions(entry: IndexEntry): ProjectAction[] {
  if (isReadable(entry)) {
    return [
      { name: 'rename', title: 'Rename', icon: PencilLine },
      { name: 'duplicate', title: 'Duplicate', icon: Copy },
      { name: 'export', title: 'Export .maa', icon: Share },
      DELETE_ACTION,
    ];
  }
  if (entry.failure === 'missing') return [DELETE_ACTION];
  const description = 'The saved text. Once repaired, restore it in Settings';
  return [
    { name: 'exportRawData', title: 'Export raw data', description, icon: Share },
    DELETE_ACTION,
  ];
}
