import type { Project } from '../../services/model/types';
import type { AnalysisResult } from '../../services/solver/resultTypes';

/** While `result` is stale, its wire and source indices need not exist in `project`. */
export interface ResultTabProps {
  project: Project;
  result: AnalysisResult;
}
