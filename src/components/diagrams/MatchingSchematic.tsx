import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImpedancePoint } from '../../services/model/types';
import type { LNetwork, QuarterWaveLine, ReactiveComponent } from '../../services/rf/matching';
import { formatSignificant, MINUS_SIGN } from '../../services/units/decimal';
import { formatQuantity } from '../../services/units/quantity';
import { SectionHeader } from '../layout/SectionHeader';
import { AppText } from '../theme/AppText';
import { useUnits } from '../theme/units';
import { Schematic, type SchematicPart } from './Schematic';
import { createCoaxialLineSymbol, getComponentSymbol } from './schematicSymbols';

/** Real components have a tolerance of 1% at best. */
const COMPONENT_DIGIT_COUNT = 3;

export interface Terminations {
  load: ImpedancePoint;
  sourceOhm: number;
}

function formatOhms(valueOhm: number): string {
  return `${formatSignificant(valueOhm, COMPONENT_DIGIT_COUNT)} Ω`;
}

function formatComponent(component: ReactiveComponent): string {
  return component.type === 'inductor'
    ? `${formatSignificant(component.inductanceUh, COMPONENT_DIGIT_COUNT)} µH`
    : `${formatSignificant(component.capacitancePf, COMPONENT_DIGIT_COUNT)} pF`;
}

function createParts(
  component: ReactiveComponent | null,
  connection: SchematicPart['connection'],
  positionFraction: number,
): SchematicPart[] {
  if (component === null) return [];
  return [
    {
      symbol: getComponentSymbol(component),
      label: formatComponent(component),
      connection,
      positionFraction,
    },
  ];
}

function getNetworkTitle({ series, shunt }: LNetwork): string {
  if (shunt === null) return `Series ${series?.type}`;
  if (series === null) return `Parallel ${shunt.type}`;
  if (series.type === shunt.type) return `Two-${series.type} L-network`;
  return series.type === 'inductor' ? 'Low-pass L-network' : 'High-pass L-network';
}

interface MatchingSchematicProps extends Terminations {
  title: string;
  detail?: string;
  note?: string;
  parts: SchematicPart[];
}

export function MatchingSchematic({
  title,
  detail,
  note,
  parts,
  load,
  sourceOhm,
}: MatchingSchematicProps): ReactElement {
  const reactanceLines =
    load.zX === 0 ? [] : [`${load.zX < 0 ? MINUS_SIGN : '+'}j${formatOhms(Math.abs(load.zX))}`];
  const partDescriptions = parts.map(
    ({ label, connection }) => `${label} in ${connection === 'series' ? 'series' : 'parallel'}`,
  );
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      <Schematic
        parts={parts}
        sourceLines={[formatOhms(sourceOhm)]}
        loadLines={[formatOhms(load.zR), ...reactanceLines]}
        summary={['The source', ...partDescriptions, 'the load'].join(', then ')}
      />
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

export function LNetworkSchematic({
  network,
  ...terminations
}: Terminations & { network: LNetwork }): ReactElement {
  const { series, shunt, shuntSide, qualityFactor } = network;
  const parts =
    shuntSide === 'source'
      ? [...createParts(shunt, 'shunt', 0.22), ...createParts(series, 'series', 0.68)]
      : [...createParts(series, 'series', 0.32), ...createParts(shunt, 'shunt', 0.78)];
  return (
    <MatchingSchematic
      {...terminations}
      title={getNetworkTitle(network)}
      detail={`Q ${formatSignificant(qualityFactor, 2)}`}
      parts={parts}
    />
  );
}

export function QuarterWaveSchematic({
  line,
  ...terminations
}: Terminations & { line: QuarterWaveLine }): ReactElement {
  const lengthQuantity = useUnits().getLengthQuantity(terminations.load.frequencyMHz);
  const { series } = line;
  const linePart: SchematicPart = {
    symbol: createCoaxialLineSymbol(series ? 40 : 64),
    label: formatOhms(line.impedanceOhm),
    connection: 'series',
    positionFraction: series ? 0.32 : 0.5,
  };
  return (
    <MatchingSchematic
      {...terminations}
      title="Quarter-wave line"
      detail={`${formatQuantity(lengthQuantity, line.lengthM)} × velocity factor`}
      parts={[linePart, ...createParts(series, 'series', 0.8)]}
      note={
        series
          ? `First cancel the reactance with a ${formatComponent(series)} ${series.type} in series with the load. The line alone matches only a resistance.`
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ section: { gap: 4 } });
