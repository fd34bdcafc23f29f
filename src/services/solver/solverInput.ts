import type { Model } from '../model/types';
import type { PatternDetail } from './resultTypes';

export interface SolverInput<Detail extends PatternDetail = PatternDetail> extends Model {
  /** Replaces `environment.frequencyMHz`. */
  frequenciesMHz: number[];
  patternDetail: Detail;
}
