import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { AppText } from '../../components/theme/AppText';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import { useColors } from '../../components/theme/theme';
import { FileIllustration } from './FileIllustration';

export function ReadingFile({ onCancel }: { onCancel: () => void }): ReactElement {
  const colors = useColors();
  return (
    <>
      <FileIllustration />
      <ContentPanel fitsContent>
        <View accessible role="status" aria-live="polite" style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <AppText variant="title">Reading the file…</AppText>
        </View>
      </ContentPanel>
      <ActionBar>
        <Button title="Cancel" variant="secondary" flexGrow={1} onPress={onCancel} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 24,
  },
});
