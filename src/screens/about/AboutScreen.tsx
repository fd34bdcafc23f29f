import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteSection, type Note } from '../../components/layout/NoteSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollingPanel } from '../../components/layout/ScrollingPanel';
import { Section } from '../../components/layout/Section';
import { SettingRow } from '../../components/layout/SettingRow';
import { AppText } from '../../components/theme/AppText';
import type { ScreenProps } from '../routes';
import { AppIcon } from './AppIcon';
import { APP_VERSION } from './appVersion';

const PRIVACY_NOTES: Note[] = [
  {
    icon: EyeOff,
    title: 'Collects nothing, shares nothing',
    text: 'There are no accounts, advertisements, analytics or crash reports.',
  },
  {
    icon: WifiOff,
    title: 'Works offline',
    text: 'Every calculation runs on this device. Wirelobe makes no network connections.',
  },
  {
    icon: Smartphone,
    title: 'Your antennas stay here',
    text: 'Wirelobe passes a file on only when you share or save it. Cloud backups leave your antennas out, so back them up in Settings. Removing the app removes them.',
  },
];

const CREDIT_NOTES: Note[] = [
  {
    title: 'Calculation method',
    text: 'Wirelobe’s own engine is based on the formulation of MININEC3, by J. C. Logan and J. W. Rockway.',
  },
  {
    title: 'Cable data',
    text: 'Adapted from the TA3HX Coax Cable Database (github.com/TA3HRJ/coax-cable-database), under CC BY 4.0 (creativecommons.org/licenses/by/4.0), with units converted and points interpolated. Balanced lines use AC6LA’s TLDetails figures.',
  },
  {
    title: 'Soils and metals',
    text: 'Constants as tabulated by L. B. Cebik, W4RNL, and as used by MMANA.',
  },
  {
    title: 'The .maa format',
    text: 'It comes from MMANA and MMANA-GAL. Wirelobe is independent of both.',
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <ScrollingPanel
        header={
          <View style={styles.header}>
            <AppIcon size={88} />
            <AppText variant="title" style={styles.name}>
              Wirelobe
            </AppText>
            <AppText variant="caption" color="textSecondary">
              Version {APP_VERSION}
            </AppText>
          </View>
        }
      >
        <NoteSection title="Privacy" notes={PRIVACY_NOTES} />
        <NoteSection title="Credits" notes={CREDIT_NOTES} />
        <Section title="Open source">
          <SettingRow
            label="Font and library licences"
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
      </ScrollingPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: 8 },
  name: { marginTop: 12 },
});
