import type { ImpedancePoint } from '../model/types';
import { getWavelengthM } from '../model/wavelength';

export type ReactiveComponent =
  { type: 'inductor'; inductanceUh: number } | { type: 'capacitor'; capacitancePf: number };

/** A component is null when the load needs only the other one. */
export interface LNetwork {
  series: ReactiveComponent | null;
  shunt: ReactiveComponent | null;
  shuntSide: 'source' | 'load';
  /** The highest |X| / R at any node, the load included. It limits the bandwidth of the match. */
  qualityFactor: number;
}

export interface QuarterWaveLine {
  impedanceOhm: number;
  /** At velocity factor 1. */
  lengthM: number;
  /** In series with the load to cancel its reactance; the line matches only a resistance. */
  series: ReactiveComponent | null;
}

/** A reactance or susceptance below this fraction of the source's immittance is rounding error. */
const RELATIVE_TOLERANCE = 1e-7;

function createComponent(reactanceOhm: number, frequencyMHz: number): ReactiveComponent {
  const angularFrequencyRadPerUs = 2 * Math.PI * frequencyMHz;
  return reactanceOhm > 0
    ? { type: 'inductor', inductanceUh: reactanceOhm / angularFrequencyRadPerUs }
    : { type: 'capacitor', capacitancePf: -1e6 / (angularFrequencyRadPerUs * reactanceOhm) };
}

/**
 * The signed Q = ±√(ratio − 1) of each network that transforms a resistance by ratio.
 * The positive root is the low-pass form. A ratio of 1 gives a single component, which is also a
 * root of the other topology, so it is not repeated here.
 */
function getSignedQualityFactors(ratio: number): number[] {
  const qualityFactor = Math.sqrt(Math.max(ratio - 1, 0));
  return qualityFactor > RELATIVE_TOLERANCE ? [qualityFactor, -qualityFactor] : [];
}

export function isAlreadyMatched({ zR, zX }: ImpedancePoint, sourceOhm: number): boolean {
  return zR === sourceOhm && zX === 0;
}

/** Every distinct lossless L-network that presents sourceOhm to the source. Requires zR > 0. */
export function designLNetworks(
  { zR, zX, frequencyMHz }: ImpedancePoint,
  sourceOhm: number,
): LNetwork[] {
  // Immittances are normalized to sourceOhm.
  const resistance = zR / sourceOhm;
  const reactance = zX / sourceOhm;
  const conductance = resistance / (resistance ** 2 + reactance ** 2);
  const susceptance = -reactance / (resistance ** 2 + reactance ** 2);

  function createNetwork(
    shuntSide: LNetwork['shuntSide'],
    signedQ: number,
    seriesReactance: number,
    shuntSusceptance: number,
  ): LNetwork {
    const hasSeries = Math.abs(seriesReactance) > RELATIVE_TOLERANCE;
    const hasShunt = Math.abs(shuntSusceptance) > RELATIVE_TOLERANCE;
    return {
      series: hasSeries ? createComponent(seriesReactance * sourceOhm, frequencyMHz) : null,
      shunt: hasShunt ? createComponent(-sourceOhm / shuntSusceptance, frequencyMHz) : null,
      shuntSide,
      qualityFactor: Math.max(Math.abs(signedQ), Math.abs(zX) / zR),
    };
  }

  return [
    ...getSignedQualityFactors(1 / resistance).map(signedQ =>
      createNetwork('source', signedQ, signedQ * resistance - reactance, signedQ),
    ),
    ...getSignedQualityFactors(1 / conductance).map(signedQ =>
      createNetwork('load', signedQ, signedQ, signedQ * conductance - susceptance),
    ),
  ];
}

/** Z = √(R·Z₀). Requires zR > 0. */
export function designQuarterWaveLine(
  { zR, zX, frequencyMHz }: ImpedancePoint,
  sourceOhm: number,
): QuarterWaveLine {
  return {
    impedanceOhm: Math.sqrt(zR * sourceOhm),
    lengthM: getWavelengthM(frequencyMHz) / 4,
    series: zX === 0 ? null : createComponent(-zX, frequencyMHz),
  };
}
