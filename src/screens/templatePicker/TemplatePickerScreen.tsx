import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function TemplatePickerScreen({ navigation }: ScreenProps<'TemplatePicker'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TemplatePicker" onBack={navigation.goBack} />
    </Screen>
  );
}
