import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import type { EditorStore } from '../../services/stores/EditorStore';
import type { ScreenProps } from '../routes';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditor(): EditorStore {
  const editor = useContext(EditorContext);
  if (editor === null) throw new Error('useEditor requires an enclosing EditorContext');
  return editor;
}

/** Returns a function that closes the keypad and runs an action, once no typed text is at risk. */
export function useGuardedAction(): (action: () => void) => void {
  const { inputGuard } = useEditor();
  return action => {
    Keyboard.dismiss();
    inputGuard.guardAction(action);
  };
}

export function useEditorNavigation(): ScreenProps<'GeometryEditor'>['navigation'] {
  return useNavigation();
}
