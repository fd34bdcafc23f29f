import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/controls/Checkbox';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import {
  rescaleModel,
  scaleModel,
  type ScaleOptions,
} from '../../../services/model/edits/transforms';
import type { Model } from '../../../services/model/types';
import { getAmateurBands } from '../../../services/rf/bands';
import { useStores } from '../../../services/stores/storesContext';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { FREQUENCY_RANGE } from '../../../services/units/valueRange';
import { EditorField } from '../EditorField';
import { TransformSheet } from './TransformSheet';

const SIZE_RANGE = { minimum: 1, maximum: 10_000 };

export function ScaleForm({ model }: { model: Model }): ReactElement {
  const [sizePct, setSizePct] = useState(100);
  const [options, setOptions] = useState({ scalesRadii: false, scalesHeight: false });
  return (
    <TransformSheet
      title="Scale"
      description={`The antenna was scaled to ${formatQuantity(QUANTITIES.percentage, sizePct)}`}
      result={scaleModel(model, sizePct / 100, options)}
      note="The frequency and the loads stay as they are."
    >
      <EditorField
        label="New size"
        quantity={QUANTITIES.percentage}
        range={SIZE_RANGE}
        value={sizePct}
        onChangeValue={setSizePct}
      />
      <ScaleCheckboxes model={model} options={options} onChange={setOptions} />
    </TransformSheet>
  );
}

export function RescaleForm({ model }: { model: Model }): ReactElement {
  const { iaruRegion } = useStores().settingsStore.settings;
  const bandOptions = getAmateurBands(iaruRegion).map(band => ({
    label: band.name,
    value: band.designMHz,
  }));
  const currentMHz = model.environment.frequencyMHz;
  const [frequencyMHz, setFrequencyMHz] = useState(currentMHz);
  const [options, setOptions] = useState({ scalesRadii: true, scalesHeight: true });
  return (
    <TransformSheet
      title="Rescale to a frequency"
      description={`The antenna was rescaled to ${formatQuantity(QUANTITIES.frequency, frequencyMHz)}`}
      result={rescaleModel(model, frequencyMHz, options)}
      note="Coils, capacitors and tubing steps are scaled too. If you keep the thickness or the height, calculate and tune again before you cut."
    >
      <EditorField
        label="New frequency"
        hint={`Now ${formatQuantity(QUANTITIES.frequency, currentMHz)}`}
        quantity={QUANTITIES.frequency}
        range={FREQUENCY_RANGE}
        value={frequencyMHz}
        onChangeValue={setFrequencyMHz}
      />
      <ChipGroup
        label="Band"
        options={bandOptions}
        value={frequencyMHz}
        onChange={setFrequencyMHz}
      />
      <ScaleCheckboxes model={model} options={options} onChange={setOptions} />
    </TransformSheet>
  );
}

interface ScaleCheckboxesProps {
  model: Model;
  options: ScaleOptions;
  onChange: (options: ScaleOptions) => void;
}

function ScaleCheckboxes({ model, options, onChange }: ScaleCheckboxesProps): ReactElement {
  return (
    <View>
      <Checkbox
        label="Scale the wire thickness too"
        isChecked={options.scalesRadii}
        onChange={scalesRadii => onChange({ ...options, scalesRadii })}
      />
      {model.environment.groundType !== 'free' && (
        <Checkbox
          label="Scale the height above ground too"
          isChecked={options.scalesHeight}
          onChange={scalesHeight => onChange({ ...options, scalesHeight })}
        />
      )}
    </View>
  );
}
