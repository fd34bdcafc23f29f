import escapeHtml from 'escape-html';
import { LABEL_FONT_SIZE, LABEL_WORD_SPACING, type Label } from '../drawing/boxes';
import { formatDimension } from '../drawing/dimensionText';
import type { Drawing, DrawingPoint } from '../drawing/drawing';
import { layoutDrawing } from '../drawing/layoutDrawing';
import type { Units } from '../units/quantities';
import { joinFormattedValue } from '../units/quantity';

const SIZE = { width: 620, height: 260 };

function renderLabel({ text, center: [x, y] }: Label): string {
  return `<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" dy="0.35em">${escapeHtml(text)}</text>`;
}

function renderSource([x, y]: DrawingPoint): string {
  const center = `cx="${x.toFixed(1)}" cy="${y.toFixed(1)}"`;
  return `<circle class="marker" ${center} r="6.7"/><circle ${center} r="2.4"/>`;
}

function renderLoad([x, y]: DrawingPoint): string {
  return `<rect class="marker" x="${(x - 6).toFixed(1)}" y="${(y - 6).toFixed(1)}" width="12" height="12"/>`;
}

/** An SVG element whose classes the page's style sheet defines. */
export function renderDrawing(drawing: Drawing, units: Units, frequencyMHz: number): string {
  const labelTexts = drawing.dimensions.map(dimension =>
    joinFormattedValue(formatDimension(dimension, units, frequencyMHz)),
  );
  const layout = layoutDrawing(drawing, labelTexts, SIZE);
  return `<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="${LABEL_FONT_SIZE}" role="img" aria-label="Dimension drawing">
<path class="guide" d="${layout.extensionPath}${layout.supportPath}"/>
<path class="dimension" d="${layout.dimensionPath}"/>
<path class="wire" stroke-width="${layout.isDense ? 1.5 : 3}" d="${layout.wirePath}"/>
${layout.loads.map(renderLoad).join('')}${layout.sources.map(renderSource).join('')}
<g>${layout.captions.map(renderLabel).join('')}</g>
<g font-weight="600" word-spacing="${LABEL_WORD_SPACING}">${layout.labels.map(renderLabel).join('')}</g>
</svg>`;
}
