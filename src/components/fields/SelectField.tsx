import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { CONTROL_GAP, MIN_TOUCH_TARGET } from '../theme/metrics';
import { FieldFrame, type FieldTextProps } from './FieldFrame';

interface SelectFieldProps<Value> extends FieldTextProps {
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...textProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <FieldFrame {...textProps}>
      <Touchable
        aria-label={`${textProps.label}: ${selectedOption?.label}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <AppText variant="fieldValue" numberOfLines={1} style={styles.value}>
          {selectedOption?.label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {selectedOption?.detail}
        </AppText>
        <Icon icon={ChevronsUpDown} color="textSecondary" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={textProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTROL_GAP,
  },
  value: { flex: 1 },
});
