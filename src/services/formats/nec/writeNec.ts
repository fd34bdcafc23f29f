import { sum } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../../model/scalars';
import type { Model, ProjectDraft, Source } from '../../model/types';
import { getWavelengthM } from '../../model/wavelength';
import { getWireLengthM } from '../../model/wireGeometry';
import { formatCard, formatCommentCards } from './necCard';
import {
  formatGroundCards,
  formatPatternCard,
  selectNecGround,
  type NecPattern,
} from './necGround';
import { formatLoadCards } from './necLoads';
import { createNecMesh, findNecSegment, type NecWire } from './necMesh';
import { getNecNotes } from './necNotes';

interface NecSweep {
  startMHz: number;
  stopMHz: number;
  pointCount: number;
}

export interface NecOptions {
  /** At the highest frequency of the deck. By default 20 to 160, by the size of the antenna. */
  segmentsPerWavelength?: number;
  /** Replaces the model's frequency. NEC-2 repeats only the first pattern at every frequency. */
  sweep?: NecSweep;
  /** One RP card each. With none, the deck computes only the currents. */
  patterns?: NecPattern[];
}

export interface NecDeck {
  text: string;
  segmentCount: number;
  /** The user's text for what NEC-2 cannot hold. */
  notes: string[];
}

/** NEC-2 needs λ/160 to converge on a loaded dipole, and is unreliable below λ/20 on any antenna. */
const SEGMENTS_PER_WAVELENGTH = { minimum: 20, maximum: 160 };
/** A desktop program solves this many segments in well under a second. */
const TARGET_SEGMENT_COUNT = 400;
const COORDINATE_DECIMAL_COUNT = 6;

/** An antenna with under half a wavelength of wire gets as many segments as a half-wave dipole. */
function getSegmentLengthM(
  { geometry }: Model,
  frequencyMHz: number,
  segmentsPerWavelength?: number,
): number {
  const totalLengthM = sum(geometry.wires, getWireLengthM);
  const wavelengthM = Math.min(getWavelengthM(frequencyMHz), 2 * totalLengthM);
  if (segmentsPerWavelength !== undefined) return wavelengthM / segmentsPerWavelength;
  const { minimum, maximum } = SEGMENTS_PER_WAVELENGTH;
  const lengthM = Math.max(totalLengthM / TARGET_SEGMENT_COUNT, wavelengthM / maximum);
  return Math.min(lengthM, wavelengthM / minimum);
}

function roundToMicro(value: number): number {
  return Number(value.toFixed(COORDINATE_DECIMAL_COUNT));
}

function formatWireCard({ ends, radiusMm, segmentCount }: NecWire, meshIndex: number): string {
  const coordinatesM = ends.flatMap(({ x, y, z }) => [x, y, z]).map(roundToMicro);
  return formatCard('GW', meshIndex + 1, segmentCount, ...coordinatesM, radiusMm / 1000);
}

function formatSourceCards(sources: Source[], mesh: NecWire[]): string[] {
  return sources.flatMap(source => {
    const segment = findNecSegment(mesh, source);
    // NEC-2 replaces 0 V with 1 V.
    if (!segment || source.voltage === 0) return [];
    const phaseRad = source.phaseDeg * RADIANS_PER_DEGREE;
    const voltages = [Math.cos(phaseRad), Math.sin(phaseRad)].map(
      component => source.voltage * roundToMicro(component),
    );
    return formatCard('EX', 0, segment.tag, segment.segmentNumber, 0, ...voltages);
  });
}

function formatFrequencyCard({ startMHz, stopMHz, pointCount }: NecSweep): string {
  const stepMHz = pointCount > 1 ? (stopMHz - startMHz) / (pointCount - 1) : 0;
  return formatCard('FR', 0, pointCount, 0, 0, startMHz, stepMHz);
}

/** A NEC-2 deck in metres, for 4nec2, xnec2c and nec2c. */
export function writeNec(draft: ProjectDraft, options: NecOptions = {}): NecDeck {
  const { geometry, environment } = draft;
  const { frequencyMHz } = environment;
  const {
    segmentsPerWavelength,
    sweep = { startMHz: frequencyMHz, stopMHz: frequencyMHz, pointCount: 1 },
    patterns = ['sphere'],
  } = options;
  const mesh = createNecMesh(draft, getSegmentLengthM(draft, sweep.stopMHz, segmentsPerWavelength));
  const ground = selectNecGround(environment, mesh);
  const cards = [
    ...formatCommentCards([draft.name, 'Exported by Wirelobe', draft.comment].join('\n').trim()),
    'CE',
    ...mesh.map(formatWireCard),
    ...formatGroundCards(ground, environment),
    'EK',
    ...formatLoadCards(draft, mesh),
    ...formatSourceCards(geometry.sources, mesh),
    formatFrequencyCard(sweep),
    ...(patterns.length > 0 ? patterns.map(pattern => formatPatternCard(pattern, ground)) : ['XQ']),
    'EN',
  ];
  return {
    text: `${cards.join('\r\n')}\r\n`,
    segmentCount: sum(mesh, wire => wire.segmentCount),
    notes: getNecNotes(draft, mesh, ground),
  };
}
