import type { Drawing, DrawingPoint } from '../drawing/drawing';
import { createClosedFormDrawing } from './closedFormModel';
import { getDefaultParameters } from './formParameters';
import type { Template } from './template';

/** An oblique view of a plan: its x axis rises to the right, and its y axis falls to the right. */
function tiltPoint([x, y]: DrawingPoint): DrawingPoint {
  return [0.85 * x + 0.7 * y, 0.27 * x - 0.42 * y];
}

/** The template's drawing at its default parameters, without annotations. */
export function createTemplateSketch(template: Template): Drawing {
  const {
    wires,
    sources,
    loads = [],
    supports = [],
  } = createClosedFormDrawing(template, getDefaultParameters(template));
  const projectPoints = (points: DrawingPoint[]): DrawingPoint[] =>
    template.isDrawnFromAbove ? points.map(tiltPoint) : points;
  return {
    wires: wires.map(projectPoints),
    supports: supports.map(projectPoints),
    sources: projectPoints(sources),
    loads: projectPoints(loads),
    dimensions: [],
  };
}
