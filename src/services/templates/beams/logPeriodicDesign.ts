import { range } from 'd3-array';
import { getWavelengthM } from '../../model/wavelength';
import { FIRST_WIRE_CENTER, type Element } from '../elements';
import type { CommonParameters } from '../parameterField';
import { getWavelengthMm } from '../wireFormulas';
import type { YagiElement } from './yagiElements';

// The design procedure of R. L. Carrel.

export type LogPeriodicParameters = CommonParameters & {
  /** τ: the length ratio of adjacent elements. */
  tau: number;
  /** σ: the gap ahead of an element ÷ twice its length. */
  sigma: number;
  lowFrequencyMHz: number;
  highFrequencyMHz: number;
  inputResistanceOhm: '100' | '200';
};

export interface LogPeriodicSize {
  longestElementM: number;
  boomLengthM: number;
}

const SEGMENTS_PER_WAVELENGTH = 25;

/** N = 1 + ln(B·B_ar) / ln(1/τ), with B_ar = 1.1 + 7.7·(1 − τ)²·cot α and cot α = 4σ / (1 − τ). */
function countElements(parameters: LogPeriodicParameters): number {
  const { tau, sigma, lowFrequencyMHz, highFrequencyMHz } = parameters;
  const activeRegionBandwidth = 1.1 + 7.7 * (1 - tau) * 4 * sigma;
  const bandwidth = (highFrequencyMHz / lowFrequencyMHz) * activeRegionBandwidth;
  return Math.ceil(1 + Math.log(bandwidth) / Math.log(1 / tau));
}

export function computeSize(parameters: LogPeriodicParameters): LogPeriodicSize {
  const { tau, sigma, lowFrequencyMHz } = parameters;
  const longestElementM = getWavelengthM(lowFrequencyMHz) / 2;
  const gapSeries = (1 - tau ** (countElements(parameters) - 1)) / (1 - tau);
  return { longestElementM, boomLengthM: 2 * sigma * longestElementM * gapSeries };
}

/** From the longest element forward. */
export function listDipoles(
  size: LogPeriodicSize,
  parameters: LogPeriodicParameters,
): YagiElement[] {
  const { tau } = parameters;
  const elementCount = countElements(parameters);
  return range(elementCount).map(index => ({
    name: `Element ${index + 1}`,
    lengthM: size.longestElementM * tau ** index,
    positionM: (size.boomLengthM * (1 - tau ** index)) / (1 - tau ** (elementCount - 1)),
  }));
}

/**
 * The two booms are a line of impedance Zf = R₀·(q + √(q² + 1)), where q = R₀·√τ / (8σ·Za) and
 * Za = 120·(ln(mean element length ÷ diameter) − 2.25).
 */
export function computeFeeder(parameters: LogPeriodicParameters): {
  impedanceOhm: number;
  spacingMm: number;
  diameterMm: number;
} {
  const { tau, sigma, highFrequencyMHz, wireDiameterMm } = parameters;
  const resistanceOhm = Number(parameters.inputResistanceOhm);
  const meanLengthM =
    computeSize(parameters).longestElementM * tau ** ((countElements(parameters) - 1) / 2);
  const elementImpedanceOhm = 120 * (Math.log((1000 * meanLengthM) / wireDiameterMm) - 2.25);
  const loading = (resistanceOhm * Math.sqrt(tau)) / (8 * sigma * elementImpedanceOhm);
  const impedanceOhm = resistanceOhm * (loading + Math.hypot(loading, 1));
  const spacingMm = 0.02 * getWavelengthMm(highFrequencyMHz);
  return { impedanceOhm, spacingMm, diameterMm: spacingMm / Math.cosh(impedanceOhm / 120) };
}

/** Each dipole has one half on each boom. The halves swap sides at every element, so none cross. */
export function createLogPeriodicElements(
  size: LogPeriodicSize,
  parameters: LogPeriodicParameters,
): Element[] {
  const dipoles = listDipoles(size, parameters);
  const feeder = computeFeeder(parameters);
  const boomHeightsM = [-feeder.spacingMm / 2000, feeder.spacingMm / 2000];
  const maxSegmentLengthM = getWavelengthM(parameters.highFrequencyMHz) / SEGMENTS_PER_WAVELENGTH;
  const halves = dipoles.flatMap(({ name, lengthM, positionM }, index) =>
    boomHeightsM.map((zM): Element => ({
      name: `${name} half`,
      points: [
        [positionM, 0, zM],
        [positionM, (Math.sign(zM) * (-1) ** index * lengthM) / 2, zM],
      ],
      maxSegmentLengthM,
    })),
  );
  const booms = boomHeightsM.map((zM): Element => ({
    name: 'Boom',
    points: dipoles.map(({ positionM }) => [positionM, 0, zM]),
    diameterMm: feeder.diameterMm,
    maxSegmentLengthM,
  }));
  const feed: Element = {
    name: 'Feed',
    shape: 'feed',
    points: boomHeightsM.map(zM => [size.boomLengthM, 0, zM]),
    diameterMm: Math.min(parameters.wireDiameterMm, feeder.spacingMm / 5),
    maxSegmentLengthM: (0.6 * feeder.spacingMm) / 1000,
    source: FIRST_WIRE_CENTER,
  };
  return [...halves, ...booms, feed];
}
