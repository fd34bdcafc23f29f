import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { NumberField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { WireView } from '../../components/geometry/WireView';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { ValueRow } from '../../components/layout/ValueRow';
import { Viewport } from '../../components/layout/Viewport';
import { supplyFrequency, type MaaImport } from '../../services/formats/maa/importMaa';
import { GROUND_NAMES } from '../../services/model/groundNames';
import { MAX_NAME_LENGTH } from '../../services/model/limits';
import type { ProjectDraft } from '../../services/model/types';
import { QUANTITIES } from '../../services/units/quantities';
import { FREQUENCY_RANGE, getRangeErrorText, isInRange } from '../../services/units/valueRange';

interface ModelPreviewProps {
  maaImport: MaaImport;
  onConfirm: (draft: ProjectDraft) => void;
  onCancel: () => void;
}

export function ModelPreview({ maaImport, onConfirm, onCancel }: ModelPreviewProps): ReactElement {
  const { geometry, environment } = maaImport.draft;
  const [name, setName] = useState(maaImport.draft.name);
  const [frequencyMHz, setFrequencyMHz] = useState(environment.frequencyMHz || null);
  const asksForFrequency = !isInRange(environment.frequencyMHz, FREQUENCY_RANGE);
  const draft = useMemo(
    () =>
      isInRange(frequencyMHz, FREQUENCY_RANGE) ? supplyFrequency(maaImport, frequencyMHz) : null,
    [maaImport, frequencyMHz],
  );
  const hasName = name.trim() !== '';

  return (
    <>
      <Viewport height={262}>
        <WireView model={draft ?? maaImport.draft} />
      </Viewport>
      <ContentPanel>
        <ScrollArea>
          <TextField
            label="Name"
            value={name}
            maxLength={MAX_NAME_LENGTH}
            errorText={hasName ? null : 'Enter a name'}
            onChangeText={setName}
          />
          {asksForFrequency && (
            <NumberField
              label="Frequency"
              quantity={QUANTITIES.frequency}
              value={frequencyMHz}
              hint="This file gives none. Enter the one the antenna is for."
              errorText={
                frequencyMHz === null
                  ? null
                  : getRangeErrorText(frequencyMHz, FREQUENCY_RANGE, QUANTITIES.frequency)
              }
              onChangeValue={setFrequencyMHz}
            />
          )}
          <View>
            <ValueRow label="Wires" value={String(geometry.wires.length)} />
            {!asksForFrequency && (
              <ValueRow
                label="Frequency"
                value={QUANTITIES.frequency.formatValue(environment.frequencyMHz)}
              />
            )}
            <ValueRow label="Sources" value={String(geometry.sources.length)} />
            {geometry.loads.length > 0 && (
              <ValueRow label="Loads" value={String(geometry.loads.length)} />
            )}
            <ValueRow label="Ground" value={GROUND_NAMES[environment.groundType]} isLast />
          </View>
          {maaImport.notes.map(note => (
            <InlineAlert key={note} message={note} />
          ))}
        </ScrollArea>
      </ContentPanel>
      <ActionBar>
        <Button title="Cancel" variant="secondary" onPress={onCancel} />
        <Button
          title="Confirm import"
          icon={Check}
          flexGrow={1}
          isDisabled={!hasName || draft === null}
          onPress={() => draft && onConfirm({ ...draft, name: name.trim() })}
        />
      </ActionBar>
    </>
  );
}
