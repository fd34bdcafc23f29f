import type { ReactElement } from 'react';
import { AppText } from '../../components/theme/AppText';

/** For the elevation plot and 3D view of an analysis with `hasLobeEnvelope`. */
export function LobeEnvelopeNote(): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      At this height the ground’s lobes are too narrow to draw, so the plot joins their tips.
    </AppText>
  );
}
