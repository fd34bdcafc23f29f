export type CutPlane = 'azimuth' | 'elevation';

/**
 * The ARRL log scale: radius = 0.89^(−dB / 2). relativeGainDb is 0 at the outer ring, where the
 * radius is 1, and negative inside it.
 */
export function convertGainToRadius(relativeGainDb: number): number {
  return 0.89 ** (-relativeGainDb / 2);
}
