import { createContext, useContext } from 'react';
import { useColors } from './theme';

/** True inside a panel, action bar or sheet; false on the screen's background. */
export const IsOnSurfaceContext = createContext(false);

/** The fill that separates a button or chip from whatever is behind it. */
export function useControlBackground(): string {
  const colors = useColors();
  return useContext(IsOnSurfaceContext) ? colors.controlBackground : colors.surface;
}
