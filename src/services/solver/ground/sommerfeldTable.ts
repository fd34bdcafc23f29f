import type Complex from 'complex.js';
import type { Segment } from '../mesh/mesh';
import type { ComplexValue } from '../numerics/complexVector';
import { mapProgress, type ProgressCallback } from '../progress';
import { createAxisNodes, CubicAxis } from './cubicAxis';
import { COMPONENT_COUNT, integrateRemainder } from './sommerfeldIntegrals';
import { hasLateralWave } from './spectralNodes';

/** The horizontal distances ρ and the height sums z + z′ that a table must cover. */
export interface TableExtent {
  maxRangeM: number;
  minHeightSumM: number;
  maxHeightSumM: number;
}

/** Beyond this kR from the image, about 320 λ, the remainder couples two dipoles by under 0.1 Ω. */
export const MAX_DISTANCE_RAD = 2000;
/** Node spacing as a fraction of the distance from the image. */
const RELATIVE_STEP = 0.25;
/** Node spacing where the lateral wave matters, as a phase in the soil. */
const LATERAL_STEP_RAD = 0.8;
/** An extent below this fraction of the height counts as a single value. */
const MIN_RELATIVE_EXTENT = 1e-6;
const VALUE_COUNT = 2 * COMPONENT_COUNT;

/** The table at one range: real and imaginary parts of each component, at each height. */
interface Column {
  values: Float64Array;
  /** `values` interpolated at cachedHeightSumM. Horizontal wires repeat one height many times. */
  cachedValues: Float64Array;
  cachedHeightSumM: number;
}

/**
 * `integrateRemainder` on a grid of ρ and z + z′, for one frequency. The values are stored divided by
 * exp(−jkR)/R, where R is the distance from the image, which leaves them smooth on the scale of R.
 */
export class SommerfeldTable {
  private readonly rangeAxis: CubicAxis;
  /** Null when every wire is at one height. */
  private readonly heightAxis: CubicAxis | null;
  private readonly columns: Column[];

  constructor(
    private readonly wavenumber: number,
    permittivity: Complex,
    extent: TableExtent,
    onProgress: ProgressCallback,
  ) {
    const { minHeightSumM } = extent;
    const maxRangeM = Math.min(extent.maxRangeM, MAX_DISTANCE_RAD / wavenumber);
    const maxHeightSumM = Math.min(extent.maxHeightSumM, MAX_DISTANCE_RAD / wavenumber);
    const minExtentM = MIN_RELATIVE_EXTENT * minHeightSumM;
    const lateralStepM = LATERAL_STEP_RAD / (wavenumber * permittivity.sqrt().abs());
    const rangesM = createAxisNodes(0, Math.max(maxRangeM, minExtentM), rangeM => {
      const stepM = RELATIVE_STEP * Math.hypot(rangeM, minHeightSumM);
      const isLateral = hasLateralWave(
        permittivity,
        wavenumber * rangeM,
        wavenumber * minHeightSumM,
      );
      return isLateral ? Math.min(stepM, lateralStepM) : stepM;
    });
    const isLevel = maxHeightSumM - minHeightSumM < minExtentM;
    const heightsM = isLevel
      ? [minHeightSumM]
      : createAxisNodes(minHeightSumM, maxHeightSumM, heightM => RELATIVE_STEP * heightM);
    const heightsRad = heightsM.map(heightM => wavenumber * heightM);

    this.rangeAxis = new CubicAxis(rangesM);
    this.heightAxis = isLevel ? null : new CubicAxis(heightsM);
    this.columns = rangesM.map((rangeM, index) => {
      const onColumnProgress = mapProgress(
        onProgress,
        index / rangesM.length,
        (index + 1) / rangesM.length,
      );
      return createColumn(permittivity, wavenumber * rangeM, heightsRad, onColumnProgress);
    });
  }

  private getColumnValues(column: Column, heightSumM: number): Float64Array {
    const { heightAxis } = this;
    const { values, cachedValues } = column;
    if (heightAxis === null) return values;
    if (column.cachedHeightSumM === heightSumM) return cachedValues;
    column.cachedHeightSumM = heightSumM;
    const { startIndex, weights } = heightAxis;
    const weight0 = weights[0];
    const weight1 = weights[1];
    const weight2 = weights[2];
    const weight3 = weights[3];
    const stride = VALUE_COUNT;
    for (let index = 0, offset = startIndex * stride; index < stride; index++, offset++) {
      cachedValues[index] =
        weight0 * values[offset] +
        weight1 * values[offset + stride] +
        weight2 * values[offset + 2 * stride] +
        weight3 * values[offset + 3 * stride];
    }
    return cachedValues;
  }

  /**
   * Adds weight · t·G·t′, in 1/m, to `sum`. t and t′ are the directions of `test` and `source`, and
   * (dx, dy) runs from the source point to the test point.
   */
  addCoupling(
    sum: ComplexValue,
    weight: number,
    test: Segment,
    source: Segment,
    dx: number,
    dy: number,
    heightSumM: number,
  ): void {
    const { rangeAxis, columns, wavenumber } = this;
    const rangeM = Math.sqrt(dx * dx + dy * dy);
    const distanceM = Math.sqrt(rangeM * rangeM + heightSumM * heightSumM);
    if (wavenumber * distanceM > MAX_DISTANCE_RAD) return;
    const unitX = rangeM > 0 ? dx / rangeM : 1;
    const unitY = rangeM > 0 ? dy / rangeM : 0;
    const testRadial = test.directionX * unitX + test.directionY * unitY;
    const sourceRadial = source.directionX * unitX + source.directionY * unitY;
    const radial = testRadial * sourceRadial;
    const transverse =
      test.directionX * source.directionX + test.directionY * source.directionY - radial;
    const vertical = test.directionZ * source.directionZ;
    const mixed = test.directionZ * sourceRadial - testRadial * source.directionZ;

    rangeAxis.locate(rangeM);
    this.heightAxis?.locate(heightSumM);
    let re = 0;
    let im = 0;
    for (let index = 0; index < 4; index++) {
      const values = this.getColumnValues(columns[rangeAxis.startIndex + index], heightSumM);
      const nodeWeight = rangeAxis.weights[index];
      re +=
        nodeWeight *
        (radial * values[0] + transverse * values[2] + vertical * values[4] + mixed * values[6]);
      im +=
        nodeWeight *
        (radial * values[1] + transverse * values[3] + vertical * values[5] + mixed * values[7]);
    }
    const waveRe = (weight * Math.cos(wavenumber * distanceM)) / distanceM;
    const waveIm = (-weight * Math.sin(wavenumber * distanceM)) / distanceM;
    sum.re += re * waveRe - im * waveIm;
    sum.im += re * waveIm + im * waveRe;
  }
}

function createColumn(
  permittivity: Complex,
  rangeRad: number,
  heightsRad: number[],
  onProgress: ProgressCallback,
): Column {
  const { re, im } = integrateRemainder(permittivity, rangeRad, heightsRad, onProgress);
  const values = new Float64Array(2 * re.length);
  for (let index = 0; index < re.length; index++) {
    const distanceRad = Math.hypot(rangeRad, heightsRad[Math.floor(index / COMPONENT_COUNT)]);
    const factorRe = distanceRad * Math.cos(distanceRad);
    const factorIm = distanceRad * Math.sin(distanceRad);
    values[2 * index] = re[index] * factorRe - im[index] * factorIm;
    values[2 * index + 1] = re[index] * factorIm + im[index] * factorRe;
  }
  return { values, cachedValues: new Float64Array(VALUE_COUNT), cachedHeightSumM: NaN };
}
