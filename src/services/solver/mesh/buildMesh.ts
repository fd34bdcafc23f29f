import { computeConnectivity, type EndGroup, isGrounded } from '../../model/connectivity';
import type { SegmentRun } from '../../model/mmanaSegmentation';
import type { Environment, Model, Wire, WirePosition } from '../../model/types';
import { getHeightOffsetM, getWireLengthM } from '../../model/wireGeometry';
import { divideWires } from './divideWires';
import { computeInsulationFactor } from './insulation';
import type { Mesh, Segment, Vertex } from './mesh';
import { getEnabledLoads } from './wirePositions';

/** Numbers the vertices. The wire ends of one group share a vertex. */
class VertexList {
  readonly vertices: Vertex[] = [];
  private readonly indexByGroup = new Map<EndGroup, number>();

  constructor(private readonly environment: Environment) {}

  addVertex(isGroundedVertex = false): number {
    return this.vertices.push({ halves: [], isGrounded: isGroundedVertex }) - 1;
  }

  getGroupVertex(group: EndGroup): number {
    const index =
      this.indexByGroup.get(group) ?? this.addVertex(isGrounded(group.point, this.environment));
    this.indexByGroup.set(group, index);
    return index;
  }
}

function createWireSegments(
  { geometry, environment }: Model,
  wireIndex: number,
  runs: SegmentRun[],
  endGroups: EndGroup[],
  vertexList: VertexList,
): Segment[] {
  const wire = geometry.wires[wireIndex];
  const wireLengthM = getWireLengthM(wire);
  const directionX = (wire.x2 - wire.x1) / wireLengthM;
  const directionY = (wire.y2 - wire.y1) / wireLengthM;
  const directionZ = (wire.z2 - wire.z1) / wireLengthM;
  const startHeightM = wire.z1 + getHeightOffsetM(environment);
  const segments: Segment[] = [];
  let endVertex = vertexList.getGroupVertex(endGroups[0]);
  let previousEndM = 0;
  for (const run of runs) {
    const followsInsulator = run.startM !== previousEndM;
    if (followsInsulator) endVertex = vertexList.addVertex();
    previousEndM = run.endM;
    const lengthM = (run.endM - run.startM) / run.segmentCount;
    const conductorRadiusM = run.radiusMm / 1000;
    const insulationFactor = computeInsulationFactor(environment.insulation, conductorRadiusM);
    for (let index = 0; index < run.segmentCount; index++) {
      const startM = run.startM + index * lengthM;
      const startVertex = endVertex;
      const isWireEnd = run.endM === wireLengthM && index === run.segmentCount - 1;
      endVertex = isWireEnd ? vertexList.getGroupVertex(endGroups[1]) : vertexList.addVertex();
      segments.push({
        x: wire.x1 + (startM + lengthM / 2) * directionX,
        y: wire.y1 + (startM + lengthM / 2) * directionY,
        z: startHeightM + (startM + lengthM / 2) * directionZ,
        directionX,
        directionY,
        directionZ,
        lengthM,
        radiusM: conductorRadiusM * Math.exp(insulationFactor),
        conductorRadiusM,
        wireIndex,
        startM,
        startVertex,
        endVertex,
      });
    }
  }
  return segments;
}

/** The half of the position's wire whose vertex is nearest to the position. */
function findHalf(segments: Segment[], wires: Wire[], position: WirePosition): number {
  const distanceM = (position.positionPct / 100) * getWireLengthM(wires[position.wireIndex]);
  let half = -1;
  for (let index = 0; index < segments.length; index++) {
    const { wireIndex, startM, lengthM } = segments[index];
    if (wireIndex !== position.wireIndex) continue;
    if (distanceM < startM + lengthM / 2) return 2 * index;
    half = 2 * index + 1;
  }
  return half;
}

/** Meshes a valid model for `environment.frequencyMHz`. */
export function buildMesh(model: Model): Mesh {
  const { wires, sources } = model.geometry;
  const connectivity = computeConnectivity(wires);
  const vertexList = new VertexList(model.environment);
  const segments = divideWires(model, connectivity).flatMap((runs, wireIndex) => {
    const endGroups = connectivity.groupsByWire[wireIndex];
    return endGroups ? createWireSegments(model, wireIndex, runs, endGroups, vertexList) : [];
  });
  const { vertices } = vertexList;
  segments.forEach(({ startVertex, endVertex }, index) => {
    vertices[startVertex].halves.push(2 * index);
    vertices[endVertex].halves.push(2 * index + 1);
  });
  return {
    segments,
    vertices,
    sourceHalves: sources.map(source => findHalf(segments, wires, source)),
    loadHalves: getEnabledLoads(model).map(load => findHalf(segments, wires, load)),
  };
}
