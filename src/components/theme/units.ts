import { createContext, useContext } from 'react';
import { createUnits, DEFAULT_UNIT_PREFERENCES, type Units } from '../../services/units/quantities';

export const UnitsContext = createContext(createUnits(DEFAULT_UNIT_PREFERENCES));

export function useUnits(): Units {
  return useContext(UnitsContext);
}
