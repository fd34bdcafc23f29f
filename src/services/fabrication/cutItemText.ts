import { pairs } from 'd3-array';
import {
  formatQuantity,
  joinFormattedValue,
  type FormattedValue,
  type Quantity,
} from '../units/quantity';
import type { FeatureType } from './conductorFeatures';
import type { CutItem } from './cutList';

/** A cut item in the user's units. */
export interface CutItemText extends Pick<CutItem, 'id' | 'name' | 'count'> {
  length: FormattedValue;
  note: string;
  startsAtFeed: boolean;
  /** The parts between the marks; empty when there are no marks, or too many to draw. */
  spans: { fraction: number; label: string }[];
}

const MAX_DRAWN_MARK_COUNT = 4;

const MARK_VERBS = [
  { type: 'bend', verb: 'Bend' },
  { type: 'junction', verb: 'Connect' },
];

export interface CutItemFormat {
  lengthQuantity: Quantity;
  /** null when all the pieces have one diameter, which the total then states. */
  diameterQuantity: Quantity | null;
  /** The nouns for what a piece can end at. */
  endNames: Partial<Record<FeatureType, string>>;
}

/** "a", "a and b", "a, b and c". */
function joinList(texts: string[]): string {
  return [texts.slice(0, -1).join(', '), texts[texts.length - 1]].filter(Boolean).join(' and ');
}

function describeMarks(
  { marks, endTypes }: CutItem,
  { lengthQuantity: quantity, endNames }: CutItemFormat,
): string[] {
  const startName = endTypes && endNames[endTypes[0]];
  const origin = startName ? `the ${startName}` : 'one end';
  return MARK_VERBS.map(({ type, verb }) => ({
    verb,
    offsetsM: marks.filter(mark => mark.type === type).map(mark => mark.offsetM),
  }))
    .filter(({ offsetsM }) => offsetsM.length > 0)
    .map(({ verb, offsetsM }, sentenceIndex) => {
      // Only the last value names its unit.
      const texts = offsetsM
        .map(offsetM => quantity.formatValue(offsetM))
        .map(({ number, unit }, index) =>
          joinFormattedValue({ number, unit: index === offsetsM.length - 1 ? unit : '' }),
        );
      return `${verb} at ${joinList(texts)} from ${sentenceIndex === 0 ? origin : 'the same end'}`;
    });
}

function describeShape(item: CutItem, format: CutItemFormat): string[] {
  if (item.diameterMm === 0) return ['Cord or plastic, not metal'];
  const closing = item.endTypes === null ? ['Join the two ends'] : [];
  if (item.isCurved) return ['Shape it as in the drawing', ...closing];
  if (item.marks.length > 0) return [...describeMarks(item, format), ...closing];
  const [startName, endName] = item.endTypes?.map(type => format.endNames[type]) ?? [];
  if (startName === undefined) return [];
  if (endName === undefined) return [`Starts at the ${startName}`];
  return [
    endName === startName ? `Between two ${startName}s` : `From the ${startName} to the ${endName}`,
  ];
}

export function describeCutItem(item: CutItem, format: CutItemFormat): CutItemText {
  const { lengthQuantity, diameterQuantity } = format;
  const { id, name, count, lengthM, diameterMm, marks, endTypes } = item;
  const diameterNotes =
    diameterQuantity && diameterMm > 0
      ? [`Diameter ${formatQuantity(diameterQuantity, diameterMm)}`]
      : [];
  const hasDiagram = marks.length > 0 && marks.length <= MAX_DRAWN_MARK_COUNT;
  const boundariesM = hasDiagram ? [0, ...marks.map(mark => mark.offsetM), lengthM] : [];
  return {
    id,
    name,
    count,
    length: lengthQuantity.formatValue(lengthM),
    note: [...diameterNotes, ...describeShape(item, format)].join('. '),
    startsAtFeed: endTypes?.[0] === 'feed',
    spans: pairs(boundariesM, (startM, endM) => ({
      fraction: (endM - startM) / lengthM,
      label: lengthQuantity.formatValue(endM - startM).number,
    })),
  };
}
