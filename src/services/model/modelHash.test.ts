import { createDipoleDraft } from '../../../test/support/testStores';
import { getModelHash } from './modelHash';

const model = createDipoleDraft();
const { geometry, environment } = model;

test('the hash ignores key order and the name', () => {
  const reversedEnvironment = Object.fromEntries(Object.entries(environment).reverse());
  const equalModel = createDipoleDraft({ name: 'Other', environment: reversedEnvironment });
  expect(getModelHash(equalModel)).toBe(getModelHash(model));
});

test.each([
  ['a wire', { wires: [{ ...geometry.wires[0], y2: 5.120000001 }] }],
  ['a source', { sources: [{ ...geometry.sources[0], phaseDeg: 90 }] }],
  ['a load', { loads: [{ type: 'RX', wireIndex: 0, positionPct: 50, r: 1, x: 0 }] }],
])('the hash changes with %s', (_, changes) => {
  const editedModel = { environment, geometry: { ...geometry, ...changes } };
  expect(getModelHash(editedModel)).not.toBe(getModelHash(model));
});

test('the hash changes with the environment', () => {
  const editedModel = { geometry, environment: { ...environment, refImpedanceOhm: 75 } };
  expect(getModelHash(editedModel)).not.toBe(getModelHash(model));
});
