import { sum } from 'd3-array';
import { roundToDigits } from '../scalars';
import { getWireSections } from '../taperSections';
import type { TaperSection, TaperSections, Wire } from '../types';
import { getWireLengthM } from '../wireGeometry';
import { roundLength } from './rounding';

/** A new outer section has this fraction of its neighbour's radius. */
const RADIUS_STEP_RATIO = 0.8;

/** The wire's tubing, or its single radius as one section. */
export function getTubing({ taperSections, radiusMm }: Wire): TaperSections {
  return (
    taperSections ?? {
      origin: 'center',
      refinesEachSection: false,
      sections: [{ lengthM: 0, radiusMm }],
    }
  );
}

/** Keeps `radiusMm` equal to the largest radius. One section makes a plain wire. */
export function updateTubing(wire: Wire, changes: Partial<TaperSections>): Wire {
  const { taperSections, ...plainWire } = wire;
  const tubing = { ...getTubing(wire), ...changes };
  const radiusMm = Math.max(...tubing.sections.map(section => section.radiusMm));
  return tubing.sections.length === 1
    ? { ...plainWire, radiusMm }
    : { ...plainWire, radiusMm, taperSections: tubing };
}

export function updateSection(wire: Wire, index: number, changes: Partial<TaperSection>): Wire {
  const sections = [...getTubing(wire).sections];
  sections[index] = { ...sections[index], ...changes };
  return updateTubing(wire, { sections });
}

export function deleteSection(wire: Wire, index: number): Wire {
  const sections = getTubing(wire).sections.filter((_, otherIndex) => otherIndex !== index);
  return updateTubing(wire, { sections });
}

/** The length left for the last section, per side where it is symmetric; 0 when there is none. */
export function getTipLengthM(wire: Wire): number {
  const { origin, sections } = getTubing(wire);
  const countCopies = (index: number): number => (origin === 'center' && index > 0 ? 2 : 1);
  const usedLengthM = sum(
    sections.slice(0, -1),
    ({ lengthM }, index) => lengthM * countCopies(index),
  );
  return Math.max(getWireLengthM(wire) - usedLengthM, 0) / countCopies(sections.length - 1);
}

/** Turns the outer half of the last section into a new, thinner one. */
export function addSection(wire: Wire): Wire {
  const { sections } = getTubing(wire);
  const tip = sections[sections.length - 1];
  const lengthM = roundToDigits((getTipLengthM(wire) || getWireLengthM(wire)) / 2, 2);
  const radiusMm = roundToDigits(tip.radiusMm * RADIUS_STEP_RATIO, 2);
  return updateTubing(wire, {
    sections: [...sections.slice(0, -1), { ...tip, lengthM }, { lengthM, radiusMm }],
  });
}

/** Gives `wire` the tubing that it has between startM and endM from end 1. */
export function sliceTubing(wire: Wire, startM: number, endM: number): Wire {
  const sections = getWireSections(wire)
    .map(section => ({
      lengthM: roundLength(Math.min(section.endM, endM) - Math.max(section.startM, startM)),
      radiusMm: section.radiusMm,
    }))
    .filter(({ lengthM }) => lengthM > 0);
  return sections.length === 0 ? wire : updateTubing(wire, { origin: 'end1', sections });
}
