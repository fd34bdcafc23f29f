import { least } from 'd3-array';
import { drawLength } from '../../drawing/dimensions';
import type { RlcLoad } from '../../model/types';
import { getAmateurBands } from '../../rf/bands';
import { FIRST_WIRE_CENTER, FIRST_WIRE_START, type Element } from '../elements';
import { BALUN_FEED } from '../feeds';
import type { CommonParameters } from '../parameterField';
import { projectFromFront } from '../shapes';
import { defineLength, defineTemplate } from '../template';
import { computeDipoleLengthM, getWireScale } from '../wireFormulas';

type Parameters = CommonParameters & { highFrequencyMHz: number };
type VariableId = 'innerM' | 'outerM' | 'inductanceUh' | 'capacitancePf';

/** The reactance of the coil, and of the capacitor, at the upper frequency. */
const TRAP_REACTANCE_OHM = 250;
const COIL_QUALITY_FACTOR = 200;
const MIN_FREQUENCY_RATIO = 1.3;
const MAX_FREQUENCY_RATIO = 4.2;

/** The amateur band within 25% of twice the lower frequency, or else that harmonic itself. */
function getDefaultHighFrequencyMHz({ frequencyMHz }: Parameters): number {
  const getOffset = (candidateMHz: number): number =>
    Math.abs(candidateMHz / (2 * frequencyMHz) - 1);
  // Region 3's design frequencies lie inside the bands of every region.
  const candidatesMHz = getAmateurBands(3)
    .map(band => band.designMHz)
    .filter(candidateMHz => getOffset(candidateMHz) < 0.25);
  return least(candidatesMHz, getOffset) ?? 2 * frequencyMHz;
}

/**
 * Treats a leg as an open line of impedance Zw = 60·(ln(1/d) − 1). At the lower frequency the trap
 * has Xt = X₀·u / (1 − u²), with u = f_low / f_high. For a dipole length K and an inner length a,
 * resonance needs b = (K/π)·atan(1 / (tan(π·a/K) + Xt/Zw)).
 */
function computeOuterLengthM(parameters: Parameters, innerM: number): number {
  const dipoleLengthM = computeDipoleLengthM(parameters);
  const ratio = parameters.frequencyMHz / parameters.highFrequencyMHz;
  const trapReactanceOhm = (TRAP_REACTANCE_OHM * ratio) / (1 - ratio ** 2);
  const wireImpedanceOhm = 60 * (Math.log(1 / getWireScale(parameters).relativeDiameter) - 1);
  const cotangent =
    Math.tan((Math.PI * innerM) / dipoleLengthM) + trapReactanceOhm / wireImpedanceOhm;
  return (dipoleLengthM / Math.PI) * Math.atan(1 / cotangent);
}

function isUpperBand(parameters: Parameters, frequencyMHz: number): boolean {
  return frequencyMHz > Math.sqrt(parameters.frequencyMHz * parameters.highFrequencyMHz);
}

function createWires(values: Record<VariableId, number>): Element[] {
  const { innerM, outerM } = values;
  const trap: RlcLoad = {
    ...FIRST_WIRE_START,
    type: 'RLC',
    topology: 'parallel',
    r: 0,
    l: values.inductanceUh,
    c: values.capacitancePf,
    qualityFactor: COIL_QUALITY_FACTOR,
  };
  return [
    {
      name: 'Inner wire',
      points: [
        [0, -innerM, 0],
        [0, innerM, 0],
      ],
      source: FIRST_WIRE_CENTER,
    },
    ...[-1, 1].map((sign): Element => ({
      name: 'Outer wire',
      points: [
        [0, sign * innerM, 0],
        [0, sign * (innerM + outerM), 0],
      ],
      loads: [trap],
    })),
  ];
}

export const trapDipoleTemplate = defineTemplate<Parameters, VariableId>({
  id: 'trap-dipole',
  name: 'Trap dipole',
  shortName: 'trap dipole',
  description: 'Two bands on one wire',
  groupId: 'dipoles',
  defaultFrequencyMHz: 7.1,
  maxFrequencyMHz: 500,
  bandRangeMHz: [1.8, 30],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-6, 1e-3],
  heightReference: 'the wire',
  offersInsulation: true,
  fields: [
    {
      type: 'number',
      id: 'highFrequencyMHz',
      label: 'Upper frequency',
      hint: 'The traps resonate here',
      quantity: 'frequency',
      getDefault: getDefaultHighFrequencyMHz,
      getRange: ({ frequencyMHz }) => ({
        minimum: MIN_FREQUENCY_RATIO * frequencyMHz,
        maximum: MAX_FREQUENCY_RATIO * frequencyMHz,
      }),
    },
  ],

  getFeed: () => BALUN_FEED,

  computeVariables(parameters) {
    const { highFrequencyMHz } = parameters;
    const innerM = computeDipoleLengthM({ ...parameters, frequencyMHz: highFrequencyMHz }) / 2;
    const inductanceUh = TRAP_REACTANCE_OHM / (2 * Math.PI * highFrequencyMHz);
    const capacitancePf = 1e6 / (2 * Math.PI * highFrequencyMHz * TRAP_REACTANCE_OHM);
    return {
      innerM: defineLength('Inner wire', innerM),
      outerM: defineLength('Outer wire', computeOuterLengthM(parameters, innerM)),
      inductanceUh: { label: 'Trap coil', kind: 'inductance', value: inductanceUh },
      capacitancePf: { label: 'Trap capacitor', kind: 'capacitance', value: capacitancePf },
    };
  },

  // The inner wire affects both bands, so it is trimmed first.
  getTrimPlan(parameters, modelFrequencyMHz) {
    const [lowMHz, highMHz] = isUpperBand(parameters, modelFrequencyMHz)
      ? [parameters.frequencyMHz, modelFrequencyMHz]
      : [modelFrequencyMHz, parameters.highFrequencyMHz];
    return [
      { goal: 'resonance', variableIds: ['innerM'], frequencyMHz: highMHz },
      { goal: 'resonance', variableIds: ['outerM'], frequencyMHz: lowMHz },
    ];
  },

  getLengthCorrection: (parameters, modelFrequencyMHz) =>
    isUpperBand(parameters, modelFrequencyMHz)
      ? { variableId: 'innerM', partName: 'each inner wire', partCount: 1 }
      : { variableId: 'outerM', partName: 'each outer wire', partCount: 1 },

  createElements: createWires,

  createDrawing(values) {
    const [, leftOuter, rightOuter] = createWires(values).map(projectFromFront);
    const tips = [leftOuter[1], rightOuter[1]];
    return {
      wires: [tips],
      sources: [[0, 0]],
      loads: [leftOuter[0], rightOuter[0]],
      captions: [{ text: 'Trap', point: leftOuter[0], side: 'bottom' }],
      dimensions: [
        drawLength('Total length', 2 * (values.innerM + values.outerM), 'top', tips),
        drawLength('Inner wire', values.innerM, 'bottom', [[0, 0], rightOuter[0]]),
        drawLength('Outer wire', values.outerM, 'bottom', rightOuter),
        { label: 'Trap coil', kind: 'inductance', value: values.inductanceUh },
        { label: 'Trap capacitor', kind: 'capacitance', value: values.capacitancePf },
      ],
    };
  },
});
