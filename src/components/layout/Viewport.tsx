import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsEditing } from '../fields/activeField';
import { FontScaleLimit } from '../theme/FontScaleLimit';

const DESIGN_WINDOW_HEIGHT = 844;
/** Status bar, header and action bar: the part of the window that does not scale. */
const FIXED_HEIGHT = 160;
/** With the keypad open, a shorter window has room only for the fields. */
const MIN_WINDOW_HEIGHT_WHILE_EDITING = 760;

interface ViewportProps {
  /** Height in a window 844 pt high. It scales with the window. */
  height: number;
  /** The same, while the keypad or keyboard is open. */
  editingHeight?: number;
  children: ReactNode;
}

/** The drawing or result at the top of a screen. */
export function Viewport({ height, editingHeight = 150, children }: ViewportProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const isEditing = useIsEditing();
  const scale = (windowHeight - FIXED_HEIGHT) / (DESIGN_WINDOW_HEIGHT - FIXED_HEIGHT);
  const isHidden = isEditing && windowHeight < MIN_WINDOW_HEIGHT_WHILE_EDITING;
  const scaledHeight = Math.round((isEditing ? editingHeight : height) * scale);
  return (
    <View style={{ height: isHidden ? 0 : scaledHeight, overflow: 'hidden' }}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}
