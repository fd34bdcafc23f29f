import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Licenses" onBack={navigation.goBack} />
    </Screen>
  );
}
