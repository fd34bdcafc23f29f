import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function BuildSheetScreen({ navigation }: ScreenProps<'BuildSheet'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="BuildSheet" onBack={navigation.goBack} />
    </Screen>
  );
}
