import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GeometryThumbnail } from '../../components/geometry/GeometryThumbnail';
import { describeSwr, SwrBadge } from '../../components/projects/SwrBadge';
import { AppText } from '../../components/theme/AppText';
import { useIsNarrow } from '../../components/theme/fontScale';
import { Icon } from '../../components/theme/Icon';
import { HEIGHTS, RADII } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';
import {
  isReadable,
  isSummaryStale,
  type IndexEntry,
  type ProjectSummary,
} from '../../services/storage/projectIndex';
import { getTemplateName } from '../../services/storage/projectQuery';
import type { ReadFailure } from '../../services/storage/records';
import { QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import { formatModifiedTime } from './formatModifiedTime';

const NO_RESULT_TEXT = 'Not calculated';

const FAILURE_TEXTS: Record<ReadFailure, string> = {
  corrupt: 'Its saved data is damaged',
  missing: 'Its saved data is missing',
  newerVersion: 'Update Wirelobe to open it',
  readFailed: 'The device’s storage did not respond',
};

export function getEntryName(entry: IndexEntry): string {
  return entry.name ?? 'Unreadable antenna';
}

function getDetailLines(entry: IndexEntry): [string, string] {
  if (!isReadable(entry)) return ['Could not be read', FAILURE_TEXTS[entry.failure]];
  return [
    formatQuantity(QUANTITIES.frequency, entry.frequencyMHz),
    `${getTemplateName(entry)} · ${formatModifiedTime(entry.updatedAt)}`,
  ];
}

/** Everything on the card, for screen readers. */
export function describeEntry(entry: IndexEntry): string {
  const parts = [getEntryName(entry), ...getDetailLines(entry)];
  if (isReadable(entry)) {
    const { lastResult } = entry;
    parts.push(lastResult ? describeSwr(lastResult.swr, isSummaryStale(entry)) : NO_RESULT_TEXT);
  }
  return parts.join(', ');
}

/** A project's thumbnail, name, details and SWR, in its list row and above its actions. */
export function ProjectCard({ entry }: { entry: IndexEntry }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsNarrow();
  const [firstLine, secondLine] = getDetailLines(entry);
  const swrStatus = isReadable(entry) && <SwrStatus summary={entry} />;
  return (
    <View style={styles.card}>
      <View style={[styles.thumbnail, isCompact && styles.smallThumbnail]}>
        {isReadable(entry) ? (
          <GeometryThumbnail sketch={entry.sketch} />
        ) : (
          <Icon icon={FileX} color="danger" size={26} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {getEntryName(entry)}
        </AppText>
        <View style={styles.firstLine}>
          <AppText variant="label" color={isReadable(entry) ? 'text' : 'danger'}>
            {firstLine}
          </AppText>
          {isCompact && swrStatus}
        </View>
        <AppText variant="caption" color="textSecondary">
          {secondLine}
        </AppText>
      </View>
      {!isCompact && swrStatus}
    </View>
  );
}

function SwrStatus({ summary }: { summary: ProjectSummary }): ReactElement {
  if (summary.lastResult) {
    return <SwrBadge swr={summary.lastResult.swr} isStale={isSummaryStale(summary)} />;
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {NO_RESULT_TEXT}
    </AppText>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    minHeight: HEIGHTS.projectRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  thumbnail: {
    width: 72,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.background,
  },
  smallThumbnail: { width: 56 },
  text: { flex: 1, marginLeft: 8 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
}));
