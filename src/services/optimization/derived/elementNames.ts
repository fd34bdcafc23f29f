import type { ConnectedElement } from './connectedElements';
import type { ElementLayout } from './elementLayout';

/** A parasitic element that differs more from the driven element belongs to another band. */
const MAX_PARASITIC_LENGTH_DEVIATION = 0.25;
const MAX_LISTED_WIRE_COUNT = 4;

/** "Wire 3", "Wires 2, 4", or "Wires 2–17" for a longer list. */
export function nameWires(wireIndices: number[]): string {
  const numbers = wireIndices
    .map(wireIndex => wireIndex + 1)
    .sort((first, second) => first - second);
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

/** Names each symmetric group. The order runs along the boom, from the rear of a beam. */
export function nameElementGroups({ symmetricGroups, axes }: ElementLayout): NamedGroup[] {
  if (symmetricGroups.length === 1) return [{ name: 'Radiator', elements: symmetricGroups[0] }];
  const [{ axis }] = axes;
  const ascending = [...symmetricGroups].sort(
    ([first], [second]) => first.anchor[axis] - second.anchor[axis],
  );
  for (const groups of [ascending, [...ascending].reverse()]) {
    const names = nameBeamElements(groups.map(([element]) => element));
    if (names !== null) return groups.map((elements, index) => ({ name: names[index], elements }));
  }
  const isSingleFed = ascending.filter(([element]) => element.isFed).length === 1;
  return ascending.map((elements, index) => ({
    name: isSingleFed && elements[0].isFed ? 'Driven element' : `Element ${index + 1}`,
    elements,
  }));
}
