import { greatest, pairs, sort, sum } from 'd3-array';
import type { Feature, FeatureType, StraightenedConductor } from './conductorFeatures';

/** One length of wire or tube. */
export interface CutPiece {
  lengthM: number;
  diameterMm: number;
  /** Bends and junctions, in order from the piece's start. */
  marks: Feature[];
  /** What is at the start and at the end. A feed point is always at the start. null is a loop. */
  endTypes: [FeatureType, FeatureType] | null;
}

const MARK_TYPES: FeatureType[] = ['bend', 'junction'];
/** A piece is measured from the end that is earlier in this list. */
const END_TYPE_ORDER: FeatureType[] = ['feed', 'load', 'diameterStep', 'end'];

/** Gives a piece and its mirror image the same direction. */
function orientPiece(piece: CutPiece): CutPiece {
  const { lengthM, marks, endTypes } = piece;
  const [startRank, endRank] = endTypes?.map(type => END_TYPE_ORDER.indexOf(type)) ?? [0, 0];
  const areMarksNearerEnd = sum(marks, ({ offsetM }) => offsetM - lengthM / 2) > 0;
  if (startRank === endRank ? !areMarksNearerEnd : startRank < endRank) return piece;
  return {
    ...piece,
    marks: marks.map(({ type, offsetM }) => ({ type, offsetM: lengthM - offsetM })).reverse(),
    endTypes: endTypes && [endTypes[1], endTypes[0]],
  };
}

/** Splits a conductor at its feed points, loads and changes of diameter. */
export function cutConductor({
  lengthM,
  isClosed,
  features,
  sections,
}: StraightenedConductor): CutPiece[] {
  const addPerimeter = ({ type, offsetM }: Feature): Feature => ({
    type,
    offsetM: offsetM + lengthM,
  });
  const marks = features.filter(({ type }) => MARK_TYPES.includes(type));
  const cuts = features.filter(({ type }) => !MARK_TYPES.includes(type));
  if (cuts.length === 0) {
    const diameterMm = 2 * sections[0].radiusMm;
    return [
      orientPiece({
        lengthM,
        diameterMm,
        marks: marks.filter(({ offsetM }) => offsetM > 0),
        endTypes: null,
      }),
    ];
  }

  // The last piece of a closed conductor runs through its start, so its offsets exceed lengthM.
  const repeatedMarks = sort([...marks, ...marks.map(addPerimeter)], ({ offsetM }) => offsetM);
  return pairs(isClosed ? [...cuts, addPerimeter(cuts[0])] : cuts).map(([start, end]) => {
    const middleM = ((start.offsetM + end.offsetM) / 2) % lengthM;
    const section = greatest(
      sections.filter(({ offsetM }) => offsetM <= middleM),
      ({ offsetM }) => offsetM,
    );
    return orientPiece({
      lengthM: end.offsetM - start.offsetM,
      diameterMm: 2 * (section ?? sections[0]).radiusMm,
      marks: repeatedMarks
        .filter(({ offsetM }) => offsetM > start.offsetM && offsetM < end.offsetM)
        .map(({ type, offsetM }) => ({ type, offsetM: offsetM - start.offsetM })),
      endTypes: [start.type, end.type],
    });
  });
}
