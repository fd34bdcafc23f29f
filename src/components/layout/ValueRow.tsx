import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormattedValue } from '../../services/units/quantity';
import { AppText } from '../theme/AppText';
import { ValueText } from '../theme/ValueText';
import { useRowStyles } from './rowStyles';

interface ValueRowProps {
  label: string;
  value: FormattedValue | string;
  isLast?: boolean;
}

export function ValueRow({ label, value, isLast = false }: ValueRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <View accessible style={[styles.row, isLast && styles.lastRow]}>
      <AppText style={styles.label}>{label}</AppText>
      <ValueText
        align="right"
        style={styles.value}
        value={typeof value === 'string' ? { number: value, unit: '' } : value}
      />
    </View>
  );
}
