import { useContext, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useMaxFontScale } from '../theme/fontScale';
import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { ColorSchemeContext, createStylesHook, useColors } from '../theme/theme';
import { TEXT_STYLES } from '../theme/typography';
import { ActivateFieldContext, CanAutoFocusContext, type KeypadTarget } from './activeField';
import type { InputElement } from './FieldGroup';

interface BaseInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: RefObject<InputElement | null>;
  /** With a target the input uses the app's keypad; without one, the system keyboard. */
  keypadTarget?: KeypadTarget | null;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A themed TextInput that reports its focus to the KeypadHost. */
export function BaseInput({
  ref,
  autoFocus = false,
  keypadTarget = null,
  onFocusChange,
  style,
  ...inputProps
}: BaseInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const activateField = useContext(ActivateFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const ownRef = useRef<InputElement>(null);
  const inputRef = ref ?? ownRef;
  const shouldFocus = useContext(CanAutoFocusContext) && autoFocus;

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus, inputRef]);

  useEffect(() => {
    if (isFocused) return activateField({ keypadTarget });
  }, [isFocused, keypadTarget, activateField]);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    if (keypadTarget !== null) {
      // Android leaves the previous field's keyboard open despite showSoftInputOnFocus.
      void KeyboardController.dismiss({ keepFocus: true });
      return;
    }
    // Android's Back hides the system keyboard but leaves the input focused.
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, [isFocused, keypadTarget]);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <TextInput
      ref={inputRef}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={useMaxFontScale('fieldValue')}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      showSoftInputOnFocus={keypadTarget === null}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      {...inputProps}
      style={[styles.input, inputProps.value === '' && styles.placeholder, style]}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TEXT_STYLES.fieldValue.fontFamily,
    fontSize: TEXT_STYLES.fieldValue.fontSize,
    color: colors.text,
  },
  placeholder: { fontFamily: TEXT_STYLES.bodyLarge.fontFamily },
}));
