import { DEFAULT_MAA_SETTINGS } from '../../model/maaSettings';
import { getMmanaSegmentation } from '../../model/mmanaSegmentation';
import { roundToDigits } from '../../model/scalars';
import type {
  Environment,
  Model,
  ProjectDraft,
  TaperSections,
  Wire,
  WirePosition,
} from '../../model/types';
import { removeControlCharacters, splitLines } from '../textLines';
import { createExtension } from './createExtension';
import { getLoadFields } from './loadFields';
import { appendExtension } from './maaExtension';
import { getHeaders, type MaaHeaders } from './maaHeaders';
import { getMaterialIndex } from './maaMaterials';
import { formatMaaPosition } from './maaPosition';
import { formatTitleLine, getFullTitle } from './maaTitle';
import { MAA_GROUND_TYPES } from './parseSettings';
import { UNBOUNDED_SECTION_LENGTH_M } from './parseWires';
import { PulseTable } from './PulseTable';

/**
 * The shortest text that reads back as the same number, so joined ends stay exactly equal and a
 * grounded end stays at exactly 0. It never depends on the locale.
 */
function formatReal(value: number): string {
  return Number.isInteger(value) ? value.toFixed(1) : String(value);
}

function formatRadius(radiusMm: number): string {
  return formatReal(roundToDigits(radiusMm / 1000));
}

function formatRow(...fields: (string | number)[]): string {
  return fields.join(',\t');
}

/** A taper's row, without its key. */
function formatTaper({ origin, refinesEachSection, sections }: TaperSections): string {
  const taperType = (origin === 'end1' ? 1 : 0) + (refinesEachSection ? 0 : 2);
  const pairs = sections.flatMap(({ lengthM, radiusMm }, sectionIndex) => [
    formatReal(sectionIndex === sections.length - 1 ? UNBOUNDED_SECTION_LENGTH_M : lengthM),
    formatRadius(radiusMm),
  ]);
  return formatRow(taperType, ...pairs);
}

/** The distinct tapers. Wires with equal tapers share a row. */
export function getTaperRows(wires: Wire[]): string[] {
  const rows = wires.flatMap(({ taperSections }) =>
    taperSections ? formatTaper(taperSections) : [],
  );
  return [...new Set(rows)];
}

function formatTaperKey(taperIndex: number): string {
  return formatRadius(-(taperIndex + 1));
}

function formatWire(wire: Wire, taperRows: string[]): string {
  const { x1, y1, z1, x2, y2, z2, radiusMm, segments, taperSections } = wire;
  const radius = taperSections
    ? formatTaperKey(taperRows.indexOf(formatTaper(taperSections)))
    : formatRadius(radiusMm);
  return formatRow(...[x1, y1, z1, x2, y2, z2].map(formatReal), radius, segments);
}

function formatAttachments({ geometry, environment }: Model, headers: MaaHeaders): string[] {
  const { wires, sources, loads } = geometry;
  const table = new PulseTable(wires, environment);
  const formatPosition = (position: WirePosition): string =>
    formatMaaPosition(table.getRelativePosition(position));
  return [
    headers.sources,
    formatRow(sources.length, environment.maaSettings?.autoVoltage ? 1 : 0),
    ...sources.map(source =>
      formatRow(formatPosition(source), formatReal(source.phaseDeg), formatReal(source.voltage)),
    ),
    headers.loads,
    formatRow(loads.length, environment.loadsEnabled ? 1 : 0),
    ...loads.map(load => {
      const [loadType, ...values] = getLoadFields(load, environment.frequencyMHz);
      return formatRow(formatPosition(load), loadType, ...values.map(formatReal));
    }),
  ];
}

function formatSettings(environment: Environment, headers: MaaHeaders): string[] {
  const settings = environment.maaSettings ?? DEFAULT_MAA_SETTINGS;
  const { finestDivisor, coarsestDivisor, growthFactor, endSegmentCount } =
    getMmanaSegmentation(environment);
  return [
    headers.segmentation,
    formatRow(finestDivisor, coarsestDivisor, formatReal(growthFactor), endSegmentCount),
    headers.environment,
    formatRow(
      MAA_GROUND_TYPES.indexOf(environment.groundType),
      formatReal(environment.groundHeightM),
      getMaterialIndex(environment),
      formatReal(environment.refImpedanceOhm),
      settings.rearAzimuthDeg,
      settings.rearElevationDeg,
      formatReal(settings.refReactanceOhm),
    ),
    ...settings.unknownLines,
  ];
}

function formatTaperTable(taperRows: string[], headers: MaaHeaders): string[] {
  if (taperRows.length === 0) return [];
  const rows = taperRows.map((row, taperIndex) => formatRow(formatTaperKey(taperIndex), row));
  return [headers.tapers, String(rows.length), ...rows];
}

function formatComment(draft: ProjectDraft, headers: MaaHeaders): string[] {
  const userLines = draft.comment === '' ? [] : splitLines(draft.comment);
  const lines = appendExtension(
    userLines.map(line => removeControlCharacters(line.text)),
    createExtension(draft),
  );
  return lines.length === 0 ? [] : [headers.comment, ...lines];
}

/** Names the nearest pulse for each source and load, so call `assignPulses` first. */
export function writeMaa(draft: ProjectDraft): string {
  const { geometry, environment } = draft;
  const headers = getHeaders((environment.maaSettings ?? DEFAULT_MAA_SETTINGS).encoding);
  const taperRows = getTaperRows(geometry.wires);
  const lines = [
    formatTitleLine(getFullTitle(draft)),
    '*',
    formatReal(environment.frequencyMHz),
    headers.wires,
    String(geometry.wires.length),
    ...geometry.wires.map(wire => formatWire(wire, taperRows)),
    ...formatAttachments(draft, headers),
    ...formatSettings(environment, headers),
    ...formatTaperTable(taperRows, headers),
    ...formatComment(draft, headers),
  ];
  return `${lines.join('\r\n')}\r\n`;
}
