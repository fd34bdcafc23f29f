import { useMemo } from 'react';
import type { ParametricModel, Project } from '../../services/model/types';

/** A project's model, as an object that keeps its identity while only other fields change. */
export function useParametricModel(project: Project): ParametricModel {
  const { geometry, environment, templateId, templateParams } = project;
  return useMemo(
    () => ({ geometry, environment, templateId, templateParams }),
    [geometry, environment, templateId, templateParams],
  );
}
