import { useState, type ReactElement } from 'react';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { MetricDisplay } from '../../../components/layout/MetricDisplay';
import { ExplanationSheet } from './ExplanationSheet';
import type { Figure } from './figures';

/** A figure that opens its explanation when it is tapped. */
export function FigureDisplay({
  figure,
  align,
}: {
  figure: Figure;
  align?: 'right';
}): ReactElement {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  return (
    <>
      <MetricDisplay
        label={figure.label}
        value={figure.value}
        color={useResultColorNames().figure}
        align={align}
        onPress={() => setIsExplanationOpen(true)}
      />
      {isExplanationOpen && (
        <ExplanationSheet figure={figure} onClose={() => setIsExplanationOpen(false)} />
      )}
    </>
  );
}
