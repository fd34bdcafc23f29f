import type { ComplexVector } from '../numerics/complexVector';
import { createComplexVector } from '../numerics/complexVector';
import { getOutwardSign, getSegmentIndex, getVertexIndex, type Mesh } from './mesh';
import type { Mirror } from './mirrorSymmetry';

/** The current that a basis function puts on one half. */
interface Term {
  half: number;
  coefficient: number;
}

/** A segment and its mirror images: `segmentOrder` from startRank to before endRank. */
export interface Orbit {
  startRank: number;
  endRank: number;
  /** The number of basis functions that have a term in this orbit or an earlier one. */
  functionCount: number;
}

/**
 * The unknowns of one linear system. Without mirrors, each basis function is a pulse. With mirrors,
 * it is a pulse plus or minus its images, so that it is even or odd about each plane.
 */
export interface Basis {
  functionCount: number;
  /** Function n has the terms from termOffsets[n] to before termOffsets[n + 1]. */
  termOffsets: Int32Array;
  termHalves: Int32Array;
  termCoefficients: Float64Array;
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

/** Unit outward current on `half` and its images. Empty when the parities force it to be zero. */
function addImages(half: number, mirrors: Mirror[], parities: number[]): Term[] {
  const outflows = [{ half, coefficient: 1 }];
  for (let mirrorIndex = 0; mirrorIndex < mirrors.length; mirrorIndex++) {
    for (let index = outflows.length - 1; index >= 0; index--) {
      const image = mirrors[mirrorIndex][outflows[index].half];
      const coefficient = parities[mirrorIndex] * outflows[index].coefficient;
      const existing = outflows.find(outflow => outflow.half === image);
      if (existing === undefined) outflows.push({ half: image, coefficient });
      else if (existing.coefficient !== coefficient) return [];
    }
  }
  return outflows;
}

function convertOutflows(outflows: Term[], factor: number): Term[] {
  return outflows.map(({ half, coefficient }) => ({
    half,
    coefficient: coefficient * factor * getOutwardSign(half),
  }));
}

/**
 * The independent currents through a vertex and its images that obey Kirchhoff's current law. Each
 * flows in along one branch and out along the next, so n branches give n − 1 pulses. A branch needs
 * no partner when it returns through the ground or through its own image.
 */
function createVertexFunctions(mesh: Mesh, vertexIndex: number, branches: Term[][]): Term[][] {
  const functions: Term[][] = [];
  let inflow: Term[] | null = null;
  for (const branch of branches) {
    let netOutflow = 0;
    for (const { half, coefficient } of branch) {
      if (getVertexIndex(mesh, half) === vertexIndex) netOutflow += coefficient;
    }
    if (netOutflow === 0 || mesh.vertices[vertexIndex].isGrounded) {
      functions.push(convertOutflows(branch, 1));
      continue;
    }
    if (inflow) functions.push(inflow.concat(convertOutflows(branch, 1 / netOutflow)));
    inflow = convertOutflows(branch, -1 / netOutflow);
  }
  return functions;
}

function listOrbitSegments(segmentIndex: number, mirrors: Mirror[]): number[] {
  const segmentIndices = [segmentIndex];
  for (const mirror of mirrors) {
    const images = segmentIndices.map(index => getSegmentIndex(mirror[2 * index]));
    if (!segmentIndices.includes(images[0])) segmentIndices.push(...images);
  }
  return segmentIndices;
}

function indexTerms(
  functions: Term[][],
  halfCount: number,
): Omit<Basis, 'segmentOrder' | 'orbits'> {
  const termCount = functions.reduce((count, terms) => count + terms.length, 0);
  const termOffsets = new Int32Array(functions.length + 1);
  const termHalves = new Int32Array(termCount);
  const termCoefficients = new Float64Array(termCount);
  const functionsByHalf: Basis['functionsByHalf'] = Array.from({ length: halfCount }, () => []);
  let termIndex = 0;
  functions.forEach((terms, functionIndex) => {
    terms.forEach(({ half, coefficient }) => {
      termHalves[termIndex] = half;
      termCoefficients[termIndex++] = coefficient;
      functionsByHalf[half].push({ functionIndex, coefficient });
    });
    termOffsets[functionIndex + 1] = termIndex;
  });
  const functionCount = functions.length;
  return { functionCount, termOffsets, termHalves, termCoefficients, functionsByHalf };
}

/** The basis of the currents that have parities[i] about mirrors[i]. */
export function createBasis(mesh: Mesh, mirrors: Mirror[], parities: number[]): Basis {
  const functions: Term[][] = [];
  const segmentOrder: number[] = [];
  const orbits: Orbit[] = [];
  const isSegmentVisited = new Uint8Array(mesh.segments.length);
  const isHalfVisited = new Uint8Array(2 * mesh.segments.length);

  function visitVertex(vertexIndex: number): void {
    const branches: Term[][] = [];
    mesh.vertices[vertexIndex].halves.forEach(half => {
      if (isHalfVisited[half]) return;
      const branch = addImages(half, mirrors, parities);
      branch.forEach(term => (isHalfVisited[term.half] = 1));
      if (branch.length > 0) branches.push(branch);
    });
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
  return { ...indexTerms(functions, isHalfVisited.length), segmentOrder, orbits };
}

/** Tests one value per half, such as a source voltage, with each basis function. */
export function projectOntoBasis(basis: Basis, halfValues: ComplexVector): ComplexVector {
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

/** Adds Σ amplitudes[n] · function n to halfCurrents. */
export function addBasisCurrents(
  halfCurrents: ComplexVector,
  basis: Basis,
  amplitudes: ComplexVector,
): void {
  const { functionCount, termOffsets, termHalves, termCoefficients } = basis;
  for (let index = 0; index < functionCount; index++) {
    for (let term = termOffsets[index]; term < termOffsets[index + 1]; term++) {
      halfCurrents.re[termHalves[term]] += termCoefficients[term] * amplitudes.re[index];
      halfCurrents.im[termHalves[term]] += termCoefficients[term] * amplitudes.im[index];
    }
  }
}
