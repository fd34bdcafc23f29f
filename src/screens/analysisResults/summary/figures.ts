import { findPeakPolarization, getPeakElevationDeg } from '../../../services/rf/patternSampling';
import { convertSwrToReflectionMagnitude } from '../../../services/rf/swr';
import type { Analysis } from '../../../services/solver/resultTypes';
import { formatDecimal, formatSignificant } from '../../../services/units/decimal';
import {
  formatImpedance,
  formatSwr,
  QUANTITIES,
  type Units,
} from '../../../services/units/quantities';
import { formatQuantity, type FormattedValue } from '../../../services/units/quantity';
import { formatAngleValue, POLARIZATION_LABELS } from '../resultText';

const MAX_ELEVATION_FOR_FRONT_BACK_DEG = 60;

export interface Figure {
  label: string;
  value: FormattedValue;
  explanation: string;
}

type FigureId =
  | 'swr'
  | 'impedance'
  | 'gain'
  | 'frontBack'
  | 'beamwidth'
  | 'peakAngle'
  | 'efficiency'
  | 'frontRear'
  | 'elevationBeamwidth'
  | 'polarization'
  | 'reflectedPower';

export function formatPowerShare(sharePct: number): FormattedValue {
  return { number: formatDecimal(sharePct, 1), unit: '%' };
}

/** An antenna for 2200 m radiates well under 1%, so a small share keeps two digits. */
export function formatEfficiency(efficiencyPct: number): FormattedValue {
  if (efficiencyPct >= 1) return formatPowerShare(efficiencyPct);
  return {
    number: efficiencyPct < 0.001 ? '<0.001' : formatSignificant(efficiencyPct, 2),
    unit: '%',
  };
}

function formatBeamwidth(beamwidthDeg: number | null): FormattedValue {
  return beamwidthDeg === null
    ? { number: 'Omni', unit: '' }
    : QUANTITIES.angle.formatValue(Math.round(beamwidthDeg));
}

/** Every figure of the Summary, with the explanation that a tap shows. */
export function createFigures(analysis: Analysis, units: Units): Record<FigureId, Figure> {
  const reference = formatQuantity(QUANTITIES.impedance, analysis.refImpedanceOhm);
  const polarization = findPeakPolarization(analysis);
  const gainReference =
    units.gainUnit === 'dBi'
      ? 'an antenna that radiates equally in all directions'
      : 'a dipole in free space';
  const frontBackExample =
    Math.abs(analysis.elevMaxDeg) > MAX_ELEVATION_FOR_FRONT_BACK_DEG
      ? 'This antenna fires so steeply that both directions lie in its main lobe, so the figure says little.'
      : 'A dipole has 0 dB, and a good beam 20 dB or more.';
  return {
    swr: {
      label: `SWR at ${reference}`,
      value: { number: formatSwr(analysis.swr), unit: '' },
      explanation: `The standing wave ratio says how well the antenna matches a ${reference} feed. 1 is a perfect match, and most radios deliver full power up to about 2.`,
    },
    impedance: {
      label: analysis.sourceImpedances.length > 1 ? 'Source 1 impedance' : 'Impedance',
      value: formatImpedance(analysis),
      explanation:
        'The resistance at the feed point, which takes power, then the reactance, which only stores it. The reactance is 0 at resonance; on a dipole, + j means too long and − j too short.',
    },
    gain: {
      label: 'Gain',
      value: units.formatGain(analysis.gainDbi),
      explanation: `How much stronger the signal is in the best direction than from ${gainReference}; 3 dB is twice the power. It counts losses and any reflection from the ground, but not mismatch or the cable.`,
    },
    frontBack: {
      label: 'Front/back',
      value: QUANTITIES.decibels.formatValue(analysis.fbDb),
      explanation: `How much weaker the signal is straight behind the antenna than in front, at the same elevation. ${frontBackExample}`,
    },
    beamwidth: {
      label: 'Beamwidth',
      value: formatBeamwidth(analysis.azimuthBeamwidthDeg),
      explanation:
        'The width of the main lobe seen from above, between the two directions where the power has halved. “Omni” means that it never falls that far.',
    },
    peakAngle: {
      label: 'Peak angle',
      value: formatAngleValue(getPeakElevationDeg(analysis)),
      explanation:
        'How far above the horizon the strongest signal leaves. On HF, under about 20° suits distant contacts, and over 60° suits nearby ones.',
    },
    efficiency: {
      label: 'Efficiency',
      value: formatEfficiency(analysis.efficiencyPct),
      explanation:
        'The share of the power entering the antenna that is radiated into the sky. The rest heats the wire, the loads and the ground.',
    },
    frontRear: {
      label: 'Front/rear',
      value: QUANTITIES.decibels.formatValue(analysis.frontRearDb),
      explanation:
        'Like front/back, but against the strongest signal in a wide sector to the rear, high angles included, so one deep notch cannot flatter it. MMANA shows this figure as F/B.',
    },
    elevationBeamwidth: {
      label: analysis.hasLobeEnvelope ? 'Vertical span of lobes' : 'Vertical beamwidth',
      value: formatBeamwidth(analysis.elevationBeamwidthDeg),
      explanation:
        'The height of the main lobe seen from the side, between the two angles where the power has halved. “Omni” means that it never falls that far.',
    },
    polarization: {
      label: 'Polarisation',
      value: { number: polarization ? POLARIZATION_LABELS[polarization] : 'Mixed', unit: '' },
      explanation:
        'How the electric field lies in the best direction: level, upright, or turning to the right or left. On a direct path, the other station’s antenna should be the same.',
    },
    reflectedPower: {
      label: 'Reflected power',
      value: formatPowerShare(100 * convertSwrToReflectionMagnitude(analysis.swr) ** 2),
      explanation: `The share of the power arriving on a ${reference} feed that the mismatch sends back toward the radio. SWR 2 reflects 11%, and SWR 3 a quarter.`,
    },
  };
}
