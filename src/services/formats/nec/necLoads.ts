import { CONDUCTOR_MATERIALS } from '../../model/conductorMaterials';
import type { Environment, Insulation, Load, Model, RlcLoad } from '../../model/types';
import { computeLoadImpedance } from '../../rf/loadImpedance';
import { getEnabledLoads } from '../../solver/mesh/wirePositions';
import { computeTotalResistanceOhm } from '../loadResistance';
import { formatCard } from './necCard';
import { findNecSegment, type NecWire } from './necMesh';

const LD_TYPES = { series: 0, parallel: 1, seriesPerMeter: 2, impedance: 4, conductivity: 5 };

/** µ₀ / 2π. */
const INDUCTANCE_FACTOR_H_PER_M = 2e-7;

/**
 * NEC-2's parallel load is R, L and C all in parallel. The coil r + jX becomes its equivalent at
 * frequencyMHz: R = r·(1 + (X/r)²) across L·(1 + (r/X)²).
 */
function getRlcFields(load: RlcLoad, frequencyMHz: number): [number, ...number[]] {
  const resistanceOhm = computeTotalResistanceOhm(load, frequencyMHz);
  const inductanceH = load.l * 1e-6;
  const capacitanceF = load.c * 1e-12;
  if (load.topology === 'series' || load.c === 0 || (load.l === 0 && load.r === 0)) {
    return [LD_TYPES.series, resistanceOhm, inductanceH, capacitanceF];
  }
  if (load.l === 0 || resistanceOhm === 0) {
    return [LD_TYPES.parallel, load.r, inductanceH, capacitanceF];
  }
  const coilQ = (2 * Math.PI * frequencyMHz * load.l) / resistanceOhm;
  return [
    LD_TYPES.parallel,
    resistanceOhm * (1 + coilQ ** 2),
    inductanceH * (1 + coilQ ** -2),
    capacitanceF,
  ];
}

function getLoadFields(load: Load, frequencyMHz: number): [number, ...number[]] {
  if (load.type === 'RLC') return getRlcFields(load, frequencyMHz);
  const impedance = computeLoadImpedance(load, frequencyMHz);
  return [LD_TYPES.impedance, impedance.re, impedance.im];
}

/** NEC-2 has no permeability. Surface resistance is √(πfµ/σ), so σ / µr gives the same loss. */
function formatMaterialCards({ conductorMaterial }: Environment): string[] {
  const { resistivityOhmM, relativePermeability } = CONDUCTOR_MATERIALS[conductorMaterial];
  if (resistivityOhmM === 0) return [];
  const conductivity = 1 / (resistivityOhmM * relativePermeability);
  return [formatCard('LD', LD_TYPES.conductivity, 0, 0, 0, conductivity)];
}

/** A thin sheath of outer radius b on radius a adds L′ = (µ₀/2π)·(1 − 1/εr)·ln(b/a) in H/m. */
function formatInsulationCards(
  mesh: NecWire[],
  { thicknessMm, permittivity }: Insulation,
): string[] {
  return mesh.map(({ radiusMm }, meshIndex) => {
    const inductanceHPerM =
      INDUCTANCE_FACTOR_H_PER_M * (1 - 1 / permittivity) * Math.log1p(thicknessMm / radiusMm);
    return formatCard('LD', LD_TYPES.seriesPerMeter, meshIndex + 1, 0, 0, 0, inductanceHPerM, 0);
  });
}

/** The LD cards of the lumped loads, the material and the insulation. They add in series. */
export function formatLoadCards(model: Model, mesh: NecWire[]): string[] {
  const { environment } = model;
  const lumpedCards = getEnabledLoads(model).flatMap(load => {
    const segment = findNecSegment(mesh, load);
    if (!segment) return [];
    const { tag, segmentNumber } = segment;
    const [loadType, ...values] = getLoadFields(load, environment.frequencyMHz);
    return formatCard('LD', loadType, tag, segmentNumber, segmentNumber, ...values);
  });
  return [
    ...lumpedCards,
    ...formatMaterialCards(environment),
    ...(environment.insulation ? formatInsulationCards(mesh, environment.insulation) : []),
  ];
}
