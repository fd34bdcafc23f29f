import FileInput from 'lucide-react-native/icons/file-input';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Measurement } from '../../../services/model/types';
import { ResultsActionBar } from '../ResultsActionBar';
import { MeasurementSheet } from './MeasurementSheet';

interface SweepActionBarProps {
  hasMeasurement: boolean;
  /** Whether the saved sweep is the one that the form describes. */
  isRangeSwept: boolean;
  isRangeValid: boolean;
  onRunSweep: () => void;
  onChangeMeasurement: (measurement: Measurement | null) => void;
}

export function SweepActionBar({
  hasMeasurement,
  isRangeSwept,
  isRangeValid,
  onRunSweep,
  onChangeMeasurement,
}: SweepActionBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'measurement' | 'removal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function submitMeasurement(measurement: Measurement): void {
    closeSheet();
    onChangeMeasurement(measurement);
  }

  return (
    <>
      <ResultsActionBar>
        {hasMeasurement ? (
          <Button
            title="Remove"
            variant="secondary"
            flexGrow={1}
            onPress={() => setOpenSheet('removal')}
          />
        ) : (
          <Button
            title="Compare"
            icon={FileInput}
            variant="secondary"
            flexGrow={1}
            onPress={() => setOpenSheet('measurement')}
          />
        )}
        {hasMeasurement && isRangeSwept ? (
          <Button
            title="Measure again"
            icon={FileInput}
            flexGrow={4}
            onPress={() => setOpenSheet('measurement')}
          />
        ) : (
          <Button
            title="Run sweep"
            icon={Play}
            flexGrow={4}
            isDisabled={!isRangeValid}
            onPress={onRunSweep}
          />
        )}
      </ResultsActionBar>
      {openSheet === 'measurement' && (
        <MeasurementSheet onSubmit={submitMeasurement} onClose={closeSheet} />
      )}
      {openSheet === 'removal' && (
        <ConfirmSheet
          title="Remove the measurement?"
          message="The antenna and its results stay as they are."
          onConfirm={() => onChangeMeasurement(null)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
