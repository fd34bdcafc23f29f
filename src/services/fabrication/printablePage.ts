import escapeHtml from 'escape-html';
import type { OutputFile } from '../appServices';
import { createTextFile } from '../formats/outputFile';
import { GROUND_NAMES } from '../model/groundNames';
import type { Project } from '../model/types';
import { QUANTITIES, type Units } from '../units/quantities';
import { formatQuantity, joinFormattedValue } from '../units/quantity';
import type { BuildSheet } from './buildSheet';
import { describeBuildSheet, type TableRow } from './buildSheetText';
import type { CutItemText } from './cutItemText';
import { renderDrawing } from './printableDrawing';
import { PRINT_STYLES } from './printStyles';

type ProjectDetails = Pick<Project, 'name' | 'completedCutIds'>;

function renderCutItem(
  { name, note, count, length, spans }: CutItemText,
  isCompleted: boolean,
): string {
  const spanElements = spans.map(
    ({ fraction, label }) =>
      `<small style="flex: ${(100 * fraction).toFixed(1)} 1 0">${escapeHtml(label)}</small>`,
  );
  const diagram = spans.length === 0 ? '' : `<div class="spans">${spanElements.join('')}</div>`;
  return `<tr>
<td class="tick"><input type="checkbox" aria-label="${escapeHtml(name)}"${isCompleted ? ' checked' : ''}></td>
<td><b>${escapeHtml(name)}</b><small>${escapeHtml(note)}</small>${diagram}</td>
<td class="value">${count} × <b>${escapeHtml(joinFormattedValue(length))}</b></td>
</tr>`;
}

function renderTable(rows: TableRow[]): string {
  const rowElements = rows.map(
    ({ label, value }) =>
      `<tr><td>${escapeHtml(label)}</td><td class="value">${escapeHtml(joinFormattedValue(value))}</td></tr>`,
  );
  return `<table>${rowElements.join('\n')}</table>`;
}

function renderPage(
  { name, completedCutIds }: ProjectDetails,
  sheet: BuildSheet,
  units: Units,
): string {
  const { frequencyMHz, groundType } = sheet.environment;
  const { cutItems, totals, tables, cuttingNote } = describeBuildSheet(sheet, units);
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(name)}: build sheet</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
<h1>${escapeHtml(name)}</h1>
<p class="secondary">Wirelobe build sheet · ${formatQuantity(QUANTITIES.frequency, frequencyMHz)} · ${GROUND_NAMES[groundType]}</p>
${renderDrawing(sheet.drawing, units, frequencyMHz)}
<h2>Cut list</h2>
<table>${cutItems.map(item => renderCutItem(item, completedCutIds.includes(item.id))).join('\n')}</table>
${renderTable(totals)}
<p class="secondary">${escapeHtml(cuttingNote)}</p>
${tables.map(({ title, rows }) => `<h2>${escapeHtml(title)}</h2>\n${renderTable(rows)}`).join('\n')}
${sheet.feedAdvice === null ? '' : `<h2>Feeding</h2>\n<p>${escapeHtml(sheet.feedAdvice)}</p>`}
</body>
</html>
`;
}

/** One HTML file that refers to nothing outside itself. */
export function exportBuildSheet(
  project: ProjectDetails,
  sheet: BuildSheet,
  units: Units,
): OutputFile {
  return createTextFile(
    `${project.name} build sheet`,
    'html',
    renderPage(project, sheet, units),
    'text/html',
  );
}
