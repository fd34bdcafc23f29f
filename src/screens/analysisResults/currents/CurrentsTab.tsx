import type { FlashListRef } from '@shopify/flash-list';
import { useContext, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsStaleContext } from '../../../components/charts/chartStyle';
import { CurrentsView } from '../../../components/charts/currents/CurrentsView';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { findPositionPoint } from '../../../components/geometry/wireView/wireScene';
import { ContentPanel } from '../../../components/layout/ContentPanel';
import { SizedView } from '../../../components/layout/SizedView';
import { Viewport } from '../../../components/layout/Viewport';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../../components/theme/fontScale';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import type { Geometry, Source } from '../../../services/model/types';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity, type Quantity } from '../../../services/units/quantity';
import { DesignActionBar } from '../DesignActionBar';
import type { ResultProps } from '../resultTabProps';
import {
  createCurrentQuantity,
  createCurrentRows,
  findKeyRowIndex,
  type CurrentRow,
} from './currentRows';
import { CurrentsTable } from './CurrentsTable';

/** The chips are not virtualized. With more wires, the drawing and the list select one. */
const MAX_WIRE_CHIP_COUNT = 60;
/** The sources and loads of an edited model may not be those of its stale result. */
const UNKNOWN_GEOMETRY: Geometry = { wires: [], sources: [], loads: [] };

function getMagnitudeHeading(sources: Source[], currentQuantity: Quantity): string {
  const excitation =
    sources.length === 1 ? ` at ${formatQuantity(QUANTITIES.voltage, sources[0].voltage)}` : '';
  return `Magnitude${excitation}, ${currentQuantity.formatValue(0).unit}`;
}

export function CurrentsTab({ project, result }: ResultProps): ReactElement {
  const { currents } = result;
  const { wires, sources, loads } = useContext(IsStaleContext)
    ? UNKNOWN_GEOMETRY
    : project.geometry;
  const listRef = useRef<FlashListRef<CurrentRow>>(null);
  const rows = useMemo(() => createCurrentRows(currents, sources), [currents, sources]);
  const currentQuantity = useMemo(() => createCurrentQuantity(currents), [currents]);
  const [selectedIndex, setSelectedIndex] = useState(() => findKeyRowIndex(rows));
  const selectedSegment = currents[selectedIndex];
  const calloutText = `Wire ${selectedSegment.wireIndex + 1} · ${formatQuantity(currentQuantity, selectedSegment.mag)}`;
  const wireOptions = [...new Set(currents.map(segment => segment.wireIndex))].map(
    (value, index) => ({
      value,
      label: `${index === 0 ? 'Wire ' : ''}${value + 1}`,
    }),
  );

  function scrollToSegment(index: number): void {
    setSelectedIndex(index);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      <Viewport height={230}>
        <SizedView style={styles.drawing}>
          {size => (
            <CurrentsView
              {...size}
              currents={currents}
              frequencyMHz={result.frequencyMHz}
              sourcePoints={sources.flatMap(source => findPositionPoint(wires, source) ?? [])}
              loadPoints={loads.flatMap(load => findPositionPoint(wires, load) ?? [])}
              selectedIndex={selectedIndex}
              calloutText={calloutText}
              label={`Currents along the wires. Selected: ${calloutText}`}
              onSelect={scrollToSegment}
            />
          )}
        </SizedView>
      </Viewport>
      <ContentPanel style={styles.panel}>
        {wireOptions.length > 1 && wireOptions.length <= MAX_WIRE_CHIP_COUNT && (
          <View style={styles.chips}>
            <ChipGroup
              label="Wire"
              options={wireOptions}
              value={selectedSegment.wireIndex}
              onChange={wireIndex => scrollToSegment(findKeyRowIndex(rows, wireIndex))}
            />
          </View>
        )}
        <CurrentsTable
          ref={listRef}
          rows={rows}
          magnitudeHeading={getMagnitudeHeading(sources, currentQuantity)}
          currentQuantity={currentQuantity}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ContentPanel>
      <DesignActionBar />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1 },
  panel: { paddingTop: 10 },
  chips: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 2 },
});
