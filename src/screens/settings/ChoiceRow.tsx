import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { useRowStyles } from '../../components/layout/rowStyles';
import type { SheetOption } from '../../components/sheets/OptionSheet';
import { AppText } from '../../components/theme/AppText';
import { useIsLargeText } from '../../components/theme/useIsLargeText';

interface ChoiceRowProps<Value> {
  label: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting with a few choices. The selected one's description is shown below the label. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactElement {
  const rowStyles = useRowStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={[rowStyles.row, styles.row, isStacked && styles.stackedRow]}>
      <View style={!isStacked && styles.label}>
        <AppText>{props.label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {props.options.find(option => option.value === props.value)?.description}
        </AppText>
      </View>
      <View style={!isStacked && styles.control}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  label: { flex: 1 },
  control: { width: '48%', maxWidth: 240 },
});
