export type CutPlane = 'azimuth' | 'elevation';

/** On the ARRL log scale, the radius shrinks by this factor for every 2 dB. */
const RADIUS_FACTOR = 0.89;

/** relativeGainDb is 0 at the outer ring, where the radius is 1, and negative inside it. */
export function convertGainToRadius(relativeGainDb: number): number {
  return RADIUS_FACTOR ** (-relativeGainDb / 2);
}

export function convertRadiusToGain(radius: number): number {
  return (-2 * Math.log(radius)) / Math.log(RADIUS_FACTOR);
}
