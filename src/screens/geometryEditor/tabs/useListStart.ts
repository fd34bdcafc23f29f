import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { GeometryItem } from '../../../services/model/geometryItem';

interface ListStart {
  /** For the list's `key`. */
  revision: number;
  index: number;
}

/**
 * The row at which the list starts. Selecting a row that is out of view starts the list again
 * there, because `scrollToIndex` misses a distant row whose offset is still an estimate.
 */
export function useListStart(
  listRef: RefObject<FlashListRef<object> | null>,
  selectedRow: GeometryItem | null,
): ListStart {
  const [listStart, setListStart] = useState({ revision: 0, index: selectedRow?.index ?? 0 });
  const initialRow = useRef(selectedRow);

  useEffect(() => {
    const list = listRef.current;
    if (list === null || selectedRow === null || selectedRow === initialRow.current) return;
    if (isRowInView(list, selectedRow.index)) return;
    setListStart(({ revision }) => ({ revision: revision + 1, index: selectedRow.index }));
  }, [listRef, selectedRow]);

  return listStart;
}

function isRowInView(list: FlashListRef<object>, index: number): boolean {
  const layout = list.getLayout(index);
  if (layout === undefined) return false;
  const top = layout.y - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + layout.height <= list.getWindowSize().height;
}
