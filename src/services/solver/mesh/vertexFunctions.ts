import { getOutwardSign, getVertexIndex, type Mesh } from './mesh';
import type { Mirror } from './mirrorSymmetry';

/** The current that a basis function puts on one half. */
export interface Term {
  half: number;
  coefficient: number;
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

/** Each half at the vertex with its images. Marks them in isHalfVisited, and omits marked halves. */
export function listBranches(
  halves: number[],
  mirrors: Mirror[],
  parities: number[],
  isHalfVisited: Uint8Array,
): Term[][] {
  const branches: Term[][] = [];
  for (let index = 0; index < halves.length; index++) {
    if (isHalfVisited[halves[index]]) continue;
    const branch = addImages(halves[index], mirrors, parities);
    for (let term = 0; term < branch.length; term++) isHalfVisited[branch[term].half] = 1;
    if (branch.length > 0) branches.push(branch);
  }
  return branches;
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
export function createVertexFunctions(
  mesh: Mesh,
  vertexIndex: number,
  branches: Term[][],
): Term[][] {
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
