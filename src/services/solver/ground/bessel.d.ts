declare module 'bessel' {
  /** The Bessel function of the first kind, J_order(x). */
  export function besselj(x: number, order: number): number;
}
