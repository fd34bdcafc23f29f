import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useDelayedFlag } from '../../components/layout/useDelayedFlag';
import { DURATIONS_MS } from '../../components/theme/metrics';
import { useUnits } from '../../components/theme/units';
import { useStores } from '../../services/stores/storesContext';
import type { ScreenProps } from '../routes';
import { CalculatingView } from './calculation/CalculatingView';
import { NoResultView } from './calculation/NoResultView';
import { ResultTabs } from './ResultTabs';
import { describeEnvironment, formatFrequency } from './resultText';
import { ShareButton } from './ShareButton';

export const AnalysisResultsScreen = observer(function AnalysisResultsScreen({
  navigation,
  route,
}: ScreenProps<'AnalysisResults'>) {
  const { openProjectStore, calculationStore } = useStores();
  const { project, result, isStale } = openProjectStore;
  const { isAnalyzing } = calculationStore;
  const initialTab = route.params?.initialTab;
  const units = useUnits();
  const isProgressVisible = useDelayedFlag(isAnalyzing, DURATIONS_MS.progressDelay);
  if (project === null) return null;

  function cancelAnalysis(): void {
    calculationStore.cancelRun();
    if (result === null) navigation.goBack();
  }

  // The project's environment may not be the one that a stale result was computed for.
  const subtitle =
    result && isStale && !isAnalyzing
      ? `Last calculated at ${formatFrequency(result.frequencyMHz)}`
      : describeEnvironment(project.environment, units);

  return (
    <Screen>
      <ScreenHeader title={project.name} subtitle={subtitle} onBack={navigation.goBack}>
        {result && !isProgressVisible && (
          <ShareButton project={project} sweep={isStale ? [] : result.sweep} />
        )}
      </ScreenHeader>
      {isAnalyzing && isProgressVisible && (
        <CalculatingView model={project} onCancel={cancelAnalysis} />
      )}
      {result && (
        // Hidden rather than unmounted, so that the selected tab outlasts the run.
        <View style={isProgressVisible ? styles.hiddenTabs : styles.tabs}>
          <ResultTabs key={initialTab} project={project} result={result} initialTab={initialTab} />
        </View>
      )}
      {result === null && !isAnalyzing && <NoResultView model={project} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ tabs: { flex: 1 }, hiddenTabs: { display: 'none' } });
