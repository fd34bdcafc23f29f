import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImpedancePoint } from '../../services/model/types';
import type { LNetwork, QuarterWaveLine, ReactiveComponent } from '../../services/rf/matching';
import { formatComponent, formatOhms } from '../../services/units/componentValues';
import { formatDecimal, getDecimalCount, MINUS_SIGN } from '../../services/units/decimal';
import { formatQuantity } from '../../services/units/quantity';
import { SectionHeader } from '../layout/SectionHeader';
import { AppText } from '../theme/AppText';
import { useUnits } from '../theme/units';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Schematic, type SchematicPart } from './Schematic';
import { createCoaxialLineSymbol, getComponentSymbol } from './schematicSymbols';

const CONNECTION_TEXTS = { series: 'in series', shunt: 'in parallel', line: 'line' };

export interface Terminations {
  load: ImpedancePoint;
  sourceOhm: number;
}

function createParts(
  component: ReactiveComponent | null,
  qualityFactor: number,
  connection: SchematicPart['connection'],
  positionFraction: number,
): SchematicPart[] {
  if (component === null) return [];
  return [
    {
      symbol: getComponentSymbol(component),
      label: formatComponent(component, qualityFactor),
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
  // The labels of a drawing do not follow the font scale, so large text repeats them below it.
  const isLargeText = useIsLargeText();
  const reactanceLines =
    load.zX === 0 ? [] : [`${load.zX < 0 ? MINUS_SIGN : '+'}j${formatOhms(Math.abs(load.zX))}`];
  const partDescriptions = parts.map(part => `${part.label} ${CONNECTION_TEXTS[part.connection]}`);
  return (
    <View>
      <SectionHeader title={title} detail={detail} />
      <Schematic
        parts={parts}
        sourceLines={[formatOhms(sourceOhm)]}
        loadLines={[formatOhms(load.zR), ...reactanceLines]}
        summary={['The source', ...partDescriptions, 'the load'].join(', then ')}
      />
      {isLargeText &&
        partDescriptions.map(text => (
          <AppText key={text} weight="medium">
            {text}
          </AppText>
        ))}
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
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
      ? [
          ...createParts(shunt, qualityFactor, 'shunt', 0.22),
          ...createParts(series, qualityFactor, 'series', 0.68),
        ]
      : [
          ...createParts(series, qualityFactor, 'series', 0.32),
          ...createParts(shunt, qualityFactor, 'shunt', 0.78),
        ];
  return (
    <MatchingSchematic
      {...terminations}
      title={getNetworkTitle(network)}
      detail={`Q ${formatDecimal(qualityFactor, Math.min(getDecimalCount(qualityFactor, 2), 2))}`}
      parts={parts}
    />
  );
}

export function QuarterWaveSchematic({
  line,
  ...terminations
}: Terminations & { line: QuarterWaveLine }): ReactElement {
  const { zR, zX, frequencyMHz } = terminations.load;
  const lengthQuantity = useUnits().getLengthQuantity(frequencyMHz);
  const qualityFactor = Math.abs(zX) / zR;
  const { series } = line;
  const linePart: SchematicPart = {
    symbol: createCoaxialLineSymbol(series ? 44 : 64),
    label: formatOhms(line.impedanceOhm),
    connection: 'line',
    positionFraction: series ? 0.36 : 0.5,
  };
  return (
    <MatchingSchematic
      {...terminations}
      title="Quarter-wave line"
      detail={`${formatQuantity(lengthQuantity, line.lengthM)} × velocity factor`}
      parts={[linePart, ...createParts(series, qualityFactor, 'series', 0.82)]}
      note={
        series
          ? `First cancel the reactance with a ${formatComponent(series, qualityFactor)} ${series.type} in series with the load. The line alone matches only a resistance.`
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ note: { paddingTop: 4 } });
