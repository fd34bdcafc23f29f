import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../controls/option';
import { Touchable } from '../controls/Touchable';
import { useRowStyles } from '../layout/rowStyles';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { useIsLargeText } from '../theme/useIsLargeText';
import { BottomSheet } from './BottomSheet';
import { SheetRowLabel } from './SheetRowLabel';

export interface SheetOption<Value> extends Option<Value> {
  /** A line below the label. */
  description?: string;
  /** A short figure at the right. */
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list that closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const rowStyles = useRowStyles();
  const isStacked = useIsLargeText();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={option.value === value}
            style={[rowStyles.row, index === options.length - 1 && rowStyles.lastRow]}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            <View style={isStacked ? styles.stack : styles.row}>
              <SheetRowLabel label={option.label} description={option.description} />
              {option.detail !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {option.detail}
                </AppText>
              )}
            </View>
            <View style={{ opacity: option.value === value ? 1 : 0 }}>
              <Icon icon={Check} />
            </View>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { flex: 1 },
});
