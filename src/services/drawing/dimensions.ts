import type { Dimension, DimensionLine, DrawingPoint } from './drawing';

/** A length that only the table shows. */
export function listLength(label: string, valueM: number): Dimension {
  return { label, kind: 'length', value: valueM };
}

/** A length with a dimension line between two points of the drawing. */
export function drawLength(
  label: string,
  valueM: number,
  placement: DimensionLine['placement'],
  [start, end]: DrawingPoint[],
): Dimension {
  return { ...listLength(label, valueM), line: { start, end, placement } };
}
