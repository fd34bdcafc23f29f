import { useState, type ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { BaseInput } from './BaseInput';
import { FieldFrame, type FieldTextProps } from './FieldFrame';

type TextFieldProps = FieldTextProps &
  Pick<
    TextInputProps,
    | 'value'
    | 'onChangeText'
    | 'onSubmitEditing'
    | 'placeholder'
    | 'maxLength'
    | 'multiline'
    | 'autoFocus'
  >;

export function TextField({ label, errorText, hint, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} errorText={errorText} hint={hint} isFocused={isFocused}>
      <BaseInput
        aria-label={label}
        onFocusChange={setIsFocused}
        style={inputProps.multiline === true && styles.multiline}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { height: 112, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
