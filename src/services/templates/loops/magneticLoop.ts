import { range } from 'd3-array';
import { drawLength, listLength } from '../../drawing/dimensions';
import { createArc } from '../../drawing/outlines';
import { CONDUCTOR_MATERIALS } from '../../model/conductorMaterials';
import { getWavelengthM } from '../../model/wavelength';
import { VACUUM_PERMEABILITY_H_PER_M } from '../../solver/physicalConstants';
import { FIRST_WIRE_CENTER, type Point } from '../elements';
import type { CommonParameters } from '../parameterField';
import { clampToRoundValue, type Limits } from '../rounding';
import { computeEqualAreaRadius } from '../shapes';
import { defineLength, defineTemplate } from '../template';

type Parameters = CommonParameters & { loopDiameterM: number; powerW: number };

const SIDE_COUNT = 12;
/** The capacitor can be divided or multiplied by this, which tunes the loop over several bands. */
const CAPACITANCE_RANGE_FACTOR = 20;

/** The loop diameters whose circumferences are these fractions of a wavelength. */
function getDiameterRangeM(
  frequencyMHz: number,
  minCircumference: number,
  maxCircumference: number,
): Limits {
  const fullWaveDiameterM = getWavelengthM(frequencyMHz) / Math.PI;
  return {
    minimum: minCircumference * fullWaveDiameterM,
    maximum: maxCircumference * fullWaveDiameterM,
  };
}

/** ωL of a circular loop of radius R and wire radius a, where L = µ₀·R·(ln(8R/a) − 2). */
function computeLoopReactanceOhm(
  diameterM: number,
  { frequencyMHz, wireDiameterMm }: Parameters,
): number {
  const radiusRatio = (1000 * diameterM) / wireDiameterMm;
  const inductanceH =
    VACUUM_PERMEABILITY_H_PER_M * (diameterM / 2) * (Math.log(8 * radiusRatio) - 2);
  return 2e6 * Math.PI * frequencyMHz * inductanceH;
}

/**
 * RMS voltage ωL·√(P / (R_rad + R_loss)), with R_rad = 31171·(area/λ²)² and
 * R_loss = (R/a)·√(π·f·µ₀·ρ) for copper.
 */
function computeCapacitorVoltageV(diameterM: number, parameters: Parameters): number {
  const { frequencyMHz, wireDiameterMm, powerW } = parameters;
  const relativeArea = (Math.PI * (diameterM / 2) ** 2) / getWavelengthM(frequencyMHz) ** 2;
  const surfaceResistanceOhm = Math.sqrt(
    1e6 *
      Math.PI *
      frequencyMHz *
      VACUUM_PERMEABILITY_H_PER_M *
      CONDUCTOR_MATERIALS.copper.resistivityOhmM,
  );
  const resistanceOhm =
    31171 * relativeArea ** 2 + (surfaceResistanceOhm * 1000 * diameterM) / wireDiameterMm;
  return computeLoopReactanceOhm(diameterM, parameters) * Math.sqrt(powerW / resistanceOhm);
}

/** A closed polygon that starts with its horizontal bottom side, at z = 0. */
function createPolygon(diameterM: number): Point[] {
  const radiusM = computeEqualAreaRadius(diameterM / 2, SIDE_COUNT);
  const centerZM = radiusM * Math.cos(Math.PI / SIDE_COUNT);
  return range(SIDE_COUNT + 1).map(index => {
    const angleRad = (2 * Math.PI * ((index % SIDE_COUNT) - 0.5)) / SIDE_COUNT;
    return [0, radiusM * Math.sin(angleRad), centerZM - radiusM * Math.cos(angleRad)];
  });
}

export const magneticLoopTemplate = defineTemplate<Parameters, 'diameterM' | 'capacitancePf'>({
  id: 'magnetic-loop',
  name: 'Magnetic loop',
  shortName: 'magnetic loop',
  description: 'Small and sharply tuned',
  groupId: 'loops',
  defaultFrequencyMHz: 14.2,
  maxFrequencyMHz: 500,
  bandRangeMHz: [1.8, 55],
  defaultWireDiameterMm: 22,
  relativeDiameterRange: [5e-6, 4e-3],
  heightReference: 'the bottom',
  usesResonantResistance: true,
  fields: [
    {
      type: 'number',
      id: 'loopDiameterM',
      label: 'Loop diameter',
      quantity: 'distance',
      aboveMaximumText: 'Over a quarter wave round.',
      getDefault: ({ frequencyMHz }) =>
        clampToRoundValue(1, getDiameterRangeM(frequencyMHz, 0.07, 0.23), 2),
      getRange: ({ frequencyMHz }) => getDiameterRangeM(frequencyMHz, 0.02, 0.25),
    },
    {
      type: 'number',
      id: 'powerW',
      label: 'Transmit power',
      hint: 'For the capacitor voltage',
      quantity: 'power',
      getDefault: () => 100,
      getRange: () => ({ minimum: 0.1, maximum: 2000 }),
    },
  ],

  getMaxWireDiameterMm: ({ loopDiameterM }) => (1000 * loopDiameterM) / 16,

  getFeed: () => ({
    advice:
      'Couple to it with a loop one fifth of its diameter. Keep clear while transmitting: the capacitor carries a dangerous voltage.',
  }),

  computeVariables(parameters) {
    const reactanceOhm = computeLoopReactanceOhm(parameters.loopDiameterM, parameters);
    const capacitancePf = 1e6 / (2 * Math.PI * parameters.frequencyMHz * reactanceOhm);
    return {
      capacitancePf: {
        label: 'Capacitor',
        kind: 'capacitance',
        value: capacitancePf,
        minimum: capacitancePf / CAPACITANCE_RANGE_FACTOR,
        maximum: capacitancePf * CAPACITANCE_RANGE_FACTOR,
      },
      diameterM: defineLength('Diameter', parameters.loopDiameterM),
    };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['capacitancePf'] }],

  getLengthCorrection: () => ({
    variableId: 'capacitancePf',
    partName: 'the capacitor',
    partCount: 1,
  }),

  createElements: ({ diameterM, capacitancePf }) => [
    {
      name: 'Loop',
      shape: 'curve',
      points: createPolygon(diameterM),
      source: FIRST_WIRE_CENTER,
      loads: [
        {
          wireIndex: SIDE_COUNT / 2,
          positionPct: 50,
          type: 'RLC',
          topology: 'series',
          r: 0,
          l: 0,
          c: capacitancePf,
          qualityFactor: 0,
        },
      ],
    },
  ],

  createDrawing({ diameterM, capacitancePf }, parameters, frequencyMHz) {
    const voltageV = computeCapacitorVoltageV(diameterM, { ...parameters, frequencyMHz });
    return {
      wires: [createArc([0, 0], [1, 1])],
      sources: [[0, -1]],
      loads: [[0, 1]],
      captions: [{ text: 'Capacitor', point: [0, 0.9], side: 'bottom' }],
      dimensions: [
        drawLength('Diameter', diameterM, 'right', [
          [0, -1],
          [0, 1],
        ]),
        listLength('Circumference', Math.PI * diameterM),
        { label: 'Capacitor', kind: 'capacitance', value: capacitancePf },
        { label: 'Capacitor voltage, RMS', kind: 'voltage', value: voltageV },
        { label: 'Capacitor voltage, peak', kind: 'voltage', value: Math.SQRT2 * voltageV },
      ],
    };
  },
});
