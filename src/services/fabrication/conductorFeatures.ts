import { pairs, sort } from 'd3-array';
import { getEndpoint, getJoinedEnds, isSamePoint, type Connectivity } from '../model/connectivity';
import type { WireEnd } from '../model/modelIssue';
import { getWireSections } from '../model/taperSections';
import type { Geometry, Wire, WirePosition } from '../model/types';
import { computeDotProduct } from '../model/vector';
import { getPointOnWire, getWireLengthM } from '../model/wireGeometry';
import { getInwardDirection, getOppositeEnd, type Conductor } from './conductors';

/** Of several features at one point, the earliest in this list is kept. */
const FEATURE_TYPES = ['feed', 'load', 'diameterStep', 'end', 'bend', 'junction'] as const;

export type FeatureType = (typeof FEATURE_TYPES)[number];

/** A point of a conductor that matters to its builder. */
export interface Feature {
  type: FeatureType;
  /** The distance along the wire from its start. */
  offsetM: number;
}

/** A conductor laid out straight. A closed one has no `end` features. */
export interface StraightenedConductor {
  lengthM: number;
  isClosed: boolean;
  /** Both are in order of offset. */
  features: Feature[];
  sections: { offsetM: number; radiusMm: number }[];
}

/** A change of direction under 2° is rounding in the coordinates, or sag. */
const MAX_BEND_COSINE = 0.9994;
const SAME_POINT_TOLERANCE_M = 1e-6;

function isClosedRun(wires: Wire[], entries: WireEnd[]): boolean {
  const [start, end] = [entries[0], getOppositeEnd(entries[entries.length - 1])].map(wireEnd =>
    getEndpoint(wires[wireEnd.wireIndex], wireEnd.end),
  );
  return isSamePoint(start, end);
}

function listEntryFeatures(
  wires: Wire[],
  connectivity: Connectivity,
  previousEntry: WireEnd,
  entry: WireEnd,
): FeatureType[] {
  const cosine = computeDotProduct(
    getInwardDirection(wires, previousEntry),
    getInwardDirection(wires, entry),
  );
  if (cosine < MAX_BEND_COSINE) return ['bend'];
  return getJoinedEnds(connectivity, entry).length > 1 ? ['junction'] : [];
}

/** A source or load at a junction belongs to one wire, but the others end at it too. */
function getEndType({ wires, sources, loads }: Geometry, { wireIndex, end }: WireEnd): FeatureType {
  const endpoint = getEndpoint(wires[wireIndex], end);
  const isAtEnd = (item: WirePosition): boolean =>
    isSamePoint(getPointOnWire(wires[item.wireIndex], item.positionPct), endpoint);
  if (sources.some(isAtEnd)) return 'feed';
  return loads.some(isAtEnd) ? 'load' : 'end';
}

function mergeFeatures(features: Feature[]): Feature[] {
  const merged: Feature[] = [];
  for (const feature of sort(features, ({ offsetM }) => offsetM)) {
    const last = merged[merged.length - 1];
    if (last === undefined || feature.offsetM - last.offsetM > SAME_POINT_TOLERANCE_M)
      merged.push(feature);
    else if (FEATURE_TYPES.indexOf(feature.type) < FEATURE_TYPES.indexOf(last.type))
      merged[merged.length - 1] = feature;
  }
  return merged;
}

export function straightenConductor(
  { entries }: Conductor,
  geometry: Geometry,
  connectivity: Connectivity,
): StraightenedConductor {
  const { wires, sources, loads } = geometry;
  const isClosed = isClosedRun(wires, entries);
  const features: Feature[] = [];
  const sections: StraightenedConductor['sections'] = [];
  let lengthM = 0;

  entries.forEach((entry, index) => {
    const wire = wires[entry.wireIndex];
    const wireLengthM = getWireLengthM(wire);
    const getOffsetM = (fromEnd1M: number): number =>
      lengthM + (entry.end === 1 ? fromEnd1M : wireLengthM - fromEnd1M);
    const locateItems = (items: WirePosition[], type: FeatureType): Feature[] =>
      items
        .filter(item => item.wireIndex === entry.wireIndex)
        .map(item => ({ type, offsetM: getOffsetM((item.positionPct / 100) * wireLengthM) }));
    const previousEntry = entries[(index === 0 ? entries.length : index) - 1];
    features.push(
      ...listEntryFeatures(wires, connectivity, previousEntry, entry).map(type => ({
        type,
        offsetM: lengthM,
      })),
      ...locateItems(sources, 'feed'),
      ...locateItems(loads, 'load'),
    );
    for (const { startM, endM, radiusMm } of getWireSections(wire)) {
      sections.push({ offsetM: Math.min(getOffsetM(startM), getOffsetM(endM)), radiusMm });
    }
    lengthM += wireLengthM;
  });

  sections.sort((first, second) => first.offsetM - second.offsetM);
  for (const [previous, { offsetM, radiusMm }] of pairs(
    isClosed ? [...sections, sections[0]] : sections,
  )) {
    if (radiusMm !== previous.radiusMm) features.push({ type: 'diameterStep', offsetM });
  }
  const allFeatures: Feature[] = isClosed
    ? features.map(({ type, offsetM }) => ({ type, offsetM: offsetM % lengthM }))
    : [
        ...features,
        { type: getEndType(geometry, entries[0]), offsetM: 0 },
        {
          type: getEndType(geometry, getOppositeEnd(entries[entries.length - 1])),
          offsetM: lengthM,
        },
      ];
  return { lengthM, isClosed, features: mergeFeatures(allFeatures), sections };
}
