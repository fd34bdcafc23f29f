import { reverse, sort } from 'd3-array';
import type { ConnectedElement } from './connectedElements';
import type { ElementLayout } from './elementLayout';

/** A parasitic element that differs more from the driven element belongs to another band. */
const MAX_PARASITIC_LENGTH_DEVIATION = 0.25;
const MAX_LISTED_WIRE_COUNT = 4;

/** "Wire 3", "Wires 2, 4", or "Wires 2–17" for a longer list. */
export function nameWires(wireIndices: number[]): string {
  const numbers = sort(wireIndices).map(wireIndex => wireIndex + 1);
  if (numbers.length === 1) return `Wire ${numbers[0]}`;
  if (numbers.length <= MAX_LISTED_WIRE_COUNT) return `Wires ${numbers.join(', ')}`;
  const lastNumber = numbers[numbers.length - 1];
  return lastNumber - numbers[0] === numbers.length - 1
    ? `Wires ${numbers[0]}–${lastNumber}`
    : `Wire ${numbers[0]} and ${numbers.length - 1} more`;
}

/** The roles of elements, which are in order from the rear; null unless they form a beam. */
function nameBeamElements(elements: ConnectedElement[]): string[] | null {
  const drivenIndex = elements.findIndex(element => element.isFed);
  if (drivenIndex !== 0 && drivenIndex !== 1) return null;
  const driven = elements[drivenIndex];
  const directors = elements.slice(drivenIndex + 1);
  const isInBand = ({ lengthM }: ConnectedElement): boolean =>
    Math.abs(lengthM / driven.lengthM - 1) <= MAX_PARASITIC_LENGTH_DEVIATION;
  const isRearLongest = elements.slice(1).every(({ lengthM }) => lengthM < elements[0].lengthM);
  if (!isRearLongest || !elements.every(isInBand) || directors.some(({ isFed }) => isFed)) {
    return null;
  }
  const directorNames = directors.map((_, index) =>
    directors.length === 1 ? 'Director' : `Director ${index + 1}`,
  );
  return [...(drivenIndex === 1 ? ['Reflector'] : []), 'Driven element', ...directorNames];
}

export interface NamedGroup {
  name: string;
  elements: ConnectedElement[];
}

function sortAlongBoom({ symmetricGroups, axes: [{ axis }] }: ElementLayout): ConnectedElement[][] {
  return sort(symmetricGroups, ([element]) => element.anchor[axis]);
}

function nameBeamGroups(layout: ElementLayout): NamedGroup[] | null {
  const ascending = sortAlongBoom(layout);
  if (ascending.length < 2) return null;
  for (const groups of [ascending, reverse(ascending)]) {
    const names = nameBeamElements(groups.map(([element]) => element));
    if (names !== null) return groups.map((elements, index) => ({ name: names[index], elements }));
  }
  return null;
}

/** Whether the elements form a single-band parasitic beam, such as a Yagi, a quad or a Moxon. */
export function isBeam(layout: ElementLayout): boolean {
  return nameBeamGroups(layout) !== null;
}

/** Names each symmetric group. The order runs along the boom, from the rear of a beam. */
export function nameElementGroups(layout: ElementLayout): NamedGroup[] {
  const beamGroups = nameBeamGroups(layout);
  if (beamGroups !== null) return beamGroups;
  const ascending = sortAlongBoom(layout);
  if (ascending.length === 1) return [{ name: 'Radiator', elements: ascending[0] }];
  const isSingleFed = ascending.filter(([element]) => element.isFed).length === 1;
  return ascending.map((elements, index) => ({
    name: isSingleFed && elements[0].isFed ? 'Driven element' : `Element ${index + 1}`,
    elements,
  }));
}
