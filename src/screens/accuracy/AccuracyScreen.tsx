import type { ReactElement } from 'react';
import { NoteSection } from '../../components/layout/NoteSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollingPanel } from '../../components/layout/ScrollingPanel';
import { Section } from '../../components/layout/Section';
import { ValueRow } from '../../components/layout/ValueRow';
import {
  MAX_FREQUENCY_MHZ,
  MAX_SEGMENT_COUNT,
  MAX_SWEEP_POINT_COUNT,
  MIN_FREQUENCY_MHZ,
  MIN_SWEEP_POINT_COUNT,
} from '../../services/model/limits';
import type { ScreenProps } from '../routes';
import { APPROXIMATION_NOTES, CUTTING_NOTES } from './accuracyNotes';

export function AccuracyScreen({ navigation }: ScreenProps<'Accuracy'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Accuracy and limits" onBack={navigation.goBack} />
      <ScrollingPanel header={null}>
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
        <NoteSection title="Where a model differs" notes={APPROXIMATION_NOTES} />
        <NoteSection title="Before you cut" notes={CUTTING_NOTES} />
      </ScrollingPanel>
    </Screen>
  );
}
