import { createContext, useContext } from 'react';
import { COLORS_BY_SCHEME, GAIN_RAMP, type ColorName } from '../theme/colors';

const LINE = { fill: 'none', strokeLinejoin: 'round' } as const;

/** Line style alone tells the traces apart, so a chart does not depend on colour vision. */
export const STROKES = {
  calculated: { ...LINE, strokeWidth: 2.2, strokeLinecap: 'round' },
  secondary: { ...LINE, strokeWidth: 2, strokeDasharray: [6, 5] as number[] },
  comparison: { ...LINE, strokeWidth: 1.3, strokeDasharray: [4, 4] as number[] },
  measured: {
    ...LINE,
    strokeWidth: 3.4,
    strokeLinecap: 'round',
    strokeDasharray: [0.1, 7] as number[],
  },
  guide: { ...LINE, strokeWidth: 1, strokeDasharray: [2, 3] as number[] },
  annotation: { ...LINE, strokeWidth: 1.3, strokeLinecap: 'round' },
  grid: { ...LINE, strokeWidth: 0.8 },
} as const;

/** True below a result that was computed before the latest model edit. */
export const IsStaleContext = createContext(false);

type ResultColorNames = Record<'trace' | 'traceLabel' | 'patternFill' | 'figure', ColorName>;

const CURRENT_COLOR_NAMES: ResultColorNames = {
  trace: 'resultAccent',
  traceLabel: 'resultAccent',
  patternFill: 'patternFill',
  figure: 'text',
};

const STALE_COLOR_NAMES: ResultColorNames = {
  trace: 'outline',
  traceLabel: 'textSecondary',
  patternFill: 'outline',
  figure: 'textSecondary',
};

export function useResultColorNames(): ResultColorNames {
  return useContext(IsStaleContext) ? STALE_COLOR_NAMES : CURRENT_COLOR_NAMES;
}

const { light, dark } = COLORS_BY_SCHEME;
const STALE_GAIN_RAMP = [dark.grid, dark.outline, light.grid];

/** The colours of a 3D pattern, from low gain to high. */
export function useGainRamp(): string[] {
  return useContext(IsStaleContext) ? STALE_GAIN_RAMP : GAIN_RAMP;
}
