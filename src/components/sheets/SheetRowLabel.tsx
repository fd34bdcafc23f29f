import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRowStyles } from '../layout/rowStyles';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';

interface SheetRowLabelProps {
  label: string;
  description?: string;
  color?: ColorName;
}

export function SheetRowLabel({ label, description, color }: SheetRowLabelProps): ReactElement {
  return (
    <View style={useRowStyles().label}>
      <AppText variant="fieldValue" color={color}>
        {label}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}
