import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../components/theme/theme';

const PAGE_PATH =
  'M15 1H78L111 34V129A14 14 0 0 1 97 143H15A14 14 0 0 1 1 129V15A14 14 0 0 1 15 1Z M111 34H90A12 12 0 0 1 78 22V1';
const TEXT_LINES_PATH = 'M22 38H54M22 60H90M22 78H44M56 78H90M22 96H66M78 96H90M22 114H52';

/** A sheet of text. It fills the space above a panel, and shrinks when there is little. */
export function FileIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.drawing}>
        <Svg viewBox="0 0 112 144" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={PAGE_PATH}
            fill={colors.surface}
            stroke={colors.grid}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path d={TEXT_LINES_PATH} stroke={colors.divider} strokeWidth={6} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingVertical: 16 },
  drawing: { flex: 1, maxHeight: 168 },
});
