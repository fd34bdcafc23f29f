import { RADIANS_PER_DEGREE } from '../../model/scalars';
import type { ProgressCallback } from '../progress';
import { type GainsByPolarization, SPHERE_STEP_DEG } from '../resultTypes';
import type { FarField, Ray } from './farField';
import { alignPhase } from './fieldVector';
import { GainScale } from './gain';
import type { Lobe } from './lobe';

const PROGRESS_STEP_DEG = 30;
/** Above 2 λ, the ground's lobes are under 15° apart, and rows 5° apart can fall in the nulls. */
const FINE_ROW_HEIGHT_RAD = 4 * Math.PI;
/** Above 10 λ they are under 3° apart, and samples 1° apart alias into false lobes. */
const ENVELOPE_CLEARANCE_RAD = 20 * Math.PI;

/** Samples a far field into arrays of gain in dBi. */
export class PatternSampler {
  readonly hasLobeEnvelope: boolean;
  private readonly gainScale: GainScale;

  constructor(
    readonly farField: FarField,
    readonly peak: Lobe,
    readonly inputPowerW: number,
    /** When false, only `total` is filled. */
    private readonly hasComponents: boolean,
  ) {
    const clearanceRad = 2 * farField.heightRad - farField.topHeightRad;
    this.hasLobeEnvelope = clearanceRad > ENVELOPE_CLEARANCE_RAD;
    this.gainScale = new GainScale(peak.eirpW, inputPowerW);
  }

  /** Azimuths 0…359°. */
  sampleAzimuthCut(elevationDeg: number, onProgress: ProgressCallback): GainsByPolarization {
    const { farField } = this;
    const gains = this.createGains(360);
    const isOppositeInCut = farField.hasGround || elevationDeg === 0;
    const count = isOppositeInCut ? 180 : 360;
    for (let azimuthDeg = 0; azimuthDeg < count; azimuthDeg++) {
      if (azimuthDeg % PROGRESS_STEP_DEG === 0) onProgress(azimuthDeg / count);
      farField.traceRays(elevationDeg, azimuthDeg);
      this.writeGains(gains, azimuthDeg, farField.forward);
      if (isOppositeInCut) this.writeGains(gains, azimuthDeg + 180, farField.opposite);
    }
    return gains;
  }

  /** From the horizon at azimuthDeg over the zenith: 181 values over ground, 360 in free space. */
  sampleElevationCut(azimuthDeg: number, onProgress: ProgressCallback): GainsByPolarization {
    const { farField } = this;
    const gains = this.createGains(farField.hasGround ? 181 : 360);
    const count = farField.hasGround ? 91 : 180;
    for (let angleDeg = 0; angleDeg < count; angleDeg++) {
      if (angleDeg % PROGRESS_STEP_DEG === 0) onProgress(angleDeg / count);
      this.traceVerticalRays(angleDeg, azimuthDeg);
      this.writeGains(gains, angleDeg, farField.forward);
      this.writeGains(
        gains,
        farField.hasGround ? 180 - angleDeg : 180 + angleDeg,
        farField.opposite,
      );
    }
    return gains;
  }

  /** The grid of `Analysis.sphere`. */
  sampleSphere(onProgress: ProgressCallback): GainsByPolarization {
    const { farField } = this;
    const columnCount = 360 / SPHERE_STEP_DEG;
    const rowStepDeg = farField.topHeightRad > FINE_ROW_HEIGHT_RAD ? 1 : SPHERE_STEP_DEG;
    const rowCount = (farField.hasGround ? 90 : 180) / rowStepDeg + 1;
    const gains = this.createGains(rowCount * columnCount);
    for (let row = 0; row < rowCount; row++) {
      onProgress(row / rowCount);
      const oppositeRow = farField.hasGround ? row : rowCount - 1 - row;
      for (let column = 0; column < columnCount / 2; column++) {
        this.traceVerticalRays(90 - row * rowStepDeg, column * SPHERE_STEP_DEG);
        this.writeGains(gains, row * columnCount + column, farField.forward);
        this.writeGains(gains, (oppositeRow + 0.5) * columnCount + column, farField.opposite);
      }
    }
    return gains;
  }

  /** `traceRays` for a pattern that varies in elevation. The envelope starts at the lowest lobe. */
  private traceVerticalRays(elevationDeg: number, azimuthDeg: number): void {
    const { farField } = this;
    farField.traceRays(elevationDeg, azimuthDeg);
    if (!this.hasLobeEnvelope) return;
    if (farField.heightRad * Math.sin(elevationDeg * RADIANS_PER_DEGREE) < Math.PI / 2) return;
    alignPhase(farField.forward.direct, farField.forward.reflected);
    alignPhase(farField.opposite.direct, farField.opposite.reflected);
  }

  private createGains(count: number): GainsByPolarization {
    const createArray = (): number[] => new Array<number>(this.hasComponents ? count : 0).fill(0);
    return {
      total: new Array<number>(count).fill(0),
      horizontal: createArray(),
      vertical: createArray(),
      rightHand: createArray(),
      leftHand: createArray(),
    };
  }

  /** The right-hand component is (E_θ + jE_φ)/√2, in the IEEE sense with time convention exp(+jωt). */
  private writeGains(gains: GainsByPolarization, index: number, { direct, reflected }: Ray): void {
    const { gainScale } = this;
    const scale = this.farField.eirpScale;
    const verticalRe = direct.verticalRe + reflected.verticalRe;
    const verticalIm = direct.verticalIm + reflected.verticalIm;
    const horizontalRe = direct.horizontalRe + reflected.horizontalRe;
    const horizontalIm = direct.horizontalIm + reflected.horizontalIm;
    const vertical = scale * (verticalRe * verticalRe + verticalIm * verticalIm);
    const horizontal = scale * (horizontalRe * horizontalRe + horizontalIm * horizontalIm);
    gains.total[index] = gainScale.convertToDbi(vertical + horizontal);
    if (!this.hasComponents) return;
    const handedness = scale * (verticalIm * horizontalRe - verticalRe * horizontalIm);
    gains.vertical[index] = gainScale.convertToDbi(vertical);
    gains.horizontal[index] = gainScale.convertToDbi(horizontal);
    gains.rightHand[index] = gainScale.convertToDbi((vertical + horizontal) / 2 + handedness);
    gains.leftHand[index] = gainScale.convertToDbi((vertical + horizontal) / 2 - handedness);
  }
}
