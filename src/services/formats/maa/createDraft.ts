import { DEFAULT_ENVIRONMENT } from '../../model/defaults';
import { MAX_MMANA_RUN_COUNT, MAX_NAME_LENGTH } from '../../model/limits';
import type { TextEncoding } from '../../model/maaSettings';
import { AVERAGE_SOIL } from '../../model/soils';
import type { Environment, Geometry, Load, ProjectDraft, WirePosition } from '../../model/types';
import { computeTotalResistanceOhm } from '../loadResistance';
import { removeControlCharacters } from '../textLines';
import { locateAnchor, locatePosition } from './locatePosition';
import { MaaError } from './maaError';
import type { MaaExtension } from './maaExtension';
import { findNearestMaaMaterial, getMaterialId } from './maaMaterials';
import { expandStack } from './maaStack';
import { createProjectName, formatTitleLine } from './maaTitle';
import type { AttachmentRow } from './parseAttachments';
import type { MaaDocument } from './parseMaa';
import { DEFAULT_REF_IMPEDANCE_OHM } from './parseSettings';
import { assignEndPulses } from './assignEndPulses';
import { PulseTable } from './PulseTable';

/** A parsed file, with what is known about it besides its text. */
export interface MaaFile extends MaaDocument {
  fileName: string;
  encoding: TextEncoding;
}

// A value of the extension applies only while the file's own field is what export wrote for it,
// so an edit made in MMANA wins.

function getTitle({ title, extension }: MaaDocument): string {
  const isCurrent = extension.title !== undefined && formatTitleLine(extension.title) === title;
  return removeControlCharacters((isCurrent && extension.title) || title).trim();
}

function getMaterial({ settings, extension }: MaaDocument): Environment['conductorMaterial'] {
  const listedMaterial = getMaterialId(settings.materialIndex);
  const material = extension.conductorMaterial;
  return material && findNearestMaaMaterial(material) === listedMaterial
    ? material
    : listedMaterial;
}

function restoreQualityFactors(
  loads: Load[],
  extension: MaaExtension,
  frequencyMHz: number,
): Load[] {
  const restoredLoads = [...loads];
  for (const { loadIndex, r, qualityFactor } of extension.loadLosses ?? []) {
    const load: Load | undefined = loads[loadIndex];
    if (load?.type !== 'RLC') continue;
    const restored = { ...load, r, qualityFactor };
    const resistanceOhm = computeTotalResistanceOhm(restored, frequencyMHz);
    if (Math.abs(resistanceOhm - load.r) <= 1e-6 * load.r) restoredLoads[loadIndex] = restored;
  }
  return restoredLoads;
}

function createEnvironment(file: MaaFile, frequencyMHz: number): Environment {
  const { settings, extension, encoding, unknownLines } = file;
  const title = getTitle(file);
  return {
    frequencyMHz,
    groundType: settings.groundType,
    ...(extension.soil ?? settings.converterSoil ?? AVERAGE_SOIL),
    groundHeightM: settings.groundHeightM,
    refImpedanceOhm:
      settings.refImpedanceOhm > 0 ? settings.refImpedanceOhm : DEFAULT_REF_IMPEDANCE_OHM,
    solverMethod: extension.solverMethod ?? DEFAULT_ENVIRONMENT.solverMethod,
    conductorMaterial: getMaterial(file),
    insulation: extension.insulation ?? null,
    // Without loads the switch is on, so that a load added later takes effect.
    loadsEnabled: file.loads.flag !== false || file.loads.rows.length === 0,
    maaSettings: {
      segmentation: settings.segmentation,
      rearAzimuthDeg: settings.rearAzimuthDeg,
      rearElevationDeg: settings.rearElevationDeg,
      refReactanceOhm: settings.refReactanceOhm,
      autoVoltage: file.sources.flag === true,
      materialIndex: settings.materialIndex,
      title: title.length > MAX_NAME_LENGTH ? title : '',
      encoding,
      unknownLines,
    },
  };
}

function locateRows<Values>(
  rows: AttachmentRow<Values>[],
  table: PulseTable,
  isEnabled: boolean,
): (Values & WirePosition)[] {
  return rows.map(({ position, values, row }) => {
    const located = locatePosition(table, position);
    if (!located && isEnabled) {
      throw row.createError({ code: 'missingPulse', rowLabel: row.label, token: row.fields[0] }, 0);
    }
    return { ...(located ?? locateAnchor(table, position)), ...values };
  });
}

function createGeometry(file: MaaFile, environment: Environment): Geometry {
  const table = new PulseTable(file.wires, environment);
  if (table.exceedsRunCount(MAX_MMANA_RUN_COUNT)) throw new MaaError({ code: 'meshTooLarge' });
  const loads = locateRows(file.loads.rows, table, environment.loadsEnabled);
  const geometry = {
    wires: file.wires,
    sources: locateRows(file.sources.rows, table, true),
    loads: restoreQualityFactors(loads, file.extension, file.frequencyMHz),
  };
  return assignEndPulses(expandStack(geometry, file.stack), environment).geometry;
}

/**
 * Throws MaaError. frequencyMHz replaces a missing frequency, and affects the positions because
 * MMANA's mesh depends on it.
 */
export function createDraft(file: MaaFile, frequencyMHz: number): ProjectDraft {
  const environment = createEnvironment(file, frequencyMHz);
  return {
    name: createProjectName(getTitle(file), file.fileName),
    comment: file.comment,
    templateId: null,
    templateParams: null,
    geometry: createGeometry(file, environment),
    environment,
  };
}
