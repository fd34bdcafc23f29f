import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SizedView } from '../../components/layout/SizedView';
import { DipoleArtwork } from '../../components/projects/DipoleArtwork';
import type { SheetAction } from '../../components/sheets/ActionSheet';
import { AppText } from '../../components/theme/AppText';

const MIN_ARTWORK_SIZE = 96;
const MAX_ARTWORK_SIZE = 480;

export function EmptyProjectList({ actions }: { actions: SheetAction[] }): ReactElement {
  const [primaryAction, ...secondaryActions] = actions;
  return (
    <>
      <SizedView aria-hidden style={styles.artworkArea}>
        {({ width, height }) =>
          height >= MIN_ARTWORK_SIZE && (
            <View style={styles.artwork}>
              <DipoleArtwork size={Math.min(width, height, MAX_ARTWORK_SIZE)} />
            </View>
          )
        }
      </SizedView>
      <ContentPanel fitsContent>
        <ScrollArea contentStyle={styles.text}>
          <AppText role="heading" variant="title">
            No antennas yet
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            Pick a design and a frequency to get the lengths to cut, the SWR and the pattern.
          </AppText>
        </ScrollArea>
      </ContentPanel>
      <ActionBar>
        <View style={styles.fullWidth}>
          <Button {...primaryAction} />
        </View>
        {secondaryActions.map(action => (
          <Button key={action.title} {...action} variant="secondary" flexGrow={1} />
        ))}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  artworkArea: { flex: 1, marginHorizontal: 32, marginBottom: 14 },
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  text: { gap: 6, paddingTop: 28, paddingBottom: 20 },
  fullWidth: { width: '100%' },
});
