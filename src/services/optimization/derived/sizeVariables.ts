import type { DesignVariable } from '../../model/designVariable';
import type { Geometry } from '../../model/types';
import { getWireLengthM } from '../../model/wireGeometry';
import type { ConnectedElement, Tip } from './connectedElements';
import { nameWires, type NamedGroup } from './elementNames';
import type { DerivedVariable } from './geometryChange';
import { groupByKey } from './groupByKey';

const RANGE_FACTOR = 1.5;
/** A tip is a small part of its element, so it must change by more to have the same effect. */
const TIP_RANGE_FACTOR = 3;
/** The shortest end that remains beyond a source or load, as a fraction of the wire. */
const MIN_END_FRACTION = 0.01;
/** Changing wires between junctions means rebuilding the element. */
const INNER_TRIM_PREFERENCE = 0.2;

/** A shorter inner part is only the wire that carries the source. */
const MIN_INNER_FRACTION = 0.03;

function hasInnerPart({ innerLengthM, lengthM }: ConnectedElement): boolean {
  return innerLengthM > MIN_INNER_FRACTION * lengthM;
}

function createLengthVariable(
  id: string,
  label: string,
  value: number,
  factor: number,
): DesignVariable {
  return { id, label, kind: 'length', value, minimum: value / factor, maximum: value * factor };
}

/** The fraction of its length that a tip needs to hold its sources and loads. */
function getOccupiedFraction({ sources, loads }: Geometry, tip: Tip): number {
  const { wireIndex, fixedPositionPct } = tip;
  const offsetsPct = [...sources, ...loads]
    .filter(item => item.wireIndex === wireIndex)
    .map(item => Math.abs(item.positionPct - fixedPositionPct));
  return Math.max(0, ...offsetsPct) / Math.max(fixedPositionPct, 100 - fixedPositionPct);
}

/** "the reflector", but "element 3". */
function referToElement(name: string): string {
  return `${/\d/.test(name) ? '' : 'the '}${name.toLowerCase()}`;
}

function describeTips(
  { name, elements }: NamedGroup,
  tips: Tip[],
): { label: string; partName: string } {
  const [element] = elements;
  const wireNames = nameWires(tips.map(tip => tip.wireIndex));
  const freeEnds = `${tips.length === 1 ? 'the' : 'each'} free end of`;
  if (element.wireIndices.length === 1) {
    const ends = { 0: 'the far end of', 50: 'each end of', 100: 'the far end of' };
    return { label: name, partName: `${ends[tips[0].fixedPositionPct]} ${referToElement(name)}` };
  }
  if (tips.length < elements.length * element.tips.length || element.tips.length === 1) {
    return { label: wireNames, partName: `${freeEnds} ${wireNames.toLowerCase()}` };
  }
  const part = hasInnerPart(element) ? 'tip' : 'leg';
  return { label: `${name}, each ${part}`, partName: `each ${part} of ${referToElement(name)}` };
}

function deriveTipVariable(geometry: Geometry, group: NamedGroup, tips: Tip[]): DerivedVariable {
  const [{ wireIndex, fixedPositionPct }] = tips;
  const [element] = group.elements;
  const { label, partName } = describeTips(group, tips);
  const lengthM = getWireLengthM(geometry.wires[wireIndex]);
  const factor = hasInnerPart(element) ? TIP_RANGE_FACTOR : RANGE_FACTOR;
  const variable = createLengthVariable(`tip.${wireIndex}`, label, lengthM, factor);
  const occupiedFraction = Math.max(...tips.map(tip => getOccupiedFraction(geometry, tip)));
  const occupiedLengthM = Math.min(occupiedFraction + MIN_END_FRACTION, 1) * lengthM;
  return {
    variable: { ...variable, minimum: Math.max(variable.minimum, occupiedLengthM) },
    trim: element.isFed
      ? { partName, partCount: fixedPositionPct === 50 ? 2 : 1, preference: 1 }
      : undefined,
    recordChange: (change, value) =>
      tips.forEach(tip => change.tipScales.set(tip, value / lengthM)),
  };
}

function deriveInnerVariable({ name, elements }: NamedGroup): DerivedVariable {
  const [{ innerWireIndices, innerLengthM: lengthM, tips, isFed }] = elements;
  const isClosed = tips.length === 0;
  const label = `${name}, ${isClosed ? 'total' : 'inner'} wire`;
  const wireNames = isClosed ? referToElement(name) : nameWires(innerWireIndices).toLowerCase();
  const trim = {
    partName: `the total length of ${wireNames}`,
    partCount: 1,
    preference: INNER_TRIM_PREFERENCE,
  };
  return {
    variable: createLengthVariable(`inner.${innerWireIndices[0]}`, label, lengthM, RANGE_FACTOR),
    trim: isFed ? trim : undefined,
    recordChange: (change, value) =>
      elements.forEach(element => change.innerScales.set(element, value / lengthM)),
  };
}

/** One variable for the inner wires of a symmetric group, and one for each set of equal tips. */
export function deriveSizeVariables(
  geometry: Geometry,
  group: NamedGroup,
  toleranceM: number,
): DerivedVariable[] {
  const tipVariables = groupByKey(
    group.elements.flatMap(element => element.tips),
    ({ wireIndex }) => {
      const wire = geometry.wires[wireIndex];
      // The rise separates a vertical radiator from radials of the same length.
      const sizesM = [getWireLengthM(wire), Math.abs(wire.z2 - wire.z1)];
      return [wire.radiusMm, sizesM.map(sizeM => Math.round(sizeM / toleranceM))].join();
    },
  ).map(tips => deriveTipVariable(geometry, group, tips));
  return hasInnerPart(group.elements[0])
    ? [...tipVariables, deriveInnerVariable(group)]
    : tipVariables;
}
