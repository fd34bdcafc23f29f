import type { ReactElement } from 'react';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { hasUndersampledLobes } from '../../services/rf/patternSampling';
import type { Analysis } from '../../services/solver/resultTypes';

/** It renders nothing unless the antenna is more than about 10 wavelengths above ground. */
export function LobeResolutionAlert({ analysis }: { analysis: Analysis }): ReactElement | null {
  if (!hasUndersampledLobes(analysis)) return null;
  return (
    <InlineAlert message="At this height the ground splits the pattern into more lobes than the plot can show. The gain is right; choose free space to see the antenna’s own shape." />
  );
}
