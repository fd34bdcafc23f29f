import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../routes';

type ResultsNavigation = ScreenProps<'AnalysisResults'>['navigation'];

export function useResultsNavigation(): ResultsNavigation {
  return useNavigation<ResultsNavigation>();
}
