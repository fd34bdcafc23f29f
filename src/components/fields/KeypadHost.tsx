import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ActivateFieldContext, IsEditingContext, type ActiveField } from './activeField';
import { NumericKeypad } from './NumericKeypad';

/** Shrinks its children to the area above the keypad or system keyboard, so neither covers them. */
export function KeypadHost({ children }: { children: ReactNode }): ReactElement {
  const [activeField, setActiveField] = useState<ActiveField | null>(null);
  const [blurredField, setBlurredField] = useState<ActiveField | null>(null);
  const activateField = useCallback((field: ActiveField) => {
    setActiveField(field);
    return () => setBlurredField(field);
  }, []);

  // One field's blur precedes the next field's focus; the frame's delay keeps the keypad open.
  useEffect(() => {
    if (activeField === null || activeField !== blurredField) return;
    const frameId = requestAnimationFrame(() =>
      setActiveField(current => (current === blurredField ? null : current)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [activeField, blurredField]);

  return (
    <ActivateFieldContext value={activateField}>
      <IsEditingContext value={activeField !== null}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View style={styles.container}>{children}</View>
          {activeField?.keypadTarget && <NumericKeypad target={activeField.keypadTarget} />}
        </KeyboardAvoidingView>
      </IsEditingContext>
    </ActivateFieldContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
