import { defineLength, defineSpacing, defineTemplate } from '../template';
import { getWavelengthMm } from '../wireFormulas';
import {
  computeFeeder,
  computeSize,
  createLogPeriodicElements,
  listDipoles,
  type LogPeriodicParameters,
  type LogPeriodicSize,
} from './logPeriodicDesign';
import { LOG_PERIODIC_FIELDS } from './logPeriodicFields';
import { createBoomDrawing } from './yagiElements';

export const logPeriodicTemplate = defineTemplate<LogPeriodicParameters, keyof LogPeriodicSize>({
  id: 'lpda',
  name: 'Log-periodic (LPDA)',
  shortName: 'LPDA',
  description: 'Steady over a wide range',
  groupId: 'beams',
  defaultFrequencyMHz: 251,
  bandRangeMHz: [14, 1300],
  defaultWireDiameterMm: 6,
  relativeDiameterRange: [1e-5, 1e-2],
  heightReference: 'the booms',
  isDrawnFromAbove: true,
  sketchValues: { tau: 0.83, sigma: 0.12 },
  fields: LOG_PERIODIC_FIELDS,

  getMaxWireDiameterMm: ({ highFrequencyMHz }) => 0.01 * getWavelengthMm(highFrequencyMHz),

  getFeed({ inputResistanceOhm }) {
    const refImpedanceOhm = Number(inputResistanceOhm);
    return {
      refImpedanceOhm,
      advice: `Fix half of each element to each boom, and swap sides at every element. Feed the two booms at the short end through a ${refImpedanceOhm / 50}:1 balun.`,
    };
  },

  computeVariables(parameters) {
    const { longestElementM, boomLengthM } = computeSize(parameters);
    return {
      longestElementM: defineLength('Longest element', longestElementM),
      boomLengthM: defineSpacing('Boom', boomLengthM),
    };
  },

  createElements: createLogPeriodicElements,

  createDrawing(size, parameters) {
    const feeder = computeFeeder(parameters);
    return createBoomDrawing(listDipoles(size, parameters), size.boomLengthM, [
      { label: 'Diameter of each boom', kind: 'thickness', value: feeder.diameterMm },
      { label: 'Between boom centres', kind: 'thickness', value: feeder.spacingMm },
      { label: 'Boom line impedance', kind: 'impedance', value: feeder.impedanceOhm },
    ]);
  },
});
