import Activity from 'lucide-react-native/icons/activity';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { ActionSheet, type SheetAction } from '../../components/sheets/ActionSheet';
import { exportSweepCsv } from '../../services/formats/exportSweepCsv';
import { exportTouchstone } from '../../services/formats/touchstone/exportTouchstone';
import type { Project } from '../../services/model/types';
import type { SweepPoint } from '../../services/solver/resultTypes';
import { ExportSheet } from '../export/ExportSheet';
import { ShareFileSheet } from '../export/ShareFileSheet';

type Format = 'csv' | 'touchstone' | 'maa' | 'nec';

const FORMAT_ACTIONS: Record<Format, Omit<SheetAction, 'onPress'>> = {
  csv: { title: 'Share sweep as CSV', description: 'For a spreadsheet', icon: Table },
  touchstone: {
    title: 'Share sweep as .s1p',
    description: 'Touchstone, for RF software',
    icon: Activity,
  },
  maa: { title: 'Export .maa', description: 'The antenna, for MMANA-GAL', icon: FileText },
  nec: { title: 'Export .nec', description: 'The antenna, for NEC-2 programs', icon: FileCode },
};

interface ShareButtonProps {
  project: Project;
  /** Empty unless the project has a sweep that is not stale. */
  sweep: SweepPoint[];
}

/** The header's share action, with the sheets that it opens. */
export function ShareButton({ project, sweep }: ShareButtonProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<Format | 'menu' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const formats: Format[] = sweep.length > 0 ? ['csv', 'touchstone', 'maa', 'nec'] : ['maa', 'nec'];
  const actions = formats.map(format => ({
    ...FORMAT_ACTIONS[format],
    onPress: () => setOpenSheet(format),
  }));

  return (
    <>
      <IconButton icon={Share} label="Share results" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet actions={actions} onClose={closeSheet}>
          {sweep.length === 0 && (
            <InlineAlert message="Run a sweep to share it as CSV or Touchstone .s1p." />
          )}
        </ActionSheet>
      )}
      {(openSheet === 'csv' || openSheet === 'touchstone') && (
        <ShareFileSheet
          title={FORMAT_ACTIONS[openSheet].title}
          file={(openSheet === 'csv' ? exportSweepCsv : exportTouchstone)(project.name, sweep)}
          onClose={closeSheet}
        />
      )}
      {(openSheet === 'maa' || openSheet === 'nec') && (
        <ExportSheet project={project} format={openSheet} onClose={closeSheet} />
      )}
    </>
  );
}
