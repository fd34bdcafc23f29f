import { cross } from 'd3-array';
import { createDetunedYagiInput } from '../../../scripts/bench/detunedYagi';
import { createFormModel } from '../../../test/support/templateModels';
import { changeEnvironment, importReferenceModel } from '../../../test/support/tuningModels';
import { analyzeModel } from '../solver/analyzeModel';
import { JobCancelledError, NO_OP_CONTROL } from '../solver/jobControl';
import { validateModel } from '../solver/validation/validateModel';
import { getBandEdgesMHz } from './bandEdges';
import { createDesignSpace } from './designVariables';
import { optimizeModel } from './optimizeModel';

const findBest = input => optimizeModel(input, NO_OP_CONTROL).best;
const buildModel = (input, values) => createDesignSpace(input.model).buildModel(values);
const analyzeDesign = (input, values) =>
  analyzeModel(buildModel(input, values), 'cuts', NO_OP_CONTROL);

function createInput(model, variableIds, objective) {
  return {
    model,
    startValues: {},
    variableIds,
    objective,
    bandEdgesMHz: getBandEdgesMHz(model.environment.frequencyMHz, 1),
  };
}

function expectRecovery(input) {
  const { swr, fbDb, gainDbi } = analyzeDesign(input, findBest(input).values);
  expect(swr).toBeLessThan(1.5);
  expect(fbDb).toBeGreaterThan(18);
  expect(gainDbi).toBeGreaterThan(analyzeDesign(input, {}).gainDbi - 0.3);
}

const FACTORS = [0.97, 1.03];

test.each(cross(FACTORS, FACTORS, FACTORS))(
  'a Yagi whose lengths are × %d, %d and %d recovers',
  (...factors) => {
    expectRecovery(createDetunedYagiInput(factors));
  },
);

test('an imported narrowband Yagi whose lengths are 3% long recovers', () => {
  const model = changeEnvironment(importReferenceModel('yagi-3-element-20m'), {
    refImpedanceOhm: 25,
  });
  expectRecovery(createDetunedYagiInput([1.03, 1.03, 1.03], model));
});

test.each([
  ['gain', ({ gainDbi }) => gainDbi],
  ['frontBack', ({ fbDb }) => fbDb],
  ['swr', ({ swr }) => -swr],
])('the %s objective beats Balanced at its own figure', (objective, getFigure) => {
  const input = createDetunedYagiInput();
  expect(getFigure(findBest({ ...input, objective }).analysis)).toBeGreaterThan(
    getFigure(findBest(input).analysis),
  );
});

test('a variable that is not allowed to change keeps its starting value', () => {
  const input = { ...createDetunedYagiInput([0.97, 0.97, 0.97]), variableIds: ['drivenM'] };
  expect(findBest(input).values).toEqual({ ...input.startValues, drivenM: expect.any(Number) });
});

test('a band that lies above the design frequency gives a shorter dipole', () => {
  const input = {
    ...createInput(createFormModel('half-wave-dipole'), ['lengthM'], 'swr'),
    startValues: { lengthM: 11 },
  };
  const getLengthM = bandEdgesMHz => findBest({ ...input, bandEdgesMHz }).values.lengthM;
  expect(getLengthM([14.2, 14.48])).toBeLessThan(getLengthM([13.92, 14.2]) - 0.05);
});

test('a design that is already the best is not replaced', () => {
  const input = createDetunedYagiInput();
  expect(findBest({ ...input, startValues: findBest(input).values })).toBeNull();
});

test('a better band does not replace a Moxon with one of lower front/back', () => {
  const model = createFormModel('moxon-rectangle');
  const input = createInput(model, ['widthM', 'drivenTailM', 'reflectorTailM'], 'frontBack');
  const { fbDb } = analyzeDesign(input, findBest(input)?.values ?? {});
  expect(fbDb).toBeGreaterThanOrEqual(analyzeDesign(input, {}).fbDb);
});

test('the best design is valid although a better one would reach into the ground', () => {
  const model = changeEnvironment(createFormModel('inverted-v', { groundHeightM: 3 }), {
    groundHeightM: 2.3,
  });
  const input = { ...createInput(model, ['legM'], 'swr'), startValues: { legM: 4.3 } };
  expect(validateModel(buildModel(input, findBest(input).values)).errors).toEqual([]);
});

test('a run can be cancelled once its progress holds a better design', () => {
  let best = null;
  const control = {
    isCancelled: () => best !== null,
    reportProgress: progress => ({ best } = progress),
  };
  expect(() => optimizeModel(createDetunedYagiInput(), control)).toThrow(JobCancelledError);
});
