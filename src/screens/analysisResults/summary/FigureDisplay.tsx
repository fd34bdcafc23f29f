import { useState, type ReactElement } from 'react';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { MetricDisplay } from '../../../components/layout/MetricDisplay';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { AppText } from '../../../components/theme/AppText';
import { ValueText } from '../../../components/theme/ValueText';
import type { Figure } from './figures';

interface FigureDisplayProps {
  figure: Figure;
  variant?: 'display';
  align?: 'right';
}

/** A figure that explains itself when it is tapped. */
export function FigureDisplay({
  figure: { label, value, explanation },
  ...displayProps
}: FigureDisplayProps): ReactElement {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const color = useResultColorNames().figure;
  return (
    <>
      <MetricDisplay
        {...displayProps}
        label={label}
        value={value}
        color={color}
        onPress={() => setIsExplanationOpen(true)}
      />
      {isExplanationOpen && (
        <BottomSheet title={label} onClose={() => setIsExplanationOpen(false)}>
          <ValueText variant="metricLarge" value={value} color={color} />
          <AppText variant="bodyLarge" color="textSecondary">
            {explanation}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
