import fc from 'fast-check';
import {
  FULL_FEATURED_MAA_TEXT,
  importMaaText,
  importSections,
} from '../../../../test/support/maaFiles';
import { createFormModel } from '../../../../test/support/templateModels';
import { replaceSource, replaceWire } from '../../model/edits/itemEdits';
import { addLoad, addSource } from '../../model/edits/positionEdits';
import { splitWire } from '../../model/edits/splitWire';
import { rescaleModel, rotateModel, scaleModel } from '../../model/edits/transforms';
import { addSection } from '../../model/edits/tubingEdits';
import { addWire } from '../../model/edits/wireEdits';
import { computeGammaError } from '../../rf/swr';
import { analyzeModel } from '../../solver/analyzeModel';
import { NO_OP_CONTROL } from '../../solver/jobControl';
import { TEMPLATES } from '../../templates/templateRegistry';
import { exportMaa } from './exportMaa';
import { importMaa } from './importMaa';

const MAX_GAMMA_ERROR = 0.02;

/** ΔΓ between a model and its export, referred to |Z| so that a mismatch cannot hide an error. */
function computeExportError({ geometry, environment }) {
  const { file } = exportMaa({ name: 'Test', comment: '', geometry, environment });
  const expected = analyzeModel({ geometry, environment }, 'none', NO_OP_CONTROL);
  const actual = analyzeModel(importMaa(file.bytes, file.fileName).draft, 'none', NO_OP_CONTROL);
  return computeGammaError(actual, expected, Math.hypot(expected.zR, expected.zX));
}

function replaceSources({ geometry, environment }, ...positions) {
  const sources = positions.map(([wireIndex, positionPct]) => ({
    wireIndex,
    positionPct,
    voltage: 1,
    phaseDeg: 0,
  }));
  return { geometry: { ...geometry, sources }, environment };
}

test.each(TEMPLATES.map(template => template.id))(
  'export keeps the impedance of the %s template',
  templateId => {
    expect(computeExportError(createFormModel(templateId))).toBeLessThan(MAX_GAMMA_ERROR);
  },
);

const T_ANTENNA = importMaaText(FULL_FEATURED_MAA_TEXT).draft;
const V_DIPOLE = importSections({
  wires: ['0, 0, 0, 0, 5, 1, 0.001, -1', '0, 0, 0, 0, -5, 1, 0.001, -1'],
});

test.each([
  ['a source on stepped tubing', replaceSources(T_ANTENNA, [0, 41.7])],
  ['a source on the earliest of three joined wires', replaceSources(T_ANTENNA, [0, 100])],
  ['two sources, one of which moves to a reversed wire', replaceSources(V_DIPOLE, [0, 0], [1, 30])],
  [
    'a changed frequency',
    { ...T_ANTENNA, environment: { ...T_ANTENNA.environment, frequencyMHz: 7.1 } },
  ],
])('export keeps the impedance with %s', (_name, model) => {
  expect(computeExportError(model)).toBeLessThan(MAX_GAMMA_ERROR);
});

test('export keeps the impedance after any sequence of edits', () => {
  const options = { scalesRadii: true, scalesHeight: false };
  const editFunction = fc.constantFrom(
    addWire,
    splitWire,
    (model, { wireIndex }) => addLoad(model, wireIndex),
    (model, { wireIndex }) => addSource(model, wireIndex),
    (model, position) => replaceSource(model, 0, { ...position, voltage: 1, phaseDeg: 30 }),
    (model, { wireIndex }) =>
      replaceWire(model, wireIndex, addSection(model.geometry.wires[wireIndex])),
    model => rotateModel(model, 'x', 17),
    model => scaleModel(model, 1.07, options),
    model => rescaleModel(model, 21.2, options),
  );
  const position = fc.record({
    wireIndex: fc.nat(1),
    positionPct: fc.integer({ min: 1, max: 99 }),
  });
  const property = fc.property(
    fc.array(fc.tuple(editFunction, position), { maxLength: 8 }),
    edits => {
      const model = edits.reduce(
        (current, [applyEdit, target]) => applyEdit(current, target),
        V_DIPOLE,
      );
      expect(computeExportError(model)).toBeLessThan(0.001);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});
