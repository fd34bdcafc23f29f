import { isInsulator } from '../../model/connectivity';
import { MAX_NAME_LENGTH } from '../../model/limits';
import type { Geometry, WirePosition } from '../../model/types';
import { formatCount } from '../../units/formatCount';
import { MAA_MATERIALS } from './maaMaterials';
import type { AttachmentRow } from './parseAttachments';
import type { MaaDocument } from './parseMaa';

/** A position beyond the pulses of its wire is located on another wire. */
function hasChangedWire(rows: AttachmentRow<unknown>[], located: WirePosition[]): boolean {
  return rows.some(
    ({ position }, index) =>
      'wireIndex' in position && position.wireIndex !== located[index].wireIndex,
  );
}

/** The user's text for everything that import changed or assumed. */
export function getImportNotes(file: MaaDocument, geometry: Geometry): string[] {
  const { settings, stack, sources, loads, extension } = file;
  const copyCount = stack.countY * stack.countZ;
  const insulatorCount = file.wires.filter(isInsulator).length * copyCount;
  const assumesSoil = settings.groundType === 'real' && !extension.soil && !settings.converterSoil;
  const notes = [
    sources.rows.length === 0 && 'This file has no source. Add one before you calculate.',
    (hasChangedWire(sources.rows, geometry.sources) ||
      hasChangedWire(loads.rows, geometry.loads)) &&
      'A source or load is at or beyond the end of its wire, so its wire number has changed. Check it in the drawing.',
    copyCount > 1 &&
      `The stack of ${copyCount} antennas was expanded into separate wires, sources and loads.`,
    settings.converterSoil !== null &&
      'A converter wrote this file. Its height and material were read as soil constants, so check the Environment tab.',
    !settings.hasEnvironmentRow &&
      'This file has no ground settings. Free space, lossless wire and 50 Ω are assumed.',
    assumesSoil && 'A .maa file does not describe the soil, so average soil is assumed.',
    !(settings.materialIndex in MAA_MATERIALS) &&
      'The wire is of a custom material that the file does not describe, so copper is assumed.',
    loads.flag === false &&
      loads.rows.length > 0 &&
      'The loads are switched off in this file, and stay off.',
    insulatorCount > 0 &&
      `A radius of 0 means an insulator, so ${formatCount(insulatorCount, 'wire')} will carry no current.`,
    settings.refImpedanceOhm <= 0 && 'This file has no reference impedance, so 50 Ω is assumed.',
    settings.refReactanceOhm !== 0 &&
      'The reference impedance has a reactance. SWR is shown against its resistance alone.',
    file.title.length > MAX_NAME_LENGTH &&
      `The title was shortened to ${MAX_NAME_LENGTH} characters. Export writes it in full.`,
    file.unknownLines.length > 0 &&
      'Part of this file is not used by Wirelobe. It is kept, and written back on export.',
  ];
  return notes.filter(note => note !== false);
}
