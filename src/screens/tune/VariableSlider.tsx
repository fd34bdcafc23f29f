import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TickSlider } from '../../components/controls/TickSlider';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/theme/AppText';
import { CONTROL_GAP, MIN_TOUCH_TARGET } from '../../components/theme/metrics';
import { useUnits } from '../../components/theme/units';
import { ValueText } from '../../components/theme/ValueText';
import type { DesignVariable } from '../../services/model/designVariable';
import { getSliderScale } from '../../services/optimization/variableUnits';
import { formatQuantity } from '../../services/units/quantity';
import { VariableSheet } from './VariableSheet';

interface VariableSliderProps {
  /** Holds the starting value. */
  variable: DesignVariable;
  value: number;
  /** Selects the unit and the step of a length. */
  frequencyMHz: number;
  onChange: (variableId: string, value: number) => void;
}

export const VariableSlider = memo(function VariableSlider({
  variable,
  value,
  frequencyMHz,
  onChange,
}: VariableSliderProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scale = getSliderScale(variable, useUnits(), frequencyMHz);
  const { quantity } = scale;
  const { id, label, minimum, maximum } = variable;
  const isChanged = value !== variable.value;
  const handleChange = (newValue: number): void => onChange(id, newValue);
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${formatQuantity(quantity, value)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.header}
      >
        <AppText style={styles.label}>{label}</AppText>
        {isChanged && (
          <AppText variant="caption" color="textSecondary">
            was {quantity.formatValue(variable.value).number}
          </AppText>
        )}
        <ValueText
          value={quantity.formatValue(value)}
          color={isChanged ? 'geometryAccent' : 'text'}
        />
      </Touchable>
      <TickSlider
        {...scale}
        label={label}
        value={value}
        previousValue={variable.value}
        minimum={minimum}
        maximum={maximum}
        onChange={handleChange}
      />
      {isSheetOpen && (
        <VariableSheet
          variable={{ ...variable, value }}
          quantity={quantity}
          onChange={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: CONTROL_GAP,
    paddingTop: 14,
    paddingBottom: 6,
  },
  label: { flex: 1 },
});
