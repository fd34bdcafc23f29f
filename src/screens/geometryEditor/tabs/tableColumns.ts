import type { ItemType } from '../../../services/model/geometryItem';
import type { Model, Wire, WirePosition } from '../../../services/model/types';
import { QUANTITIES, type Units } from '../../../services/units/quantities';
import type { Quantity } from '../../../services/units/quantity';
import { formatLoadValues, getLoadName } from '../loadText';
import { getRadiusQuantity } from '../radiusQuantity';

export interface TableCell {
  /** One value for each of the column's names. */
  values: string[];
  /** A quieter line below the value. */
  note?: string;
}

export interface TableColumn {
  names: string[];
  unit?: string;
  /** The column's share of the width. */
  flex: number;
  getCell: (index: number) => TableCell;
}

function formatNumbers(quantity: Quantity, ...values: number[]): string[] {
  return values.map(value => quantity.formatValue(value).number);
}

function createNumberColumn(
  name: string,
  quantity: Quantity,
  getValue: (index: number) => number,
): TableColumn {
  return {
    names: [name],
    unit: quantity.unit,
    flex: 1,
    getCell: index => ({ values: formatNumbers(quantity, getValue(index)) }),
  };
}

function getRadiusNote({ taperSections, radiusMm }: Wire): string | undefined {
  if (taperSections) return 'stepped';
  return radiusMm === 0 ? 'insulator' : undefined;
}

function createWireColumns(
  { geometry: { wires }, environment }: Model,
  segmentCounts: number[],
  units: Units,
): TableColumn[] {
  const coordinate = units.getCoordinateQuantity(environment.frequencyMHz);
  const radius = getRadiusQuantity(units);
  const coordinateColumns = (['x', 'y', 'z'] as const).map((axis): TableColumn => ({
    names: [`${axis.toUpperCase()}1`, `${axis.toUpperCase()}2`],
    unit: coordinate.unit,
    flex: 1,
    getCell: index => ({
      values: formatNumbers(coordinate, wires[index][`${axis}1`], wires[index][`${axis}2`]),
    }),
  }));
  return [
    ...coordinateColumns,
    {
      names: ['Radius'],
      unit: radius.unit,
      flex: 0.94,
      getCell: index => ({
        values: formatNumbers(radius, wires[index].radiusMm),
        note: getRadiusNote(wires[index]),
      }),
    },
    {
      names: ['Segs'],
      flex: 0.66,
      getCell: index =>
        wires[index].segments > 0
          ? { values: [String(wires[index].segments)] }
          : { values: [String(segmentCounts[index] || '–')], note: 'auto' },
    },
  ];
}

function createPositionColumns(positions: WirePosition[]): TableColumn[] {
  return [
    {
      ...createNumberColumn(
        'Wire',
        QUANTITIES.dimensionless,
        index => positions[index].wireIndex + 1,
      ),
      flex: 0.7,
    },
    createNumberColumn('Position', QUANTITIES.percentage, index => positions[index].positionPct),
  ];
}

export function createColumns(
  type: ItemType,
  model: Model,
  segmentCounts: number[],
  units: Units,
): TableColumn[] {
  const { sources, loads } = model.geometry;
  if (type === 'wire') return createWireColumns(model, segmentCounts, units);
  if (type === 'source') {
    return [
      ...createPositionColumns(sources),
      createNumberColumn('Voltage', QUANTITIES.voltage, index => sources[index].voltage),
      createNumberColumn('Phase', QUANTITIES.angle, index => sources[index].phaseDeg),
    ];
  }
  const getCell = (index: number): TableCell => ({
    values: [formatLoadValues(loads[index], model.environment.frequencyMHz)],
    note: getLoadName(loads[index]),
  });
  return [...createPositionColumns(loads), { names: ['Components'], flex: 2.5, getCell }];
}

/** A row as a screen reader speaks it, for example "X1 0.938 m, X2 0.162 m, …". */
export function describeRow(columns: TableColumn[], cells: TableCell[]): string {
  const phrases = columns.flatMap(({ names, unit }, columnIndex) => {
    const { values, note } = cells[columnIndex];
    return names.map((name, index) => [name, values[index], unit, note].filter(Boolean).join(' '));
  });
  return phrases.join(', ');
}
