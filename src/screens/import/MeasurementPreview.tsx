import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFrequencyScale } from '../../components/charts/sweep/sweepScales';
import { SwrChart } from '../../components/charts/sweep/SwrChart';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SettingRow } from '../../components/layout/SettingRow';
import { SizedView } from '../../components/layout/SizedView';
import { ValueRow } from '../../components/layout/ValueRow';
import { Viewport } from '../../components/layout/Viewport';
import type { SweepMeasurement } from '../../services/formats/touchstone/readMeasurement';
import { ANALYZER_IMPEDANCE_OHM } from '../../services/optimization/measuredDip';
import { findLowestSwrIndex, getFrequencyRange } from '../../services/rf/sweepAnalysis';
import { findBandsInRange } from '../../services/rf/sweepRange';
import { computeSwr } from '../../services/rf/swr';
import { useStores } from '../../services/stores/storesContext';
import { formatSwr, QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import { ProjectPickerSheet } from '../common/ProjectPickerSheet';

interface MeasurementPreviewProps {
  measurement: SweepMeasurement;
  /** Rejects when the project cannot be read. */
  onSave: (projectId: string) => Promise<void>;
  onCancel: () => void;
}

export const MeasurementPreview = observer(function MeasurementPreview({
  measurement,
  onSave,
  onCancel,
}: MeasurementPreviewProps): ReactElement {
  const { openProjectStore, projectListStore, settingsStore } = useStores();
  const [project, setProject] = useState(openProjectStore.project);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const points = useMemo(
    () =>
      measurement.points.map(point => ({
        ...point,
        swr: computeSwr(point, ANALYZER_IMPEDANCE_OHM),
      })),
    [measurement],
  );
  const range = getFrequencyRange(points);
  const lowest = points[findLowestSwrIndex(points)];
  const { formatValue } = QUANTITIES.frequency;
  const rangeText = `${formatValue(range.startMHz).number}–${formatValue(range.stopMHz).number}`;
  const lowestText = `at ${formatQuantity(QUANTITIES.frequency, lowest.frequencyMHz)}`;

  return (
    <>
      <Viewport height={262}>
        <View
          accessible
          role="img"
          aria-label={`Measured SWR, ${rangeText} MHz. Lowest ${formatSwr(lowest.swr)} ${lowestText}.`}
          style={styles.chart}
        >
          <SizedView style={styles.chart}>
            {size => (
              <SwrChart
                {...size}
                frequencyScale={createFrequencyScale(range, size.width)}
                bands={findBandsInRange(
                  range,
                  lowest.frequencyMHz,
                  settingsStore.settings.iaruRegion,
                )}
                points={[]}
                measuredPoints={points}
                designFrequencyMHz={lowest.frequencyMHz}
                measuredMinimumMHz={null}
                cursor={null}
              />
            )}
          </SizedView>
        </View>
      </Viewport>
      <ContentPanel>
        <ScrollArea>
          <View>
            <ValueRow label="Sweep" value={{ number: rangeText, unit: 'MHz' }} />
            <ValueRow label="Readings" value={String(points.length)} />
            <ValueRow
              label="Lowest SWR"
              value={{ number: formatSwr(lowest.swr), unit: lowestText }}
            />
            <SettingRow
              label="Antenna"
              value={project?.name ?? 'None chosen'}
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
          {project?.measurement ? (
            <InlineAlert
              tone="warning"
              message="This replaces the antenna’s earlier measurement."
            />
          ) : (
            <InlineAlert message="Save this measurement with the antenna you built, and Wirelobe tells you how much to trim." />
          )}
        </ScrollArea>
      </ContentPanel>
      <ActionBar alerts={hasSaveFailed && <InlineAlert tone="danger" title="Could not save" />}>
        <Button title="Cancel" variant="secondary" onPress={onCancel} />
        {project ? (
          <Button
            title="Save measurement"
            flexGrow={1}
            onPress={() => onSave(project.id).catch(() => setHasSaveFailed(true))}
          />
        ) : (
          <Button title="Choose antenna" flexGrow={1} onPress={() => setIsPickerOpen(true)} />
        )}
      </ActionBar>
      {isPickerOpen && (
        <ProjectPickerSheet
          title="Which antenna did you measure?"
          onPick={async ({ id }) => setProject(await projectListStore.loadProject(id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ chart: { flex: 1, marginVertical: 6 } });
