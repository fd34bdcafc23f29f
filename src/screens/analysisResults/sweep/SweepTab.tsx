import { dequal } from 'dequal';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Measurement } from '../../../services/model/types';
import { getSweepFrequencies, getSweepRange } from '../../../services/rf/sweepRange';
import { useStores } from '../../../services/stores/storesContext';
import type { ResultTabProps } from '../resultTabProps';
import { ScrollingTab } from '../ScrollingTab';
import {
  getDefaultSweepRange,
  getSavedSweepRange,
  includeMeasuredMinimum,
} from './defaultSweepRange';
import { createMeasurementOverlay } from './measurementOverlay';
import { MeasurementSection } from './MeasurementSection';
import { SweepActionBar } from './SweepActionBar';
import { SweepCharts } from './SweepCharts';
import { SweepFields } from './SweepFields';
import { SweepFindings } from './SweepFindings';
import { validateSweepForm, type SweepFormValues } from './sweepForm';
import { getFrequencyQuantity } from './sweepViews';

export const SweepTab = observer(function SweepTab(tabProps: ResultTabProps) {
  const { openProjectStore, calculationStore, settingsStore } = useStores();
  const { project, result } = tabProps;
  const { measurement, environment } = project;
  const { state } = calculationStore;
  const region = settingsStore.settings.iaruRegion;
  const [initialMeasurement] = useState(measurement);
  const overlay = useMemo(
    () => createMeasurementOverlay(measurement, environment),
    [measurement, environment],
  );

  const defaultRange = getDefaultSweepRange(tabProps, {
    isStale: openProjectStore.isStale,
    region,
    measuredMinimumMHz: overlay.minimumMHz,
  });
  const [typedValues, setTypedValues] = useState<SweepFormValues | null>(null);
  const formValues = typedValues ?? defaultRange;
  const { range: formRange, errorTexts } = validateSweepForm(formValues);

  const savedRange = getSavedSweepRange(result);
  const isSweeping = state.status === 'running' && state.runType === 'sweep';
  const points = isSweeping ? (state.progress.sweepPoints ?? []) : result.sweep;
  const chartRange = isSweeping
    ? getSweepRange(state.frequenciesMHz)
    : (savedRange ?? formRange ?? defaultRange);

  function runSweep(): void {
    if (formRange) void calculationStore.runSweep(getSweepFrequencies(formRange));
  }

  /** Also runs a sweep, unless the saved one already shows the new measurement. */
  function changeMeasurement(nextMeasurement: Measurement | null): void {
    openProjectStore.updateProject({ measurement: nextMeasurement });
    if (nextMeasurement === null) return;
    const { minimumMHz } = createMeasurementOverlay(nextMeasurement, environment);
    const range = includeMeasuredMinimum(chartRange, minimumMHz, tabProps);
    if (range === savedRange) return;
    setTypedValues(range);
    void calculationStore.runSweep(getSweepFrequencies(range));
  }

  return (
    <>
      <ScrollingTab
        viewport={
          <SweepCharts
            range={chartRange}
            points={points}
            overlay={overlay}
            designFrequencyMHz={environment.frequencyMHz}
            refImpedanceOhm={(isSweeping ? environment : result).refImpedanceOhm}
            region={region}
          />
        }
      >
        <View>
          {measurement && (
            <MeasurementSection
              measurement={measurement}
              refImpedanceOhm={overlay.refImpedanceOhm}
              chartRange={chartRange}
              isNew={measurement !== initialMeasurement}
            />
          )}
          <SweepFindings
            points={isSweeping ? [] : points}
            frequencyQuantity={getFrequencyQuantity(chartRange)}
          />
        </View>
        <SweepFields values={formValues} errorTexts={errorTexts} onChange={setTypedValues} />
      </ScrollingTab>
      <SweepActionBar
        hasMeasurement={measurement !== null}
        isRangeSwept={dequal(formValues, savedRange)}
        isRangeValid={formRange !== null}
        onRunSweep={runSweep}
        onChangeMeasurement={changeMeasurement}
      />
    </>
  );
});
