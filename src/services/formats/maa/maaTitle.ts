import { MAX_NAME_LENGTH } from '../../model/limits';
import type { ProjectDraft } from '../../model/types';
import { removeControlCharacters } from '../textLines';

const DEFAULT_NAME = 'Imported antenna';

/** Never ends in half of a surrogate pair. */
function shortenName(text: string): string {
  return text
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function createProjectName(title: string, fileName: string): string {
  return (
    shortenName(title) || shortenName(fileName.replace(/(\.maa|\.txt)+$/i, '')) || DEFAULT_NAME
  );
}

/** One line that MMANA cannot take for a header or a section marker. */
export function formatTitleLine(text: string): string {
  return removeControlCharacters(text)
    .replace(/^(\s|,|\*|\${3}|#{3})+/, '')
    .trim();
}

/** A title that was shortened on import is written in full, unless the project was renamed. */
export function getFullTitle({ name, environment }: ProjectDraft): string {
  const importedTitle = environment.maaSettings?.title ?? '';
  return shortenName(importedTitle) === name ? importedTitle : name;
}
