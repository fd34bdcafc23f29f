import { useState } from 'react';
import type { NumberFieldProps } from '../../components/fields/NumberField';
import { useUnits } from '../../components/theme/units';
import { roundToDigits } from '../../services/model/scalars';
import type { ImpedancePoint } from '../../services/model/types';
import {
  CABLE_TYPES,
  getCableLossDbPer100m,
  isCableLossEstimate,
  type CableType,
} from '../../services/rf/cables';
import { computeAntennaSwr, computeMaxRadioSwr } from '../../services/rf/lineLoss';
import { computeSwr } from '../../services/rf/swr';
import { formatSwr, QUANTITIES } from '../../services/units/quantities';
import { FREQUENCY_RANGE, POSITIVE_RANGE } from '../../services/units/valueRange';
import type { LossesResultProps } from './LossesResult';
import { useNumberForm, type NumberForm } from './useNumberForm';

const INITIAL_VALUES = {
  customLossDbPer100m: 3,
  lengthM: 30,
  frequencyMHz: 14.2,
  swr: 1.5,
  powerW: 100,
};
const INITIAL_CABLE = CABLE_TYPES.find(cable => cable.id === 'rg-58-stranded') ?? null;

interface LossesForm {
  form: NumberForm<keyof typeof INITIAL_VALUES>;
  /** null selects the custom loss. */
  cable: CableType | null;
  setCable: (cable: CableType | null) => void;
  isSwrAtRadio: boolean;
  setIsSwrAtRadio: (isSwrAtRadio: boolean) => void;
  swrFieldProps: NumberFieldProps;
  /** null while an input is invalid. */
  resultProps: LossesResultProps | null;
}

function getInitialValues(load: ImpedancePoint | undefined): typeof INITIAL_VALUES {
  if (load === undefined || INITIAL_CABLE === null) return INITIAL_VALUES;
  const swr = roundToDigits(computeSwr(load, INITIAL_CABLE.impedanceOhm), 3);
  return { ...INITIAL_VALUES, frequencyMHz: load.frequencyMHz, swr };
}

function getEstimateReason(cable: CableType | null, frequencyMHz: number): string | null {
  if (cable === null || !isCableLossEstimate(cable, frequencyMHz)) return null;
  return cable.publishedMinMHz === null
    ? 'No maker’s data. Expect more loss at UHF or in ice.'
    : `The maker’s data covers ${cable.publishedMinMHz} to ${cable.publishedMaxMHz}\u00a0MHz.`;
}

function getMatchedLossDb(form: LossesForm['form'], cable: CableType | null): number | null {
  const frequencyMHz = form.getValue('frequencyMHz');
  const lengthM = form.getValue('lengthM');
  if (frequencyMHz === null || lengthM === null) return null;
  const lossDbPer100m = cable
    ? getCableLossDbPer100m(cable, frequencyMHz)
    : form.getValue('customLossDbPer100m');
  return lossDbPer100m === null ? null : (lossDbPer100m * lengthM) / 100;
}

/** Converts a reading at the radio to the antenna's SWR, or explains why it is impossible. */
function resolveRadioSwr(
  radioSwr: number | null,
  matchedLossDb: number | null,
): { antennaSwr: number | null; hint?: string; errorText?: string } {
  if (radioSwr === null || matchedLossDb === null) return { antennaSwr: null };
  const maxRadioSwr = computeMaxRadioSwr(matchedLossDb);
  if (radioSwr >= maxRadioSwr) {
    return {
      antennaSwr: null,
      errorText: `Enter less than ${formatSwr(maxRadioSwr)}, which this cable shows with no antenna`,
    };
  }
  const antennaSwr = computeAntennaSwr(radioSwr, matchedLossDb);
  return { antennaSwr, hint: `${formatSwr(antennaSwr)} at the antenna` };
}

export function useLossesForm(initialLoad?: ImpedancePoint): LossesForm {
  const units = useUnits();
  const [cable, setCable] = useState(INITIAL_CABLE);
  const [isSwrAtRadio, setIsSwrAtRadio] = useState(false);
  const form = useNumberForm(
    {
      customLossDbPer100m: {
        label: 'Cable loss',
        quantity: units.cableAttenuation,
        range: { minimum: 0 },
      },
      lengthM: { label: 'Length', quantity: units.distance, range: POSITIVE_RANGE },
      frequencyMHz: { label: 'Frequency', quantity: QUANTITIES.frequency, range: FREQUENCY_RANGE },
      swr: {
        label: isSwrAtRadio ? 'SWR at the radio' : 'SWR at the antenna',
        quantity: QUANTITIES.dimensionless,
        range: { minimum: 1 },
      },
      powerW: { label: 'Transmit power', quantity: QUANTITIES.power, range: POSITIVE_RANGE },
    },
    getInitialValues(initialLoad),
  );

  const matchedLossDb = getMatchedLossDb(form, cable);
  const swr = form.getValue('swr');
  const { antennaSwr, ...swrMessage } = isSwrAtRadio
    ? resolveRadioSwr(swr, matchedLossDb)
    : { antennaSwr: swr };
  const powerW = form.getValue('powerW');
  const frequencyMHz = form.getValue('frequencyMHz');
  const isValid =
    matchedLossDb !== null && antennaSwr !== null && powerW !== null && frequencyMHz !== null;

  return {
    form,
    cable,
    setCable,
    isSwrAtRadio,
    setIsSwrAtRadio,
    swrFieldProps: { ...form.getFieldProps('swr'), ...swrMessage },
    resultProps: isValid
      ? {
          matchedLossDb,
          antennaSwr,
          powerW,
          estimateReason: getEstimateReason(cable, frequencyMHz),
        }
      : null,
  };
}
