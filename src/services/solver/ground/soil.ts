import Complex from 'complex.js';
import type { Soil } from '../../model/soils';
import type { ComplexValue } from '../numerics/complexVector';
import { FREE_SPACE_IMPEDANCE_OHM } from '../physicalConstants';

/** The complex relative permittivity ε = εr − jσ/(ωε₀), where 1/(ωε₀) = η/k. */
export function computeSoilPermittivity(soil: Soil, wavenumber: number): Complex {
  const lossTerm = (soil.groundConductivity * FREE_SPACE_IMPEDANCE_OHM) / wavenumber;
  return new Complex(soil.groundPermittivity, -lossTerm);
}

/** K = (ε − 1)/(ε + 1): the strength of a static charge's image in the soil. */
export function computeImageFactor(permittivity: Complex): Complex {
  return permittivity.sub(1).div(permittivity.add(1));
}

/** Fresnel reflection coefficients. Over perfect ground, horizontal is −1 and vertical is +1. */
export interface Reflection {
  horizontal: ComplexValue;
  vertical: ComplexValue;
}

export const PERFECT_REFLECTION: Reflection = {
  horizontal: { re: -1, im: 0 },
  vertical: { re: 1, im: 0 },
};

/** (a − b)/(a + b), or 0 when both are 0, which is grazing incidence on a soil equal to air. */
function computeContrast(aRe: number, aIm: number, bRe: number, bIm: number): ComplexValue {
  const denominator = (aRe + bRe) * (aRe + bRe) + (aIm + bIm) * (aIm + bIm);
  if (denominator === 0) return { re: 0, im: 0 };
  return {
    re: (aRe * aRe + aIm * aIm - bRe * bRe - bIm * bIm) / denominator,
    im: (2 * (aIm * bRe - aRe * bIm)) / denominator,
  };
}

/**
 * r_h = (c − q)/(c + q) and r_v = (εc − q)/(εc + q), with q = √(ε − 1 + c²) and Im q ≤ 0. c is the cosine
 * of the angle from the vertical: real for a plane wave, and negative imaginary for an evanescent one.
 */
export function computeReflection(permittivity: ComplexValue, cosine: ComplexValue): Reflection {
  const squareRe = permittivity.re - 1 + cosine.re * cosine.re - cosine.im * cosine.im;
  const loss = Math.abs(permittivity.im);
  const larger = Math.sqrt((Math.sqrt(squareRe * squareRe + loss * loss) + Math.abs(squareRe)) / 2);
  const smaller = larger === 0 ? 0 : loss / (2 * larger);
  const rootRe = squareRe >= 0 ? larger : smaller;
  const rootIm = squareRe >= 0 ? -smaller : -larger;
  const scaledRe = permittivity.re * cosine.re - permittivity.im * cosine.im;
  const scaledIm = permittivity.re * cosine.im + permittivity.im * cosine.re;
  return {
    horizontal: computeContrast(cosine.re, cosine.im, rootRe, rootIm),
    vertical: computeContrast(scaledRe, scaledIm, rootRe, rootIm),
  };
}
