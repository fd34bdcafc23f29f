import { rollups, sum } from 'd3-array';
import { formatDimension } from '../drawing/dimensionText';
import type { Dimension } from '../drawing/drawing';
import { CONDUCTOR_MATERIALS } from '../model/conductorMaterials';
import type { Environment } from '../model/types';
import type { Units } from '../units/quantities';
import { formatQuantity, type FormattedValue } from '../units/quantity';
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

function listTotals({ cutItems, environment }: BuildSheet, units: Units): TableRow[] {
  return rollups(
    cutItems.filter(({ diameterMm }) => diameterMm > 0),
    items => sum(items, ({ count, lengthM }) => count * lengthM),
    ({ diameterMm }) => diameterMm,
  ).map(([diameterMm, lengthM]) => ({
    label: `Total, ${formatQuantity(units.wireDiameter, diameterMm)} ${describeConductor(environment)}`,
    value: units.distance.formatValue(lengthM),
  }));
}

function listParts({ loadParts, sheetParts, environment }: BuildSheet, units: Units): TableRow[] {
  const lengthQuantity = units.getLengthQuantity(environment.frequencyMHz);
  const loadRows = loadParts.map(({ name, count, valueText }) => ({
    label: `${count} × ${name}`,
    value: { number: valueText, unit: '' },
  }));
  const sheetRows = sheetParts.map(({ name, sizeM: { x, y, z } }) => {
    const sides = [x, y, z].filter(sideM => sideM > 0).map(lengthQuantity.formatValue);
    const number = sides.map(side => side.number).join(' × ');
    return { label: `${name}, sheet or mesh`, value: { number, unit: sides[0].unit } };
  });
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
    kind === 'inductance' ||
    kind === 'capacitance';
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

function writeCuttingNote({ cutItems, boomCorrectionM }: BuildSheet, units: Units): string {
  const sentences = ['Lengths are finished sizes. Cut a little long for fixing and trimming.'];
  if (cutItems.some(({ endTypes }) => endTypes?.includes('diameterStep'))) {
    sentences.push('Where one tube slides into another, add the overlap.');
  }
  if (boomCorrectionM > 0) {
    sentences.push(
      `Each element includes ${formatQuantity(units.thickness, 1000 * boomCorrectionM)} of boom correction.`,
    );
  }
  return sentences.join(' ');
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
    { title: 'Parts', rows: listParts(sheet, units) },
    {
      title: sheet.isStackedVertically ? 'Vertical positions' : 'Positions along the boom',
      rows: positionRows,
    },
    { title: 'Other dimensions', rows: listOtherDimensions(sheet, units) },
    { title: 'Height above ground', rows: heightRows },
  ];
  return {
    cutItems: sheet.cutItems.map(item => describeCutItem(item, itemFormat)),
    totals,
    tables: tables.filter(({ rows }) => rows.length > 0),
    cuttingNote: writeCuttingNote(sheet, units),
  };
}
