export interface ComplexValue {
  re: number;
  im: number;
}

export interface ComplexVector {
  re: Float64Array;
  im: Float64Array;
}

export function createComplexVector(length: number): ComplexVector {
  return { re: new Float64Array(length), im: new Float64Array(length) };
}

export function copyComplexVector({ re, im }: ComplexVector): ComplexVector {
  return { re: re.slice(), im: im.slice() };
}

export function clearComplexVector({ re, im }: ComplexVector): void {
  re.fill(0);
  im.fill(0);
}

export function concatenateVectors(vectors: ComplexVector[]): ComplexVector {
  const result = createComplexVector(vectors.reduce((length, { re }) => length + re.length, 0));
  let offset = 0;
  for (const { re, im } of vectors) {
    result.re.set(re, offset);
    result.im.set(im, offset);
    offset += re.length;
  }
  return result;
}

/** Σ conj(first[i]) · second[i], over the elements of `first`. */
export function computeInnerProduct(first: ComplexVector, second: ComplexVector): ComplexValue {
  const { re: firstRe, im: firstIm } = first;
  const { re: secondRe, im: secondIm } = second;
  const length = firstRe.length;
  let re = 0;
  let im = 0;
  for (let index = 0; index < length; index++) {
    const leftRe = firstRe[index];
    const leftIm = firstIm[index];
    const rightRe = secondRe[index];
    const rightIm = secondIm[index];
    re += leftRe * rightRe + leftIm * rightIm;
    im += leftRe * rightIm - leftIm * rightRe;
  }
  return { re, im };
}

export function computeEuclideanNorm(vector: ComplexVector): number {
  return Math.sqrt(computeInnerProduct(vector, vector).re);
}

/** target += factor · source, for the elements from start to before end. */
export function addScaledVector(
  target: ComplexVector,
  source: ComplexVector,
  { re: factorRe, im: factorIm }: ComplexValue,
  start = 0,
  end = source.re.length,
): void {
  const { re: targetRe, im: targetIm } = target;
  const { re: sourceRe, im: sourceIm } = source;
  for (let index = start; index < end; index++) {
    const re = sourceRe[index];
    const im = sourceIm[index];
    targetRe[index] += factorRe * re - factorIm * im;
    targetIm[index] += factorRe * im + factorIm * re;
  }
}

/**
 * Modified Gram-Schmidt: makes `vector` a unit vector orthogonal to the orthonormal `basis`, in
 * place. Returns its former coordinates: one per basis vector, then the norm of the remainder.
 */
export function orthonormalizeVector(
  vector: ComplexVector,
  basis: ComplexVector[],
): ComplexValue[] {
  const coordinates = basis.map(basisVector => {
    const coordinate = computeInnerProduct(basisVector, vector);
    addScaledVector(vector, basisVector, { re: -coordinate.re, im: -coordinate.im });
    return coordinate;
  });
  const norm = computeEuclideanNorm(vector);
  const { re, im } = vector;
  for (let index = 0; norm > 0 && index < re.length; index++) {
    re[index] /= norm;
    im[index] /= norm;
  }
  coordinates.push({ re: norm, im: 0 });
  return coordinates;
}
