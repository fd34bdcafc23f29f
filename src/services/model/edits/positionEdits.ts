import { getEndpoint, isGrounded, isInsulator } from '../connectivity';
import { roundToDigits } from '../scalars';
import type { Load, Model, WirePosition } from '../types';
import { updateEnvironment, updateGeometry } from './itemEdits';

/** Typical of an air-wound coil. */
const DEFAULT_COIL_QUALITY_FACTOR = 200;

const NEW_COIL_REACTANCE_OHM = 100;
const CANDIDATE_POSITIONS_PCT = [50, 25, 75];

/** The end of a wire that touches the ground, as a position; undefined when neither does. */
export function findGroundedPositionPct(
  { geometry, environment }: Model,
  wireIndex: number,
): number | undefined {
  const wire = geometry.wires[wireIndex];
  const end = ([1, 2] as const).find(candidate =>
    isGrounded(getEndpoint(wire, candidate), environment),
  );
  return end && (end - 1) * 100;
}

/** The first grounded conductor, otherwise the first conductor. Requires at least one wire. */
export function suggestWireIndex(model: Model): number {
  const conductorIndices = model.geometry.wires.flatMap((wire, index) =>
    isInsulator(wire) ? [] : [index],
  );
  const groundedIndex = conductorIndices.find(
    index => findGroundedPositionPct(model, index) !== undefined,
  );
  return groundedIndex ?? conductorIndices[0] ?? 0;
}

function findFreePositionPct(
  positions: WirePosition[],
  wireIndex: number,
  candidatesPct: number[],
): number {
  const isFree = (candidatePct: number): boolean =>
    !positions.some(
      position => position.wireIndex === wireIndex && position.positionPct === candidatePct,
    );
  return candidatesPct.find(isFree) ?? candidatesPct[0];
}

/** Feeds the wire's grounded end, otherwise its centre, unless another source is there. */
export function addSource(model: Model, wireIndex: number): Model {
  const { sources } = model.geometry;
  const candidatesPct = [
    findGroundedPositionPct(model, wireIndex) ?? [],
    CANDIDATE_POSITIONS_PCT,
  ].flat();
  const positionPct = findFreePositionPct(sources, wireIndex, candidatesPct);
  return updateGeometry(model, {
    sources: [...sources, { wireIndex, positionPct, voltage: 1, phaseDeg: 0 }],
  });
}

/** Adds a small coil, clear of the wire's other sources and loads. */
export function addLoad(model: Model, wireIndex: number): Model {
  const { sources, loads } = model.geometry;
  const inductanceUh =
    NEW_COIL_REACTANCE_OHM / (2 * Math.PI * (model.environment.frequencyMHz || 1));
  const load: Load = {
    wireIndex,
    positionPct: findFreePositionPct([...sources, ...loads], wireIndex, CANDIDATE_POSITIONS_PCT),
    type: 'RLC',
    topology: 'series',
    r: 0,
    l: roundToDigits(inductanceUh, 1),
    c: 0,
    qualityFactor: DEFAULT_COIL_QUALITY_FACTOR,
  };
  // The switch stays off when the last load is deleted, which would leave this one without effect.
  const loadsEnabled = model.environment.loadsEnabled || loads.length === 0;
  return updateEnvironment(updateGeometry(model, { loads: [...loads, load] }), { loadsEnabled });
}
