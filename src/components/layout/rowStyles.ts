import { HEIGHTS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

/** A list row with a divider below it, and a label that takes the spare width. */
export const useRowStyles = createStylesHook(colors => ({
  row: {
    minHeight: HEIGHTS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tallRow: { minHeight: 56 },
  lastRow: { borderBottomWidth: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
}));
