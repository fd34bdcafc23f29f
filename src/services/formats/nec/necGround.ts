import type { Environment } from '../../model/types';
import { formatCard } from './necCard';
import type { NecWire } from './necMesh';

/** `mininec` is perfect ground for the currents and real ground for the far field. */
export type NecGround = 'free' | 'perfect' | 'sommerfeld' | 'mininec';

/** A 5° sphere, or a cut in 1° steps: in azimuth, or in elevation through +X. */
export type NecPattern = 'sphere' | 'azimuth' | 'elevation';

/** XNDA: vertical and horizontal power gain, not normalised. */
const RP_OUTPUT_CODE = 1000;
const RP_MODES = { normal: 0, circularCliff: 3 };
/** Over ground the horizon is a null, so the azimuth cut is taken above it. */
const AZIMUTH_CUT_ELEVATION_DEG = 20;

/** NEC-2 cannot connect a wire to Sommerfeld ground. */
export function selectNecGround({ groundType }: Environment, mesh: NecWire[]): NecGround {
  if (groundType !== 'real') return groundType;
  return mesh.some(wire => wire.ends.some(point => point.z === 0)) ? 'mininec' : 'sommerfeld';
}

/** Starts with the GE card that ends the geometry. */
export function formatGroundCards(ground: NecGround, environment: Environment): string[] {
  const soil = [environment.groundPermittivity, environment.groundConductivity];
  switch (ground) {
    case 'free':
      return [formatCard('GE', 0)];
    case 'perfect':
      return [formatCard('GE', 1), formatCard('GN', 1)];
    case 'sommerfeld':
      return [formatCard('GE', 1), formatCard('GN', 2, 0, 0, 0, ...soil)];
    case 'mininec':
      // The soil is a second medium that starts at radius 0, which only the far field sees.
      return [
        formatCard('GE', 1),
        formatCard('GN', 1),
        formatCard('GD', 0, 0, 0, 0, ...soil, 0, 0),
      ];
  }
}

/** Fields: θ count, φ count, output code, θ start, φ start, θ step, φ step. θ is from the zenith. */
export function formatPatternCard(pattern: NecPattern, ground: NecGround): string {
  const mode = ground === 'mininec' ? RP_MODES.circularCliff : RP_MODES.normal;
  const isFreeSpace = ground === 'free';
  switch (pattern) {
    case 'sphere':
      return formatCard('RP', mode, isFreeSpace ? 37 : 19, 73, RP_OUTPUT_CODE, 0, 0, 5, 5);
    case 'azimuth': {
      const thetaDeg = isFreeSpace ? 90 : 90 - AZIMUTH_CUT_ELEVATION_DEG;
      return formatCard('RP', mode, 1, 360, RP_OUTPUT_CODE, thetaDeg, 0, 0, 1);
    }
    case 'elevation':
      return formatCard('RP', mode, isFreeSpace ? 360 : 181, 1, RP_OUTPUT_CODE, -90, 0, 1, 0);
  }
}
