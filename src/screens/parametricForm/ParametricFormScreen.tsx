import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function ParametricFormScreen({ navigation }: ScreenProps<'ParametricForm'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ParametricForm" onBack={navigation.goBack} />
    </Screen>
  );
}
