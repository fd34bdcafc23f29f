import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" onBack={navigation.goBack} />
    </Screen>
  );
}
