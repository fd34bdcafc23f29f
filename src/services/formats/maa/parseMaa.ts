import type { Wire } from '../../model/types';
import { MaaError, type ForeignFormat } from './maaError';
import { extractExtension, type MaaExtension } from './maaExtension';
import { COMMENT_PREFIX } from './maaHeaders';
import type { LoadCircuit } from './maaLoads';
import { MaaReader } from './MaaReader';
import type { MaaStack } from './maaStack';
import {
  parseLoads,
  parseSources,
  type AttachmentSection,
  type Excitation,
} from './parseAttachments';
import { parseSettings, type SettingsSections } from './parseSettings';
import { applyTaper, parseTapers, parseWireSection } from './parseWires';

/** The content of a .maa file, before positions are located and the stack is expanded. */
export interface MaaDocument {
  title: string;
  frequencyMHz: number;
  wires: Wire[];
  stack: MaaStack;
  sources: AttachmentSection<Excitation>;
  loads: AttachmentSection<LoadCircuit>;
  settings: SettingsSections;
  unknownLines: string[];
  comment: string;
  extension: MaaExtension;
}

/** The first match wins. Every .maa file has a line that starts with `*`. */
const FOREIGN_FORMAT_TESTS: [ForeignFormat, (text: string) => boolean][] = [
  ['binary', text => text.includes('\0')],
  ['backup', text => /^\s*\{\s*"/.test(text) && /wirelobe/i.test(text)],
  ['nec', text => /^[ \t]*GW[ \t,]*\d+[ \t,]+\d/im.test(text) && !text.includes(COMMENT_PREFIX)],
  ['touchstone', text => /^[ \t]*#[ \t]*[kmg]?hz[ \t]+[syz]\b/im.test(text)],
  ['unknown', text => !/^[ \t]*\*/m.test(text)],
];

function parseSections(reader: MaaReader): MaaDocument {
  const title = reader.readTitle();
  const frequencyRow = reader.readRow('the frequency');
  frequencyRow.checkFieldCount(1);
  const frequencyMHz = frequencyRow.readNumber(0, frequencyRow.label);
  const { wireRows, stack } = parseWireSection(reader);
  const sources = parseSources(reader, stack.countY * stack.countZ);
  const loads = parseLoads(reader, stack.countY * stack.countZ);
  const settings = parseSettings(reader, sources.flag !== null || loads.flag !== null);
  const tapers = parseTapers(reader);
  const wires = wireRows.map(wireRow => applyTaper(wireRow, tapers));
  const { comment, extension } = extractExtension(reader.readCommentLines());
  const { unknownLines } = reader;
  return {
    title,
    frequencyMHz,
    wires,
    stack,
    sources,
    loads,
    settings,
    unknownLines,
    comment,
    extension,
  };
}

/** Throws MaaError. */
export function parseMaa(text: string): MaaDocument {
  const reader = new MaaReader(text);
  try {
    return parseSections(reader);
  } catch (error) {
    const format = FOREIGN_FORMAT_TESTS.find(([, isMatch]) => isMatch(text))?.[0];
    throw format ? new MaaError({ code: 'foreignFormat', format }) : error;
  }
}
