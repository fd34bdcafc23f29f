import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import type { IndexEntry } from '../../services/storage/projectIndex';
import { getProjectActions, type ProjectActionHandler } from './projectActions';
import { describeEntry, ProjectCard } from './ProjectCard';

interface ProjectRowProps {
  entry: IndexEntry;
  onAction: ProjectActionHandler;
}

export const ProjectRow = memo(function ProjectRow({
  entry,
  onAction,
}: ProjectRowProps): ReactElement {
  const actions = getProjectActions(entry);
  return (
    <Touchable
      aria-label={describeEntry(entry)}
      accessibilityActions={actions.map(({ name, title }) => ({ name, label: title }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (action) onAction(action.name, entry);
      }}
      onPress={() => onAction('open', entry)}
      onLongPress={() => onAction('showActions', entry)}
      style={styles.row}
    >
      <ProjectCard entry={entry} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: SCREEN_GUTTER } });
