import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SizedView } from '../layout/SizedView';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { SvgLabel } from '../theme/SvgLabel';
import { useColors } from '../theme/theme';
import { COAXIAL_LINE_RADIUS, type SchematicSymbol } from './schematicSymbols';

/** In a wider window the whole drawing is enlarged. */
const MAX_UNSCALED_WINDOW_WIDTH = 480;
const HEIGHT = 88;
const TOP_RAIL_Y = 31;
const BOTTOM_RAIL_Y = 83;
const CENTER_Y = (TOP_RAIL_Y + BOTTOM_RAIL_Y) / 2;
const TERMINAL_MARGIN = 63;
const SOURCE_RADIUS = 11;
const LOAD_HALF_HEIGHT = 14;
const JUNCTION_RADIUS = 2.8;
const RAIL_WIDTH = 1.4;

export interface SchematicPart {
  symbol: SchematicSymbol;
  label: string;
  /** A `line` is in series, with its shield on the bottom rail. */
  connection: 'series' | 'shunt' | 'line';
  /** 0 at the source and 1 at the load. */
  positionFraction: number;
}

interface SchematicProps {
  /** In order from the source to the load. */
  parts: SchematicPart[];
  sourceLines: string[];
  loadLines: string[];
  /** Read by screen readers. */
  summary: string;
}

/** A source and a load on two rails, with series and shunt parts between them. */
export function Schematic({ summary, ...circuitProps }: SchematicProps): ReactElement {
  const windowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const scale = Math.max(windowWidth / MAX_UNSCALED_WINDOW_WIDTH, 1);
  return (
    <SizedView role="img" accessible aria-label={summary} style={{ height: HEIGHT * scale }}>
      {size => (
        <Svg {...size} viewBox={`0 0 ${size.width / scale} ${HEIGHT}`}>
          <Circuit width={size.width / scale} {...circuitProps} />
        </Svg>
      )}
    </SizedView>
  );
}

function Circuit({
  width,
  parts,
  sourceLines,
  loadLines,
}: Omit<SchematicProps, 'summary'> & { width: number }): ReactElement {
  const colors = useColors();
  const sourceX = TERMINAL_MARGIN;
  const loadX = width - TERMINAL_MARGIN;
  const getPartX = (part: SchematicPart): number =>
    sourceX + (loadX - sourceX) * part.positionFraction;

  const seriesGaps = parts
    .filter(part => part.connection !== 'shunt')
    .map(part => `H${getPartX(part) - part.symbol.halfLength}m${2 * part.symbol.halfLength} 0`);
  const topRail = `M${sourceX} ${CENTER_Y - SOURCE_RADIUS}V${TOP_RAIL_Y}${seriesGaps.join('')}H${loadX}V${CENTER_Y - LOAD_HALF_HEIGHT}`;
  const bottomRail = `M${sourceX} ${CENTER_Y + SOURCE_RADIUS}V${BOTTOM_RAIL_Y}H${loadX}V${CENTER_Y + LOAD_HALF_HEIGHT}`;
  const sineWave = `M${sourceX - 6} ${CENTER_Y}q3-7 6 0t6 0`;
  const loadBox = `M${loadX - 6} ${CENTER_Y - LOAD_HALF_HEIGHT}h12v${2 * LOAD_HALF_HEIGHT}h-12z`;

  return (
    <>
      <G fill="none" stroke={colors.text} strokeWidth={RAIL_WIDTH} strokeLinejoin="round">
        <Path d={topRail + bottomRail + sineWave + loadBox} />
        <Circle cx={sourceX} cy={CENTER_Y} r={SOURCE_RADIUS} />
      </G>
      {parts.map(part => {
        const Part = PART_COMPONENTS[part.connection];
        return <Part key={part.positionFraction} part={part} x={getPartX(part)} />;
      })}
      <TerminalLabel x={0} textAnchor="start" lines={['Source', ...sourceLines]} />
      <TerminalLabel x={width} textAnchor="end" lines={['Load', ...loadLines]} />
    </>
  );
}

