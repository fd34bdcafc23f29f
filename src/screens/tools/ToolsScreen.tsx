import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function ToolsScreen({ navigation }: ScreenProps<'Tools'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Tools" onBack={navigation.goBack} />
    </Screen>
  );
}
