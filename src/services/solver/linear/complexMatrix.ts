import type { ComplexVector } from '../numerics/complexVector';

/**
 * A square matrix stored as two triangles. `lower[i]` is row i up to and including the diagonal.
 * `upper[j]` is column j above the diagonal. In a complex symmetric matrix they are the same array,
 * which halves the memory.
 */
export interface ComplexMatrix {
  lower: ComplexVector[];
  upper: ComplexVector[];
}

export function isSymmetric({ lower, upper }: ComplexMatrix): boolean {
  return lower === upper;
}

function createTriangle(size: number): ComplexVector[] {
  return Array.from({ length: size }, (_, index) => ({
    re: new Float64Array(index + 1),
    im: new Float64Array(index + 1),
  }));
}

export function createComplexMatrix(size: number, isSymmetricMatrix: boolean): ComplexMatrix {
  const lower = createTriangle(size);
  return { lower, upper: isSymmetricMatrix ? lower : createTriangle(size) };
}

/** The first `size` rows and columns, which share their storage with `matrix`. */
export function getLeadingBlock(matrix: ComplexMatrix, size: number): ComplexMatrix {
  const lower = matrix.lower.slice(0, size);
  return { lower, upper: isSymmetric(matrix) ? lower : matrix.upper.slice(0, size) };
}
