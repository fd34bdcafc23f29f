import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/controls/Checkbox';
import { Divider } from '../../components/layout/Divider';
import { AppText } from '../../components/theme/AppText';
import { CONTROL_GAP } from '../../components/theme/metrics';
import { useUnits } from '../../components/theme/units';
import { ValueText } from '../../components/theme/ValueText';
import type { DesignVariable } from '../../services/model/designVariable';
import { getVariableQuantity } from '../../services/optimization/variableUnits';
import type { OptimizeStore } from '../../services/stores/OptimizeStore';
import { joinFormattedValue } from '../../services/units/quantity';

interface OptimizationRowProps {
  store: OptimizeStore;
  variable: DesignVariable;
  frequencyMHz: number;
}

/** Whether a variable may change, with its value at the start and in the best design. */
export const OptimizationRow = observer(function OptimizationRow({
  store,
  variable,
  frequencyMHz,
}: OptimizationRowProps) {
  const quantity = getVariableQuantity(variable, useUnits(), frequencyMHz);
  const startValue = quantity.formatValue(variable.value);
  const bestValue = quantity.formatValue(
    store.optimization.best?.values[variable.id] ?? variable.value,
  );
  const startText = bestValue.number === startValue.number ? '' : `${startValue.number} → `;
  return (
    <>
      <Checkbox
        label={`${variable.label}: ${startText}${joinFormattedValue(bestValue)}`}
        isChecked={store.selectedIds.includes(variable.id)}
        isDisabled={store.job.state.status === 'running'}
        onChange={isChecked => store.setSelected(variable.id, isChecked)}
      >
        <View style={styles.row}>
          <AppText style={styles.label}>{variable.label}</AppText>
          <View style={styles.values}>
            <AppText color="textSecondary">{startText}</AppText>
            <ValueText value={bestValue} />
          </View>
        </View>
      </Checkbox>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: CONTROL_GAP / 2,
    paddingVertical: 4,
  },
  label: { flexGrow: 1 },
  values: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
  },
});
