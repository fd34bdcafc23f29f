import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { Project } from '../../services/model/types';
import type { VariableValues } from '../../services/optimization/designSpace';
import { pickParametricModel } from '../../services/storage/projectLifecycle';
import { OptimizeStore } from '../../services/stores/OptimizeStore';
import { useStores } from '../../services/stores/storesContext';
import { TuneStore } from '../../services/stores/TuneStore';
import { QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import type { ScreenProps } from '../routes';
import { OptimizeView } from './OptimizeView';
import { TuneView } from './TuneView';

export const TuneScreen = observer(function TuneScreen({ navigation }: ScreenProps<'Tune'>) {
  const { project } = useStores().openProjectStore;
  return project && <ProjectTuner key={project.id} project={project} onExit={navigation.goBack} />;
});

interface ProjectTunerProps {
  project: Project;
  onExit: () => void;
}

const ProjectTuner = observer(function ProjectTuner({ project, onExit }: ProjectTunerProps) {
  const { services, settingsStore, openProjectStore, calculationStore } = useStores();
  const [tuneStore] = useState(() => new TuneStore(services.solver, pickParametricModel(project)));
  const [optimizeStore, setOptimizeStore] = useState<OptimizeStore | null>(null);

  useEffect(() => {
    tuneStore.requestSolves();
    return tuneStore.cancelSolves;
  }, [tuneStore]);

  function openOptimizer(): void {
    setOptimizeStore(
      new OptimizeStore(services.solver, tuneStore, settingsStore.settings.iaruRegion),
    );
  }

  function applyValues(values: VariableValues): void {
    const description = optimizeStore ? 'The antenna was optimised' : 'The antenna was tuned';
    openProjectStore.applyEdit(description, () => tuneStore.space.buildModel(values));
    tuneStore.cancelSolves();
    void calculationStore.runAnalysis();
    onExit();
  }

  const closeOptimizer = (): void => setOptimizeStore(null);
  const frequencyText = formatQuantity(
    QUANTITIES.frequency,
    tuneStore.model.environment.frequencyMHz,
  );
  return (
    <Screen>
      <ScreenHeader
        title={optimizeStore ? 'Optimise' : 'Tune'}
        subtitle={`${project.name} · ${frequencyText}`}
        onBack={optimizeStore ? closeOptimizer : onExit}
      >
        <IconButton
          icon={Undo2}
          label="Reset"
          isDisabled={
            optimizeStore ? optimizeStore.job.state.status === 'idle' : !tuneStore.isChanged
          }
          onPress={optimizeStore ? optimizeStore.job.resetJob : tuneStore.resetValues}
        />
      </ScreenHeader>
      {optimizeStore ? (
        <OptimizeView
          store={optimizeStore}
          tuneStore={tuneStore}
          onApply={applyValues}
          onClose={closeOptimizer}
        />
      ) : (
        <TuneView store={tuneStore} onApply={applyValues} onOptimize={openOptimizer} />
      )}
    </Screen>
  );
});
