import { readFileSync } from 'node:fs';
import { importMaa } from '../../src/services/formats/maa/importMaa';
import { createDesignSpace } from '../../src/services/optimization/designVariables';

export function importReferenceModel(name) {
  return importMaa(readFileSync(`test/fixtures/reference/${name}.maa`), `${name}.maa`).draft;
}

export function changeEnvironment(model, changes) {
  return { ...model, environment: { ...model.environment, ...changes } };
}

/** The model as it is after an import, or after an edit by hand. */
export function removeTemplate(model) {
  return { ...model, templateId: null, templateParams: null };
}

export function scaleLengths(model, factor) {
  const space = createDesignSpace(model);
  const lengths = space.variables.filter(({ kind }) => kind === 'length');
  return space.buildModel(Object.fromEntries(lengths.map(({ id, value }) => [id, factor * value])));
}
