import type { Option } from '../../../components/controls/option';

/** The named points of a wire, as `positionPct`. */
export const POSITION_OPTIONS: Option<number>[] = [
  { value: 0, label: 'End 1' },
  { value: 50, label: 'Centre' },
  { value: 100, label: 'End 2' },
];
