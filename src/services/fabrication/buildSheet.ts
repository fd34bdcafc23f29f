import type { Drawing } from '../drawing/drawing';
import { computeBounds } from '../model/bounds';
import type { ModelError } from '../model/modelIssue';
import type { Environment, Model, ParametricModel } from '../model/types';
import { getPointOnWire } from '../model/wireGeometry';
import {
  computeElementLayout,
  type Axis,
  type AxisLayout,
} from '../optimization/derived/elementLayout';
import { isBeam, nameElementGroups } from '../optimization/derived/elementNames';
import { groupByKey } from '../optimization/derived/groupByKey';
import { findFeedAdvice } from '../templates/templateModel';
import { createBuiltModel } from './builtModel';
import { convertToConductor, traceConductors, type Conductor } from './conductors';
import { createCutList, createSpacer, listConductorPieces, type CutItem } from './cutList';
import { listSpacerLengthsM } from './gapSpacers';
import { listLoadParts, type LoadPart } from './loadParts';
import { drawModel } from './modelDrawing';

interface ElementPosition {
  name: string;
  positionM: number;
}

/** Everything that a builder needs from a model, in stored units. */
export interface BuildSheet {
  environment: Environment;
  drawing: Drawing;
  cutItems: CutItem[];
  /** Already included in the length of each element. */
  boomCorrectionM: number;
  loadParts: LoadPart[];
  /** The parts that the model represents by a grid of wires. */
  sheetNames: string[];
  /** From the first element. */
  positions: ElementPosition[];
  /** The direction in which `positions` run. */
  positionAxis: Axis | 'boom';
  /** Empty in free space. */
  heights: { name: string; heightM: number }[];
  feedAdvice: string | null;
}

const GEOMETRY_ERROR_CODES: ModelError['code'][] = [
  'noWires',
  'zeroLengthWire',
  'missingWire',
  'invalidValue',
  'frequencyOutOfRange',
];

function listPositions(
  { dimensions }: Drawing,
  { planes }: AxisLayout,
  conductors: Conductor[],
): ElementPosition[] {
  const drawnPositions = dimensions.flatMap(({ label, positionM }) =>
    positionM === undefined ? [] : { name: label, positionM },
  );
  if (drawnPositions.length > 0 || planes.length < 2) return drawnPositions;
  const namesByWire = new Map(
    conductors.flatMap(({ name, entries }) => entries.map(({ wireIndex }) => [wireIndex, name])),
  );
  return planes.map(({ elements, positionM }) => ({
    name: [...new Set(elements.map(({ wireIndices }) => namesByWire.get(wireIndices[0])))].join(
      ', ',
    ),
    positionM: positionM - planes[0].positionM,
  }));
}

/** The feed point, and the highest and lowest points where they differ from it. */
function listHeights({ geometry: { wires, sources }, environment }: Model): BuildSheet['heights'] {
  if (environment.groundType === 'free') return [];
  const { minimum, maximum } = computeBounds(wires);
  const levels = [
    ...sources.slice(0, 1).map(source => ({
      name: 'Feed point',
      z: getPointOnWire(wires[source.wireIndex], source.positionPct).z,
    })),
    { name: 'Highest point', z: maximum.z },
    { name: 'Lowest point', z: minimum.z },
  ];
  return groupByKey(levels, ({ z }) => z.toFixed(3)).map(([{ name, z }]) => ({
    name,
    heightM: z + environment.groundHeightM,
  }));
}

/** Other errors, such as a missing source, prevent only a calculation. */
export function preventsBuildSheet({ code }: ModelError): boolean {
  return GEOMETRY_ERROR_CODES.includes(code);
}

/** Requires a model that has no error for which `preventsBuildSheet` is true. */
export function createBuildSheet(model: ParametricModel): BuildSheet {
  const { environment } = model;
  const { geometry, boomCorrectionM, templateModel } = createBuiltModel(model);
  const layout = computeElementLayout(model);
  const [boom] = layout.axes;
  const groups = nameElementGroups(layout);

  const conductors =
    templateModel?.elements.map(convertToConductor) ?? traceConductors(geometry.wires, groups);
  const drawing = templateModel?.drawing ?? drawModel(geometry, boom, groups);
  const pieces = [
    ...listConductorPieces(conductors, geometry),
    ...listSpacerLengthsM(model, layout.elements).map(createSpacer),
  ];
  return {
    environment,
    drawing,
    cutItems: createCutList(pieces, layout.toleranceM),
    boomCorrectionM,
    loadParts: listLoadParts(geometry),
    sheetNames: [
      ...new Set(conductors.filter(({ shape }) => shape === 'sheet').map(({ name }) => name)),
    ],
    positions: listPositions(drawing, boom, conductors),
    positionAxis: templateModel !== null || isBeam(layout) ? 'boom' : boom.axis,
    heights: listHeights(model),
    feedAdvice: findFeedAdvice(model),
  };
}
