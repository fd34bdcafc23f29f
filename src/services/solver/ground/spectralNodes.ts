import type Complex from 'complex.js';
import type { ComplexValue } from '../numerics/complexVector';
import { GAUSS_8_POINT } from '../numerics/gaussLegendre';

/*
 * Lengths in this file are multiplied by the wavenumber k, so they are in radians: rangeRad is kρ, the
 * horizontal distance, and a heightRad is k(z + z′).
 */

/** One plane wave of a Sommerfeld integral: sine = k_ρ/k and cosine = k_z/k. */
export interface SpectralNode {
  sine: number;
  cosine: ComplexValue;
  /** The quadrature weight of sine · d(sine) / (j · cosine). */
  weight: ComplexValue;
}

/** Eight Gauss points integrate this much oscillation or decay to about 10⁻⁶. */
const PANEL_PHASE_RAD = 8;
/** The evanescent integral ends where its exponential has fallen by this exponent. */
const DECAY_EXPONENT = 14;
/** An oscillating tail is tapered to zero over this phase, starting this far past any singularity. */
const TAPER_PHASE_RAD = 40;
const TAPER_MARGIN_RAD = 8;
const MIN_LATERAL_AMPLITUDE = 1e-3;

/** Whether the wave that travels through the soil, with wavenumber k√ε, matters at this range. */
export function hasLateralWave(
  permittivity: Complex,
  rangeRad: number,
  heightRad: number,
): boolean {
  const index = permittivity.sqrt();
  const exponent = Math.abs(index.im) * rangeRad + permittivity.sub(1).sqrt().re * heightRad;
  return Math.exp(-exponent) / (1 + index.abs() * rangeRad) > MIN_LATERAL_AMPLITUDE;
}

/** Calls addNode at the Gauss points of consecutive panels that cover 0 to `end`. */
function coverWithPanels(
  end: number,
  getPanelWidth: (start: number) => number,
  addNode: (position: number, weight: number) => void,
): void {
  const { nodes, weights } = GAUSS_8_POINT;
  for (let start = 0; start < end;) {
    const panelEnd = Math.min(start + getPanelWidth(start), end);
    for (let index = 0; index < nodes.length; index++) {
      addNode(start + nodes[index] * (panelEnd - start), weights[index] * (panelEnd - start));
    }
    start = panelEnd;
  }
}

/** Falls from 1 at fraction 0 to 0 at fraction 1, with three continuous derivatives. */
function computeTaper(fraction: number): number {
  if (fraction <= 0) return 1;
  return 1 - fraction ** 4 * (35 - fraction * (84 - fraction * (70 - 20 * fraction)));
}

/**
 * A quadrature along the real k_ρ axis, for one range and all heights between the two given. The
 * variables are the grazing angle for k_ρ < k, and γ = √(k_ρ²/k² − 1) beyond, which removes the
 * singularity at k_ρ = k. Panels shrink toward the surface-wave pole, 1/√|ε + 1| from that point, and
 * toward the branch point γ = √(ε − 1).
 */
export function createSpectralNodes(
  permittivity: Complex,
  rangeRad: number,
  minHeightRad: number,
  maxHeightRad: number,
): SpectralNode[] {
  const nodes: SpectralNode[] = [];
  const branchPoint = permittivity.sub(1).sqrt();
  const poleDistance = 1 / Math.sqrt(permittivity.add(1).abs());
  const firstWidth = 2 * Math.min(poleDistance, Math.max(branchPoint.abs(), 0.01));

  coverWithPanels(
    Math.PI / 2,
    start => Math.min(firstWidth + 2 * start, PANEL_PHASE_RAD / Math.hypot(rangeRad, maxHeightRad)),
    (angleRad, weight) => {
      const sine = Math.cos(angleRad);
      const cosine = { re: Math.sin(angleRad), im: 0 };
      nodes.push({ sine, cosine, weight: { re: 0, im: -weight * sine } });
    },
  );

  const lastSingularity = hasLateralWave(permittivity, rangeRad, minHeightRad)
    ? permittivity.sqrt().re
    : 1;
  const taperStart = lastSingularity + TAPER_MARGIN_RAD / rangeRad;
  const taperEnd = taperStart + TAPER_PHASE_RAD / rangeRad;
  coverWithPanels(
    Math.min(DECAY_EXPONENT / minHeightRad, Math.sqrt(taperEnd * taperEnd - 1)),
    start =>
      Math.min(
        Math.min(firstWidth, PANEL_PHASE_RAD / maxHeightRad) + 2 * start,
        Math.max(0.8 * Math.hypot(start - branchPoint.re, branchPoint.im), 0.02 * (1 + start)),
        PANEL_PHASE_RAD / rangeRad,
      ),
    (decayRate, weight) => {
      const sine = Math.sqrt(1 + decayRate * decayRate);
      const taper =
        sine > taperStart ? computeTaper((sine - taperStart) / (taperEnd - taperStart)) : 1;
      nodes.push({
        sine,
        cosine: { re: 0, im: -decayRate },
        weight: { re: weight * taper, im: 0 },
      });
    },
  );
  return nodes;
}
