/** The advance of a digit in IBM Plex Sans, which is above the mean of its other glyphs. */
const CHARACTER_WIDTH_EM = 0.6;
const LABEL_GAP = 6;

/** A label that is centred on x. */
export interface PositionedLabel {
  x: number;
  text: string;
}

/** SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize = 11): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

/** The centre nearest x at which an item of `width` lies between minX and maxX. */
export function clampCenter(x: number, width: number, minX: number, maxX: number): number {
  'worklet';
  return Math.max(minX + width / 2, Math.min(x, maxX - width / 2));
}

/** Keeps each label that clears those kept before it, so the order is the priority. */
export function removeOverlappingLabels<Label extends PositionedLabel>(labels: Label[]): Label[] {
  const keptLabels: Label[] = [];
  for (const label of labels) {
    const overlapsLabel = (other: Label): boolean =>
      Math.abs(other.x - label.x) < estimateTextWidth(other.text + label.text) / 2 + LABEL_GAP;
    if (!keptLabels.some(overlapsLabel)) keptLabels.push(label);
  }
  return keptLabels;
}
