import type { Bounds } from '../../model/bounds';
import type { Environment } from '../../model/types';
import type { Vector3 } from '../../model/vector';
import {
  computeReflection,
  computeSoilPermittivity,
  PERFECT_REFLECTION,
  type Reflection,
} from '../ground/soil';
import { computeHalfLengthsM } from '../matrix/coupling';
import { computeMeshBounds, getSegmentIndex, type Segment } from '../mesh/mesh';
import type { ComplexValue, ComplexVector } from '../numerics/complexVector';
import { computeWavenumber, FREE_SPACE_IMPEDANCE_OHM } from '../physicalConstants';
import {
  computeRadiationVectors,
  createFieldVector,
  type FieldVector,
  type RadiatingCurrents,
} from './radiationVector';
import { computeSeriesCoefficients, createRadiatorLayout, type RadiatorLayout } from './radiators';

export const RAD_PER_DEG = Math.PI / 180;

/** Above this k × clearance, about 4 λ, the lobes that the ground causes are too many to sample. */
const ELEVATED_CLEARANCE_RAD = 25;

/** What the far field needs of a model that does not depend on the currents or the frequency. */
export interface FarFieldGeometry {
  segments: Segment[];
  environment: Environment;
  layout: RadiatorLayout;
  bounds: Bounds;
}

export function createFarFieldGeometry(
  segments: Segment[],
  environment: Environment,
): FarFieldGeometry {
  const layout = createRadiatorLayout(segments, computeWavenumber(environment.frequencyMHz));
  return { segments, environment, layout, bounds: computeMeshBounds(segments) };
}

/** The approximate time of one `traceRays` on Hermes, for pacing progress. */
export function estimateRayTimeUs({ layout, environment }: FarFieldGeometry): number {
  const sumTimeUs = 1 + 0.25 * layout.radiators.length + 0.015 * layout.valueCount;
  return environment.groundType === 'free' ? sumTimeUs : 2 * sumTimeUs;
}

/** The waves that leave in one direction. `reflected` is zero in free space. */
export interface Ray {
  direct: FieldVector;
  reflected: FieldVector;
}

function applyReflection(field: FieldVector, { vertical, horizontal }: Reflection): void {
  const { verticalRe, verticalIm, horizontalRe, horizontalIm } = field;
  field.verticalRe = verticalRe * vertical.re - verticalIm * vertical.im;
  field.verticalIm = verticalRe * vertical.im + verticalIm * vertical.re;
  field.horizontalRe = horizontalRe * horizontal.re - horizontalIm * horizontal.im;
  field.horizontalIm = horizontalRe * horizontal.im + horizontalIm * horizontal.re;
}

/**
 * The far field of one solution, as equivalent isotropic radiated power: EIRP = k²η·|N|² / 8π, for the
 * transverse radiation vector N. Gain is EIRP divided by input power.
 */
export class FarField {
  readonly hasGround: boolean;
  /** Whether the antenna is so high that the direct and reflected waves are sampled separately. */
  readonly isElevated: boolean;
  /** k × half the size of what interferes: the antenna, and its image unless it is elevated. */
  readonly extentRad: Vector3;
  /** k × the height of the antenna's centre; 0 in free space. */
  readonly heightRad: number;
  /** EIRP in W of a radiation vector of 1 A·m. */
  readonly eirpScale: number;

  /** Set by `traceRays`. `opposite` is 180° round; in free space its elevation is also negated. */
  readonly forward: Ray = { direct: createFieldVector(), reflected: createFieldVector() };
  readonly opposite: Ray = { direct: createFieldVector(), reflected: createFieldVector() };

  private readonly currents: RadiatingCurrents;
  private readonly halfLengthsM: number[];
  /** Null for perfect ground. */
  private readonly permittivity: ComplexValue | null;

  constructor(
    { segments, environment, layout, bounds }: FarFieldGeometry,
    private readonly halfCurrents: ComplexVector,
    frequencyMHz: number,
  ) {
    const wavenumber = computeWavenumber(frequencyMHz);
    const halfLengthsM = computeHalfLengthsM(segments, environment.solverMethod, wavenumber);
    const coefficients = computeSeriesCoefficients(layout, halfCurrents, halfLengthsM, wavenumber);
    this.currents = { radiators: layout.radiators, coefficients, wavenumber };
    this.halfLengthsM = halfLengthsM;
    this.eirpScale = (wavenumber * wavenumber * FREE_SPACE_IMPEDANCE_OHM) / (8 * Math.PI);
    this.hasGround = environment.groundType !== 'free';
    this.permittivity =
      environment.groundType === 'real' ? computeSoilPermittivity(environment, wavenumber) : null;
    this.isElevated = this.hasGround && wavenumber * bounds.minimum.z > ELEVATED_CLEARANCE_RAD;
    this.heightRad = this.hasGround ? wavenumber * bounds.center.z : 0;
    this.extentRad = {
      x: (wavenumber * bounds.size.x) / 2,
      y: (wavenumber * bounds.size.y) / 2,
      z: wavenumber * (this.hasGround && !this.isElevated ? bounds.maximum.z : bounds.size.z / 2),
    };
  }

  traceRays(elevationDeg: number, azimuthDeg: number): void {
    const { currents, forward, opposite, permittivity } = this;
    const elevationRad = elevationDeg * RAD_PER_DEG;
    const azimuthRad = azimuthDeg * RAD_PER_DEG;
    if (!this.hasGround) {
      computeRadiationVectors(currents, elevationRad, azimuthRad, forward.direct, opposite.direct);
      return;
    }
    computeRadiationVectors(currents, elevationRad, azimuthRad, forward.direct, opposite.reflected);
    computeRadiationVectors(
      currents,
      -elevationRad,
      azimuthRad,
      forward.reflected,
      opposite.direct,
    );
    const reflection = permittivity
      ? computeReflection(permittivity, { re: Math.sin(elevationRad), im: 0 })
      : PERFECT_REFLECTION;
    applyReflection(forward.reflected, reflection);
    applyReflection(opposite.reflected, reflection);
  }

  /** `coherence` scales the interference of the two waves: 1 is the true field, and 0 its local mean. */
  getRayEirpW({ direct, reflected }: Ray, coherence: number): number {
    const directPower = multiplyFields(direct, direct);
    if (!this.hasGround) return this.eirpScale * directPower;
    const interference = 2 * coherence * multiplyFields(direct, reflected);
    return (
      this.eirpScale *
      Math.max(directPower + multiplyFields(reflected, reflected) + interference, 0)
    );
  }

  /** The EIRP if the fields of all currents, and of their images, added in phase. */
  computeMaxEirpW(): number {
    const { halfLengthsM } = this;
    const { re, im } = this.halfCurrents;
    let moment = 0;
    for (let half = re.length - 1; half >= 0; half--) {
      moment +=
        Math.sqrt(re[half] * re[half] + im[half] * im[half]) * halfLengthsM[getSegmentIndex(half)];
    }
    return this.eirpScale * moment * moment * (this.hasGround ? 4 : 1);
  }

  computeEirpW(elevationDeg: number, azimuthDeg: number, coherence = 1): number {
    this.traceRays(elevationDeg, azimuthDeg);
    return this.getRayEirpW(this.forward, coherence);
  }
}

/** Re(first · conj(second)). */
function multiplyFields(first: FieldVector, second: FieldVector): number {
  return (
    first.verticalRe * second.verticalRe +
    first.verticalIm * second.verticalIm +
    first.horizontalRe * second.horizontalRe +
    first.horizontalIm * second.horizontalIm
  );
}
