import type { ReactiveComponent } from '../../services/rf/matching';

/** A two-terminal symbol, drawn along the x axis and centred on the origin. */
export interface SchematicSymbol {
  path: string;
  /** The distance from the origin to each terminal. */
  halfLength: number;
}

const SYMBOLS = {
  inductor: { path: `M-22 0${'a5.5 7 0 0 1 11 0'.repeat(4)}`, halfLength: 22 },
  capacitor: { path: 'M-20 0H-4M-4-11V11M4-11V11M4 0H20', halfLength: 20 },
};

export function getComponentSymbol(component: ReactiveComponent): SchematicSymbol {
  return SYMBOLS[component.type];
}

export const COAXIAL_LINE_RADIUS = 9;

/** A cylinder seen slightly from the left, so that its left end is a whole ellipse. */
export function createCoaxialLineSymbol(halfLength: number): SchematicSymbol {
  const capX = halfLength - 4;
  const arcDown = `a4 ${COAXIAL_LINE_RADIUS} 0 0 1 0 ${2 * COAXIAL_LINE_RADIUS}`;
  const arcUp = `a4 ${COAXIAL_LINE_RADIUS} 0 0 1 0 ${-2 * COAXIAL_LINE_RADIUS}`;
  return {
    path: `M${-capX} ${-COAXIAL_LINE_RADIUS}H${capX}${arcDown}H${-capX}${arcUp}${arcDown}`,
    halfLength,
  };
}
