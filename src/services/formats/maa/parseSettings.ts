import {
  DEFAULT_MAA_SETTINGS,
  type MaaSettings,
  type MmanaSegmentation,
} from '../../model/maaSettings';
import { roundToDigits } from '../../model/scalars';
import type { Soil } from '../../model/soils';
import type { Environment, GroundType } from '../../model/types';
import type { MaaReader } from './MaaReader';
import type { MaaRow, ValueRule } from './MaaRow';

/** By the file's ground code. */
export const MAA_GROUND_TYPES: GroundType[] = ['free', 'perfect', 'real'];

type EnvironmentRow = Pick<Environment, 'groundType' | 'groundHeightM' | 'refImpedanceOhm'> &
  Pick<MaaSettings, 'materialIndex' | 'rearAzimuthDeg' | 'rearElevationDeg' | 'refReactanceOhm'>;

export interface SettingsSections extends EnvironmentRow {
  segmentation: MmanaSegmentation;
  hasEnvironmentRow: boolean;
  /** The soil that a converter wrote in the height and material fields; otherwise null. */
  converterSoil: Soil | null;
}

const ENVIRONMENT_FIELD_COUNT = 7;
export const DEFAULT_REF_IMPEDANCE_OHM = 50;

const DIVISOR_RULE: ValueRule = {
  isValid: value => value >= 0 && value <= 1e6 && Number.isInteger(value),
  requirement: 'a whole number from 0 to 1000000',
};

/** An omitted value takes MMANA's default, and so does a divisor of 0. */
function parseSegmentation(row: MaaRow | null): MmanaSegmentation {
  const defaults = DEFAULT_MAA_SETTINGS.segmentation;
  row?.checkFieldCount(1, 4);
  return {
    finestDivisor: row?.readOptionalNumber(0, 'DM1', DIVISOR_RULE) || defaults.finestDivisor,
    coarsestDivisor: row?.readOptionalNumber(1, 'DM2', DIVISOR_RULE) || defaults.coarsestDivisor,
    growthFactor: row?.readOptionalNumber(2, 'SC') ?? defaults.growthFactor,
    endSegmentCount: row?.readOptionalNumber(3, 'EC', DIVISOR_RULE) ?? defaults.endSegmentCount,
  };
}

function parseEnvironment(row: MaaRow | null): EnvironmentRow {
  const defaults = DEFAULT_MAA_SETTINGS;
  row?.checkFieldCount(1, ENVIRONMENT_FIELD_COUNT);
  const groundCode = row?.readOptionalNumber(0, 'the ground type', {
    isValid: value => value in MAA_GROUND_TYPES,
    requirement: '0 (free space), 1 (perfect ground) or 2 (real ground)',
  });
  return {
    groundType: MAA_GROUND_TYPES[groundCode ?? 0],
    groundHeightM: row?.readOptionalNumber(1, 'the height') ?? 0,
    materialIndex: row?.readOptionalNumber(2, 'the material') ?? defaults.materialIndex,
    refImpedanceOhm:
      row?.readOptionalNumber(3, 'the reference impedance') ?? DEFAULT_REF_IMPEDANCE_OHM,
    rearAzimuthDeg: row?.readOptionalNumber(4, 'the rear azimuth') ?? defaults.rearAzimuthDeg,
    rearElevationDeg: row?.readOptionalNumber(5, 'the rear elevation') ?? defaults.rearElevationDeg,
    refReactanceOhm:
      row?.readOptionalNumber(6, 'the reference reactance') ?? defaults.refReactanceOhm,
  };
}

/**
 * One converter omits the flags after the source and load counts and the Segmentation section,
 * and writes the soil's conductivity (mS/m) and permittivity as the height and the material.
 */
export function parseSettings(reader: MaaReader, hasFlags: boolean): SettingsSections {
  const firstRow = reader.readSectionRow('segmentation', 'the segmentation row');
  const omitsSegmentation = firstRow?.fields.length === ENVIRONMENT_FIELD_COUNT;
  const segmentation = parseSegmentation(omitsSegmentation ? null : firstRow);
  const environmentRow = omitsSegmentation
    ? firstRow
    : reader.readSectionRow('environment', 'the ground row');
  const environment = parseEnvironment(environmentRow);
  const settings = { ...environment, segmentation, hasEnvironmentRow: environmentRow !== null };
  if (hasFlags || !omitsSegmentation) return { ...settings, converterSoil: null };
  const converterSoil = {
    groundConductivity: roundToDigits(Math.max(environment.groundHeightM, 0) / 1000),
    groundPermittivity: Math.max(environment.materialIndex, 1),
  };
  return { ...settings, groundHeightM: 0, materialIndex: 0, converterSoil };
}
