import { DEFAULT_MAA_SETTINGS } from '../../model/maaSettings';
import type { ProjectDraft } from '../../model/types';
import { createFileName, GENERIC_MIME_TYPE, type ModelExport } from '../outputFile';
import { encodeText } from '../textEncoding';
import { getExportNotes } from './exportNotes';
import { assignPulses } from './assignPulses';
import { writeMaa } from './writeMaa';

export function exportMaa(draft: ProjectDraft): ModelExport {
  const placement = assignPulses(draft);
  const text = writeMaa({ ...draft, geometry: placement.geometry });
  const { encoding } = draft.environment.maaSettings ?? DEFAULT_MAA_SETTINGS;
  const file = {
    fileName: createFileName(draft.name, 'maa'),
    mimeType: GENERIC_MIME_TYPE,
    bytes: encodeText(text, encoding),
  };
  return { file, notes: getExportNotes(draft, placement) };
}
