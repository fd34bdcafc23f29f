import { CONDUCTOR_MATERIALS } from '../../model/conductorMaterials';
import type { Environment, Model } from '../../model/types';
import { computeLoadImpedance } from '../../rf/loadImpedance';
import { computeInsulationFactor } from '../mesh/insulation';
import { getVertexIndex, type Mesh } from '../mesh/mesh';
import { getEnabledLoads } from '../mesh/wirePositions';
import {
  type ComplexValue,
  type ComplexVector,
  createComplexVector,
} from '../numerics/complexVector';
import { computeWavenumber, FREE_SPACE_IMPEDANCE_OHM } from '../physicalConstants';
import { computeInternalImpedance } from './internalImpedance';

/**
 * Puts an impedance in series with a half. Where exactly two halves meet they carry the same current,
 * so each takes half of it, which keeps a load on a mirror plane symmetric.
 */
function addLumpedImpedance(
  impedances: ComplexVector,
  mesh: Mesh,
  half: number,
  { re, im }: ComplexValue,
): void {
  const vertex = mesh.vertices[getVertexIndex(mesh, half)];
  const halves = vertex.halves.length === 2 && !vertex.isGrounded ? vertex.halves : [half];
  for (const sharingHalf of halves) {
    impedances.re[sharingHalf] += re / halves.length;
    impedances.im[sharingHalf] += im / halves.length;
  }
}

/** The index after the last segment that has the wire and radius of segment startIndex. */
function findSectionEnd({ segments }: Mesh, startIndex: number): number {
  const { wireIndex, radiusM } = segments[startIndex];
  let endIndex = startIndex + 1;
  while (segments[endIndex]?.wireIndex === wireIndex && segments[endIndex].radiusM === radiusM) {
    endIndex++;
  }
  return endIndex;
}

/**
 * The impedance in Ω that the conductor and its insulation put in series with each half. `galerkin`
 * distributes the internal impedance. `pointMatching`, like MMANA, puts the whole resistance of each
 * wire section at its centre pulse.
 */
export function computeWireImpedances(
  mesh: Mesh,
  { conductorMaterial, insulation, solverMethod }: Environment,
  wavenumber: number,
): ComplexVector {
  const { segments } = mesh;
  const impedances = createComplexVector(2 * segments.length);
  const material = CONDUCTOR_MATERIALS[conductorMaterial];
  if (material.resistivityOhmM === 0 && insulation === null) return impedances;

  const { re, im } = impedances;
  const isDistributed = solverMethod === 'galerkin';
  const internalByRadius = new Map<number, ComplexValue>();
  for (let startIndex = 0, endIndex; startIndex < segments.length; startIndex = endIndex) {
    endIndex = findSectionEnd(mesh, startIndex);
    const radiusM = segments[startIndex].conductorRadiusM;
    const internal =
      internalByRadius.get(radiusM) ?? computeInternalImpedance(material, radiusM, wavenumber);
    internalByRadius.set(radiusM, internal);
    const insulationOhmPerM =
      (wavenumber * FREE_SPACE_IMPEDANCE_OHM * computeInsulationFactor(insulation, radiusM)) /
      (2 * Math.PI);
    const resistanceOhmPerM = isDistributed ? internal.re : 0;
    const reactanceOhmPerM = insulationOhmPerM + (isDistributed ? internal.im : 0);
    let sectionLengthM = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const { lengthM } = segments[index];
      re[2 * index] = re[2 * index + 1] = (resistanceOhmPerM * lengthM) / 2;
      im[2 * index] = im[2 * index + 1] = (reactanceOhmPerM * lengthM) / 2;
      sectionLengthM += lengthM;
    }
    if (!isDistributed) {
      const centerHalf = 2 * Math.floor((startIndex + endIndex) / 2);
      addLumpedImpedance(impedances, mesh, centerHalf, { re: internal.re * sectionLengthM, im: 0 });
    }
  }
  return impedances;
}

/** The impedance in Ω in series with each half: that of the wire plus that of any loads. */
export function computeSeriesImpedances(
  mesh: Mesh,
  model: Model,
  frequencyMHz: number,
): ComplexVector {
  const impedances = computeWireImpedances(
    mesh,
    model.environment,
    computeWavenumber(frequencyMHz),
  );
  getEnabledLoads(model).forEach((load, index) =>
    addLumpedImpedance(
      impedances,
      mesh,
      mesh.loadHalves[index],
      computeLoadImpedance(load, frequencyMHz),
    ),
  );
  return impedances;
}
