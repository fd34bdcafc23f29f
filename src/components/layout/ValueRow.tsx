import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormattedValue } from '../../services/units/quantity';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { ValueText } from '../theme/ValueText';
import { useRowStyles } from './rowStyles';

interface ValueRowProps {
  label: string;
  value: FormattedValue | string;
  color?: ColorName;
  isLast?: boolean;
}

export function ValueRow({ label, value, color, isLast = false }: ValueRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <View accessible style={[styles.row, isLast && styles.lastRow]}>
      <AppText style={styles.label}>{label}</AppText>
      <ValueText
        align="right"
        color={color}
        style={styles.value}
        value={typeof value === 'string' ? { number: value, unit: '' } : value}
      />
    </View>
  );
}
