import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SettingRow } from '../../components/layout/SettingRow';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { AppText } from '../../components/theme/AppText';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import type { ScreenProps } from '../routes';
import licenses from './licenses.json';

type License = (typeof licenses)[number];

/** `npm run licenses` generates licenses.json. */
export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader
        title="Licences"
        subtitle="The font and libraries in Wirelobe"
        onBack={navigation.goBack}
      />
      <ContentPanel>
        <FlashList
          data={licenses}
          keyExtractor={({ name, version }) => `${name}@${version}`}
          renderItem={({ item }) => (
            <SettingRow
              label={item.name}
              value={item.licenseId}
              onPress={() => setSelectedLicense(item)}
            />
          )}
          contentContainerStyle={{ paddingTop: 4, paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
        />
      </ContentPanel>
      {selectedLicense && (
        <BottomSheet
          title={selectedLicense.name}
          subtitle={[selectedLicense.version, selectedLicense.licenseId]
            .filter(Boolean)
            .join(' · ')}
          onClose={() => setSelectedLicense(null)}
        >
          {selectedLicense.paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </BottomSheet>
      )}
    </Screen>
  );
}
