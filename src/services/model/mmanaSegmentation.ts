import { DEFAULT_MAA_SETTINGS, type MmanaSegmentation } from './maaSettings';
import { getWireSections, type WireSection } from './taperSections';
import type { Environment, Wire } from './types';

/** A part of a wire that is divided into segmentCount equal segments. */
export interface SegmentRun extends WireSection {
  segmentCount: number;
}

interface RunSize {
  lengthM: number;
  segmentCount: number;
}

/** A run of a tapered end. Its segments are λ / divisor long, and it stops endM from that end. */
interface TaperStep extends RunSize {
  divisor: number;
  endM: number;
}

/** MMANA's values of `segments`. */
const SEGMENT_CODES = { uniform: 0, taperBothEnds: -1, taperEnd1: -2, taperEnd2: -3 };

/** A code from −4 down to this is −DM1. A lower one packs DM1 in bits 0–14 and DM2 in bits 16–30. */
const MIN_DIVISOR_CODE = -10_000;
export const MAX_SEGMENT_DIVISOR = 0x7fff;

const MMANA_WAVELENGTH_M_MHZ = 299.8;
/** MMANA accepts a segment of up to 1 / 0.85 times the target length before it adds another. */
const SEGMENT_LENGTH_TOLERANCE = 0.85;
/** Bounds the number of steps in a taper. */
const MIN_GROWTH_FACTOR = 1.01;

/** MMANA-GAL's settings for a new model. */
const NEW_MODEL_SEGMENTATION: MmanaSegmentation = {
  finestDivisor: 800,
  coarsestDivisor: 80,
  growthFactor: 2,
  endSegmentCount: 2,
};

/** The settings with which a model is exported, and solved by `pointMatching`. */
export function getMmanaSegmentation({ maaSettings }: Environment): MmanaSegmentation {
  return maaSettings?.segmentation ?? NEW_MODEL_SEGMENTATION;
}

/** The `segments` value of a wire that is tapered at both ends with its own DM1 and DM2. */
export function packSegmentCode(finestDivisor: number, coarsestDivisor: number): number {
  return (1 << 31) | (coarsestDivisor << 16) | finestDivisor;
}

export function isTaperedAtOneEnd({ segments }: Wire): boolean {
  return segments === SEGMENT_CODES.taperEnd1 || segments === SEGMENT_CODES.taperEnd2;
}

/** Applies the divisors that segmentCode carries, and MMANA-GAL's limits on SC and EC. */
function resolveSegmentation(settings: MmanaSegmentation, segmentCode: number): MmanaSegmentation {
  const isGrowthValid = settings.growthFactor > 1 && settings.growthFactor <= 3;
  const resolved = {
    ...settings,
    growthFactor: isGrowthValid
      ? Math.max(settings.growthFactor, MIN_GROWTH_FACTOR)
      : DEFAULT_MAA_SETTINGS.segmentation.growthFactor,
    endSegmentCount: Math.max(settings.endSegmentCount, 2),
  };
  if (segmentCode < MIN_DIVISOR_CODE) {
    resolved.finestDivisor = segmentCode & MAX_SEGMENT_DIVISOR || settings.finestDivisor;
    resolved.coarsestDivisor =
      (segmentCode >> 16) & MAX_SEGMENT_DIVISOR || settings.coarsestDivisor;
  } else if (segmentCode < SEGMENT_CODES.taperEnd2) {
    resolved.finestDivisor = -segmentCode;
  }
  return resolved;
}

function roundDownToEven(value: number): number {
  return 2 * Math.floor(value / 2);
}

function divideUniformly(lengthM: number, targetLengthM: number): RunSize {
  const segmentCount = Math.max(roundDownToEven(lengthM / targetLengthM), 2);
  const isTooCoarse =
    segmentCount <= 4 && (SEGMENT_LENGTH_TOLERANCE * lengthM) / segmentCount > targetLengthM;
  return { lengthM, segmentCount: isTooCoarse ? segmentCount + 2 : segmentCount };
}

/** The steps of one tapered end, from the end inward. They stop once they exceed maxLengthM. */
function createTaperSteps(
  { finestDivisor, coarsestDivisor, growthFactor, endSegmentCount }: MmanaSegmentation,
  wavelengthM: number,
  maxLengthM: number,
): TaperStep[] {
  let endM = (endSegmentCount * wavelengthM) / finestDivisor;
  const steps = [{ lengthM: endM, segmentCount: endSegmentCount, divisor: finestDivisor, endM }];
  let divisor = finestDivisor / growthFactor;
  for (; divisor > coarsestDivisor && endM <= maxLengthM; divisor /= growthFactor) {
    endM += wavelengthM / divisor;
    steps.push({ lengthM: wavelengthM / divisor, segmentCount: 1, divisor, endM });
  }
  return steps;
}

