import { RADIANS_PER_DEGREE } from '../../model/scalars';
import { computeNorm } from '../../model/vector';
import { GAUSS_4_POINT } from '../numerics/gaussLegendre';
import type { ProgressCallback } from '../progress';
import type { FarField } from './farField';

/** The first panel is narrow, because reflection changes quickly near the horizon. */
const FIRST_PANEL_RAD = 0.05;
/** k × size × the width of a panel of four Gauss points. */
const PANEL_PHASE_RAD = 2.5;
/** Bounds the time for very large antennas, whose many narrow lobes average out. */
const MAX_RESOLVED_RADIUS_RAD = 100;

/** The mean EIRP of `forward` and `opposite` round one elevation, by the trapezoidal rule. */
function computeMeanEirpW(farField: FarField, elevationRad: number): number {
  const { extentRad, hasGround, isElevated } = farField;
  const rangeRad = Math.min(Math.hypot(extentRad.x, extentRad.y), MAX_RESOLVED_RADIUS_RAD);
  const halfTurnCount = Math.ceil(1.1 * rangeRad * Math.cos(elevationRad)) + 4;
  const sampleCount = hasGround ? halfTurnCount : 2 * halfTurnCount;
  const interference = isElevated ? 'mean' : 'actual';
  let sumW = 0;
  for (let index = 0; index < sampleCount; index++) {
    farField.traceRays(elevationRad / RADIANS_PER_DEGREE, (180 * index) / halfTurnCount);
    sumW += farField.getRayEirpW(farField.forward, interference);
    sumW += farField.getRayEirpW(farField.opposite, interference);
  }
  return sumW / (2 * sampleCount);
}

/**
 * The power radiated into the sky: ∫ EIRP dΩ / 4π. For an elevated antenna the interference fringes
 * average out, to within 1 / 2kh of the power near the zenith.
 */
export function computeRadiatedPowerW(farField: FarField, onProgress: ProgressCallback): number {
  const { nodes, weights } = GAUSS_4_POINT;
  const radiusRad = Math.min(computeNorm(farField.extentRad), MAX_RESOLVED_RADIUS_RAD);
  const maxWidthRad = PANEL_PHASE_RAD / (radiusRad + 2);
  let powerW = 0;
  for (let startRad = 0; startRad < Math.PI / 2;) {
    const endRad = Math.min(startRad + maxWidthRad, FIRST_PANEL_RAD + 4 * startRad, Math.PI / 2);
    onProgress(Math.sin(startRad));
    for (let index = 0; index < nodes.length; index++) {
      const elevationRad = startRad + nodes[index] * (endRad - startRad);
      const meanEirpW = computeMeanEirpW(farField, elevationRad);
      powerW += meanEirpW * Math.cos(elevationRad) * weights[index] * (endRad - startRad);
    }
    startRad = endRad;
  }
  return farField.hasGround ? powerW / 2 : powerW;
}
