/** Four-point Lagrange interpolation along one axis of a table, whose nodes need not be uniform. */
export class CubicAxis {
  /** After `locate`: the first of the four nodes to use, and their weights. */
  startIndex = 0;
  readonly weights = new Float64Array(4);

  /** `nodes` ascend, and there are at least four. */
  constructor(readonly nodes: number[]) {}

  /** Searches from the previous position, because consecutive lookups are close together. */
  locate(position: number): void {
    const { nodes, weights } = this;
    let index = this.startIndex;
    while (index > 0 && position < nodes[index + 1]) index--;
    while (position > nodes[index + 2] && index < nodes.length - 4) index++;
    const offset0 = position - nodes[index];
    const offset1 = position - nodes[index + 1];
    const offset2 = position - nodes[index + 2];
    const offset3 = position - nodes[index + 3];
    const span01 = offset0 - offset1;
    const span02 = offset0 - offset2;
    const span03 = offset0 - offset3;
    const span12 = offset1 - offset2;
    const span13 = offset1 - offset3;
    const span23 = offset2 - offset3;
    this.startIndex = index;
    weights[0] = -(offset1 * offset2 * offset3) / (span01 * span02 * span03);
    weights[1] = (offset0 * offset2 * offset3) / (span01 * span12 * span13);
    weights[2] = -(offset0 * offset1 * offset3) / (span02 * span12 * span23);
    weights[3] = (offset0 * offset1 * offset2) / (span03 * span13 * span23);
  }
}

/** A cubic through close nodes would amplify their errors across a much wider interval beside them. */
const MAX_STEP_RATIO = 1.5;

/** At least four nodes from `start` to `end` or just beyond, spaced by at most getStep(node). */
export function createAxisNodes(
  start: number,
  end: number,
  getStep: (node: number) => number,
): number[] {
  const nodes = [start];
  for (let node = start, step = Infinity; node < end || nodes.length < 4;) {
    step = Math.min(getStep(node), MAX_STEP_RATIO * step, (end - start) / 2.99);
    node += step;
    nodes.push(node);
  }
  return nodes;
}
