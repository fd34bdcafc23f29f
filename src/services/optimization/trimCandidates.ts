import { maxIndex } from 'd3-array';
import type { DesignAnalyzer } from './designAnalyzer';
import { selectVariables, type DesignSpace, type TrimCandidate } from './designSpace';
import { getUnitChange } from './searchSpace';

/** In units of the SearchSpace. */
const PROBE_STEP = 0.2;

/**
 * The candidate with the largest effect on the feed impedance, weighted by its preference. Of a fan
 * dipole's legs, that is the pair that resonates near frequencyMHz.
 */
export function selectTrimCandidate(
  space: DesignSpace,
  analyzer: DesignAnalyzer,
  frequencyMHz: number,
): TrimCandidate | null {
  const candidates = space.trimCandidates;
  if (candidates.length <= 1) return candidates[0] ?? null;
  const start = analyzer.analyzeAt(space.buildModel({}), frequencyMHz, 'none');
  const scores = candidates.map(({ variableId, preference }) => {
    const [variable] = selectVariables(space.variables, [variableId]);
    const value = variable.value + PROBE_STEP * getUnitChange(variable, frequencyMHz);
    const model = analyzer.buildValidModel({ [variableId]: value });
    if (model === null) return 0;
    const { zR, zX } = analyzer.analyzeAt(model, frequencyMHz, 'none');
    return preference * Math.hypot(zR - start.zR, zX - start.zX);
  });
  return candidates[maxIndex(scores)];
}
