import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { SaveFailureAlert } from '../common/SaveFailureAlert';

interface ErrorScreenProps {
  errorText: string;
  onReset: () => void;
}

export function ErrorScreen({ errorText, onReset }: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <View style={styles.illustration}>
        <Icon icon={Unplug} color="geometryAccent" size={88} />
      </View>
      <ContentPanel fitsContent>
        <ScrollArea contentStyle={styles.content}>
          <AppText role="heading" variant="title">
            Something went wrong
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            This screen could not be shown. Your antennas and your latest edits are still here.
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={4} selectable>
            {errorText}
          </AppText>
        </ScrollArea>
      </ContentPanel>
      <ActionBar alerts={<SaveFailureAlert />}>
        <Button title="Back to antennas" flexGrow={1} onPress={onReset} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { paddingTop: 28 },
});
