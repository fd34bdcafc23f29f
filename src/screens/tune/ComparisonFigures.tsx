import type { ReactElement } from 'react';
import { useResultColorNames } from '../../components/charts/chartStyle';
import { MetricDisplay } from '../../components/layout/MetricDisplay';
import { useUnits } from '../../components/theme/units';
import type { CutAnalysis } from '../../services/solver/resultTypes';
import { formatSwr, QUANTITIES } from '../../services/units/quantities';
import { NO_VALUE } from '../../services/units/quantity';
import { DeltaLabel } from './DeltaLabel';

export interface AnalysisComparison {
  /** null until the first solve has finished. */
  analysis: CutAnalysis | null;
  /** null while there is no change to compare. */
  startAnalysis: CutAnalysis | null;
}

export function ComparisonFigures({ analysis, startAnalysis }: AnalysisComparison): ReactElement {
  const units = useUnits();
  const color = useResultColorNames().figure;
  const getDelta = (field: 'gainDbi' | 'fbDb' | 'swr'): number | null =>
    analysis && startAnalysis && analysis[field] - startAnalysis[field];
  const [gain, frontBack, swr] = analysis
    ? [
        units.formatGain(analysis.gainDbi, 2),
        QUANTITIES.decibels.formatValue(analysis.fbDb),
        { number: formatSwr(analysis.swr), unit: '' },
      ]
    : [NO_VALUE, NO_VALUE, NO_VALUE];
  return (
    <>
      <MetricDisplay label="Gain" value={gain} color={color}>
        <DeltaLabel delta={getDelta('gainDbi')} decimalCount={2} />
      </MetricDisplay>
      <MetricDisplay label="Front/back" value={frontBack} color={color}>
        <DeltaLabel delta={getDelta('fbDb')} decimalCount={1} />
      </MetricDisplay>
      <MetricDisplay label="SWR" value={swr} color={color}>
        <DeltaLabel delta={getDelta('swr')} decimalCount={2} isLowerBetter />
      </MetricDisplay>
    </>
  );
}
