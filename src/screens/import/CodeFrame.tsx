import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '../../components/layout/useLayoutSize';
import { AppText } from '../../components/theme/AppText';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';
import type { FileExcerpt, TextLine } from '../../services/formats/textLines';
import { selectNearestLines, splitAtValue, formatLineText } from './excerptLayout';

const LINE_HEIGHT = 34;
const VERTICAL_MARGIN = 8;
const DIGIT_WIDTH = 9;

interface LineProps {
  line: TextLine;
  numberWidth: number;
}

/** The lines around a fault, as many as fit, with the faulty line and value highlighted. */
export function CodeFrame({ excerpt }: { excerpt: FileExcerpt }): ReactElement {
  const styles = useStyles();
  const frame = useLayoutSize();
  const faultyLine = useLayoutSize();
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const spareHeight = frame.height - faultyLine.height - 2 * VERTICAL_MARGIN;
  const lines = selectNearestLines(excerpt, Math.floor(spareHeight / (LINE_HEIGHT * fontScale)));
  const digitCount = Math.max(String(lines[lines.length - 1].lineNumber).length, 2);
  const numberWidth = digitCount * DIGIT_WIDTH * fontScale;
  return (
    <View
      style={[styles.frame, { minHeight: faultyLine.height + 2 * VERTICAL_MARGIN }]}
      onLayout={frame.onLayout}
    >
      {lines.map(line =>
        line.lineNumber === excerpt.lineNumber ? (
          <View key={line.lineNumber} onLayout={faultyLine.onLayout}>
            <FaultyLine line={line} numberWidth={numberWidth} excerpt={excerpt} />
          </View>
        ) : (
          <ContextLine key={line.lineNumber} line={line} numberWidth={numberWidth} />
        ),
      )}
    </View>
  );
}

function ContextLine({ line, numberWidth }: LineProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.line}>
      <AppText variant="label" color="textSecondary" align="right" style={{ width: numberWidth }}>
        {line.lineNumber}
      </AppText>
      <AppText color="textSecondary" numberOfLines={1} style={styles.text}>
        {formatLineText(line.text)}
      </AppText>
    </View>
  );
}

/** Each word is a view of its own, because a span inside Text cannot have rounded corners. */
function FaultyLine({
  line,
  numberWidth,
  excerpt,
}: LineProps & { excerpt: FileExcerpt }): ReactElement {
  const styles = useStyles();
  const { wordsBefore, value, wordsAfter } = splitAtValue(line.text, excerpt);
  const renderWord = (word: string, index: number): ReactElement => (
    <AppText key={index} style={styles.word}>
      {word}
    </AppText>
  );
  return (
    <View
      accessible
      aria-label={`Line ${line.lineNumber}: ${formatLineText(line.text)}`}
      style={[styles.line, styles.faultyLine]}
    >
      <AppText
        variant="label"
        weight="semiBold"
        color="danger"
        align="right"
        style={{ width: numberWidth }}
      >
        {line.lineNumber}
      </AppText>
      <View style={[styles.text, styles.words]}>
        {wordsBefore.map(renderWord)}
        {value !== '' && (
          <View style={styles.value}>
            <AppText weight="semiBold" color="actionForeground">
              {value}
            </AppText>
          </View>
        )}
        {wordsAfter.map(renderWord)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  line: {
    minHeight: LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: SCREEN_GUTTER,
  },
  faultyLine: { paddingVertical: 11, backgroundColor: colors.surface },
  text: { flex: 1 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { paddingVertical: 3 },
  value: {
    flexShrink: 1,
    marginRight: 1,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.danger,
  },
}));
