import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { LabeledValue } from './LabeledValue';
import { useRowStyles } from './rowStyles';

interface SettingRowProps {
  label: string;
  value?: string;
  onPress: () => void;
}

/** A row that opens a screen or sheet. */
export function SettingRow({ label, value, onPress }: SettingRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, styles.tallRow]}>
      <LabeledValue label={label}>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      </LabeledValue>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}
