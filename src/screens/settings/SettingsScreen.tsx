import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemePicker } from '../../components/controls/ThemePicker';
import { Touchable } from '../../components/controls/Touchable';
import { ActionBar } from '../../components/layout/ActionBar';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollingPanel } from '../../components/layout/ScrollingPanel';
import { Section } from '../../components/layout/Section';
import { SettingRow } from '../../components/layout/SettingRow';
import { SheetRowLabel } from '../../components/sheets/SheetRowLabel';
import { Icon } from '../../components/theme/Icon';
import { useStores } from '../../services/stores/storesContext';
import { AppIcon } from '../about/AppIcon';
import { APP_VERSION } from '../about/appVersion';
import type { ScreenProps } from '../routes';
import { BackupSection } from './BackupSection';
import { NewAntennaSection } from './NewAntennaSection';
import { UnitRows } from './UnitRows';

export const SettingsScreen = observer(function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { settingsStore } = useStores();
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScrollingPanel
        header={
          <ThemePicker
            value={settingsStore.settings.theme}
            onChange={theme => settingsStore.updateSettings({ theme })}
          />
        }
      >
        <UnitRows />
        <NewAntennaSection />
        <BackupSection />
        <Section title="About">
          <SettingRow label="Accuracy and limits" onPress={() => navigation.navigate('Accuracy')} />
          <SettingRow label="Licences" onPress={() => navigation.navigate('Licenses')} />
          <Touchable
            aria-label={`About Wirelobe ${APP_VERSION}`}
            accessibilityHint="Privacy and credits"
            onPress={() => navigation.navigate('About')}
            style={styles.appRow}
          >
            <AppIcon size={56} />
            <SheetRowLabel
              label={`Wirelobe ${APP_VERSION}`}
              description="Works offline. No ads. Collects nothing."
            />
            <Icon icon={ChevronRight} color="textSecondary" size={18} />
          </Touchable>
        </Section>
      </ScrollingPanel>
      <SettingsAlertBar />
    </Screen>
  );
});

const SettingsAlertBar = observer(function SettingsAlertBar(): ReactElement | null {
  const { settingsStore } = useStores();
  if (!settingsStore.isReadOnly && !settingsStore.hasSaveFailed) return null;
  const alert = settingsStore.isReadOnly ? (
    <InlineAlert
      tone="warning"
      title="Changes last until Wirelobe closes"
      message="Your saved settings are from a newer version, and are left as they are."
    />
  ) : (
    <InlineAlert
      tone="danger"
      title="Could not save"
      message="These settings last until Wirelobe closes."
      action={{ title: 'Try again', onPress: () => settingsStore.saveSettings() }}
    />
  );
  return (
    <ActionBar hasDivider>
      <View style={styles.alert}>{alert}</View>
    </ActionBar>
  );
});

const styles = StyleSheet.create({
  appRow: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingTop: 16 },
  alert: { flex: 1 },
});
