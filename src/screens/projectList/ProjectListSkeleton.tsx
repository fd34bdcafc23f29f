import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HEIGHTS, MIN_TOUCH_TARGET, RADII, SCREEN_GUTTER } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

/** The outline of the rows, shown while the index loads. */
export function ProjectListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading antennas" style={styles.list}>
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '60%' }]} />
            <View style={[styles.line, { width: '35%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { paddingTop: MIN_TOUCH_TARGET, paddingHorizontal: SCREEN_GUTTER },
  row: { height: HEIGHTS.projectRow, flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.controlBackground,
  },
  lines: { flex: 1, gap: 10 },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.controlBackground },
}));