function taperBothEnds(
  lengthM: number,
  segmentation: MmanaSegmentation,
  wavelengthM: number,
): RunSize[] {
  const { finestDivisor, coarsestDivisor } = segmentation;
  const steps = createTaperSteps(segmentation, wavelengthM, lengthM / 2);
  for (let limitDivisor = coarsestDivisor; limitDivisor < finestDivisor; limitDivisor *= 2) {
    while (steps[steps.length - 1].divisor <= limitDivisor) steps.pop();
    const remainderM = lengthM - 2 * steps[steps.length - 1].endM;
    const segmentCount = roundDownToEven(remainderM / (wavelengthM / limitDivisor));
    if (segmentCount >= 2) {
      return [...steps, { lengthM: remainderM, segmentCount }, ...[...steps].reverse()];
    }
  }
  return [divideUniformly(lengthM, wavelengthM / finestDivisor)];
}

function taperEnd1(
  lengthM: number,
  segmentation: MmanaSegmentation,
  wavelengthM: number,
): RunSize[] {
  const { finestDivisor, coarsestDivisor } = segmentation;
  const steps = createTaperSteps(segmentation, wavelengthM, lengthM);
  for (let limitDivisor = coarsestDivisor; limitDivisor < finestDivisor; limitDivisor *= 1.25) {
    while (steps[steps.length - 1].divisor <= limitDivisor) steps.pop();
    const remainderM = lengthM - steps[steps.length - 1].endM;
    const segmentCount = Math.floor(remainderM / (wavelengthM / limitDivisor));
    if (segmentCount >= 1) {
      const isTooCoarse =
        (SEGMENT_LENGTH_TOLERANCE * remainderM) / segmentCount > wavelengthM / coarsestDivisor;
      return [
        ...steps,
        { lengthM: remainderM, segmentCount: segmentCount + (isTooCoarse ? 1 : 0) },
      ];
    }
  }
  return [divideUniformly(lengthM, wavelengthM / finestDivisor)];
}

function divideSection(
  lengthM: number,
  segmentCode: number,
  settings: MmanaSegmentation,
  wavelengthM: number,
): RunSize[] {
  if (segmentCode > 0) return [{ lengthM, segmentCount: segmentCode }];
  const segmentation = resolveSegmentation(settings, segmentCode);
  switch (segmentCode) {
    case SEGMENT_CODES.uniform:
      return [divideUniformly(lengthM, wavelengthM / segmentation.coarsestDivisor)];
    case SEGMENT_CODES.taperEnd1:
      return taperEnd1(lengthM, segmentation, wavelengthM);
    case SEGMENT_CODES.taperEnd2:
      return taperEnd1(lengthM, segmentation, wavelengthM).reverse();
    default:
      return taperBothEnds(lengthM, segmentation, wavelengthM);
  }
}

/** On stepped tubing, the taper type replaces an automatic `segments` value. */
function getSectionCode(wire: Wire, sectionIndex: number, sectionCount: number): number {
  if (!wire.taperSections || wire.segments > 0) return wire.segments;
  if (wire.taperSections.refinesEachSection || sectionCount === 1) {
    return SEGMENT_CODES.taperBothEnds;
  }
  if (sectionIndex === 0) return SEGMENT_CODES.taperEnd1;
  return sectionIndex === sectionCount - 1 ? SEGMENT_CODES.taperEnd2 : SEGMENT_CODES.uniform;
}

/**
 * Divides a wire as MMANA-GAL does. The runs are in order from end 1, and their limits include
 * those of `getWireSections` exactly. An insulator, or an insulating section, has no runs.
 * The cost does not depend on the number of segments, so counting them is cheap.
 */
export function computeMmanaSegmentRuns(
  wire: Wire,
  segmentation: MmanaSegmentation,
  frequencyMHz: number,
): SegmentRun[] {
  const wavelengthM = MMANA_WAVELENGTH_M_MHZ / frequencyMHz;
  const runs: SegmentRun[] = [];
  getWireSections(wire).forEach((section, sectionIndex, sections) => {
    if (section.radiusMm === 0) return;
    const segmentCode = getSectionCode(wire, sectionIndex, sections.length);
    const sectionLengthM = section.endM - section.startM;
    const sizes = divideSection(sectionLengthM, segmentCode, segmentation, wavelengthM);
    let startM = section.startM;
    sizes.forEach(({ lengthM, segmentCount }, runIndex) => {
      const endM = runIndex === sizes.length - 1 ? section.endM : startM + lengthM;
      runs.push({ startM, endM, radiusMm: section.radiusMm, segmentCount });
      startM = endM;
    });
  });
  return runs;
}

export function countSegments(runs: SegmentRun[]): number {
  return runs.reduce((total, run) => total + run.segmentCount, 0);
}
