import {
  type ComplexVector,
  computeEuclideanNorm,
  createComplexVector,
} from '../numerics/complexVector';
import { getSegmentIndex, getVertexIndex, type Mesh } from './mesh';
import type { Mirror } from './mirrorSymmetry';
import { createVertexFunctions, listBranches, type Term } from './vertexFunctions';

/** A segment and its mirror images: `segmentOrder` from startRank to before endRank. */
export interface Orbit {
  startRank: number;
  endRank: number;
  /** The number of basis functions that have a term in this orbit or an earlier one. */
  functionCount: number;
}

interface BasisFunctions {
  functionCount: number;
  /** Function n has the terms from termOffsets[n] to before termOffsets[n + 1]. */
  termOffsets: Int32Array;
  termHalves: Int32Array;
  termCoefficients: Float64Array;
}

/**
 * The unknowns of one linear system. Without mirrors, each basis function is a pulse. With mirrors,
 * it is a pulse plus or minus its images, so that it is even or odd about each plane.
 */
export interface Basis extends BasisFunctions {
  /** For each half, the functions that have a term on it. */
  functionsByHalf: { functionIndex: number; coefficient: number }[][];
  segmentOrder: number[];
  orbits: Orbit[];
}

/** Every assignment of even (+1) or odd (−1) to mirrorCount planes. */
export function listParities(mirrorCount: number): number[][] {
  if (mirrorCount === 0) return [[]];
  return listParities(mirrorCount - 1).flatMap(rest => [rest.concat(1), rest.concat(-1)]);
}

function listOrbitSegments(segmentIndex: number, mirrors: Mirror[]): number[] {
  const segmentIndices = [segmentIndex];
  for (const mirror of mirrors) {
    const images = segmentIndices.map(index => getSegmentIndex(mirror[2 * index]));
    if (!segmentIndices.includes(images[0])) segmentIndices.push(...images);
  }
  return segmentIndices;
}

function flattenTerms(functions: Term[][]): BasisFunctions {
  const terms = functions.flat();
  const termOffsets = new Int32Array(functions.length + 1);
  functions.forEach(({ length }, index) => (termOffsets[index + 1] = termOffsets[index] + length));
  return {
    functionCount: functions.length,
    termOffsets,
    termHalves: new Int32Array(terms.map(term => term.half)),
    termCoefficients: new Float64Array(terms.map(term => term.coefficient)),
  };
}

function indexByHalf(functions: Term[][], halfCount: number): Basis['functionsByHalf'] {
  const functionsByHalf: Basis['functionsByHalf'] = Array.from({ length: halfCount }, () => []);
  functions.forEach((terms, functionIndex) =>
    terms.forEach(({ half, coefficient }) =>
      functionsByHalf[half].push({ functionIndex, coefficient }),
    ),
  );
  return functionsByHalf;
}

/** The basis of the currents that have parities[i] about mirrors[i]. */
export function createBasis(mesh: Mesh, mirrors: Mirror[], parities: number[]): Basis {
  const functions: Term[][] = [];
  const segmentOrder: number[] = [];
  const orbits: Orbit[] = [];
  const isSegmentVisited = new Uint8Array(mesh.segments.length);
  const isHalfVisited = new Uint8Array(2 * mesh.segments.length);

  function visitVertex(vertexIndex: number): void {
    const branches = listBranches(
      mesh.vertices[vertexIndex].halves,
      mirrors,
      parities,
      isHalfVisited,
    );
    functions.push(...createVertexFunctions(mesh, vertexIndex, branches));
  }

  mesh.segments.forEach((segment, segmentIndex) => {
    if (isSegmentVisited[segmentIndex]) return;
    const startRank = segmentOrder.length;
    listOrbitSegments(segmentIndex, mirrors).forEach(index => {
      isSegmentVisited[index] = 1;
      segmentOrder.push(index);
    });
    visitVertex(segment.startVertex);
    visitVertex(segment.endVertex);
    orbits.push({ startRank, endRank: segmentOrder.length, functionCount: functions.length });
  });
  const functionsByHalf = indexByHalf(functions, isHalfVisited.length);
  return { ...flattenTerms(functions), functionsByHalf, segmentOrder, orbits };
}

/** Whether the sources put more than minVoltage on any basis function of these parities. */
export function isParityExcited(
  mesh: Mesh,
  mirrors: Mirror[],
  parities: number[],
  halfVoltages: ComplexVector,
  minVoltage: number,
): boolean {
  const isHalfVisited = new Uint8Array(halfVoltages.re.length);
  const functions = mesh.sourceHalves.flatMap(half => {
    const vertexIndex = getVertexIndex(mesh, half);
    const branches = listBranches(
      mesh.vertices[vertexIndex].halves,
      mirrors,
      parities,
      isHalfVisited,
    );
    return createVertexFunctions(mesh, vertexIndex, branches);
  });
  return computeEuclideanNorm(projectOntoBasis(flattenTerms(functions), halfVoltages)) > minVoltage;
}

/** Tests one value per half, such as a source voltage, with each basis function. */
export function projectOntoBasis(basis: BasisFunctions, halfValues: ComplexVector): ComplexVector {
  const { functionCount, termOffsets, termHalves, termCoefficients } = basis;
  const projection = createComplexVector(functionCount);
  for (let index = 0; index < functionCount; index++) {
    for (let term = termOffsets[index]; term < termOffsets[index + 1]; term++) {
      projection.re[index] += termCoefficients[term] * halfValues.re[termHalves[term]];
      projection.im[index] += termCoefficients[term] * halfValues.im[termHalves[term]];
    }
  }
  return projection;
}

/** Adds Σ amplitudes[offset + n] · function n to the currents on the halves. */
export function addBasisCurrents(
  { re: currentRe, im: currentIm }: ComplexVector,
  { functionCount, termOffsets, termHalves, termCoefficients }: BasisFunctions,
  amplitudes: ComplexVector,
  offset: number,
): void {
  for (let index = 0, term = 0; index < functionCount; index++) {
    const re = amplitudes.re[offset + index];
    const im = amplitudes.im[offset + index];
    for (const endTerm = termOffsets[index + 1]; term < endTerm; term++) {
      const half = termHalves[term];
      const coefficient = termCoefficients[term];
      currentRe[half] += coefficient * re;
      currentIm[half] += coefficient * im;
    }
  }
}
