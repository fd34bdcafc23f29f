import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinFormattedValue, type FormattedValue } from '../../services/units/quantity';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { ValueText } from '../theme/ValueText';

interface MetricDisplayProps {
  label: string;
  value: FormattedValue;
  variant?: 'display' | 'metricLarge';
  color?: ColorName;
  align?: 'left' | 'right';
  onPress?: () => void;
  /** A line below the figure. */
  children?: ReactNode;
}

/** A key figure below its label. Its accessible name is "label: value unit". */
export function MetricDisplay({
  label,
  value,
  variant = 'metricLarge',
  color,
  align,
  onPress,
  children,
}: MetricDisplayProps): ReactElement {
  const accessibleName = `${label}: ${joinFormattedValue(value)}`;
  const figure = (
    <>
      <AppText variant="label" color="textSecondary" align={align}>
        {label}
      </AppText>
      <ValueText value={value} variant={variant} color={color} align={align} />
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable aria-label={accessibleName} onPress={() => onPress()}>
          {figure}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibleName}>
          {figure}
        </View>
      )}
      {children}
    </View>
  );
}
