import { ascending, descending } from 'd3-array';
import { findBand, type IaruRegion } from '../rf/bands';
import { findTemplate } from '../templates/templateRegistry';
import { QUANTITIES } from '../units/quantities';
import { formatQuantity } from '../units/quantity';
import { isReadable, type IndexEntry, type ProjectSummary } from './projectIndex';
import type { Settings } from './settingsRecord';

type Comparator = (first: ProjectSummary, second: ProjectSummary) => number;

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARATORS: Record<Settings['sortOrder'], Comparator> = {
  updatedAt: (first, second) => descending(first.updatedAt, second.updatedAt),
  name: (first, second) => NAME_COLLATOR.compare(first.name, second.name),
  frequency: (first, second) => ascending(first.frequencyMHz, second.frequencyMHz),
  swr: (first, second) =>
    ascending(first.lastResult?.swr ?? Infinity, second.lastResult?.swr ?? Infinity),
};

export function getTemplateName({ templateId }: ProjectSummary): string {
  return findTemplate(templateId)?.name ?? 'Custom';
}

/** Ignores case, accents, the decimal separator, and the space between a number and its unit. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll(',', '.')
    .replace(/(\d)\s+(c?m|c|mhz?)\b/g, '$1$2');
}

function compactText(text: string): string {
  return normalizeText(text).replace(/\s/g, '');
}

/** A term matches anywhere in the name or template, and at the start of the frequency or band. */
function matchesTerms(entry: IndexEntry, terms: string[], region: IaruRegion): boolean {
  const names = [entry.name ?? '', isReadable(entry) ? getTemplateName(entry) : ''].map(
    compactText,
  );
  const figures = isReadable(entry)
    ? [
        formatQuantity(QUANTITIES.frequency, entry.frequencyMHz),
        `${entry.frequencyMHz} MHz`,
        findBand(entry.frequencyMHz, region)?.name ?? '',
      ].map(compactText)
    : [];
  return terms.every(
    term =>
      names.some(name => name.includes(term)) || figures.some(figure => figure.startsWith(term)),
  );
}

/** The entries that match searchText, in sortOrder. Unreadable ones come first, to be noticed. */
export function queryProjects(
  entries: IndexEntry[],
  searchText: string,
  { sortOrder, iaruRegion }: Pick<Settings, 'sortOrder' | 'iaruRegion'>,
): IndexEntry[] {
  const terms = normalizeText(searchText).match(/\S+/g);
  const matches = terms ? entries.filter(entry => matchesTerms(entry, terms, iaruRegion)) : entries;
  const summaries = matches
    .filter(isReadable)
    .sort(
      (first, second) =>
        COMPARATORS[sortOrder](first, second) || COMPARATORS.updatedAt(first, second),
    );
  return [...matches.filter(entry => !isReadable(entry)), ...summaries];
}
