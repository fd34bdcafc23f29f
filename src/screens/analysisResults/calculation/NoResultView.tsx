import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { ContentPanel } from '../../../components/layout/ContentPanel';
import { EmptyState } from '../../../components/layout/EmptyState';
import type { Model } from '../../../services/model/types';
import { useStores } from '../../../services/stores/storesContext';
import { ResultsActionBar } from '../ResultsActionBar';
import { ModelSketch } from './ModelSketch';

export function NoResultView({ model }: { model: Model }): ReactElement {
  const { calculationStore } = useStores();
  return (
    <>
      <ContentPanel>
        <EmptyState
          illustration={<ModelSketch model={model} width={220} height={140} />}
          title="Not calculated yet"
          message="Calculate this antenna to see its SWR, gain, pattern and currents."
        />
      </ContentPanel>
      <ResultsActionBar>
        <Button title="Calculate" icon={Play} flexGrow={1} onPress={calculationStore.runAnalysis} />
      </ResultsActionBar>
    </>
  );
}