interface PartProps {
  part: SchematicPart;
  x: number;
}

const SYMBOL_STYLE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const PART_LABEL_STYLE = { color: 'text', weight: 'semiBold', fontSize: 16 } as const;

function SeriesPart({ part, x }: PartProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path
        {...SYMBOL_STYLE}
        d={part.symbol.path}
        stroke={colors.geometryAccent}
        transform={`translate(${x} ${TOP_RAIL_Y})`}
      />
      <SvgLabel {...PART_LABEL_STYLE} x={x} y={TOP_RAIL_Y - 17}>
        {part.label}
      </SvgLabel>
    </>
  );
}

function ShuntPart({ part, x }: PartProps): ReactElement {
  const colors = useColors();
  const isNearSource = part.positionFraction < 0.5;
  const leadLength = CENTER_Y - TOP_RAIL_Y - part.symbol.halfLength;
  return (
    <>
      <Path
        d={`M${x} ${TOP_RAIL_Y}v${leadLength}M${x} ${BOTTOM_RAIL_Y}v${-leadLength}`}
        stroke={colors.text}
        strokeWidth={RAIL_WIDTH}
      />
      <Path
        {...SYMBOL_STYLE}
        d={part.symbol.path}
        stroke={colors.geometryAccent}
        transform={`translate(${x} ${CENTER_Y}) rotate(90)`}
      />
      <Circle cx={x} cy={TOP_RAIL_Y} r={JUNCTION_RADIUS} fill={colors.text} />
      <Circle cx={x} cy={BOTTOM_RAIL_Y} r={JUNCTION_RADIUS} fill={colors.text} />
      <SvgLabel
        {...PART_LABEL_STYLE}
        x={x + (isNearSource ? 18 : -18)}
        y={CENTER_Y + 8}
        textAnchor={isNearSource ? 'start' : 'end'}
      >
        {part.label}
      </SvgLabel>
    </>
  );
}

function LinePart({ part, x }: PartProps): ReactElement {
  const colors = useColors();
  const shieldOffset = part.symbol.halfLength - 10;
  const shieldPath = [x - shieldOffset, x + shieldOffset]
    .map(shieldX => `M${shieldX} ${TOP_RAIL_Y + COAXIAL_LINE_RADIUS}V${BOTTOM_RAIL_Y}`)
    .join('');
  return (
    <>
      <Path d={shieldPath} stroke={colors.text} strokeWidth={RAIL_WIDTH} />
      <Path
        {...SYMBOL_STYLE}
        d={part.symbol.path}
        stroke={colors.geometryAccent}
        transform={`translate(${x} ${TOP_RAIL_Y})`}
      />
      <Circle cx={x - shieldOffset} cy={BOTTOM_RAIL_Y} r={JUNCTION_RADIUS} fill={colors.text} />
      <Circle cx={x + shieldOffset} cy={BOTTOM_RAIL_Y} r={JUNCTION_RADIUS} fill={colors.text} />
      <SvgLabel {...PART_LABEL_STYLE} x={x} y={CENTER_Y + 10}>
        {part.label}
      </SvgLabel>
    </>
  );
}

const PART_COMPONENTS = { series: SeriesPart, shunt: ShuntPart, line: LinePart };

interface TerminalLabelProps {
  x: number;
  textAnchor: 'start' | 'end';
  /** The name, then the value. */
  lines: string[];
}

function TerminalLabel({ x, textAnchor, lines }: TerminalLabelProps): ReactElement[] {
  return lines.map((line, index) => (
    <SvgLabel
      key={index}
      x={x}
      y={CENTER_Y + 4 + 14 * (index - (lines.length - 1) / 2)}
      textAnchor={textAnchor}
      color={index === 0 ? 'textSecondary' : 'text'}
    >
      {line}
    </SvgLabel>
  ));
}
