import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { NumberField } from '../../../components/fields/NumberField';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { useUnits } from '../../../components/theme/units';
import { splitWire } from '../../../services/model/edits/splitWire';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { getRangeErrorText, isInRange } from '../../../services/units/valueRange';
import { useEditor } from '../editorContext';

const SPLIT_RANGE = { minimum: 0.1, maximum: 99.9 };

interface SplitSheetProps {
  wireIndex: number;
  onClose: () => void;
}

export const SplitSheet = observer(function SplitSheet({ wireIndex, onClose }: SplitSheetProps) {
  const { modelStore, applyCommand } = useEditor();
  const { geometry, environment } = modelStore.project;
  const lengthQuantity = useUnits().getLengthQuantity(environment.frequencyMHz);
  const [positionPct, setPositionPct] = useState<number | null>(50);
  const isValid = isInRange(positionPct, SPLIT_RANGE);
  const formatPart = (partPct: number): string =>
    formatQuantity(lengthQuantity, (getWireLengthM(geometry.wires[wireIndex]) * partPct) / 100);

  function handleSplit(): void {
    if (!isValid) return;
    onClose();
    applyCommand(`Wire ${wireIndex + 1} was split`, model =>
      splitWire(model, { wireIndex, positionPct }),
    );
  }

  return (
    <BottomSheet
      title={`Split wire ${wireIndex + 1}`}
      subtitle="Sources and loads stay where they are"
      onClose={onClose}
      footer={<Button title="Split" flexGrow={1} isDisabled={!isValid} onPress={handleSplit} />}
    >
      <NumberField
        label="Position from end 1"
        quantity={QUANTITIES.percentage}
        value={positionPct}
        hint={isValid ? `${formatPart(positionPct)} and ${formatPart(100 - positionPct)}` : null}
        errorText={getRangeErrorText(positionPct, SPLIT_RANGE, QUANTITIES.percentage)}
        onChangeValue={setPositionPct}
      />
    </BottomSheet>
  );
});
