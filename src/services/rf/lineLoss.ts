import { convertSwrToReflectionMagnitude } from './swr';

export interface LineLoss {
  matchedLossDb: number;
  additionalLossDb: number;
  totalLossDb: number;
  antennaPowerW: number;
  matchedLossW: number;
  additionalLossW: number;
}

function convertDbToPowerRatio(valueDb: number): number {
  return 10 ** (valueDb / 10);
}

function convertReflectionMagnitudeToSwr(reflectionMagnitude: number): number {
  return (1 + reflectionMagnitude) / (1 - reflectionMagnitude);
}

/**
 * Total loss = 10·log10[(a² − |Γ|²) / (a·(1 − |Γ|²))], with a = 10^(matchedLossDb / 10) and Γ at
 * the antenna. The factor a is taken out of the logarithm, so that a long line cannot overflow.
 */
export function computeLineLoss(
  matchedLossDb: number,
  antennaSwr: number,
  powerW: number,
): LineLoss {
  const reflectedFraction = convertSwrToReflectionMagnitude(antennaSwr) ** 2;
  const returnedFraction = reflectedFraction * convertDbToPowerRatio(-2 * matchedLossDb);
  // 1 − |Γ|², in a form that does not cancel at a very high SWR.
  const acceptedFraction = 4 / (antennaSwr + 2 + 1 / antennaSwr);
  const additionalLossDb = Math.max(10 * Math.log10((1 - returnedFraction) / acceptedFraction), 0);
  const totalLossDb = matchedLossDb + additionalLossDb;
  const matchedPowerW = powerW * convertDbToPowerRatio(-matchedLossDb);
  const antennaPowerW = powerW * convertDbToPowerRatio(-totalLossDb);
  return {
    matchedLossDb,
    additionalLossDb,
    totalLossDb,
    antennaPowerW,
    matchedLossW: powerW - matchedPowerW,
    additionalLossW: matchedPowerW - antennaPowerW,
  };
}

/** The SWR at the radio when the far end is open or shorted. No antenna can give a higher one. */
export function computeMaxRadioSwr(matchedLossDb: number): number {
  return convertReflectionMagnitudeToSwr(convertDbToPowerRatio(-matchedLossDb));
}

/** |Γ| at the antenna is a times |Γ| at the radio. Requires radioSwr < computeMaxRadioSwr. */
export function computeAntennaSwr(radioSwr: number, matchedLossDb: number): number {
  return convertReflectionMagnitudeToSwr(
    convertSwrToReflectionMagnitude(radioSwr) * convertDbToPowerRatio(matchedLossDb),
  );
}
