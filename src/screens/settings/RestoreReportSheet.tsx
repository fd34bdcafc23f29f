import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { ValueRow } from '../../components/layout/ValueRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { AppText } from '../../components/theme/AppText';
import type { RestoreReport } from '../../services/storage/restoreProjects';
import { formatCount } from '../../services/units/formatCount';

const OUTCOME_LABELS: [keyof RestoreReport, string][] = [
  ['added', 'Added'],
  ['updated', 'Updated, as the backup was newer'],
  ['newerKept', 'Kept, as yours was newer'],
  ['unchanged', 'Already up to date'],
];

interface RestoreReportSheetProps {
  report: RestoreReport;
  onClose: () => void;
}

export function RestoreReportSheet({ report, onClose }: RestoreReportSheetProps): ReactElement {
  const restoredCount = report.added + report.updated;
  const rows = OUTCOME_LABELS.filter(([outcome]) => report[outcome] > 0);
  return (
    <BottomSheet onClose={onClose} footer={<Button title="Done" flexGrow={1} onPress={onClose} />}>
      <AppText role="heading" variant="title">
        {restoredCount > 0
          ? `${formatCount(restoredCount, 'antenna')} restored`
          : 'Nothing was changed'}
      </AppText>
      <View>
        {rows.map(([outcome, label], index) => (
          <ValueRow
            key={outcome}
            label={label}
            value={String(report[outcome])}
            isLast={index === rows.length - 1}
          />
        ))}
      </View>
      {report.corrupt > 0 && (
        <InlineAlert
          tone="warning"
          title={`${formatCount(report.corrupt, 'antenna')} could not be read`}
          message="That part of the backup file is damaged."
        />
      )}
      {report.failed > 0 && (
        <InlineAlert
          tone="danger"
          title={`Could not restore ${formatCount(report.failed, 'antenna')}`}
          message="The device’s storage is full or did not respond. Free some space, then restore the same file again."
        />
      )}
    </BottomSheet>
  );
}
