import Cable from 'lucide-react-native/icons/cable';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { useDelayedFlag } from '../../components/layout/useDelayedFlag';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DURATIONS_MS } from '../../components/theme/metrics';
import { useStores } from '../../services/stores/storesContext';
import { TemplateFormStore } from '../../services/stores/TemplateFormStore';
import { hasManualEdits } from '../../services/templates/reopenedForm';
import { getTemplate } from '../../services/templates/templateRegistry';
import type { RouteParams, ScreenProps } from '../routes';
import { FormViewport } from './FormViewport';
import { ParameterFields } from './ParameterFields';
import { SolutionStatus } from './SolutionStatus';
import { TrimProgress } from './TrimProgress';
import { useSaveGenerated } from './useSaveGenerated';

/** How long the entries must stay unchanged before they are solved. */
const SOLVE_DEBOUNCE_MS = 350;

function useFormStore({
  templateId,
  editsOpenProject,
}: RouteParams['ParametricForm']): TemplateFormStore {
  const { services, settingsStore, openProjectStore } = useStores();
  const [store] = useState(() => {
    const reopenedModel = editsOpenProject ? openProjectStore.project : null;
    return new TemplateFormStore(
      getTemplate(templateId),
      services.solver,
      settingsStore.settings,
      reopenedModel,
    );
  });
  useEffect(() => store.cancelGeneration, [store]);
  useEffect(() => {
    const timeoutId = setTimeout(() => store.solveForm(), SOLVE_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [store, store.form]);
  return store;
}

export const ParametricFormScreen = observer(function ParametricFormScreen({
  navigation,
  route,
}: ScreenProps<'ParametricForm'>) {
  const store = useFormStore(route.params);
  const saveGenerated = useSaveGenerated(store, navigation);
  const [isConfirming, setIsConfirming] = useState(false);
  const { template, reopenedModel, generationStatus } = store;
  const isProgressVisible = useDelayedFlag(
    generationStatus === 'running',
    DURATIONS_MS.progressDelay,
  );
  const needsConfirmation = (): boolean => reopenedModel !== null && hasManualEdits(reopenedModel);

  async function generateAndSave(): Promise<void> {
    const generated = await store.generateProject();
    if (generated !== null) saveGenerated(generated);
  }

  const failureAlert = (
    <InlineAlert
      tone="danger"
      title="Could not calculate"
      message="The antenna’s sizes could not be checked, so nothing was changed."
      action={{ title: 'Try again', onPress: generateAndSave }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={template.name}
        subtitle={reopenedModel ? 'Replaces this antenna’s dimensions' : template.description}
        onBack={navigation.goBack}
      />
      <FormViewport store={store} />
      <ContentPanel>
        {isProgressVisible ? (
          <TrimProgress fraction={store.progressFraction} />
        ) : (
          <ScrollArea>
            <ParameterFields store={store} />
            <InlineAlert icon={Cable} message={store.feedAdvice} />
          </ScrollArea>
        )}
      </ContentPanel>
      <ActionBar
        hasDivider
        alerts={
          generationStatus === 'failed'
            ? failureAlert
            : !isProgressVisible && <SolutionStatus store={store} />
        }
      >
        {isProgressVisible ? (
          <Button
            title="Cancel"
            variant="secondary"
            flexGrow={1}
            onPress={store.cancelGeneration}
          />
        ) : (
          <Button
            title="Generate"
            flexGrow={1}
            isDisabled={!store.form.isValid}
            onPress={() => (needsConfirmation() ? setIsConfirming(true) : generateAndSave())}
          />
        )}
      </ActionBar>
      {isConfirming && (
        <ConfirmSheet
          title="Replace your edits?"
          message="You have edited or tuned this antenna. Generate replaces its wires, sources and loads with the template’s."
          confirmTitle="Replace"
          onConfirm={generateAndSave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
});
