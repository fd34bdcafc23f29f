import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetOption } from '../../components/sheets/OptionSheet';
import type { Settings } from '../../services/storage/settingsRecord';
import { useStores } from '../../services/stores/storesContext';
import { ChoiceRow } from './ChoiceRow';

const LENGTH_OPTIONS: SheetOption<Settings['lengthUnit']>[] = [
  { value: 'metric', label: 'Metres', description: 'Wire in mm' },
  { value: 'imperial', label: 'Feet', description: 'Inches; wire in AWG' },
];

const GAIN_OPTIONS: SheetOption<Settings['gainUnit']>[] = [
  { value: 'dBi', label: 'dBi', description: 'Over isotropic' },
  { value: 'dBd', label: 'dBd', description: 'Over a dipole' },
];

const REGION_OPTIONS: SheetOption<Settings['iaruRegion']>[] = [
  { value: 1, label: '1', description: 'Europe and Africa' },
  { value: 2, label: '2', description: 'The Americas' },
  { value: 3, label: '3', description: 'Asia and the Pacific' },
];

export const UnitRows = observer(function UnitRows(): ReactElement {
  const { settingsStore } = useStores();
  const { settings } = settingsStore;
  return (
    <View>
      <ChoiceRow
        label="Lengths"
        options={LENGTH_OPTIONS}
        value={settings.lengthUnit}
        onChange={lengthUnit => settingsStore.updateSettings({ lengthUnit })}
      />
      <ChoiceRow
        label="Gain"
        options={GAIN_OPTIONS}
        value={settings.gainUnit}
        onChange={gainUnit => settingsStore.updateSettings({ gainUnit })}
      />
      <ChoiceRow
        label="IARU region"
        options={REGION_OPTIONS}
        value={settings.iaruRegion}
        onChange={iaruRegion => settingsStore.updateSettings({ iaruRegion })}
      />
    </View>
  );
});
