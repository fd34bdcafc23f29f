import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SvgLabel } from '../../components/theme/SvgLabel';
import { useColors } from '../../components/theme/theme';

const AXES_PATH = 'M190 170V62M190 170L330 135M190 170L268 221';
const ARROWHEADS_PATH = 'M186 69l4-7l4 7M322.2 132.8l7.8 2.2l-5.8 5.6M264.3 213.8l3.7 7.2l-8-.5';
const DIPOLE_PATH = 'M78 198L302 142';

/** Explains the coordinates while there is no wire to draw. */
export function AxesGuide(): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label="X points forward, Y across and Z up."
      style={styles.guide}
    >
      <Svg width="100%" height="100%" viewBox="0 20 390 240" fill="none" strokeLinecap="round">
        <Path d={AXES_PATH + ARROWHEADS_PATH} stroke={colors.outline} strokeWidth={1.2} />
        <Path
          d={DIPOLE_PATH}
          stroke={colors.geometryAccent}
          strokeWidth={3}
          strokeDasharray="7 9"
        />
        <SvgLabel x={190} y={50} fontSize={13}>
          Z, up
        </SvgLabel>
        <SvgLabel x={330} y={121} fontSize={13}>
          Y, across
        </SvgLabel>
        <SvgLabel x={280} y={241} fontSize={13}>
          X, forward
        </SvgLabel>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ guide: { flex: 1 } });
