import { least } from 'd3-array';
import { CONDUCTOR_MATERIALS, type ConductorMaterialId } from '../../model/conductorMaterials';
import type { Environment } from '../../model/types';

/** By the file's material index. */
export const MAA_MATERIALS: ConductorMaterialId[] = [
  'lossless',
  'copper',
  'copperTube',
  'aluminium',
  'aluminiumTube',
  'iron',
  'ironTube',
];

/** A user-defined MMANA-GAL material, whose constants are not in the file, is read as copper. */
export function getMaterialId(materialIndex: number): ConductorMaterialId {
  return MAA_MATERIALS[materialIndex] ?? 'copper';
}

/** Skin-effect resistance is proportional to √(ρ·µr). */
function getRelativeLoss(materialId: ConductorMaterialId): number {
  const { resistivityOhmM, relativePermeability } = CONDUCTOR_MATERIALS[materialId];
  return Math.sqrt(resistivityOhmM * relativePermeability);
}

/** The material itself when MMANA lists it, otherwise the listed one with the nearest loss. */
export function findNearestMaaMaterial(materialId: ConductorMaterialId): ConductorMaterialId {
  if (MAA_MATERIALS.includes(materialId)) return materialId;
  const loss = getRelativeLoss(materialId);
  return least(MAA_MATERIALS, listedId => Math.abs(getRelativeLoss(listedId) - loss)) ?? 'copper';
}

/** Keeps the imported file's index until the user changes the material. */
export function getMaterialIndex({ conductorMaterial, maaSettings }: Environment): number {
  return maaSettings && getMaterialId(maaSettings.materialIndex) === conductorMaterial
    ? maaSettings.materialIndex
    : MAA_MATERIALS.indexOf(findNearestMaaMaterial(conductorMaterial));
}
