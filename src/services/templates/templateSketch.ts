import { computeBoundingBox, type Box } from '../drawing/boxes';
import type { Drawing, DrawingPoint, Polyline } from '../drawing/drawing';
import { createArc } from '../drawing/outlines';
import { createClosedFormDrawing } from './closedFormModel';
import { getDefaultParameters } from './formParameters';
import type { Template } from './template';

/** The depth ÷ width to which a plan is stretched, so that its oblique view fills the tile. */
const PLAN_ASPECT_RATIO = 0.48;

/** An oblique view of a plan: its x axis rises to the right, and its y axis falls to the right. */
function tiltPoint([x, y]: DrawingPoint, { left, top, right, bottom }: Box): DrawingPoint {
  const across = x / (right - left);
  const forward = (PLAN_ASPECT_RATIO * y) / (bottom - top);
  return [0.8 * across + 0.75 * forward, 0.3 * across - 0.42 * forward];
}

/** Coax that hangs from the source and curls away. It tells the straight wire antennas apart. */
function createFeedLine(source: DrawingPoint, { left, right }: Box): Polyline {
  const bendRadius = 0.08 * (right - left);
  const bendCenter: DrawingPoint = [source[0] + bendRadius, source[1] - 1.6 * bendRadius];
  return [source, ...createArc(bendCenter, [bendRadius, bendRadius], [0.5, 0.75])];
}

/** The template's drawing at its default parameters, without annotations. */
export function createTemplateSketch(template: Template): Drawing {
  const {
    wires,
    sources,
    loads = [],
    supports = [],
  } = createClosedFormDrawing(template, getDefaultParameters(template, template.sketchValues));
  const box = computeBoundingBox(wires.flat());
  const projectPoints = (points: DrawingPoint[]): DrawingPoint[] =>
    template.isDrawnFromAbove ? points.map(point => tiltPoint(point, box)) : points;
  const hasFeedLine = template.groupId === 'dipoles' && supports.length === 0;
  return {
    wires: wires.map(projectPoints),
    supports: hasFeedLine ? [createFeedLine(sources[0], box)] : supports.map(projectPoints),
    sources: projectPoints(sources),
    loads: projectPoints(loads),
    dimensions: [],
  };
}
