import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../components/theme/theme';

// The artwork of assets/icon.svg. Its colours are the same in both themes.
const BACKGROUND_COLOR = '#0B1C21';
const WIRE_COLOR = '#FFA566';
const LOBES = [
  {
    transform: 'rotate(-66)',
    d: 'M0 0C120-16 240-54 330-54C386-54 420-30 420 0S386 54 330 54C240 54 120 16 0 0Z',
    fill: '#12707F',
  },
  {
    transform: 'rotate(-41)',
    d: 'M0 0C150-24 300-82 416-82C492-82 540-46 540 0S492 82 416 82C300 82 150 24 0 0Z',
    fill: '#21A7B4',
  },
  {
    transform: 'rotate(-11)',
    d: 'M0 0C170-30 340-106 470-106C560-106 620-60 620 0S560 106 470 106C340 106 170 30 0 0Z',
    fill: '#7FE3E6',
  },
];

export function AppIcon({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 1040 1040">
        <Rect
          width={1024}
          height={1024}
          rx={230}
          fill={BACKGROUND_COLOR}
          stroke={colors.divider}
          strokeWidth={16}
        />
        <G transform="translate(244 752)">
          {LOBES.map(lobe => (
            <Path key={lobe.fill} {...lobe} />
          ))}
          <Path d="M0 0V-524" stroke={WIRE_COLOR} strokeWidth={46} strokeLinecap="round" />
          <Circle r={50} fill={BACKGROUND_COLOR} stroke={WIRE_COLOR} strokeWidth={34} />
        </G>
      </Svg>
    </View>
  );
}
