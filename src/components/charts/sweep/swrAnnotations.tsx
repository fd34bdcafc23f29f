import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ScreenPoint } from '../../../services/model/projection';
import type { SwrBandwidth } from '../../../services/rf/sweepAnalysis';
import { formatFrequencySpan } from '../../../services/units/quantities';
import { joinFormattedValue } from '../../../services/units/quantity';
import type { ColorName } from '../../theme/colors';
import { SvgLabel } from '../../theme/SvgLabel';
import { useColors } from '../../theme/theme';
import { STROKES } from '../chartStyle';
import { estimateTextWidth } from '../labelLayout';
import { getPlotRight, PLOT_LEFT, type LinearScale } from './sweepScales';

const FONT_SIZE = 12;
const LABEL_GAP = 5;
const MIN_ARROW_LENGTH = 6;

/** The distance from a label's centre to the mark beside it. */
function getLabelOffset(text: string): number {
  return estimateTextWidth(text) / 2 + LABEL_GAP;
}

function isWithinPlot(x: number, halfWidth: number, frequencyScale: LinearScale): boolean {
  return x - halfWidth > PLOT_LEFT - 1 && x + halfWidth < getPlotRight(frequencyScale) + 1;
}

function createEndBarPath(x: number, y: number): string {
  return `M${x},${y - 5}v10`;
}

/** `direction` is 1 for an arrowhead that points right, and −1 for left. */
function createArrowheadPath(x: number, y: number, direction: number): string {
  return `M${x - 5 * direction},${y - 4}L${x},${y}L${x - 5 * direction},${y + 4}`;
}

/** Outlined in the background colour, so that it stays legible where a line passes behind it. */
function AnnotationLabel({
  x,
  y,
  text,
  color,
}: ScreenPoint & { text: string; color: ColorName }): ReactElement {
  const colors = useColors();
  const labelProps = { x, y, fontSize: FONT_SIZE, weight: 'semiBold' } as const;
  return (
    <>
      <SvgLabel {...labelProps} stroke={colors.background} strokeWidth={4} strokeLinejoin="round">
        {text}
      </SvgLabel>
      <SvgLabel {...labelProps} color={color}>
        {text}
      </SvgLabel>
    </>
  );
}

/** Above the bracket between its ends, or below it outside them: the trace is on the other side. */
function listLabelPlacements(
  text: string,
  { left, right, y }: Record<'left' | 'right' | 'y', number>,
  frequencyScale: LinearScale,
): (ScreenPoint & { text: string })[] {
  const offset = getLabelOffset(text);
  const insideXs = right - left > 2 * offset ? [right - offset, left + offset] : [];
  return [
    ...insideXs.map(x => ({ x, y: y - 9, text })),
    ...[right + offset, left - offset].map(x => ({ x, y: y + 14, text })),
  ].filter(({ x }) => isWithinPlot(x, offset, frequencyScale));
}

interface AnnotationProps {
  frequencyScale: LinearScale;
  y: number;
}

interface BandwidthBracketProps extends AnnotationProps {
  bandwidth: SwrBandwidth;
  hasLabel: boolean;
  /** The label avoids this frequency, where the cursor starts. */
  designFrequencyMHz: number;
}

/** An end that lies beyond the sweep is an arrowhead. */
export function BandwidthBracket({
  bandwidth: { startMHz, stopMHz, isStartOpen, isStopOpen },
  hasLabel,
  designFrequencyMHz,
  frequencyScale,
  y,
}: BandwidthBracketProps): ReactElement {
  const colors = useColors();
  const [left, right] = [frequencyScale(startMHz), frequencyScale(stopMHz)];
  const path =
    `M${left},${y}H${right}` +
    (isStartOpen ? createArrowheadPath(left, y, -1) : createEndBarPath(left, y)) +
    (isStopOpen ? createArrowheadPath(right, y, 1) : createEndBarPath(right, y));
  const span = joinFormattedValue(formatFrequencySpan(stopMHz - startMHz));
  const spanText = `${isStartOpen || isStopOpen ? 'over ' : ''}${span}`;
  const placements = [`2:1 · ${spanText}`, spanText].flatMap(text =>
    listLabelPlacements(text, { left, right, y }, frequencyScale),
  );
  const designX = frequencyScale(designFrequencyMHz);
  const label =
    placements.find(({ x, text }) => Math.abs(x - designX) > getLabelOffset(text)) ?? placements[0];

  return (
    <>
      <Path d={path} {...STROKES.annotation} stroke={colors.text} />
      {hasLabel && label && <AnnotationLabel {...label} color="text" />}
    </>
  );
}

interface OffsetArrowProps extends AnnotationProps {
  measuredMHz: number;
  targetMHz: number;
}

/** Points from the measured SWR minimum to the design frequency. */
export function OffsetArrow({
  measuredMHz,
  targetMHz,
  frequencyScale,
  y,
}: OffsetArrowProps): ReactElement | null {
  const colors = useColors();
  const [tail, head] = [frequencyScale(measuredMHz), frequencyScale(targetMHz)];
  if (Math.abs(head - tail) < MIN_ARROW_LENGTH) return null;

  const path =
    createEndBarPath(tail, y) +
    `M${tail},${y}H${head}` +
    createArrowheadPath(head, y, Math.sign(head - tail));
  const span = joinFormattedValue(formatFrequencySpan(Math.abs(targetMHz - measuredMHz)));
  const text = `${span} ${measuredMHz < targetMHz ? 'low' : 'high'}`;
  const offset = getLabelOffset(text);
  const outwardOffset = offset * Math.sign(tail - head);
  const labelX = [tail + outwardOffset, head - outwardOffset].find(x =>
    isWithinPlot(x, offset, frequencyScale),
  );
  const labelPoint =
    labelX === undefined ? { x: (tail + head) / 2, y: y - 6 } : { x: labelX, y: y + 4 };

  return (
    <>
      <Path d={path} {...STROKES.annotation} stroke={colors.geometryAccent} />
      <AnnotationLabel {...labelPoint} text={text} color="geometryAccent" />
    </>
  );
}
