import { RADIANS_PER_DEGREE } from '../../model/scalars';
import type { Bounds } from '../../model/bounds';
import type { Environment } from '../../model/types';
import type { Vector3 } from '../../model/vector';
import { computeReflection, computeSoilPermittivity, PERFECT_REFLECTION } from '../ground/soil';
import { type JobControl, throwIfCancelled } from '../jobControl';
import { computeHalfLengthsM } from '../matrix/coupling';
import { computeMeshBounds, type Segment } from '../mesh/mesh';
import {
  type ComplexValue,
  type ComplexVector,
  createComplexVector,
} from '../numerics/complexVector';
import { computeWavenumber, FREE_SPACE_IMPEDANCE_OHM } from '../physicalConstants';
import {
  applyReflection,
  computeCrossTerm,
  createFieldVector,
  type FieldVector,
  type Interference,
  multiplyFields,
} from './fieldVector';
import { computeRadiationVectors, type RadiatingCurrents } from './radiationVector';
import { computeSeriesCoefficients, createRadiatorLayout, type RadiatorLayout } from './radiators';

/** This many rays take at most about 20 ms on Hermes. */
const RAYS_PER_POLL = 12;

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

/** I·l of each half, in A·m. */
function computeMoments({ re, im }: ComplexVector, halfLengthsM: number[]): ComplexVector {
  const moments = createComplexVector(re.length);
  const { re: momentRe, im: momentIm } = moments;
  for (let half = re.length - 1; half >= 0; half--) {
    const lengthM = halfLengthsM[half >> 1];
    momentRe[half] = re[half] * lengthM;
    momentIm[half] = im[half] * lengthM;
  }
  return moments;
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
  /** k × the height of the antenna's highest point; 0 in free space. */
  readonly topHeightRad: number;
  /** EIRP in W of a radiation vector of 1 A·m. */
  readonly eirpScale: number;

  /** Set by `traceRays`. `opposite` is 180° round; in free space its elevation is also negated. */
  readonly forward: Ray = { direct: createFieldVector(), reflected: createFieldVector() };
  readonly opposite: Ray = { direct: createFieldVector(), reflected: createFieldVector() };

  private rayCount = 0;
  private readonly currents: RadiatingCurrents;
  private readonly moments: ComplexVector;
  /** Null for perfect ground. */
  private readonly permittivity: ComplexValue | null;

  constructor(
    { segments, environment, layout, bounds }: FarFieldGeometry,
    halfCurrents: ComplexVector,
    frequencyMHz: number,
    private readonly control: Pick<JobControl<never>, 'isCancelled'>,
  ) {
    const wavenumber = computeWavenumber(frequencyMHz);
    const halfLengthsM = computeHalfLengthsM(segments, environment.solverMethod, wavenumber);
    this.moments = computeMoments(halfCurrents, halfLengthsM);
    const coefficients = computeSeriesCoefficients(layout, this.moments, wavenumber);
    this.currents = { radiators: layout.radiators, coefficients, wavenumber };
    this.eirpScale = (wavenumber * wavenumber * FREE_SPACE_IMPEDANCE_OHM) / (8 * Math.PI);
    this.hasGround = environment.groundType !== 'free';
    this.permittivity =
      environment.groundType === 'real' ? computeSoilPermittivity(environment, wavenumber) : null;
    this.isElevated = this.hasGround && wavenumber * bounds.minimum.z > ELEVATED_CLEARANCE_RAD;
    this.heightRad = this.hasGround ? wavenumber * bounds.center.z : 0;
    this.topHeightRad = this.hasGround ? wavenumber * bounds.maximum.z : 0;
    this.extentRad = {
      x: (wavenumber * bounds.size.x) / 2,
      y: (wavenumber * bounds.size.y) / 2,
      z: wavenumber * (this.hasGround && !this.isElevated ? bounds.maximum.z : bounds.size.z / 2),
    };
  }

  traceRays(elevationDeg: number, azimuthDeg: number): void {
    if (++this.rayCount % RAYS_PER_POLL === 0) throwIfCancelled(this.control);
    const { currents, forward, opposite, permittivity } = this;
    const elevationRad = elevationDeg * RADIANS_PER_DEGREE;
    const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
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

  getRayEirpW({ direct, reflected }: Ray, interference: Interference): number {
    const directPower = multiplyFields(direct, direct);
    if (!this.hasGround) return this.eirpScale * directPower;
    const meanPower = directPower + multiplyFields(reflected, reflected);
    return (
      this.eirpScale *
      Math.max(meanPower + 2 * computeCrossTerm(direct, reflected, interference), 0)
    );
  }

  /** The EIRP if the fields of all currents, and of their images, added in phase. */
  computeMaxEirpW(): number {
    const { re, im } = this.moments;
    let moment = 0;
    for (let half = re.length - 1; half >= 0; half--) {
      moment += Math.sqrt(re[half] * re[half] + im[half] * im[half]);
    }
    return this.eirpScale * moment * moment * (this.hasGround ? 4 : 1);
  }

  computeEirpW(
    elevationDeg: number,
    azimuthDeg: number,
    interference: Interference = 'actual',
  ): number {
    this.traceRays(elevationDeg, azimuthDeg);
    return this.getRayEirpW(this.forward, interference);
  }
}
