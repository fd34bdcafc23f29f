/** A quadrature rule on [0, 1], whose weights sum to 1. */
export interface QuadratureRule {
  nodes: number[];
  weights: number[];
}

/** Expands the positive half of a tabulated rule on [−1, 1] (Abramowitz and Stegun, table 25.4). */
function createRule(abscissas: number[], weights: number[]): QuadratureRule {
  return {
    nodes: abscissas.flatMap(abscissa => [(1 - abscissa) / 2, (1 + abscissa) / 2]),
    weights: weights.flatMap(weight => [weight / 2, weight / 2]),
  };
}

export const GAUSS_2_POINT = createRule([0.577350269189626], [1]);

export const GAUSS_4_POINT = createRule(
  [0.339981043584856, 0.861136311594053],
  [0.652145154862546, 0.347854845137454],
);

export const GAUSS_8_POINT = createRule(
  [0.18343464249565, 0.525532409916329, 0.796666477413627, 0.960289856497536],
  [0.362683783378362, 0.313706645877887, 0.222381034453375, 0.101228536290376],
);

/** Substitutes 3x² − 2x³ for x, which suits an integrand with a logarithmic peak at either end. */
export function clusterAtEnds({ nodes, weights }: QuadratureRule): QuadratureRule {
  return {
    nodes: nodes.map(node => node * node * (3 - 2 * node)),
    weights: nodes.map((node, index) => 6 * node * (1 - node) * weights[index]),
  };
}
