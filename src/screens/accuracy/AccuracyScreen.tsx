import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../components/layout/Columns';
import { MetricDisplay } from '../../components/layout/MetricDisplay';
import { NoteSection } from '../../components/layout/NoteSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollingPanel } from '../../components/layout/ScrollingPanel';
import { Section } from '../../components/layout/Section';
import { ValueRow } from '../../components/layout/ValueRow';
import { AppText } from '../../components/theme/AppText';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import {
  MAX_FREQUENCY_MHZ,
  MAX_SEGMENT_COUNT,
  MAX_SWEEP_POINT_COUNT,
  MIN_FREQUENCY_MHZ,
  MIN_SWEEP_POINT_COUNT,
} from '../../services/model/limits';
import type { ScreenProps } from '../routes';
import {
  APPROXIMATION_NOTES,
  CUTTING_NOTES,
  HEADLINE_CAPTION,
  HEADLINE_FIGURES,
  METHOD_NOTES,
} from './accuracyNotes';

export function AccuracyScreen({ navigation }: ScreenProps<'Accuracy'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Accuracy and limits" onBack={navigation.goBack} />
      <ScrollingPanel
        header={
          <View style={styles.header}>
            <Columns>
              {HEADLINE_FIGURES.map(figure => (
                <MetricDisplay key={figure.label} {...figure} color="resultAccent" />
              ))}
            </Columns>
            <AppText variant="caption" color="textSecondary">
              {HEADLINE_CAPTION}
            </AppText>
          </View>
        }
      >
        <NoteSection title="The two calculation methods" notes={METHOD_NOTES} />
        <Section title="Limits">
          <ValueRow
            label="Frequency"
            value={{ number: `${MIN_FREQUENCY_MHZ} to ${MAX_FREQUENCY_MHZ}`, unit: 'MHz' }}
          />
          <ValueRow label="Segments" value={`Up to ${MAX_SEGMENT_COUNT}`} />
          <ValueRow
            label="Sweep steps"
            value={`${MIN_SWEEP_POINT_COUNT} to ${MAX_SWEEP_POINT_COUNT}`}
          />
          <ValueRow label="Imported file" value={{ number: 'Up to 1', unit: 'MB' }} />
        </Section>
        <NoteSection title="Where a real antenna differs" notes={APPROXIMATION_NOTES} />
        <NoteSection title="Before you cut" notes={CUTTING_NOTES} />
      </ScrollingPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 8, paddingHorizontal: SCREEN_GUTTER },
});
