import type { TaperSection, Wire } from './types';
import { getWireLengthM } from './wireGeometry';

/** A part of a wire that has one radius. Distances are from end 1. Radius 0 is an insulator. */
export interface WireSection {
  startM: number;
  endM: number;
  radiusMm: number;
}

/** A remainder below this is rounding error, and does not become a section. */
const MIN_SECTION_LENGTH_M = 1e-7;

/** Lays the sections end to end from 0. The last one is extended or truncated to totalLengthM. */
function layOutSections(sections: TaperSection[], totalLengthM: number): WireSection[] {
  const wireSections: WireSection[] = [];
  let startM = 0;
  for (let sectionIndex = 0; sectionIndex < sections.length; sectionIndex++) {
    const { lengthM, radiusMm } = sections[sectionIndex];
    const endM = startM + lengthM;
    if (sectionIndex === sections.length - 1 || endM > totalLengthM - MIN_SECTION_LENGTH_M) {
      wireSections.push({ startM, endM: totalLengthM, radiusMm });
      break;
    }
    if (lengthM >= MIN_SECTION_LENGTH_M) {
      wireSections.push({ startM, endM, radiusMm });
      startM = endM;
    }
  }
  return wireSections;
}

function layOutSymmetricSections(sections: TaperSection[], totalLengthM: number): WireSection[] {
  const centerM = totalLengthM / 2;
  const halfCenterSection = { ...sections[0], lengthM: sections[0].lengthM / 2 };
  const [inner, ...outer] = layOutSections([halfCenterSection, ...sections.slice(1)], centerM);
  const towardEnd1 = outer.map(({ startM, endM, radiusMm }) => ({
    startM: centerM - endM,
    endM: centerM - startM,
    radiusMm,
  }));
  const towardEnd2 = outer.map(({ startM, endM, radiusMm }) => ({
    startM: centerM + startM,
    endM: centerM + endM,
    radiusMm,
  }));
  const centerSection = { ...inner, startM: centerM - inner.endM, endM: centerM + inner.endM };
  return [...towardEnd1.reverse(), centerSection, ...towardEnd2];
}

/**
 * The sections of a wire, contiguous and in order from end 1: the first starts at exactly 0 and
 * the last ends at exactly the wire's length. A wire without `taperSections` has one.
 */
export function getWireSections(wire: Wire): WireSection[] {
  const lengthM = getWireLengthM(wire);
  if (!wire.taperSections) return [{ startM: 0, endM: lengthM, radiusMm: wire.radiusMm }];
  const { origin, sections } = wire.taperSections;
  return origin === 'center'
    ? layOutSymmetricSections(sections, lengthM)
    : layOutSections(sections, lengthM);
}
