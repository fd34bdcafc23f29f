import type { Reflection } from '../ground/soil';

/** The θ (vertical) and φ (horizontal) components of a radiation vector, in A·m. */
export interface FieldVector {
  verticalRe: number;
  verticalIm: number;
  horizontalRe: number;
  horizontalIm: number;
}

export function createFieldVector(): FieldVector {
  return { verticalRe: 0, verticalIm: 0, horizontalRe: 0, horizontalIm: 0 };
}

export function applyReflection(field: FieldVector, { vertical, horizontal }: Reflection): void {
  const { verticalRe, verticalIm, horizontalRe, horizontalIm } = field;
  field.verticalRe = verticalRe * vertical.re - verticalIm * vertical.im;
  field.verticalIm = verticalRe * vertical.im + verticalIm * vertical.re;
  field.horizontalRe = horizontalRe * horizontal.re - horizontalIm * horizontal.im;
  field.horizontalIm = horizontalRe * horizontal.im + horizontalIm * horizontal.re;
}

/** Re(first · conj(second)). */
export function multiplyFields(first: FieldVector, second: FieldVector): number {
  return (
    first.verticalRe * second.verticalRe +
    first.verticalIm * second.verticalIm +
    first.horizontalRe * second.horizontalRe +
    first.horizontalIm * second.horizontalIm
  );
}

/** Im(first · conj(second)). */
function multiplyFieldsInQuadrature(first: FieldVector, second: FieldVector): number {
  return (
    first.verticalIm * second.verticalRe -
    first.verticalRe * second.verticalIm +
    first.horizontalIm * second.horizontalRe -
    first.horizontalRe * second.horizontalIm
  );
}

/** How two waves combine: at their actual phase difference, at the best one, or averaged over all. */
export type Interference = 'actual' | 'envelope' | 'mean';

/** Half of what interference adds to the power of two waves. */
export function computeCrossTerm(
  first: FieldVector,
  second: FieldVector,
  interference: Interference,
): number {
  if (interference === 'mean') return 0;
  const re = multiplyFields(first, second);
  return interference === 'actual' ? re : Math.hypot(re, multiplyFieldsInQuadrature(first, second));
}

/** Turns `reflected` by the phase at which it adds most to `direct`. */
export function alignPhase(direct: FieldVector, reflected: FieldVector): void {
  const phaseRad = Math.atan2(
    multiplyFieldsInQuadrature(direct, reflected),
    multiplyFields(direct, reflected),
  );
  const rotation = { re: Math.cos(phaseRad), im: Math.sin(phaseRad) };
  applyReflection(reflected, { vertical: rotation, horizontal: rotation });
}
