import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function AccuracyScreen({ navigation }: ScreenProps<'Accuracy'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Accuracy" onBack={navigation.goBack} />
    </Screen>
  );
}
