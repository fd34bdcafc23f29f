import { getItemName, type GeometryItem } from '../../../services/model/geometryItem';
import type { Model } from '../../../services/model/types';
import { useEditor } from '../editorContext';

export interface ItemEdits<Change> {
  /** Shares one undo step with the other keystrokes in the same field. */
  onKeystroke: (change: Change) => void;
  /** Has an undo step of its own. */
  onChoice: (change: Change) => void;
}

export function useItemEdits<Change>(
  item: GeometryItem,
  applyChange: (model: Model, change: Change) => Model,
): ItemEdits<Change> {
  const { applyEdit, applyFieldEdit } = useEditor().modelStore;
  const description = `${getItemName(item)} was edited`;
  return {
    onKeystroke: change => applyFieldEdit(description, model => applyChange(model, change)),
    onChoice: change => applyEdit(description, model => applyChange(model, change)),
  };
}
