/** A direction and the EIRP toward it. The azimuth is from 0 to below 360. */
export interface Lobe {
  elevationDeg: number;
  azimuthDeg: number;
  eirpW: number;
}

/** Two values of EIRP within this fraction, about 0.001 dB, are a tie. */
const TIE_TOLERANCE = 2.5e-4;

export function isTied(first: Lobe, second: Lobe): boolean {
  return Math.abs(first.eirpW - second.eirpW) <= TIE_TOLERANCE * first.eirpW;
}

/** Orders tied lobes: the elevation nearest 0° first, then the lowest azimuth, then the upper one. */
export function compareDirections(first: Lobe, second: Lobe): number {
  return (
    Math.abs(first.elevationDeg) - Math.abs(second.elevationDeg) ||
    first.azimuthDeg - second.azimuthDeg ||
    second.elevationDeg - first.elevationDeg
  );
}

/** Sorts by descending EIRP, and keeps the preferred one of each set of tied lobes. */
export function mergeTiedLobes(lobes: Lobe[]): Lobe[] {
  const merged: Lobe[] = [];
  let strongest: Lobe | null = null;
  for (const lobe of lobes.slice().sort((first, second) => second.eirpW - first.eirpW)) {
    if (strongest === null || !isTied(strongest, lobe)) {
      strongest = lobe;
      merged.push(lobe);
    } else if (compareDirections(lobe, merged[merged.length - 1]) < 0) {
      merged[merged.length - 1] = lobe;
    }
  }
  return merged;
}

export function normalizeAzimuthDeg(azimuthDeg: number): number {
  return ((azimuthDeg % 360) + 360) % 360;
}
