import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MINUS_SIGN } from '../../services/units/decimal';
import { Touchable } from '../controls/Touchable';
import { useBackHandler } from '../layout/useBackHandler';
import { AppText } from '../theme/AppText';
import { LIMITED_FONT_SCALE } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { HEIGHTS, MAX_CONTENT_WIDTH, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import type { KeypadTarget } from './activeField';

const KEYPAD_PADDING = 8;
/** At this scale "Previous" fills its key on the narrowest phone. */
const MAX_COMMAND_FONT_SCALE = 1.1;

/** Drawn by the app, because the iOS decimal pad has no minus key. */
export function NumericKeypad({ target }: { target: KeypadTarget }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackHandler(Keyboard.dismiss);

  function renderRow(characters: string[], commandKey: ReactElement): ReactElement {
    return (
      <View style={styles.row}>
        {characters.map(character => (
          <Key
            key={character}
            label={character}
            kind="character"
            onPress={() => target.insertText(character)}
          />
        ))}
        {commandKey}
      </View>
    );
  }

  return (
    <View
      role="toolbar"
      aria-label="Keypad"
      style={[styles.keypad, { paddingBottom: Math.max(insets.bottom, KEYPAD_PADDING) }]}
    >
      {target.unitKeys.length > 0 && (
        <View style={styles.row}>
          {target.unitKeys.map(({ label, text }) => (
            <Key key={label} label={label} kind="command" onPress={() => target.insertText(text)} />
          ))}
        </View>
      )}
      {renderRow(
        ['7', '8', '9'],
        <Key label="Backspace" kind="command" onPress={target.deleteBackward}>
          <Icon icon={Delete} size={22} />
        </Key>,
      )}
      {renderRow(
        ['4', '5', '6'],
        <Key label="Previous" kind="command" onPress={() => target.moveFocus(-1)} />,
      )}
      {renderRow(
        ['1', '2', '3'],
        <Key label="Next" kind="command" onPress={() => target.moveFocus(1)} />,
      )}
      {renderRow(
        [MINUS_SIGN, '0', '.'],
        <Key label="Done" kind="primary" onPress={Keyboard.dismiss} />,
      )}
    </View>
  );
}

interface KeyProps {
  label: string;
  kind: 'character' | 'command' | 'primary';
  onPress: () => void;
  /** Replaces the visible label. */
  children?: ReactNode;
}

function Key({ label, kind, onPress, children }: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.key, styles[kind]]}>
      {children ?? (
        <AppText
          variant={kind === 'character' ? 'metricLarge' : 'body'}
          weight={kind === 'character' ? 'regular' : 'semiBold'}
          color={kind === 'primary' ? 'actionForeground' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={kind === 'character' ? LIMITED_FONT_SCALE : MAX_COMMAND_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  keypad: { alignItems: 'center', gap: 6, padding: KEYPAD_PADDING, backgroundColor: colors.track },
  row: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    height: HEIGHTS.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  character: { backgroundColor: colors.surfaceElevated },
  command: { backgroundColor: colors.controlBackground },
  primary: { backgroundColor: colors.action },
}));
