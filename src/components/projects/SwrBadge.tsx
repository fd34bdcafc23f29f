import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMatchQuality, type MatchQuality } from '../../services/rf/swr';
import { formatSwr } from '../../services/units/quantities';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { useFontScale } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { TEXT_STYLES } from '../theme/typography';

interface Appearance {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  tint: ColorName;
}

const APPEARANCES: Record<MatchQuality | 'stale', Appearance> = {
  good: { label: 'Good match', icon: Check, color: 'success', tint: 'successTint' },
  fair: { label: 'Fair match', icon: TriangleAlert, color: 'warning', tint: 'warningTint' },
  poor: { label: 'Poor match', icon: X, color: 'danger', tint: 'dangerTint' },
  stale: {
    label: 'Out of date',
    icon: RefreshCw,
    color: 'textSecondary',
    tint: 'controlBackground',
  },
};

export function getSwrAppearance(swr: number, isStale: boolean): Appearance {
  return APPEARANCES[isStale ? 'stale' : getMatchQuality(swr)];
}

/** For screen readers: "SWR 1.12, Good match". */
export function describeSwr(swr: number, isStale: boolean): string {
  return `SWR ${formatSwr(swr)}, ${getSwrAppearance(swr, isStale).label}`;
}

interface SwrBadgeProps {
  swr: number;
  isStale?: boolean;
}

export function SwrBadge({ swr, isStale = false }: SwrBadgeProps): ReactElement {
  const { icon, color, tint } = getSwrAppearance(swr, isStale);
  const backgroundColor = useColors()[tint];
  const iconSize = TEXT_STYLES.body.fontSize * useFontScale();
  return (
    <View
      accessible
      aria-label={describeSwr(swr, isStale)}
      style={[styles.badge, { backgroundColor }]}
    >
      <Icon icon={icon} color={color} size={iconSize} />
      <AppText weight="semiBold" color={color}>
        {formatSwr(swr)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
});
