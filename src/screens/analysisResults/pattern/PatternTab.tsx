import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GainLegend } from '../../../components/charts/surface/GainLegend';
import { PatternSurface } from '../../../components/charts/surface/PatternSurface';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { SelectField } from '../../../components/fields/SelectField';
import { Columns } from '../../../components/layout/Columns';
import { ContentPanel } from '../../../components/layout/ContentPanel';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { SizedView } from '../../../components/layout/SizedView';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../../components/theme/fontScale';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import { useUnits } from '../../../components/theme/units';
import type { Analysis, Polarization } from '../../../services/solver/resultTypes';
import type { Units } from '../../../services/units/quantities';
import { joinFormattedValue } from '../../../services/units/quantity';
import { DesignActionBar } from '../DesignActionBar';
import { LobeEnvelopeNote } from '../LobeEnvelopeNote';
import type { ResultTabProps } from '../resultTabProps';
import { formatAngle, PLANE_LABELS, POLARIZATION_LABELS } from '../resultText';
import { CursorControls } from './CursorControls';
import { describeCursor } from './cursorGain';
import { CutView } from './CutView';
import { OverlayField, type PatternOverlay } from './OverlayField';
import { showsLobeEnvelope, usePatternCursor } from './usePatternCursor';

/** The controls scroll when they would leave the plot less of the window than this. */
const MIN_VIEWPORT_WINDOW_FRACTION = 0.37;

const VIEW_OPTIONS = [
  { value: 'surface', label: '3D' },
  { value: 'azimuth', label: PLANE_LABELS.azimuth },
  { value: 'elevation', label: PLANE_LABELS.elevation },
] as const;

const POLARIZATION_OPTIONS = Object.entries(POLARIZATION_LABELS).map(([value, label]) => ({
  value: value as Polarization,
  label,
}));

function describeSurface({ gainDbi, azimuthMaxDeg, elevMaxDeg }: Analysis, units: Units): string {
  const direction = `azimuth ${formatAngle(azimuthMaxDeg)}, elevation ${formatAngle(elevMaxDeg)}`;
  return `3D pattern, peak ${joinFormattedValue(units.formatGain(gainDbi))} at ${direction}`;
}

export function PatternTab({
  project,
  result,
  options,
  onChangeOptions,
}: ResultTabProps): ReactElement {
  const units = useUnits();
  const minHeight = MIN_VIEWPORT_WINDOW_FRACTION * useWindowDimensions().height;
  const { patternView: view, polarization, patternOverlay: overlay } = options;
  const cursor = usePatternCursor(result, view, polarization);

  /** Only the cuts can show an overlay. */
  function changeOverlay(patternOverlay: PatternOverlay | null): void {
    const needsCut = patternOverlay !== null && view === 'surface';
    onChangeOptions({ patternOverlay, patternView: needsCut ? 'azimuth' : view });
  }

  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      <View style={[styles.viewport, { minHeight }]}>
        {view === 'surface' ? (
          <SizedView style={styles.surface}>
            {size => (
              <PatternSurface
                {...size}
                analysis={result}
                polarization={polarization}
                model={project}
                cursor={{ ...cursor, text: describeCursor(cursor, units) }}
                label={describeSurface(result, units)}
              />
            )}
          </SizedView>
        ) : (
          <CutView
            analysis={result}
            polarization={polarization}
            overlay={overlay}
            cursor={cursor}
          />
        )}
        <View style={styles.footer}>
          {view === 'surface' && <GainLegend referenceGainDbi={result.gainDbi} />}
          {showsLobeEnvelope(result, view) && <LobeEnvelopeNote />}
          <ChipGroup
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={patternView => onChangeOptions({ patternView })}
          />
        </View>
      </View>
      <ContentPanel fitsContent>
        <ScrollArea contentStyle={styles.controls}>
          <CursorControls cursor={cursor} />
          <Columns>
            <SelectField
              label="Polarisation"
              options={POLARIZATION_OPTIONS}
              value={polarization}
              onChange={value => onChangeOptions({ polarization: value })}
            />
            <OverlayField openProjectId={project.id} overlay={overlay} onChange={changeOverlay} />
          </Columns>
        </ScrollArea>
      </ContentPanel>
      <DesignActionBar />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  surface: { flex: 1 },
  footer: { gap: 4, paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 6 },
  controls: { gap: 10, paddingTop: 14, paddingBottom: 12 },
});
