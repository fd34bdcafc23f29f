import Antenna from 'lucide-react-native/icons/antenna';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { NumberField } from '../../components/fields/NumberField';
import { Columns } from '../../components/layout/Columns';
import type { ImpedancePoint } from '../../services/model/types';
import { useStores } from '../../services/stores/storesContext';
import { QUANTITIES } from '../../services/units/quantities';
import { FREQUENCY_RANGE, POSITIVE_RANGE } from '../../services/units/valueRange';
import { ProjectPickerSheet } from '../common/ProjectPickerSheet';
import { MatchingResult } from './MatchingResult';
import { ToolLayout } from './ToolLayout';
import { useNumberForm } from './useNumberForm';

const FIELDS = {
  zR: { label: 'Load R', quantity: QUANTITIES.impedance, range: POSITIVE_RANGE },
  zX: { label: 'Load X', quantity: QUANTITIES.impedance, range: {} },
  sourceOhm: { label: 'Source impedance', quantity: QUANTITIES.impedance, range: POSITIVE_RANGE },
  frequencyMHz: { label: 'Frequency', quantity: QUANTITIES.frequency, range: FREQUENCY_RANGE },
};

const INITIAL_VALUES = { zR: 100, zX: 0, sourceOhm: 50, frequencyMHz: 14.2 };

export function MatchingTool({ initialLoad }: { initialLoad?: ImpedancePoint }): ReactElement {
  const { projectListStore } = useStores();
  const form = useNumberForm(FIELDS, { ...INITIAL_VALUES, ...initialLoad });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function loadImpedance({ id }: { id: string }): Promise<void> {
    const result = await projectListStore.loadResult(id);
    if (result === null) throw new Error(`The project has no readable result: id=${id}`);
    form.setValues({ zR: result.zR, zX: result.zX, frequencyMHz: result.frequencyMHz });
  }

  function renderResult(): ReactElement | null {
    const zR = form.getValue('zR');
    const zX = form.getValue('zX');
    const sourceOhm = form.getValue('sourceOhm');
    const frequencyMHz = form.getValue('frequencyMHz');
    if (zR === null || zX === null || sourceOhm === null || frequencyMHz === null) return null;
    return <MatchingResult load={{ zR, zX, frequencyMHz }} sourceOhm={sourceOhm} />;
  }

  return (
    <ToolLayout
      result={renderResult()}
      action={
        <Button
          title="Use an antenna’s impedance"
          variant="secondary"
          icon={Antenna}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <Columns>
        <NumberField {...form.getFieldProps('zR')} />
        <NumberField {...form.getFieldProps('zX')} />
      </Columns>
      <Columns>
        <NumberField {...form.getFieldProps('sourceOhm')} />
        <NumberField {...form.getFieldProps('frequencyMHz')} />
      </Columns>
      {isPickerOpen && (
        <ProjectPickerSheet
          title="Use the impedance of"
          requiresResult
          onPick={loadImpedance}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ToolLayout>
  );
}
