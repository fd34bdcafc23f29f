import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Option } from '../../../components/controls/option';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Columns } from '../../../components/layout/Columns';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { AppText } from '../../../components/theme/AppText';
import { replaceLoad } from '../../../services/model/edits/itemEdits';
import {
  computeResonanceMHz,
  convertLoad,
  getLoadKind,
  type LoadKind,
} from '../../../services/model/edits/loadEdits';
import type { Load, RlcLoad, RxLoad } from '../../../services/model/types';
import { computeLoadImpedance } from '../../../services/rf/loadImpedance';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { useEditor, useGuardedAction } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { PositionFields } from './PositionFields';
import { useItemEdits } from './useItemEdits';

const KIND_OPTIONS: Option<LoadKind>[] = [
  { value: 'series', label: 'Series RLC' },
  { value: 'parallel', label: 'Parallel (trap)' },
  { value: 'RX', label: 'R + jX' },
];

export const LoadForm = observer(function LoadForm({ index }: { index: number }) {
  const runGuarded = useGuardedAction();
  const { geometry, environment } = useEditor().modelStore.project;
  const { frequencyMHz } = environment;
  const load = geometry.loads[index];
  const kind = getLoadKind(load);
  const { onKeystroke, onChoice } = useItemEdits<Load>({ type: 'load', index }, (model, newLoad) =>
    replaceLoad(model, index, newLoad),
  );

  function changeKind(newKind: LoadKind): void {
    const { re: zR, im: zX } = computeLoadImpedance(load, frequencyMHz);
    onChoice(convertLoad(load, newKind, { frequencyMHz, zR, zX }));
  }

  return (
    <>
      {!environment.loadsEnabled && (
        <InlineAlert
          tone="warning"
          message="Loads are left out of the calculation. Include them on the Loads tab."
        />
      )}
      <PositionFields
        position={load}
        onKeystroke={changes => onKeystroke({ ...load, ...changes })}
        onChoice={changes => onChoice({ ...load, ...changes })}
      />
      {kind === null ? (
        <InlineAlert message="This load is a formula from the imported file. It is calculated and exported as it is, and only its position can be changed." />
      ) : (
        <SegmentedControl
          label="Load type"
          options={KIND_OPTIONS}
          value={kind}
          onChange={newKind => runGuarded(() => changeKind(newKind))}
        />
      )}
      {load.type === 'RLC' && <ComponentFields load={load} onChange={onKeystroke} />}
      {load.type === 'RX' && <ImpedanceFields load={load} onChange={onKeystroke} />}
    </>
  );
});

interface LoadFieldsProps<LoadType> {
  load: LoadType;
  onChange: (load: LoadType) => void;
}

function ComponentFields({ load, onChange }: LoadFieldsProps<RlcLoad>): ReactElement {
  const range = FIELD_RANGES.magnitude;
  const isResonant = load.l > 0 && load.c > 0;
  return (
    <>
      <Columns>
        <EditorField
          label="Inductance"
          quantity={QUANTITIES.inductance}
          range={range}
          value={load.l}
          onChangeValue={l => onChange({ ...load, l })}
        />
        <EditorField
          label="Capacitance"
          quantity={QUANTITIES.capacitance}
          range={range}
          value={load.c}
          onChangeValue={c => onChange({ ...load, c })}
        />
      </Columns>
      <Columns>
        <EditorField
          label="Resistance"
          quantity={QUANTITIES.impedance}
          range={range}
          value={load.r}
          onChangeValue={r => onChange({ ...load, r })}
        />
        <EditorField
          label="Q"
          quantity={QUANTITIES.dimensionless}
          range={range}
          value={load.qualityFactor}
          onChangeValue={qualityFactor => onChange({ ...load, qualityFactor })}
        />
      </Columns>
      <AppText variant="caption" color="textSecondary">
        {isResonant &&
          `Resonant at ${formatQuantity(QUANTITIES.frequency, computeResonanceMHz(load))}. `}
        A value of 0 leaves that part out, and a Q of 0 means no loss.
      </AppText>
    </>
  );
}

function ImpedanceFields({ load, onChange }: LoadFieldsProps<RxLoad>): ReactElement {
  return (
    <Columns>
      <EditorField
        label="Resistance"
        quantity={QUANTITIES.impedance}
        range={FIELD_RANGES.magnitude}
        value={load.r}
        onChangeValue={r => onChange({ ...load, r })}
      />
      <EditorField
        label="Reactance"
        hint="Negative is capacitive"
        quantity={QUANTITIES.impedance}
        range={FIELD_RANGES.reactance}
        value={load.x}
        onChangeValue={x => onChange({ ...load, x })}
      />
    </Columns>
  );
}
