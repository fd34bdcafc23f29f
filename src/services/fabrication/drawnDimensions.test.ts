import { cross } from 'd3-array';
import { createFormModel } from '../../../test/support/templateModels';
import { computeDistance } from '../model/vector';
import { getEnd1, getEnd2, getPointOnWire } from '../model/wireGeometry';
import { getTemplateModel, regenerateModel } from '../templates/templateModel';
import { TEMPLATES } from '../templates/templateRegistry';
import { createBuildSheet } from './buildSheet';

const RELATIVE_TOLERANCE = 3e-5;
/** The wires are a polygon with the area of the circle, and no wire marks a guide wavelength. */
const UNMEASURABLE_LABELS = {
  'magnetic-loop': ['Diameter'],
  helical: ['Helix diameter'],
  cantenna: ['Can diameter', 'Guide wavelength'],
};

/** Each variable changes by another factor, so that no dimension can match by coincidence. */
function createTunedModel(templateId) {
  const model = createFormModel(templateId);
  const entries = getTemplateModel(model).variables.map(({ id, value }, index) => [
    id,
    value * (0.99 - 0.007 * index),
  ]);
  return regenerateModel(model, Object.fromEntries(entries));
}

/** The distances between wire ends and sources, both direct and along each axis. */
function listMeasurableLengthsM({ wires, sources }) {
  const points = [
    ...wires.flatMap(wire => [getEnd1(wire), getEnd2(wire)]),
    ...sources.map(({ wireIndex, positionPct }) => getPointOnWire(wires[wireIndex], positionPct)),
  ];
  const distinctPoints = [...new Map(points.map(point => [JSON.stringify(point), point])).values()];
  return cross(distinctPoints, distinctPoints).flatMap(([first, second]) => [
    computeDistance(first, second),
    first.x - second.x,
    first.y - second.y,
    first.z - second.z,
  ]);
}

test.each(TEMPLATES)(
  'every length in the table of a tuned $id can be measured on its wires',
  ({ id }) => {
    const model = createTunedModel(id);
    const { drawing, cutItems } = createBuildSheet(model);
    const lengthsM = listMeasurableLengthsM(model.geometry).concat(
      cutItems.map(item => item.lengthM),
    );
    const unmatchedLabels = drawing.dimensions
      .filter(({ kind, label }) => kind === 'length' && !UNMEASURABLE_LABELS[id]?.includes(label))
      .filter(
        ({ value }) =>
          !lengthsM.some(lengthM => Math.abs(lengthM / value - 1) < RELATIVE_TOLERANCE),
      )
      .map(({ label }) => label);
    expect(unmatchedLabels).toEqual([]);
  },
);
