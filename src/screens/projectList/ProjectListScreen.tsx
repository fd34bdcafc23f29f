import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function ProjectListScreen({ navigation }: ScreenProps<'ProjectList'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ProjectList" onBack={navigation.goBack} />
    </Screen>
  );
}
