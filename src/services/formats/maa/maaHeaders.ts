import type { TextEncoding } from '../../model/maaSettings';

export const TAPER_PREFIX = '$$$';
export const COMMENT_PREFIX = '###';

const SECTION_NAMES = ['wires', 'sources', 'loads', 'segmentation', 'environment'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
export type MaaHeaders = Record<SectionName | 'tapers' | 'comment', string>;

const ENGLISH_HEADERS: MaaHeaders = {
  wires: '***Wires***',
  sources: '***Source***',
  loads: '***Load***',
  segmentation: '***Segmentation***',
  environment: '***G/H/M/R/AzEl/X***',
  tapers: '$$$Taper wire set$$$',
  comment: '###Comment###',
};

const RUSSIAN_HEADERS: MaaHeaders = {
  wires: '* Провода *',
  sources: '*** Источ. ***',
  loads: '*** Нагрузка ***',
  segmentation: '*** Автосегм ***',
  environment: '*G/H/M/R/AzEl/X*',
  tapers: '$$$ Установки комб. пров. $$$',
  comment: '### Коммент. ###',
};

const JAPANESE_HEADERS: MaaHeaders = {
  wires: '*** ﾜｲﾔ ***',
  sources: '*** 給電点 ***',
  loads: '*** 集中定数 ***',
  segmentation: '*** 自動分割 ***',
  environment: '*** 計算環境 ***',
  tapers: '$$$ ワイヤ組み合わせデータ $$$',
  comment: '### コメント ###',
};

/**
 * The headers of the MMANA edition that uses `encoding`. A file does not state its encoding, and a
 * short title alone is too little text to detect it from.
 */
export function getHeaders(encoding: TextEncoding): MaaHeaders {
  if (encoding === 'windows-1251') return RUSSIAN_HEADERS;
  return encoding === 'shift_jis' ? JAPANESE_HEADERS : ENGLISH_HEADERS;
}

function normalizeHeader(header: string): string {
  return header.replace(/[*\s]/g, '').toLowerCase();
}

const SECTIONS_BY_HEADER = new Map(
  [ENGLISH_HEADERS, RUSSIAN_HEADERS, JAPANESE_HEADERS].flatMap(headers =>
    SECTION_NAMES.map(section => [normalizeHeader(headers[section]), section] as const),
  ),
);

/**
 * Returns undefined for any line but a familiar header. Sections are identified by position, so
 * this serves only to recognise an unknown section between two known ones.
 */
export function findHeaderSection(line: string): SectionName | undefined {
  return line.startsWith('*') ? SECTIONS_BY_HEADER.get(normalizeHeader(line)) : undefined;
}
