import { sum } from 'd3-array';
import type { DrawingPoint } from './drawing';

/** A rectangle in layout coordinates, where y runs downward. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Text that is centred on `center`. */
export interface Label {
  text: string;
  center: DrawingPoint;
}

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 14;
/** Added to each space of a value, so that 2 1/8″ is not read as 21/8″. */
export const LABEL_WORD_SPACING = 1.5;
/** Glyph advances of IBM Plex Sans in em, rounded up. The default is that of a digit. */
const CHARACTER_WIDTHS_EM: Record<string, number> = {
  ' ': 0.25,
  // Values are set with no-break spaces, and with LABEL_WORD_SPACING.
  '\u00a0': 0.25 + LABEL_WORD_SPACING / LABEL_FONT_SIZE,
  '.': 0.3,
  '′': 0.3,
  '″': 0.5,
  '/': 0.45,
  m: 0.9,
};
const DEFAULT_CHARACTER_WIDTH_EM = 0.6;
const CAPITAL_WIDTH_EM = 0.8;

export function getLabelWidth(text: string): number {
  const widthEm = sum(
    text,
    character => CHARACTER_WIDTHS_EM[character] ?? DEFAULT_CHARACTER_WIDTH_EM,
  );
  return Math.max(widthEm, CAPITAL_WIDTH_EM) * LABEL_FONT_SIZE;
}

export function createBox([x, y]: DrawingPoint, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function getLabelBox({ text, center }: Label): Box {
  return createBox(center, getLabelWidth(text), LABEL_HEIGHT);
}

export function getCorners({ left, top, right, bottom }: Box): DrawingPoint[] {
  return [
    [left, top],
    [right, bottom],
  ];
}

export function computeBoundingBox(points: DrawingPoint[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** The label whose nearest edge or corner is `gap` from `point`, along the unit vector `direction`. */
export function positionLabel(
  text: string,
  point: DrawingPoint,
  direction: DrawingPoint,
  gap: number,
): Label {
  const [directionX, directionY] = direction;
  const extent = Math.abs(directionX) * getLabelWidth(text) + Math.abs(directionY) * LABEL_HEIGHT;
  return { text, center: offsetPoint(point, direction, gap + extent / 2) };
}

export function offsetPoint(
  [x, y]: DrawingPoint,
  [directionX, directionY]: DrawingPoint,
  distance: number,
): DrawingPoint {
  return [x + directionX * distance, y + directionY * distance];
}
