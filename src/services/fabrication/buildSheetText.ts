import { rollups, sum } from 'd3-array';
import { formatDimension } from '../drawing/dimensionText';
import type { Dimension } from '../drawing/drawing';
import { CONDUCTOR_MATERIALS } from '../model/conductorMaterials';
import { roundToDigits } from '../model/scalars';
import type { Environment } from '../model/types';
import { METERS_PER_INCH } from '../units/feetInches';
import type { Units } from '../units/quantities';
import { formatQuantity, type FormattedValue, type Quantity } from '../units/quantity';
import type { BuildSheet } from './buildSheet';
import { describeCutItem, type CutItemFormat, type CutItemText } from './cutItemText';

export interface TableRow {
  label: string;
  value: FormattedValue;
}

/** A build sheet in the user's words and units, for both the screen and the printed page. */
export interface BuildSheetText {
  cutItems: CutItemText[];
  /** One row for each diameter. */
  totals: TableRow[];
  /** Only those that have rows. */
  tables: { title: string; rows: TableRow[] }[];
  cuttingNote: string;
}

const SAME_LENGTH_TOLERANCE = 1e-4;

function describeConductor({ conductorMaterial, insulation }: Environment): string {
  const material =
    conductorMaterial === 'lossless' ? 'conductor' : CONDUCTOR_MATERIALS[conductorMaterial].name;
  return `${insulation ? 'insulated' : 'bare'} ${material.charAt(0).toLowerCase()}${material.slice(1)}`;
}

/** "trap" or "coil" where all the loads are of that kind. */
function nameLoads({ loadParts }: BuildSheet): string {
  const [name, ...otherNames] = new Set(loadParts.map(part => part.name.toLowerCase()));
  return otherNames.length === 0 ? name : 'load';
}

/** To a whole centimetre or inch, so that the total is never less than its pieces. */
function roundTotalUpM(lengthM: number, { lengthUnit }: Units): number {
  const stepM = lengthUnit === 'imperial' ? METERS_PER_INCH : 0.01;
  return stepM * Math.ceil(roundToDigits(lengthM / stepM));
}

function listTotals({ cutItems, environment }: BuildSheet, units: Units): TableRow[] {
  return rollups(
    cutItems.filter(({ diameterMm }) => diameterMm > 0),
    items => sum(items, ({ count, lengthM }) => count * lengthM),
    ({ diameterMm }) => diameterMm,
  ).map(([diameterMm, lengthM]) => ({
    label: `Total, ${formatQuantity(units.wireDiameter, diameterMm)} ${describeConductor(environment)}`,
    value: units.distance.formatValue(roundTotalUpM(lengthM, units)),
  }));
}

function describeLocation(feedDistanceM: number | null, lengthQuantity: Quantity): string {
  if (feedDistanceM === null) return '';
  const distanceText = formatQuantity(lengthQuantity, feedDistanceM);
  return feedDistanceM === 0 ? ' at the feed point' : `, ${distanceText} from the feed point`;
}

function listParts({ loadParts, sheetNames }: BuildSheet, lengthQuantity: Quantity): TableRow[] {
  const loadRows = loadParts.map(({ name, count, valueText, feedDistanceM }) => ({
    label: `${count} × ${name}${describeLocation(feedDistanceM, lengthQuantity)}`,
    value: { number: valueText, unit: '' },
  }));
  const sheetRows = sheetNames.map(label => ({
    label,
    value: { number: 'Sheet or mesh, as drawn', unit: '' },
  }));
  return [...loadRows, ...sheetRows];
}

/** The dimensions that neither the drawing nor another table shows. */
function listOtherDimensions(
  { drawing, cutItems, environment }: BuildSheet,
  units: Units,
): TableRow[] {
  const isShownElsewhere = ({ line, positionM, kind }: Dimension): boolean =>
    line !== undefined ||
    positionM !== undefined ||
    ['inductance', 'capacitance', 'boomCorrection'].includes(kind);
  const isCutLength = ({ kind, value }: Dimension): boolean =>
    kind === 'length' &&
    cutItems.some(
      ({ count, lengthM }) => Math.abs((count * lengthM) / value - 1) < SAME_LENGTH_TOLERANCE,
    );
  return drawing.dimensions
    .filter(dimension => !isShownElsewhere(dimension) && !isCutLength(dimension))
    .map(dimension => ({
      label: dimension.label,
      value: formatDimension(dimension, units, environment.frequencyMHz),
    }));
}

function writeCuttingNote(
  { cutItems, boomCorrectionM }: BuildSheet,
  lengthQuantity: Quantity,
): string {
  const correctionText = formatQuantity(lengthQuantity, boomCorrectionM);
  const endTypes = cutItems.flatMap(item => item.endTypes);
  return [
    `Lengths are finished sizes${endTypes.includes('feed') ? ', from the middle of the feed gap' : ''}.`,
    boomCorrectionM > 0 && `Each element includes ${correctionText} of boom correction.`,
    'Cut a little long for fixing and trimming.',
    endTypes.includes('diameterStep') && 'Where one tube slides into another, add the overlap.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeBuildSheet(sheet: BuildSheet, units: Units): BuildSheetText {
  const lengthQuantity = units.getLengthQuantity(sheet.environment.frequencyMHz);
  const totals = listTotals(sheet, units);
  const itemFormat: CutItemFormat = {
    lengthQuantity,
    diameterQuantity: totals.length > 1 ? units.wireDiameter : null,
    endNames: { feed: 'feed point', load: nameLoads(sheet) },
  };
  const positionRows = sheet.positions.map(({ name, positionM }) => ({
    label: name,
    value: lengthQuantity.formatValue(positionM),
  }));
  const heightRows = sheet.heights.map(({ name, heightM }) => ({
    label: name,
    value: units.distance.formatValue(heightM),
  }));
  const tables = [
    { title: 'Parts', rows: listParts(sheet, lengthQuantity) },
    {
      title:
        sheet.positionAxis === 'boom'
          ? 'Positions along the boom'
          : `Element centres along ${sheet.positionAxis.toUpperCase()}`,
      rows: positionRows,
    },
    { title: 'Other dimensions', rows: listOtherDimensions(sheet, units) },
    { title: 'Height above ground', rows: heightRows },
  ];
  return {
    cutItems: sheet.cutItems.map(item => describeCutItem(item, itemFormat)),
    totals,
    tables: tables.filter(({ rows }) => rows.length > 0),
    cuttingNote: writeCuttingNote(sheet, lengthQuantity),
  };
}
