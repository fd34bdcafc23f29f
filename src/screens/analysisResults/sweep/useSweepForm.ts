import { useMemo } from 'react';
import type { SweepRange } from '../../../services/rf/sweepRange';
import { validateModel } from '../../../services/solver/validation/validateModel';
import { useStores } from '../../../services/stores/storesContext';
import type { ResultTabProps } from '../resultTabProps';
import { getDefaultSweepRange } from './defaultSweepRange';
import { validateSweepForm, type SweepFormValidation, type SweepFormValues } from './sweepForm';

export interface SweepForm extends SweepFormValidation {
  values: SweepFormValues;
  prefilledRange: SweepRange;
  /** The first wire whose own segment count is too low for the stop frequency. */
  coarseWireIndex: number | null;
}

/** Call it in an observer component. */
export function useSweepForm(
  { project, result, options }: ResultTabProps,
  measuredMinimumMHz: number | null,
): SweepForm {
  const { openProjectStore, calculationStore, settingsStore } = useStores();
  const { isStale } = openProjectStore;
  const region = settingsStore.settings.iaruRegion;
  const defaultRange = useMemo(
    () => getDefaultSweepRange({ project, result }, { isStale, region, measuredMinimumMHz }),
    [project, result, isStale, region, measuredMinimumMHz],
  );
  const prefilledRange = calculationStore.getLatestSweepRange() ?? defaultRange;
  const values = options.sweepFormValues ?? prefilledRange;

  const { geometry, environment } = project;
  const frequencyMHz = values.stopMHz ?? environment.frequencyMHz;
  const { segmentCount, warnings } = useMemo(
    () => validateModel({ geometry, environment: { ...environment, frequencyMHz } }),
    [geometry, environment, frequencyMHz],
  );
  return {
    ...validateSweepForm(values, segmentCount),
    values,
    prefilledRange,
    coarseWireIndex: warnings.find(warning => warning.code === 'longSegment')?.wireIndex ?? null,
  };
}
