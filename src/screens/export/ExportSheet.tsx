import { useMemo, type ReactElement } from 'react';
import { exportMaa } from '../../services/formats/maa/exportMaa';
import { exportNec } from '../../services/formats/nec/exportNec';
import type { ProjectDraft } from '../../services/model/types';
import { ShareFileSheet } from './ShareFileSheet';

const EXPORTERS = { maa: exportMaa, nec: exportNec };

interface ExportSheetProps {
  project: ProjectDraft;
  format: keyof typeof EXPORTERS;
  onClose: () => void;
}

export function ExportSheet({ project, format, onClose }: ExportSheetProps): ReactElement {
  const { file, notes } = useMemo(() => EXPORTERS[format](project), [format, project]);
  return <ShareFileSheet title={`Export .${format}`} file={file} notes={notes} onClose={onClose} />;
}
