import type { CommonParameters, ParameterField } from '../parameterField';
import { getWavelengthMm } from '../wireFormulas';

/** The share of the full correction that each mounting needs. */
const MOUNTING_FACTORS = { bonded: 1, insulatedThrough: 0.5, insulatedAbove: 0, nonMetal: 0 };

export type BoomParameters = CommonParameters & {
  /** null needs no correction. */
  boomDiameterMm: number | null;
  boomMounting: keyof typeof MOUNTING_FACTORS;
};

const MAX_RELATIVE_BOOM_DIAMETER = 0.055;

export const BOOM_FIELDS: ParameterField<BoomParameters>[] = [
  {
    type: 'number',
    id: 'boomDiameterMm',
    label: 'Boom diameter',
    quantity: 'thickness',
    emptyText: 'None',
    aboveMaximumText: 'Too thick to correct for.',
    getDefault: () => null,
    getRange: ({ frequencyMHz }) => ({
      minimum: 0,
      maximum: MAX_RELATIVE_BOOM_DIAMETER * getWavelengthMm(frequencyMHz),
    }),
  },
  {
    type: 'choice',
    id: 'boomMounting',
    label: 'Element mounting',
    options: [
      { value: 'bonded', label: 'Bonded', description: 'Through a metal boom and touching it' },
      {
        value: 'insulatedThrough',
        label: 'Insulated',
        description: 'Through a metal boom, in bushes',
      },
      {
        value: 'insulatedAbove',
        label: 'On top',
        description:
          'Insulated above a metal boom. No formula is confirmed for its small effect, so nothing is added',
      },
      {
        value: 'nonMetal',
        label: 'Non-metal',
        description: 'A wooden or plastic boom needs no correction',
      },
    ],
  },
];

/**
 * G3SEK's fit to DL6WU's measurements: an element that is bonded through a boom of diameter D needs
 * an extra (25.195·B − 229·B²)·D, for B = D/λ up to 0.055.
 */
export function computeBoomCorrectionM(parameters: BoomParameters): number {
  const boomDiameterMm = parameters.boomDiameterMm ?? 0;
  // The fit peaks at its limit, which a model that is rescaled to a higher band can exceed.
  const relativeDiameter = Math.min(
    boomDiameterMm / getWavelengthMm(parameters.frequencyMHz),
    MAX_RELATIVE_BOOM_DIAMETER,
  );
  const fraction = 25.195 * relativeDiameter - 229 * relativeDiameter ** 2;
  return (MOUNTING_FACTORS[parameters.boomMounting] * fraction * boomDiameterMm) / 1000;
}
