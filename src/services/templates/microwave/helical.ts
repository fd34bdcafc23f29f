import { range } from 'd3-array';
import { drawLength, listLength } from '../../drawing/dimensions';
import type { DrawingPoint, Polyline } from '../../drawing/drawing';
import { RADIANS_PER_DEGREE } from '../../model/scalars';
import { FIRST_WIRE_START, ONE_SEGMENT_PER_WIRE, type Element, type Point } from '../elements';
import type { CommonParameters } from '../parameterField';
import { computeEqualAreaRadius } from '../shapes';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';

type Parameters = CommonParameters & {
  turnCount: number;
  pitchAngleDeg: number;
  handedness: 'right' | 'left';
};
type Values = Record<'diameterM' | 'turnSpacingM' | 'stubM' | 'reflectorM', number>;

const WIRES_PER_TURN = 16;
const DRAWN_STEPS_PER_TURN = 24;
const GRID_CELL_COUNT = 10;
/** The index along Y of the grid line on which the stub stands. */
const STUB_GRID_INDEX = 7;

/** Starts on the reflector. A right-hand helix turns from +Y toward +Z as it advances along +X. */
function createHelixPoints(values: Values, { turnCount, handedness }: Parameters): Point[] {
  const radiusM = computeEqualAreaRadius(values.diameterM / 2, WIRES_PER_TURN);
  const direction = handedness === 'right' ? 1 : -1;
  const winding = range(turnCount * WIRES_PER_TURN + 1).map((index): Point => {
    const turns = index / WIRES_PER_TURN;
    const angleRad = direction * 2 * Math.PI * turns;
    return [
      values.stubM + turns * values.turnSpacingM,
      radiusM * Math.cos(angleRad),
      radiusM * Math.sin(angleRad),
    ];
  });
  return [[0, radiusM, 0], ...winding];
}

/** A square grid in the plane x = 0 with a junction at [0, stubYM, 0]. */
function createReflector(sideM: number, stubYM: number): Element[] {
  const cellM = sideM / GRID_CELL_COUNT;
  const indices = range(GRID_CELL_COUNT + 1);
  const getPoint = (column: number, row: number): Point => [
    0,
    stubYM + (column - STUB_GRID_INDEX) * cellM,
    (row - GRID_CELL_COUNT / 2) * cellM,
  ];
  return [
    ...indices.map(row => indices.map(column => getPoint(column, row))),
    ...indices.map(column => indices.map(row => getPoint(column, row))),
  ].map(points => ({
    name: 'Reflector',
    shape: 'sheet',
    points,
    maxSegmentLengthM: ONE_SEGMENT_PER_WIRE,
  }));
}

/** The axial-mode helix of J. D. Kraus, one wavelength in circumference. */
export const helicalTemplate = defineTemplate<Parameters, keyof Values>({
  id: 'helical',
  name: 'Helical',
  shortName: 'helical',
  description: 'Circular polarisation',
  groupId: 'microwave',
  defaultFrequencyMHz: 435,
  bandRangeMHz: [144, 2500],
  defaultWireDiameterMm: 3,
  relativeDiameterRange: [1e-3, 0.0145],
  heightReference: 'the axis',
  sketchValues: { turnCount: 6 },
  fields: [
    {
      type: 'number',
      id: 'turnCount',
      label: 'Turns',
      quantity: 'dimensionless',
      getDefault: () => 8,
      getRange: () => ({ minimum: 3, maximum: 20, isInteger: true }),
    },
    {
      type: 'number',
      id: 'pitchAngleDeg',
      label: 'Pitch angle',
      quantity: 'angle',
      getDefault: () => 13,
      getRange: () => ({ minimum: 10, maximum: 16 }),
    },
    {
      type: 'choice',
      id: 'handedness',
      label: 'Winding',
      options: [
        { value: 'right', label: 'Right-hand', description: 'Like an ordinary screw thread' },
        { value: 'left', label: 'Left-hand', description: 'Opposite to an ordinary screw thread' },
      ],
    },
  ],

  getFeed: () => ({
    refImpedanceOhm: 200,
    advice: 'Use a 4:1 match, such as a quarter wave of 100 Ω line.',
  }),

  computeVariables(parameters) {
    const { wavelengthM } = getWireScale(parameters);
    const turnSpacingM = wavelengthM * Math.tan(parameters.pitchAngleDeg * RADIANS_PER_DEGREE);
    return {
      diameterM: defineLength('Helix diameter', wavelengthM / Math.PI),
      turnSpacingM: defineLength('Turn spacing', turnSpacingM),
      stubM: defineSpacing('Feed stub', 0.03 * wavelengthM),
      reflectorM: defineLength('Reflector side', wavelengthM),
    };
  },

  // The helix is last, because a .maa source at a junction belongs to the later wire.
  createElements(values, parameters) {
    const points = createHelixPoints(values, parameters);
    const [, stubYM] = points[0];
    return [
      ...createReflector(values.reflectorM, stubYM),
      {
        name: `Helix, ${parameters.handedness}-hand`,
        shape: 'curve',
        points,
        maxSegmentLengthM: ONE_SEGMENT_PER_WIRE,
        source: FIRST_WIRE_START,
      },
    ];
  },

  createDrawing({ diameterM, turnSpacingM, stubM, reflectorM }, { turnCount }) {
    // An oblique view, with the reflector drawn small to leave room for the turns.
    const nearEdge: Polyline = [
      [-0.35 * diameterM, -1.1 * diameterM],
      [-0.35 * diameterM, 0.8 * diameterM],
    ];
    const reflector: Polyline = [
      ...nearEdge,
      ...nearEdge.map(([x, y]): DrawingPoint => [-x, -y]),
      nearEdge[0],
    ];
    const getPoint = (turns: number): DrawingPoint => [
      0.5 * diameterM +
        0.65 * turns * turnSpacingM +
        0.24 * diameterM * Math.sin(2 * Math.PI * turns),
      (-diameterM / 2) * Math.cos(2 * Math.PI * turns),
    ];
    const feedPoint: DrawingPoint = [0, -diameterM / 2];
    const winding = range(turnCount * DRAWN_STEPS_PER_TURN + 1).map(index =>
      getPoint(index / DRAWN_STEPS_PER_TURN),
    );
    return {
      wires: [reflector, [feedPoint, ...winding]],
      sources: [feedPoint],
      dimensions: [
        drawLength(
          'Helix diameter',
          diameterM,
          'right',
          [turnCount - 0.5, turnCount].map(getPoint),
        ),
        drawLength('Turn spacing', turnSpacingM, 'top', [1.5, 2.5].map(getPoint)),
        drawLength(
          'Helix length',
          turnCount * turnSpacingM,
          'bottom',
          [0, turnCount].map(getPoint),
        ),
        drawLength('Reflector side', reflectorM, 'left', nearEdge),
        listLength('Feed stub', stubM),
        listLength('Total wire', stubM + turnCount * Math.hypot(Math.PI * diameterM, turnSpacingM)),
      ],
    };
  },
});
