import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
    </Screen>
  );
}
