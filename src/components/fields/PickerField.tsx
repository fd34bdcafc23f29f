import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { CONTROL_GAP, MIN_TOUCH_TARGET } from '../theme/metrics';
import { FieldFrame, type FieldTextProps } from './FieldFrame';

interface PickerFieldProps extends FieldTextProps {
  valueText: string;
  /** A short figure beside the value. */
  detail?: string;
  icon?: LucideIcon;
  /** The default is "label: valueText". */
  accessibleName?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  valueText,
  detail,
  icon = ChevronsUpDown,
  accessibleName,
  onPress,
  ...textProps
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...textProps}>
      <Touchable
        aria-label={accessibleName ?? `${textProps.label}: ${valueText}`}
        onPress={() => onPress()}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="fieldValue" numberOfLines={2} style={styles.value}>
            {valueText}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        <Icon icon={icon} color="textSecondary" size={16} />
      </Touchable>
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
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: CONTROL_GAP,
  },
  value: { maxWidth: '100%' },
});
