import { max } from 'd3-array';
import { CONDUCTOR_MATERIALS } from '../../model/conductorMaterials';
import type { Geometry, ProjectDraft } from '../../model/types';
import { formatCount } from '../../units/formatCount';
import { createExtension } from './createExtension';
import { findNearestMaaMaterial } from './maaMaterials';
import type { Placement } from './assignPulses';
import { getTaperRows } from './writeMaa';

function describeExtension(draft: ProjectDraft): string[] {
  const { insulation, soil, conductorMaterial, loadLosses } = createExtension(draft);
  const notes: string[] = [];
  if (insulation) {
    notes.push('MMANA has no insulation, so it will show the antenna resonating higher.');
  }
  if (soil && draft.environment.groundType === 'real') {
    notes.push('MMANA takes the soil from its own settings, not from the file.');
  }
  if (conductorMaterial) {
    const { name } = CONDUCTOR_MATERIALS[conductorMaterial];
    const substitute = CONDUCTOR_MATERIALS[findNearestMaaMaterial(conductorMaterial)];
    notes.push(`${name} is not in MMANA’s list, so it will use ${substitute.name.toLowerCase()}.`);
  }
  if (loadLosses) {
    notes.push('MMANA has no Q for some of these loads, so it will use a fixed resistance.');
  }
  if (notes.length === 0) return [];
  return [
    [...notes, 'Wirelobe keeps your values in a comment line and reads them back.'].join(' '),
  ];
}

function describePlacement({ splitCount, isReordered, isInset }: Placement): string[] {
  const notes = [
    splitCount > 0 &&
      `Wires are split at ${formatCount(splitCount, 'point')}, so that MMANA puts each source and load where you did. The antenna is the same.`,
    isReordered &&
      'Some wires are numbered differently, so that MMANA finds the source or load where they meet. The antenna is the same.',
    isInset &&
      'MMANA cannot put a source or load at one of these wire ends, so it is one segment further in.',
  ];
  return notes.filter(note => note !== false);
}

/** The limits are those of the original MMANA. */
function describeExceededLimits({ wires, sources, loads }: Geometry): string[] {
  const sectionCount = max(wires, wire => wire.taperSections?.sections.length) ?? 0;
  const limits = [
    { noun: 'wires', count: wires.length, maxCount: 512 },
    { noun: 'sources', count: sources.length, maxCount: 64 },
    { noun: 'loads', count: loads.length, maxCount: 100 },
    { noun: 'kinds of stepped tubing', count: getTaperRows(wires).length, maxCount: 10 },
    { noun: 'tube sizes in one element', count: sectionCount, maxCount: 10 },
  ];
  return limits
    .filter(({ count, maxCount }) => count > maxCount)
    .map(
      ({ noun, count, maxCount }) =>
        `This file has ${count} ${noun}, and some editions of MMANA open only ${maxCount}.`,
    );
}

/** The user's text for everything that MMANA will read differently from the project. */
export function getExportNotes(draft: ProjectDraft, placement: Placement): string[] {
  return [
    ...describeExceededLimits(placement.geometry),
    ...describeExtension(draft),
    ...describePlacement(placement),
  ];
}
