import { dequal } from 'dequal';
import { DEFAULT_ENVIRONMENT } from '../../model/defaults';
import { AVERAGE_SOIL } from '../../model/soils';
import type { ProjectDraft } from '../../model/types';
import { hasFoldedQualityFactor } from './loadFields';
import type { MaaExtension } from './maaExtension';
import { MAA_MATERIALS } from './maaMaterials';
import { formatTitleLine, getFullTitle } from './maaTitle';

/** Holds only the values that import would not arrive at without it. */
export function createExtension(draft: ProjectDraft): MaaExtension {
  const { groundPermittivity, groundConductivity, insulation, conductorMaterial, solverMethod } =
    draft.environment;
  const title = getFullTitle(draft);
  const soil = { groundPermittivity, groundConductivity };
  const loadLosses = draft.geometry.loads.flatMap((load, loadIndex) =>
    load.type === 'RLC' && hasFoldedQualityFactor(load)
      ? { loadIndex, r: load.r, qualityFactor: load.qualityFactor }
      : [],
  );
  const extension: MaaExtension = {};
  if (formatTitleLine(title) !== title) extension.title = title;
  if (!dequal(soil, AVERAGE_SOIL)) extension.soil = soil;
  if (insulation) extension.insulation = insulation;
  if (!MAA_MATERIALS.includes(conductorMaterial)) extension.conductorMaterial = conductorMaterial;
  if (solverMethod !== DEFAULT_ENVIRONMENT.solverMethod) extension.solverMethod = solverMethod;
  if (loadLosses.length > 0) extension.loadLosses = loadLosses;
  return extension;
}
