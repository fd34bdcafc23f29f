import { observer } from 'mobx-react-lite';
import { Columns } from '../../../components/layout/Columns';
import { Divider } from '../../../components/layout/Divider';
import { AppText } from '../../../components/theme/AppText';
import { replaceSource } from '../../../services/model/edits/itemEdits';
import type { Source } from '../../../services/model/types';
import { QUANTITIES } from '../../../services/units/quantities';
import { useEditor } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { PositionFields } from './PositionFields';
import { useItemEdits } from './useItemEdits';

export const SourceForm = observer(function SourceForm({ index }: { index: number }) {
  const source = useEditor().modelStore.project.geometry.sources[index];
  const edits = useItemEdits<Partial<Source>>({ type: 'source', index }, (model, changes) =>
    replaceSource(model, index, { ...source, ...changes }),
  );
  return (
    <>
      <PositionFields position={source} {...edits} />
      <Divider />
      <Columns>
        <EditorField
          label="Voltage"
          quantity={QUANTITIES.voltage}
          range={FIELD_RANGES.magnitude}
          value={source.voltage}
          onChangeValue={voltage => edits.onKeystroke({ voltage })}
        />
        <EditorField
          label="Phase"
          quantity={QUANTITIES.angle}
          range={FIELD_RANGES.angle}
          value={source.phaseDeg}
          onChangeValue={phaseDeg => edits.onKeystroke({ phaseDeg })}
        />
      </Columns>
      <AppText variant="caption" color="textSecondary">
        Voltage and phase change the SWR and pattern only when there are several sources. At 0°, a
        source drives current from end 1 toward end 2.
      </AppText>
    </>
  );
});
