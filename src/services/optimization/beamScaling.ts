import { max, minIndex, range } from 'd3-array';
import type { Model } from '../model/types';
import type { DesignAnalyzer } from './designAnalyzer';
import type { VariableValues } from './designSpace';
import { computeCost } from './minimizeResiduals';
import { computeObjectiveResiduals, OBJECTIVE_WEIGHTS } from './objectives';
import type { SearchSpace } from './searchSpace';

/** In percent. The step is less than the bandwidth of a long Yagi. */
const SCALE_COORDINATES = range(-16, 17, 2);

/** The cost of each model under Optimise's Balanced objective, relative to their highest gain. */
export function computeBeamCosts(analyzer: DesignAnalyzer, models: Model[]): number[] {
  const analyses = models.map(model =>
    analyzer.analyzeAt(model, model.environment.frequencyMHz, 'cuts'),
  );
  const maxGainDbi = max(analyses, analysis => analysis.gainDbi) ?? 0;
  return analyses.map(analysis =>
    computeCost(computeObjectiveResiduals(analysis, OBJECTIVE_WEIGHTS.balanced, maxGainDbi)),
  );
}

/**
 * The size at which a beam works best, to within 1%. This is a grid search, because a long Yagi also
 * has SWR minima outside its passband, where a descent can end.
 */
export function findBestBeamScale(
  analyzer: DesignAnalyzer,
  scalingSpace: SearchSpace,
): VariableValues {
  const designs = SCALE_COORDINATES.flatMap(coordinate => {
    const values = scalingSpace.getValues([coordinate]);
    const model = analyzer.buildValidModel(values);
    return model === null ? [] : { values, model };
  });
  const costs = computeBeamCosts(
    analyzer,
    designs.map(design => design.model),
  );
  return designs[minIndex(costs)].values;
}
