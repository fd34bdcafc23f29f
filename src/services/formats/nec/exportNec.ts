import type { ProjectDraft } from '../../model/types';
import { createTextFile, type ModelExport } from '../outputFile';
import { writeNec } from './writeNec';

export function exportNec(draft: ProjectDraft): ModelExport {
  const { text, notes } = writeNec(draft);
  return { file: createTextFile(draft.name, 'nec', text), notes };
}
