import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../routes';

export function GeometryEditorScreen({ navigation }: ScreenProps<'GeometryEditor'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="GeometryEditor" onBack={navigation.goBack} />
    </Screen>
  );
}
