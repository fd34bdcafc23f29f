import { findJunctions, isGrounded } from '../../model/connectivity';
import type { Model, WirePosition } from '../../model/types';
import { createEndpoints, getPointOnWire } from '../../model/wireGeometry';
import { getEnabledLoads } from '../../solver/mesh/wirePositions';
import type { NecGround } from './necGround';
import { findNecSegment, type NecWire } from './necMesh';

function hasRadiusStep(mesh: NecWire[]): boolean {
  const wires = mesh.map(({ ends, radiusMm, segmentCount }) => ({
    ...createEndpoints(...ends),
    radiusMm,
    segments: segmentCount,
  }));
  return findJunctions(wires).some(
    ({ ends }) => new Set(ends.map(({ wireIndex }) => wires[wireIndex].radiusMm)).size > 1,
  );
}

function isAtElevatedEnd({ geometry, environment }: Model, position: WirePosition): boolean {
  const { wireIndex, positionPct } = position;
  const point = getPointOnWire(geometry.wires[wireIndex], positionPct);
  return (positionPct === 0 || positionPct === 100) && !isGrounded(point, environment);
}

/** The user's text for everything that NEC-2 holds only approximately, or not at all. */
export function getNecNotes(model: Model, mesh: NecWire[], ground: NecGround): string[] {
  const { geometry, environment } = model;
  const loads = getEnabledLoads(model);
  const positions = [...geometry.sources, ...loads];
  const writtenPositions = positions.filter(position => findNecSegment(mesh, position));
  const notes = [
    hasRadiusStep(mesh) &&
      'NEC-2 is inaccurate where wires of different diameters join. Turn on the stepped-diameter (Leeson) correction if your program has one.',
    environment.insulation !== null &&
      'NEC-2 has no insulation, so it is written as an equivalent inductance along each wire.',
    writtenPositions.some(position => isAtElevatedEnd(model, position)) &&
      'NEC-2 cannot put a source or load at a wire’s end, so it is half a segment further in.',
    loads.some(load => load.type === 'RLC' && load.qualityFactor !== 0) &&
      'NEC-2 has no Q, so it is written as a resistance that is exact at the design frequency.',
    loads.some(load => load.type === 'Laplace') &&
      'NEC-2 has no Laplace loads. They are written as fixed impedances, right only at the design frequency.',
    ground === 'mininec' &&
      'NEC-2 cannot connect a wire to real ground. As in Wirelobe, the currents use perfect ground and the pattern uses your soil.',
    loads.length < geometry.loads.length && 'The loads are switched off, so they are left out.',
    writtenPositions.length < positions.length &&
      'A source or load that is not on a conducting wire is left out.',
  ];
  return notes.filter(note => note !== false);
}
