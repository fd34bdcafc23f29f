import type { Model, ParametricModel } from '../../model/types';
import type { DesignSpace } from '../designSpace';
import { computeElementLayout, type ElementLayout } from './elementLayout';
import { nameElementGroups } from './elementNames';
import { applyGeometryChange, createGeometryChange, type DerivedVariable } from './geometryChange';
import { deriveLoadVariables } from './loadVariables';
import { deriveSizeVariables } from './sizeVariables';
import { deriveSpacingVariables } from './spacingVariables';

function deriveVariables(
  { geometry, environment }: Model,
  layout: ElementLayout,
): DerivedVariable[] {
  const groups = nameElementGroups(layout);
  return [
    ...groups.flatMap(group => deriveSizeVariables(geometry, group, layout.toleranceM)),
    ...layout.axes.flatMap((axis, index) => deriveSpacingVariables(axis, groups, index === 0)),
    ...(environment.loadsEnabled ? deriveLoadVariables(geometry.loads, groups) : []),
  ];
}

/**
 * Variables for a model that has only its geometry: each element's size and position, and each
 * load's values. They are independent of each other, and any values keep junctions joined, grounded
 * ends on the ground and mirror images equal.
 */
export function deriveDesignSpace(model: ParametricModel): DesignSpace {
  const layout = computeElementLayout(model);
  const derivedVariables = deriveVariables(model, layout);
  return {
    variables: derivedVariables.map(({ variable }) => variable),
    trimPlan: null,
    trimCandidates: derivedVariables.flatMap(({ variable, trim }) =>
      trim ? { ...trim, variableId: variable.id } : [],
    ),
    buildModel(values) {
      const change = createGeometryChange(model.geometry);
      for (const { variable, recordChange } of derivedVariables) {
        const value = values[variable.id] ?? variable.value;
        if (value !== variable.value) recordChange(change, value);
      }
      return { ...model, geometry: applyGeometryChange(model.geometry, layout.elements, change) };
    },
  };
}
