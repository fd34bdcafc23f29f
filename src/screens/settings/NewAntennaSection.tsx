import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Section } from '../../components/layout/Section';
import { SettingRow } from '../../components/layout/SettingRow';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { GROUND_NAMES } from '../../services/model/groundNames';
import type { GroundType } from '../../services/model/types';
import { useStores } from '../../services/stores/storesContext';
import { QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import { DefaultImpedanceSheet } from './DefaultImpedanceSheet';

const GROUND_OPTIONS: SheetOption<GroundType>[] = [
  { value: 'free', label: GROUND_NAMES.free, description: 'No ground: best for comparing designs' },
  { value: 'real', label: GROUND_NAMES.real, description: 'Average soil: closest to a garden' },
  {
    value: 'perfect',
    label: GROUND_NAMES.perfect,
    description: 'An endless, lossless metal sheet',
  },
];

export const NewAntennaSection = observer(function NewAntennaSection(): ReactElement {
  const { settingsStore } = useStores();
  const { defaultRefImpedanceOhm, defaultGroundType } = settingsStore.settings;
  const [openSheet, setOpenSheet] = useState<'impedance' | 'ground' | null>(null);
  return (
    <Section title="New antennas">
      <SettingRow
        label="Reference impedance"
        value={formatQuantity(QUANTITIES.impedance, defaultRefImpedanceOhm)}
        onPress={() => setOpenSheet('impedance')}
      />
      <SettingRow
        label="Ground"
        value={GROUND_NAMES[defaultGroundType]}
        onPress={() => setOpenSheet('ground')}
      />
      {openSheet === 'impedance' && (
        <DefaultImpedanceSheet
          initialImpedanceOhm={defaultRefImpedanceOhm}
          onSave={value => settingsStore.updateSettings({ defaultRefImpedanceOhm: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'ground' && (
        <OptionSheet
          title="Ground for new antennas"
          options={GROUND_OPTIONS}
          value={defaultGroundType}
          onChange={value => settingsStore.updateSettings({ defaultGroundType: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
});
