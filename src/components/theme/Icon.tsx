import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './colors';
import { useColors } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.25 : 1.75} />
    </View>
  );
}
