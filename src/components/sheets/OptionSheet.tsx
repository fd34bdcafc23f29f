import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../controls/option';
import { Touchable } from '../controls/Touchable';
import { useRowStyles } from '../layout/rowStyles';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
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
  const styles = useRowStyles();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={option.value === value}
            style={[styles.row, index === options.length - 1 && styles.lastRow]}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            <SheetRowLabel label={option.label} description={option.description} />
            <AppText variant="caption" color="textSecondary">
              {option.detail}
            </AppText>
            <View style={{ opacity: option.value === value ? 1 : 0 }}>
              <Icon icon={Check} />
            </View>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
