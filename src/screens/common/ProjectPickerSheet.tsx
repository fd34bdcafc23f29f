import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { SearchField } from '../../components/fields/SearchField';
import { GeometryThumbnail } from '../../components/geometry/GeometryThumbnail';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { useRowStyles } from '../../components/layout/rowStyles';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SheetRowLabel } from '../../components/sheets/SheetRowLabel';
import { AppText } from '../../components/theme/AppText';
import { RADII } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';
import {
  isReadable,
  isSummaryStale,
  type ProjectSummary,
} from '../../services/storage/projectIndex';
import { queryProjects } from '../../services/storage/projectQuery';
import { useStores } from '../../services/stores/storesContext';
import { QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';

/** A sheet's content is not virtualized, so a longer list is reached through the search field. */
const MAX_ROW_COUNT = 20;

interface ProjectPickerSheetProps {
  title: string;
  /** Lists only the projects whose result is not stale. */
  requiresResult?: boolean;
  excludedProjectId?: string;
  /** The sheet closes when this resolves, and shows a read failure when it rejects. */
  onPick: (summary: ProjectSummary) => Promise<void>;
  onClose: () => void;
}

export const ProjectPickerSheet = observer(function ProjectPickerSheet({
  title,
  requiresResult = false,
  excludedProjectId,
  onPick,
  onClose,
}: ProjectPickerSheetProps): ReactElement {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const [searchText, setSearchText] = useState('');
  const [failedName, setFailedName] = useState<string | null>(null);
  const { projectListStore, settingsStore } = useStores();
  const summaries = projectListStore.summaries
    .filter(summary => summary.id !== excludedProjectId)
    .filter(
      summary => !requiresResult || (summary.lastResult !== null && !isSummaryStale(summary)),
    );
  const { iaruRegion } = settingsStore.settings;
  const matches = queryProjects(summaries, searchText, {
    sortOrder: 'updatedAt',
    iaruRegion,
  }).filter(isReadable);

  return (
    <BottomSheet title={title} onClose={onClose}>
      {failedName !== null && (
        <InlineAlert tone="danger" title={`“${failedName}” could not be read`} />
      )}
      {summaries.length === 0 && (
        <InlineAlert
          message={
            requiresResult
              ? 'An antenna appears here once it is calculated and its results are up to date.'
              : 'Create or import an antenna first.'
          }
        />
      )}
      {summaries.length > MAX_ROW_COUNT && (
        <>
          <View style={styles.searchRow}>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder="Search antennas"
            />
          </View>
          <AppText variant="caption" color="textSecondary">
            Showing {Math.min(matches.length, MAX_ROW_COUNT)} of {summaries.length}
          </AppText>
        </>
      )}
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map(summary => (
          <Touchable
            key={summary.id}
            aria-label={summary.name}
            style={rowStyles.row}
            onPress={() => onPick(summary).then(onClose, () => setFailedName(summary.name))}
          >
            <View style={styles.thumbnail}>
              <GeometryThumbnail sketch={summary.sketch} />
            </View>
            <SheetRowLabel
              label={summary.name}
              description={formatQuantity(QUANTITIES.frequency, summary.frequencyMHz)}
            />
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
});

const useStyles = createStylesHook(colors => ({
  searchRow: { flexDirection: 'row' },
  thumbnail: {
    width: 52,
    height: 52,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.background,
  },
}));
