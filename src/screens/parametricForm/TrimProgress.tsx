import type { ReactElement } from 'react';
import { CircularProgress } from '../../components/charts/CircularProgress';
import { EmptyState } from '../../components/layout/EmptyState';
import { ValueText } from '../../components/theme/ValueText';

const DIAL_DIAMETER = 148;

export function TrimProgress({ fraction }: { fraction: number }): ReactElement {
  const progressPct = Math.floor(100 * fraction);
  return (
    <EmptyState
      title="Checking the sizes"
      message="Solving it at your frequency."
      illustration={
        <CircularProgress
          label="Checking the sizes"
          diameter={DIAL_DIAMETER}
          progressPct={progressPct}
        >
          <ValueText variant="metricLarge" value={{ number: String(progressPct), unit: '%' }} />
        </CircularProgress>
      }
    />
  );
}
