import { computeBoundingBox } from '../drawing/boxes';
import type { Drawing, DrawingPoint, Polyline } from '../drawing/drawing';
import { createArc } from '../drawing/outlines';
import { createClosedFormDrawing } from './closedFormModel';
import { getDefaultParameters } from './formParameters';
import type { Template } from './template';

/** An oblique view of a plan: its x axis rises to the right, and its y axis falls to the right. */
function tiltPoint([x, y]: DrawingPoint): DrawingPoint {
  return [0.85 * x + 0.7 * y, 0.27 * x - 0.42 * y];
}

/** Coax that hangs from the source and curls away. It tells the straight wire antennas apart. */
function createFeedLine(wires: Polyline[], source: DrawingPoint): Polyline {
  const { left, right } = computeBoundingBox(wires.flat());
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
  const projectPoints = (points: DrawingPoint[]): DrawingPoint[] =>
    template.isDrawnFromAbove ? points.map(tiltPoint) : points;
  const hasFeedLine = template.groupId === 'dipoles' && supports.length === 0;
  return {
    wires: wires.map(projectPoints),
    supports: hasFeedLine ? [createFeedLine(wires, sources[0])] : supports.map(projectPoints),
    sources: projectPoints(sources),
    loads: projectPoints(loads),
    dimensions: [],
  };
}
