import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { useRowStyles } from '../../components/layout/rowStyles';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import type { ScreenProps } from '../routes';
import licenses from './licenses.json';

type License = (typeof licenses)[number];

function getLicenseDetails({ version, licenseId }: License): string {
  return version === '' ? licenseId : `${version} · ${licenseId}`;
}

/** `npm run licenses` generates licenses.json. */
export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
  const rowStyles = useRowStyles();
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
            <Touchable
              onPress={() => setSelectedLicense(item)}
              style={[rowStyles.row, rowStyles.tallRow]}
            >
              <View style={rowStyles.label}>
                <AppText>{item.name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {getLicenseDetails(item)}
                </AppText>
              </View>
              <Icon icon={ChevronRight} color="textSecondary" size={18} />
            </Touchable>
          )}
          contentContainerStyle={{ paddingTop: 4, paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
        />
      </ContentPanel>
      {selectedLicense && (
        <BottomSheet
          title={selectedLicense.name}
          subtitle={getLicenseDetails(selectedLicense)}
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
