import { observer } from 'mobx-react-lite';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { SolverError } from '../../../services/solver/solverError';
import { useStores } from '../../../services/stores/storesContext';
import { useResultsNavigation } from '../useResultsNavigation';
import { getSolverErrorText } from './solverErrorText';

/** Renders nothing unless the latest run failed. */
export const CalculationFailureAlert = observer(function CalculationFailureAlert() {
  const { calculationStore } = useStores();
  const navigation = useResultsNavigation();
  const { state } = calculationStore;
  if (state.status !== 'failed') return null;

  // The solver would refuse the same model again, so a refusal leads to the editor.
  const action =
    state.error instanceof SolverError
      ? { title: 'Edit', onPress: () => navigation.popTo('GeometryEditor') }
      : { title: 'Try again', onPress: calculationStore.retryRun };
  return (
    <InlineAlert
      tone="danger"
      title="Could not calculate"
      message={getSolverErrorText(state.error)}
      action={action}
    />
  );
});
