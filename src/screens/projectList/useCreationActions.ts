import FileInput from 'lucide-react-native/icons/file-input';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { SheetAction } from '../../components/sheets/ActionSheet';
import { createBlankDraft } from '../../services/storage/projectLifecycle';
import { useStores } from '../../services/stores/storesContext';
import type { ScreenProps } from '../routes';

/** The three ways to create a project, with the primary one first. */
export function useCreationActions(
  navigation: ScreenProps<'ProjectList'>['navigation'],
): SheetAction[] {
  const { projectListStore, openProjectStore, settingsStore, importStore } = useStores();

  function createBlankProject(): void {
    // The second tap of a double tap arrives after the first has navigated.
    if (!navigation.isFocused()) return;
    const name = projectListStore.getUniqueName('New antenna');
    void openProjectStore.createProject(createBlankDraft(name, settingsStore.settings));
    navigation.navigate('GeometryEditor');
  }

  async function importFile(): Promise<void> {
    if (await importStore.pickFile()) navigation.navigate('Import');
  }

  return [
    {
      title: 'New from template',
      description: 'Pick a design and a frequency',
      icon: Plus,
      onPress: () => navigation.navigate('TemplatePicker'),
    },
    {
      title: 'New blank',
      description: 'Enter your own wires',
      icon: PencilLine,
      onPress: createBlankProject,
    },
    {
      title: 'Import .maa',
      description: 'Open an MMANA file',
      icon: FileInput,
      onPress: importFile,
    },
  ];
}
