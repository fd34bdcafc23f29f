import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';
import type { IndexEntry } from '../../services/storage/projectIndex';
import { queryProjects } from '../../services/storage/projectQuery';
import { useStores } from '../../services/stores/storesContext';
import type { ProjectActionHandler } from './projectActions';
import { ProjectRow } from './ProjectRow';
import { SortControl } from './SortControl';

/** FlashList's default would hold the scroll position and hide a row that is added at the top. */
const SCROLL_ANCHORING = { disabled: true };

/** Holds its value while another screen is on top, so that an autosave sorts and draws nothing. */
function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return heldValue;
}

interface ProjectListProps {
  searchText: string;
  onClearSearch: () => void;
  onAction: ProjectActionHandler;
}

export const ProjectList = observer(function ProjectList({
  searchText,
  onClearSearch,
  onAction,
}: ProjectListProps): ReactElement {
  const styles = useStyles();
  const { projectListStore, settingsStore } = useStores();
  const { sortOrder, iaruRegion } = settingsStore.settings;
  const entries = useValueWhileFocused(projectListStore.entries);
  const matches = useMemo(
    () => queryProjects(entries, searchText, { sortOrder, iaruRegion }),
    [entries, searchText, sortOrder, iaruRegion],
  );

  const listRef = useRef<FlashListRef<IndexEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, sortOrder]);

  // A new or duplicated project can sort outside the visible rows.
  const previousEntryCount = useRef(entries.length);
  useEffect(() => {
    if (entries.length > previousEntryCount.current) {
      const index = matches.indexOf(entries[entries.length - 1]);
      if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
    previousEntryCount.current = entries.length;
  }, [entries, matches]);

  if (matches.length === 0 && searchText !== '') {
    return (
      <EmptyState
        illustration={<Icon icon={SearchX} color="textSecondary" size={40} />}
        title="No antennas match"
        message="Search by name, design, frequency or band, such as Yagi, 14.2 or 20 m."
      >
        <Button title="Clear search" variant="secondary" onPress={onClearSearch} />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.columnHeader}>
        <SortControl
          value={sortOrder}
          onChange={sortOrder => settingsStore.updateSettings({ sortOrder })}
        />
        <AppText variant="label" color="textSecondary" aria-hidden>
          SWR
        </AppText>
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <ProjectRow entry={item} onAction={onAction} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
});

const useStyles = createStylesHook(colors => ({
  columnHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
