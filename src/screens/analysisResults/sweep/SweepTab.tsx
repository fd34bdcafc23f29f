import { dequal } from 'dequal';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import type { Measurement } from '../../../services/model/types';
import { createSweepCurve } from '../../../services/rf/sweepCurve';
import { getSavedSweepRange, getSweepFrequencies } from '../../../services/rf/sweepRange';
import { useStores } from '../../../services/stores/storesContext';
import type { ResultTabProps } from '../resultTabProps';
import { ScrollingTab } from '../ScrollingTab';
import { includeMeasuredMinimum } from './defaultSweepRange';
import { createMeasurementOverlay } from './measurementOverlay';
import { MeasurementSection } from './MeasurementSection';
import { SweepActionBar } from './SweepActionBar';
import { SweepFields } from './SweepFields';
import { BandwidthList, SweepFindings } from './SweepFindings';
import { SweepViewport } from './SweepViewport';
import { useSweepForm } from './useSweepForm';

export const SweepTab = observer(function SweepTab(tabProps: ResultTabProps) {
  const { openProjectStore, calculationStore, settingsStore } = useStores();
  const { project, result, options, onChangeOptions } = tabProps;
  const { measurement, environment } = project;
  const { runningSweep } = calculationStore;
  const overlay = useMemo(
    () => createMeasurementOverlay(measurement, environment),
    [measurement, environment],
  );
  const form = useSweepForm(tabProps, overlay.minimumMHz);

  const savedRange = getSavedSweepRange(result);
  const savedCurve = useMemo(
    () => createSweepCurve(result.sweep, result.refImpedanceOhm),
    [result],
  );
  const points = runningSweep?.points ?? result.sweep;
  const curve = savedRange && !runningSweep ? savedCurve : null;
  const chartRange = runningSweep?.range ?? savedRange ?? form.range ?? form.prefilledRange;

  function runSweep(): void {
    if (form.range) void calculationStore.runSweep(getSweepFrequencies(form.range));
  }

  // Repeats a sweep that Recalculate replaced, and gives a measurement a curve to compare with.
  const runMissingSweep = useEffectEvent(() => {
    const isExpected = calculationStore.getLatestSweepRange() !== null || measurement !== null;
    const canRun = calculationStore.state.status === 'idle' && !openProjectStore.isStale;
    if (savedRange === null && isExpected && canRun) runSweep();
  });
  useEffect(() => runMissingSweep(), []);

  /** Also runs a sweep, unless the saved one already shows the new measurement. */
  function changeMeasurement(nextMeasurement: Measurement | null): void {
    openProjectStore.updateProject({ measurement: nextMeasurement });
    if (nextMeasurement === null) return;
    const { minimumMHz } = createMeasurementOverlay(nextMeasurement, environment);
    const range = includeMeasuredMinimum(chartRange, minimumMHz, environment);
    if (range === savedRange) return;
    onChangeOptions({ sweepFormValues: range });
    void calculationStore.runSweep(getSweepFrequencies(range));
  }

  return (
    <>
      <ScrollingTab
        viewport={
          <SweepViewport
            range={chartRange}
            points={points}
            curve={curve}
            overlay={overlay}
            designFrequencyMHz={environment.frequencyMHz}
            refImpedanceOhm={result.refImpedanceOhm}
            region={settingsStore.settings.iaruRegion}
            view={options.sweepView}
            onChangeView={sweepView => onChangeOptions({ sweepView })}
          />
        }
      >
        <View>
          <MeasurementSection
            measurement={measurement}
            refImpedanceOhm={overlay.refImpedanceOhm}
            chartRange={chartRange}
          />
          <SweepFindings
            curve={curve}
            designFrequencyMHz={environment.frequencyMHz}
            hasMeasurement={measurement !== null}
          />
        </View>
        <SweepFields
          form={form}
          onChange={sweepFormValues => onChangeOptions({ sweepFormValues })}
        />
        {curve && <BandwidthList curve={curve} />}
      </ScrollingTab>
      <SweepActionBar
        hasMeasurement={measurement !== null}
        isRangeSwept={dequal(form.values, savedRange)}
        isRangeValid={form.range !== null}
        onRunSweep={runSweep}
        onChangeMeasurement={changeMeasurement}
      />
    </>
  );
});
