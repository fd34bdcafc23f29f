import { importSections } from '../../../test/support/maaFiles';
import { createFormModel } from '../../../test/support/templateModels';
import {
  changeEnvironment,
  importReferenceModel,
  scaleLengths,
} from '../../../test/support/tuningModels';
import { analyzeModel } from '../solver/analyzeModel';
import { JobCancelledError, NO_OP_CONTROL } from '../solver/jobControl';
import { validateModel } from '../solver/validation/validateModel';
import { regenerateModel } from '../templates/templateModel';
import { classifyResonance } from './resonanceOutcome';
import { resonateModel } from './resonateModel';

const runResonate = model => resonateModel({ model, minimizesSwr: true }, NO_OP_CONTROL);
const runTrimPlan = model => resonateModel({ model }, NO_OP_CONTROL);

function computeSwrAt(model, frequencyMHz) {
  return analyzeModel(changeEnvironment(model, { frequencyMHz }), 'none', NO_OP_CONTROL).swr;
}

const longDipole = scaleLengths(createFormModel('half-wave-dipole', { groundHeightM: 8 }), 1.12);

test('the lowest SWR ends within 0.1% of the design frequency', () => {
  const { model, impedance } = runResonate(longDipole);
  const adjacentSwrs = [0.998, 1.002].map(factor => computeSwrAt(model, 14.2 * factor));
  expect(Math.min(...adjacentSwrs)).toBeGreaterThan(impedance.swr);
});

test('the reported SWR is the one that Calculate gives', () => {
  const { model, impedance } = runResonate(longDipole);
  expect(impedance.swr).toBe(analyzeModel(model, 'sphere', NO_OP_CONTROL).swr);
});

test('a trim plan that seeks resonance removes the reactance', () => {
  expect(Math.abs(runTrimPlan(longDipole).impedance.zX)).toBeLessThan(1);
});

test('an insulated trap dipole over ground is matched on both bands', () => {
  const { model } = runTrimPlan(
    createFormModel('trap-dipole', { groundHeightM: 6, insulationMaterial: 'pvc' }),
  );
  expect(Math.max(computeSwrAt(model, 7.1), computeSwrAt(model, 14.2))).toBeLessThan(2);
});

test('a magnetic loop gets its capacitor trimmed and its resistance as the reference', () => {
  const { model } = runTrimPlan(createFormModel('magnetic-loop'));
  expect(computeSwrAt(model, 14.2)).toBeLessThan(1.02);
});

test('an end-fed that starts at the low-resistance root of X reaches the matched one', () => {
  const { impedance } = runTrimPlan(scaleLengths(createFormModel('end-fed-half-wave'), 0.938));
  expect(impedance.swr).toBeLessThan(1.2);
});

test('of an imported fan dipole, only the legs for the design frequency change', () => {
  const legs = [-1, 1].flatMap(sign => [
    `0, ${sign * 0.1}, 0, 0, ${sign * 10.2}, 0, 0.001, -1`,
    `0, ${sign * 0.1}, 0, 0, ${sign * 5}, -2.5, 0.001, -1`,
  ]);
  const { changes } = runResonate(
    importSections({ wires: ['0, -0.1, 0, 0, 0.1, 0, 0.001, -1', ...legs] }),
  );
  expect(changes.map(({ variable }) => variable.label)).toEqual(['Wires 3, 5']);
});

test('a loaded dipole with a fixed segment count is trimmed past its short-segment warnings', () => {
  const model = importSections({
    frequency: '3.65',
    wires: ['0, -10, 0, 0, 10, 0, 0.01, 20'],
    loads: ['w1c-1, 0, 19, 0, 150', 'w1c1, 0, 19, 0, 150'],
  });
  expect(Math.abs(runResonate(model).impedance.zX)).toBeLessThan(3);
});

test('a beam that trimming cannot match is scaled as a whole', () => {
  const model = changeEnvironment(importReferenceModel('yagi-3-element-20m'), {
    frequencyMHz: 14.9,
    refImpedanceOhm: 25,
  });
  const analysis = analyzeModel(runResonate(model).model, 'cuts', NO_OP_CONTROL);
  expect(analysis.fbDb).toBeGreaterThan(20);
});

test.each([
  ['yagi-3-element', 0.95 * 145],
  ['long-yagi', 1.08 * 432],
])('%s keeps its pattern when it is moved to %d MHz', (templateId, frequencyMHz) => {
  const { model } = runResonate(changeEnvironment(createFormModel(templateId), { frequencyMHz }));
  expect(analyzeModel(model, 'cuts', NO_OP_CONTROL).fbDb).toBeGreaterThan(20);
});

test('of a Yagi whose driven element is too long, only that element changes', () => {
  const { changes } = runResonate(
    regenerateModel(createFormModel('yagi-3-element'), { drivenM: 1.06 }),
  );
  expect(changes.map(({ variable }) => variable.label)).toEqual(['Driven element']);
});

test.each([3.6, 7.1, 21.2])('a 20 m magnetic loop is retuned to %d MHz', frequencyMHz => {
  const { model } = runResonate(
    changeEnvironment(createFormModel('magnetic-loop'), { frequencyMHz }),
  );
  expect(computeSwrAt(model, frequencyMHz)).toBeLessThan(1.05);
});

test('the legs of an inverted V are not lengthened into the ground', () => {
  const shortV = scaleLengths(createFormModel('inverted-v', { groundHeightM: 3 }), 0.85);
  const { model } = runResonate(changeEnvironment(shortV, { groundHeightM: 2.3 }));
  expect(validateModel(model).errors).toEqual([]);
});

test('a dipole of half the resonant length is out of reach', () => {
  const model = changeEnvironment(createFormModel('half-wave-dipole'), { frequencyMHz: 7.1 });
  expect(classifyResonance(runResonate(model))).toBe('outOfReach');
});

test('a resonant loop whose resistance is mismatched is already at its minimum', () => {
  expect(classifyResonance(runResonate(importReferenceModel('delta-loop-20m')))).toBe(
    'alreadyAtMinimum',
  );
});

test('cancelling stops the search', () => {
  const control = { ...NO_OP_CONTROL, isCancelled: () => true };
  expect(() => resonateModel({ model: longDipole }, control)).toThrow(JobCancelledError);
});
