import { useUnits } from '../../components/theme/units';
import { useStores } from '../../services/stores/storesContext';
import type { TemplateFormStore } from '../../services/stores/TemplateFormStore';
import { createProjectName, type GeneratedProject } from '../../services/templates/generateProject';
import type { ScreenProps } from '../routes';
import { createGenerateNotice } from './generateNotice';

/** Returns the function that creates the project, or updates the open one, and shows the editor. */
export function useSaveGenerated(
  { template, reopenedModel }: TemplateFormStore,
  navigation: ScreenProps<'ParametricForm'>['navigation'],
): (generated: GeneratedProject) => void {
  const { openProjectStore, settingsStore } = useStores();
  const units = useUnits();

  function hasAutomaticName(): boolean {
    const frequencyMHz = Number(reopenedModel?.templateParams?.parameters.frequencyMHz);
    const { iaruRegion } = settingsStore.settings;
    return openProjectStore.project?.name === createProjectName(template, frequencyMHz, iaruRegion);
  }

  return generated => {
    const { draft } = generated;
    const params = { notice: createGenerateNotice(generated, units) };
    if (reopenedModel === null) {
      void openProjectStore.createProject(draft);
      navigation.reset({
        index: 1,
        routes: [{ name: 'ProjectList' }, { name: 'GeometryEditor', params }],
      });
      return;
    }
    if (hasAutomaticName()) openProjectStore.updateProject({ name: draft.name });
    openProjectStore.applyEdit('Generated from the template', () => draft);
    navigation.popTo('GeometryEditor', params);
  };
}
