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
import { FormNotes } from './FormNotes';
import { FormViewport } from './FormViewport';
import { ParameterFields } from './ParameterFields';
import { TrimProgress } from './TrimProgress';
import { useSaveGenerated } from './useSaveGenerated';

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
  return store;
}

export const ParametricFormScreen = observer(function ParametricFormScreen({
  navigation,
  route,
}: ScreenProps<'ParametricForm'>) {
  const store = useFormStore(route.params);
  const saveGenerated = useSaveGenerated(store, navigation);
  const [isConfirming, setIsConfirming] = useState(false);
  const { template, reopenedModel, generation } = store;
  const isProgressVisible = useDelayedFlag(
    generation.status === 'running',
    DURATIONS_MS.progressDelay,
  );
  const needsConfirmation = (): boolean => reopenedModel !== null && hasManualEdits(reopenedModel);

  async function generateAndSave(): Promise<void> {
    const generated = await store.generateProject();
    if (generated !== null) saveGenerated(generated);
  }

  const failureAlert = generation.status === 'failed' && (
    <InlineAlert
      tone="danger"
      title="Could not calculate"
      message="The antenna could not be trimmed, so nothing was changed."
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
        {isProgressVisible && generation.status === 'running' ? (
          <TrimProgress fraction={generation.fraction} />
        ) : (
          <ScrollArea>
            <ParameterFields store={store} />
            <FormNotes template={template} parameters={store.lastValidParameters} />
          </ScrollArea>
        )}
      </ContentPanel>
      <ActionBar hasDivider alerts={failureAlert}>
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
          message="You have changed this antenna’s wires, sources or loads by hand. Generate replaces them with the template’s."
          confirmTitle="Replace"
          onConfirm={generateAndSave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
});
