import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon } from '../theme/Icon';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';

interface IconTileProps {
  icon: LucideIcon;
  color: ColorName;
  tint: ColorName;
}

/** A decorative icon on a tinted square. */
export function IconTile({ icon, color, tint }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[tint] }]}>
      <Icon icon={icon} color={color} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
