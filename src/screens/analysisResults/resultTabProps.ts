import type { Project } from '../../services/model/types';
import type { AnalysisResult, Polarization } from '../../services/solver/resultTypes';
import type { PatternOverlay } from './pattern/OverlayField';
import type { PatternView } from './pattern/usePatternCursor';
import type { SweepFormValues } from './sweep/sweepForm';
import type { SweepView } from './sweep/sweepViews';

/** While `result` is stale, its wire and source indices need not exist in `project`. */
export interface ResultProps {
  project: Project;
  result: AnalysisResult;
}

/** The user's choices on the tabs. They persist across tab changes and recalculations. */
export interface TabOptions {
  patternView: PatternView;
  polarization: Polarization;
  patternOverlay: PatternOverlay | null;
  sweepView: SweepView;
  /** null until the user changes the prefilled range. */
  sweepFormValues: SweepFormValues | null;
}

export interface ResultTabProps extends ResultProps {
  options: TabOptions;
  onChangeOptions: (changes: Partial<TabOptions>) => void;
}
