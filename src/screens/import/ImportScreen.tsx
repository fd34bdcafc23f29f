import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Import" onBack={navigation.goBack} />
    </Screen>
  );
}
