import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/theme/AppText';
import { createStylesHook } from '../../components/theme/theme';
import type { CutItemText } from '../../services/fabrication/cutItemText';

const WIRE_WIDTH = 3;
const MARK_HEIGHT = 13;

/**
 * A piece laid out straight, with the distances between its marks. Its labels cannot grow with the
 * font scale, but the note above it states the same marks.
 */
export function MarkDiagram({
  spans,
  startsAtFeed,
}: Pick<CutItemText, 'spans' | 'startsAtFeed'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.diagram}>
      {spans.map(({ fraction, label }, index) => (
        <View key={index} style={[styles.span, { flexGrow: 100 * fraction }]}>
          <View style={styles.wire} />
          {index > 0 && <View style={styles.mark} />}
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
      {startsAtFeed && (
        <View style={styles.feed}>
          <View style={styles.feedDot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  diagram: { flexDirection: 'row', marginTop: 8 },
  span: { flexShrink: 1, paddingTop: (MARK_HEIGHT - WIRE_WIDTH) / 2 },
  wire: {
    height: WIRE_WIDTH,
    borderRadius: WIRE_WIDTH / 2,
    backgroundColor: colors.geometryAccent,
  },
  mark: {
    position: 'absolute',
    top: 0,
    left: -0.75,
    width: 1.5,
    height: MARK_HEIGHT,
    backgroundColor: colors.text,
  },
  label: { marginTop: 4, paddingHorizontal: 3 },
  feed: {
    position: 'absolute',
    left: -2,
    width: MARK_HEIGHT,
    height: MARK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_HEIGHT / 2,
    borderWidth: 1.4,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  feedDot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.text },
}));
