import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { SearchField } from '../../components/fields/SearchField';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { EmptyState } from '../../components/layout/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ActionSheet, type SheetAction } from '../../components/sheets/ActionSheet';
import { Icon } from '../../components/theme/Icon';
import { useStores } from '../../services/stores/storesContext';
import { formatCount } from '../../services/units/formatCount';
import { SaveFailureAlert } from '../common/SaveFailureAlert';
import type { ScreenProps } from '../routes';
import { EmptyProjectList } from './EmptyProjectList';
import { ProjectList } from './ProjectList';
import { ProjectListHeader } from './ProjectListHeader';
import { ProjectListSkeleton } from './ProjectListSkeleton';
import { ProjectSheet } from './ProjectSheet';
import { useCreationActions } from './useCreationActions';
import { useProjectActions } from './useProjectActions';

type NavigationProps = Pick<ScreenProps<'ProjectList'>, 'navigation'>;

export function ProjectListScreen({ navigation }: ScreenProps<'ProjectList'>): ReactElement {
  const { openProjectStore } = useStores();
  useEffect(
    () => navigation.addListener('focus', () => void openProjectStore.flushSave()),
    [navigation, openProjectStore],
  );
  return (
    <Screen>
      <ProjectListHeader
        onToolsPress={() => navigation.navigate('Tools')}
        onSettingsPress={() => navigation.navigate('Settings')}
      />
      <ProjectListContent navigation={navigation} />
    </Screen>
  );
}

const ProjectListContent = observer(function ProjectListContent({ navigation }: NavigationProps) {
  const { projectListStore } = useStores();
  const { loadStatus, projectCount } = projectListStore;
  const creationActions = useCreationActions(navigation);
  if (loadStatus !== 'loaded') {
    return (
      <ContentPanel>
        {loadStatus === 'loading' ? (
          <ProjectListSkeleton />
        ) : (
          <LoadFailure onRetry={() => projectListStore.loadIndex()} />
        )}
      </ContentPanel>
    );
  }
  if (projectCount === 0) return <EmptyProjectList actions={creationActions} />;
  return (
    <ProjectBrowser
      navigation={navigation}
      projectCount={projectCount}
      creationActions={creationActions}
    />
  );
});

interface ProjectBrowserProps extends NavigationProps {
  projectCount: number;
  creationActions: SheetAction[];
}

function ProjectBrowser({
  navigation,
  projectCount,
  creationActions,
}: ProjectBrowserProps): ReactElement {
  const projectActions = useProjectActions(navigation);
  const [searchText, setSearchText] = useState('');
  const [isCreationSheetOpen, setIsCreationSheetOpen] = useState(false);

  function handleNewPress(): void {
    // The search would hide the new project.
    setSearchText('');
    setIsCreationSheetOpen(true);
  }

  return (
    <>
      <ContentPanel>
        <ProjectList
          searchText={searchText}
          onClearSearch={() => setSearchText('')}
          onAction={projectActions.handleAction}
        />
      </ContentPanel>
      <ActionBar hasDivider alerts={<SaveFailureAlert />}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={`Search ${formatCount(projectCount, 'antenna')}`}
        />
        <Button title="New" icon={Plus} onPress={handleNewPress} />
      </ActionBar>
      {isCreationSheetOpen && (
        <ActionSheet actions={creationActions} onClose={() => setIsCreationSheetOpen(false)} />
      )}
      <ProjectSheet {...projectActions} />
    </>
  );
}

function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<Icon icon={CircleAlert} color="danger" size={40} />}
      title="Could not load your antennas"
      message="The device’s storage did not respond. Nothing has been changed or deleted."
    >
      <Button title="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
