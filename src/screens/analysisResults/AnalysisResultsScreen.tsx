import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function AnalysisResultsScreen({
  navigation,
}: ScreenProps<'AnalysisResults'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="AnalysisResults" onBack={navigation.goBack} />
    </Screen>
  );
}
