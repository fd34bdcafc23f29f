import { interpolateNumber, quantize } from 'd3-interpolate';
import { drawLength, listLength } from '../../drawing/dimensions';
import type { Polyline } from '../../drawing/drawing';
import { createArc, createRectangle } from '../../drawing/outlines';
import { roundToDigits } from '../../model/scalars';
import { getWavelengthM } from '../../model/wavelength';
import { FIRST_WIRE_START } from '../elements';
import type { CommonParameters } from '../parameterField';
import { defineLength, defineTemplate } from '../template';
import { getWavelengthMm } from '../wireFormulas';
import { createCanGrid, getGridCellM, getGridRadiusM } from './canGrid';

type Parameters = CommonParameters & { canDiameterMm: number };

/** The TE11 cutoff wavelength ÷ the can's diameter. */
const CUTOFF_RATIO = 1.706;

/** λg = λ / √(1 − (λ/λc)²). */
function computeGuideWavelengthM({ frequencyMHz, canDiameterMm }: Parameters): number {
  const cutoffFraction = getWavelengthMm(frequencyMHz) / (CUTOFF_RATIO * canDiameterMm);
  return getWavelengthM(frequencyMHz) / Math.sqrt(1 - cutoffFraction ** 2);
}

export const cantennaTemplate = defineTemplate<
  Parameters,
  'probeM' | 'probeOffsetM' | 'canLengthM'
>({
  id: 'cantenna',
  name: 'Cantenna',
  shortName: 'Cantenna',
  description: 'A tin can as a waveguide',
  groupId: 'microwave',
  defaultFrequencyMHz: 2437,
  bandRangeMHz: [860, 2500],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [4e-3, 0.035],
  heightReference: 'the axis',
  isApproximate: true,
  fields: [
    {
      type: 'number',
      id: 'canDiameterMm',
      label: 'Can diameter',
      hint: 'Measured inside',
      quantity: 'thickness',
      belowMinimumText: 'Too narrow: the wave is cut off, or nearly so.',
      aboveMaximumText: 'Too wide to carry a single mode.',
      getDefault: ({ frequencyMHz }) => roundToDigits(0.691 * getWavelengthMm(frequencyMHz), 3),
      // Only TE11 propagates from 0.586 to 0.766 λ, and near the lower limit the can is very long.
      getRange: ({ frequencyMHz }) => ({
        minimum: 0.65 * getWavelengthMm(frequencyMHz),
        maximum: 0.76 * getWavelengthMm(frequencyMHz),
      }),
    },
  ],

  getFeed: () => ({
    advice:
      'Solder the probe to a coax socket in the wall. The calculated impedance is approximate.',
  }),

  computeVariables: parameters => ({
    probeM: defineLength('Probe', getWavelengthM(parameters.frequencyMHz) / 4),
    probeOffsetM: defineLength('Probe to closed end', computeGuideWavelengthM(parameters) / 4),
    canLengthM: defineLength('Can length', 0.75 * computeGuideWavelengthM(parameters)),
  }),

  createElements({ probeM, probeOffsetM, canLengthM }, parameters) {
    const diameterM = parameters.canDiameterMm / 1000;
    // The cell counts follow the parameters, so tuning stretches the grid without remeshing it.
    const quarterWaveCellCount = computeGuideWavelengthM(parameters) / 4 / getGridCellM(diameterM);
    const rearRingsM = quantize(
      interpolateNumber(0, probeOffsetM),
      Math.round(quarterWaveCellCount) + 1,
    );
    const frontRingsM = quantize(
      interpolateNumber(probeOffsetM, canLengthM),
      Math.round(2 * quarterWaveCellCount) + 1,
    );
    const wallZM = -getGridRadiusM(diameterM);
    return [
      ...createCanGrid(diameterM, [...rearRingsM, ...frontRingsM.slice(1)]),
      {
        name: 'Probe',
        points: [
          [probeOffsetM, 0, wallZM],
          [probeOffsetM, 0, wallZM + probeM],
        ],
        maxSegmentLengthM: 0.4 * probeM,
        source: FIRST_WIRE_START,
      },
    ];
  },

  createDrawing({ probeM, probeOffsetM, canLengthM }, parameters) {
    const diameterM = parameters.canDiameterMm / 1000;
    const { top, bottom, right } = createRectangle([0, 0], [canLengthM, diameterM]);
    const rimRadii: [number, number] = [diameterM / 7, diameterM / 2];
    const closedEnd = createArc([0, diameterM / 2], rimRadii, [0.25, 0.75]);
    const probe: Polyline = [
      [probeOffsetM, 0],
      [probeOffsetM, probeM],
    ];
    return {
      wires: [top, bottom, closedEnd, createArc([canLengthM, diameterM / 2], rimRadii), probe],
      sources: [probe[0]],
      dimensions: [
        drawLength('Can length', canLengthM, 'top', top),
        drawLength('Can diameter', diameterM, 'right', right),
        drawLength('Probe', probeM, 'left', probe),
        drawLength('Probe to closed end', probeOffsetM, 'bottom', [bottom[0], probe[0]]),
        listLength('Guide wavelength', computeGuideWavelengthM(parameters)),
      ],
    };
  },
});
