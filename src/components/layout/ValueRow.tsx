import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormattedValue } from '../../services/units/quantity';
import type { ColorName } from '../theme/colors';
import { ValueText } from '../theme/ValueText';
import { LabeledValue } from './LabeledValue';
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
      <LabeledValue label={label}>
        <ValueText
          align="right"
          color={color}
          value={typeof value === 'string' ? { number: value, unit: '' } : value}
        />
      </LabeledValue>
    </View>
  );
}
