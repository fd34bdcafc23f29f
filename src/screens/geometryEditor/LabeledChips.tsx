import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { AppText } from '../../components/theme/AppText';

/** A ChipGroup with its label above it, as a field has. */
export function LabeledChips<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactElement {
  return (
    <View>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {props.label}
      </AppText>
      <ChipGroup {...props} />
    </View>
  );
}
