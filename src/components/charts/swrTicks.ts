import { convertSwrToReflectionMagnitude } from '../../services/rf/swr';
import { TEXT_STYLES } from '../theme/typography';

/** `value` is |Γ|. The font's ∞ is small, so it is set larger than the digits. */
export const SWR_TICKS = [
  ...[1, 1.5, 2, 3, 5, 10].map(swr => ({
    value: convertSwrToReflectionMagnitude(swr),
    text: String(swr),
    fontSize: TEXT_STYLES.axis.fontSize,
  })),
  { value: 1, text: '∞', fontSize: 15 },
];
