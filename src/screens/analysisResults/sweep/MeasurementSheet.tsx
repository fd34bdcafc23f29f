import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { NumberField } from '../../../components/fields/NumberField';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { AppText } from '../../../components/theme/AppText';
import { readMeasurement } from '../../../services/formats/touchstone/readMeasurement';
import { getMeasurementErrorText } from '../../../services/formats/touchstone/touchstoneError';
import type { Measurement } from '../../../services/model/types';
import { useStores } from '../../../services/stores/storesContext';
import { QUANTITIES } from '../../../services/units/quantities';
import { FREQUENCY_RANGE, getRangeErrorText, isInRange } from '../../../services/units/valueRange';

interface MeasurementSheetProps {
  onSubmit: (measurement: Measurement) => void;
  onClose: () => void;
}

/** Takes a typed SWR minimum or a Touchstone file. */
export function MeasurementSheet({ onSubmit, onClose }: MeasurementSheetProps): ReactElement {
  const { filePicker } = useStores().services;
  const [frequencyMHz, setFrequencyMHz] = useState<number | null>(null);
  const [fileError, setFileError] = useState<unknown>(null);
  const isValid = isInRange(frequencyMHz, FREQUENCY_RANGE);

  async function openFile(): Promise<void> {
    try {
      const pickedFile = await filePicker.pickFile('touchstone');
      if (pickedFile !== null) onSubmit(await readMeasurement(pickedFile));
    } catch (error) {
      setFileError(error);
    }
  }

  function submitFrequency(): void {
    if (isValid) onSubmit({ type: 'swrMinimum', frequencyMHz });
  }

  return (
    <BottomSheet
      title="Compare with your antenna"
      onClose={onClose}
      footer={
        <>
          <Button
            title="Open .s1p"
            icon={FileInput}
            variant="secondary"
            flexGrow={1}
            onPress={openFile}
          />
          <Button title="Get advice" flexGrow={1} isDisabled={!isValid} onPress={submitFrequency} />
        </>
      }
    >
      <AppText color="textSecondary">
        Measure the antenna in its final position. Type where its SWR is lowest, or open a sweep
        saved from a NanoVNA or another analyser, to see how much to trim.
      </AppText>
      <NumberField
        label="Frequency of the lowest SWR"
        quantity={QUANTITIES.frequency}
        value={frequencyMHz}
        errorText={
          frequencyMHz === null
            ? null
            : getRangeErrorText(frequencyMHz, FREQUENCY_RANGE, QUANTITIES.frequency)
        }
        onChangeValue={setFrequencyMHz}
      />
      {fileError !== null && <InlineAlert tone="danger" {...getMeasurementErrorText(fileError)} />}
    </BottomSheet>
  );
}
