import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function TuneScreen({ navigation }: ScreenProps<'Tune'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Tune" onBack={navigation.goBack} />
    </Screen>
  );
}
