import { pairs, zip } from 'd3-array';
import { drawLength, listLength } from '../drawing/dimensions';
import type {
  Dimension,
  Drawing,
  DrawingCaption,
  DrawingPoint,
  Polyline,
} from '../drawing/drawing';
import { computeBounds, type Bounds } from '../model/bounds';
import { findJunctions, isInsulator } from '../model/connectivity';
import type { Geometry, Wire, WirePosition } from '../model/types';
import type { Vector3 } from '../model/vector';
import { getEnd1, getEnd2, getPointOnWire } from '../model/wireGeometry';
import type { Axis, AxisLayout } from '../optimization/derived/elementLayout';
import type { NamedGroup } from '../optimization/derived/elementNames';

/** The model's axes as the drawing shows them. A model that is not flat has its depth drawn obliquely. */
interface View {
  across: Axis;
  up: Axis;
  depth: Axis;
  isFlat: boolean;
  projectVector(point: Vector3): DrawingPoint;
}

/** Of the model's longest side. A smaller extent is listed but not drawn. */
const MIN_DRAWN_FRACTION = 0.02;
const MIN_LISTED_FRACTION = 1e-4;
const OBLIQUE_DEPTH_DIRECTION = [0.45, 0.3];
/** More gaps than this are listed as positions along the boom only. */
const MAX_DRAWN_GAP_COUNT = 3;
const MAX_CAPTIONED_WIRE_COUNT = 30;

function selectView({ size, longestSideM }: Bounds): View {
  const minDrawnM = MIN_DRAWN_FRACTION * longestSideM;
  const [across, otherAxis]: Axis[] = size.x > size.y ? ['x', 'y'] : ['y', 'x'];
  const isPlanView = size.z < minDrawnM && size.z <= size[otherAxis];
  const [up, depth]: Axis[] = isPlanView ? [otherAxis, 'z'] : ['z', otherAxis];
  const isFlat = size[depth] < minDrawnM;
  // With Y across the page, X points at the viewer; drawing it otherwise would mirror a helix.
  const depthScale = depth === 'x' ? -1 : 1;
  const [depthX, depthY] = OBLIQUE_DEPTH_DIRECTION.map(factor =>
    isFlat ? 0 : depthScale * factor,
  );
  const projectVector = (point: Vector3): DrawingPoint => [
    point[across] + depthX * point[depth],
    point[up] + depthY * point[depth],
  ];
  return { across, up, depth, isFlat, projectVector };
}

/** Along the edges of the bounding box that meet at its near, bottom, left corner. */
function drawExtents({ minimum, maximum, size, longestSideM }: Bounds, view: View): Dimension[] {
  const { across, up, depth, projectVector } = view;
  const [near, far] = depth === 'x' ? [maximum, minimum] : [minimum, maximum];
  const corner = { ...minimum, [depth]: near[depth] };
  const topCorner = { ...corner, [up]: maximum[up] };
  const edges = [
    { axis: across, placement: 'bottom', ends: [corner, { ...corner, [across]: maximum[across] }] },
    { axis: up, placement: 'left', ends: [corner, topCorner] },
    { axis: depth, placement: 'aligned', ends: [topCorner, { ...topCorner, [depth]: far[depth] }] },
  ] as const;
  return edges
    .filter(({ axis }) => size[axis] > MIN_LISTED_FRACTION * longestSideM)
    .map(({ axis, placement, ends }) => {
      const label = `Size along ${axis.toUpperCase()}`;
      return size[axis] < MIN_DRAWN_FRACTION * longestSideM
        ? listLength(label, size[axis])
        : drawLength(label, size[axis], placement, ends.map(projectVector));
    });
}

/** In an oblique view, the box shows what the overall dimensions measure. */
function drawBoundingBox(
  { minimum, maximum }: Bounds,
  { across, up, isFlat, projectVector }: View,
): Polyline[] {
  if (isFlat) return [];
  const corners = [
    [minimum, minimum],
    [maximum, minimum],
    [maximum, maximum],
    [minimum, maximum],
    [minimum, minimum],
  ];
  const faces = [minimum, maximum].map(face =>
    corners.map(([horizontal, vertical]) =>
      projectVector({ ...face, [across]: horizontal[across], [up]: vertical[up] }),
    ),
  );
  return [...faces, ...zip(...faces).slice(1)];
}

function drawSpacings({ axis, planes }: AxisLayout, { maximum }: Bounds, view: View): Dimension[] {
  const gapCount = planes.length - 1;
  if (!view.isFlat || axis === view.depth || gapCount < 2 || gapCount > MAX_DRAWN_GAP_COUNT)
    return [];
  return pairs(planes).map((pair, index) =>
    drawLength(
      `Spacing ${index + 1}`,
      pair[1].positionM - pair[0].positionM,
      axis === view.across ? 'top' : 'right',
      pair.map(({ positionM }) => view.projectVector({ ...maximum, [axis]: positionM })),
    ),
  );
}

function captionWire(
  text: string,
  wire: Wire,
  positionPct: number,
  { projectVector }: View,
): DrawingCaption {
  const [[x1, y1], [x2, y2]] = [getEnd1(wire), getEnd2(wire)].map(projectVector);
  const side = Math.abs(x2 - x1) > Math.abs(y2 - y1) ? 'top' : 'right';
  return { text, point: projectVector(getPointOnWire(wire, positionPct)), side };
}

/** The names that the cut list uses: wire numbers where wires branch, and otherwise the elements'. */
function listCaptions(wires: Wire[], groups: NamedGroup[], view: View): DrawingCaption[] {
  if (wires.length > MAX_CAPTIONED_WIRE_COUNT) return [];
  if (findJunctions(wires).some(({ ends }) => ends.length > 2)) {
    return wires.map((wire, wireIndex) => captionWire(String(wireIndex + 1), wire, 50, view));
  }
  // A name between nested loops or oblique elements could belong to either of them.
  const isUnambiguous = view.isFlat && groups.every(({ elements }) => elements[0].tips.length > 0);
  if (groups.length === 1 || groups.length > MAX_DRAWN_GAP_COUNT + 1 || !isUnambiguous) return [];
  return groups.map(({ name, elements: [{ innerWireIndices, wireIndices }] }) =>
    captionWire(name, wires[innerWireIndices[0] ?? wireIndices[0]], 25, view),
  );
}

/** A drawing to scale, for a model that has no template to supply one. */
export function drawModel(
  { wires, sources, loads }: Geometry,
  boom: AxisLayout,
  groups: NamedGroup[],
): Drawing {
  const bounds = computeBounds(wires);
  const view = selectView(bounds);
  const projectWire = (wire: Wire): DrawingPoint[] =>
    [getEnd1(wire), getEnd2(wire)].map(view.projectVector);
  const projectPosition = ({ wireIndex, positionPct }: WirePosition): DrawingPoint =>
    view.projectVector(getPointOnWire(wires[wireIndex], positionPct));
  return {
    wires: wires.filter(wire => !isInsulator(wire)).map(projectWire),
    supports: [...wires.filter(isInsulator).map(projectWire), ...drawBoundingBox(bounds, view)],
    sources: sources.map(projectPosition),
    loads: loads.map(projectPosition),
    captions: listCaptions(wires, groups, view),
    dimensions: [...drawExtents(bounds, view), ...drawSpacings(boom, bounds, view)],
  };
}
