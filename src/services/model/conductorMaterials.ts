export interface ConductorMaterial {
  name: string;
  resistivityOhmM: number;
  relativePermeability: number;
  /** Inner radius ÷ outer radius; 0 for solid wire. */
  innerRadiusRatio: number;
}

const MMANA_TUBE_INNER_RADIUS_RATIO = 0.9;

function defineSolid(
  name: string,
  resistivityOhmM: number,
  relativePermeability = 1,
): ConductorMaterial {
  return { name, resistivityOhmM, relativePermeability, innerRadiusRatio: 0 };
}

function defineTube(solid: ConductorMaterial): ConductorMaterial {
  return { ...solid, name: `${solid.name} tube`, innerRadiusRatio: MMANA_TUBE_INNER_RADIUS_RATIO };
}

const copper = defineSolid('Copper', 1.74e-8);
const aluminium = defineSolid('Aluminium', 2.8e-8);
const iron = defineSolid('Iron', 9.4e-8, 150);

/** Aluminium and iron are MMANA's constants; the others are from L. B. Cebik, W4RNL. */
export const CONDUCTOR_MATERIALS = {
  copper,
  copperTube: defineTube(copper),
  aluminium,
  aluminiumTube: defineTube(aluminium),
  aluminium6061: defineSolid('Aluminium 6061-T6', 4.0e-8),
  brass: defineSolid('Brass', 6.4e-8),
  phosphorBronze: defineSolid('Phosphor bronze', 11e-8),
  stainlessSteel: defineSolid('Stainless steel', 72e-8),
  iron,
  ironTube: defineTube(iron),
  silver: defineSolid('Silver', 1.59e-8),
  tin: defineSolid('Tin', 11.4e-8),
  zinc: defineSolid('Zinc', 6.0e-8),
  lossless: defineSolid('Lossless', 0),
};

export type ConductorMaterialId = keyof typeof CONDUCTOR_MATERIALS;
