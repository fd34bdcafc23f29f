import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Columns } from '../../../components/layout/Columns';
import { Divider } from '../../../components/layout/Divider';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import type { SheetOption } from '../../../components/sheets/OptionSheet';
import { useUnits } from '../../../components/theme/units';
import type { SolverMethod } from '../../../services/model/types';
import { getWavelengthM } from '../../../services/model/wavelength';
import { useStores } from '../../../services/stores/storesContext';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { FREQUENCY_RANGE, getRangeErrorText } from '../../../services/units/valueRange';
import { useEditor } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { ConductorFields } from './ConductorFields';
import { GroundFields } from './GroundFields';
import { useEnvironmentForm } from './useEnvironmentForm';

const METHOD_OPTIONS: SheetOption<SolverMethod>[] = [
  {
    value: 'galerkin',
    label: 'Most accurate',
    description: 'Use this for an antenna that you will build.',
  },
  {
    value: 'pointMatching',
    label: 'MMANA-compatible',
    description: 'Classic MININEC3, for comparison with your desktop.',
  },
];

export const EnvironmentTab = observer(function EnvironmentTab() {
  return (
    <ScrollArea contentStyle={styles.content}>
      <Fragment key={useEditor().formRevision}>
        <SignalFields />
        <Divider />
        <GroundFields />
        <Divider />
        <ConductorFields />
        <Divider />
        <MethodField />
        <NotesField />
      </Fragment>
    </ScrollArea>
  );
});

const SignalFields = observer(function SignalFields() {
  const { environment, applyKeystroke } = useEnvironmentForm();
  const { frequencyMHz } = environment;
  const lengthQuantity = useUnits().getLengthQuantity(frequencyMHz);
  return (
    <Columns>
      <EditorField
        label="Frequency"
        quantity={QUANTITIES.frequency}
        range={FREQUENCY_RANGE}
        value={frequencyMHz}
        hint={`λ = ${formatQuantity(lengthQuantity, getWavelengthM(frequencyMHz))}`}
        errorText={getRangeErrorText(frequencyMHz, FREQUENCY_RANGE, QUANTITIES.frequency)}
        onChangeValue={value => applyKeystroke('frequency', { frequencyMHz: value })}
      />
      <EditorField
        label="Reference impedance"
        quantity={QUANTITIES.impedance}
        range={FIELD_RANGES.refImpedance}
        value={environment.refImpedanceOhm}
        onChangeValue={refImpedanceOhm =>
          applyKeystroke('reference impedance', { refImpedanceOhm })
        }
      />
    </Columns>
  );
});

const MethodField = observer(function MethodField() {
  const { environment, applyChoice } = useEnvironmentForm();
  return (
    <SelectField
      label="Calculation method"
      options={METHOD_OPTIONS}
      value={environment.solverMethod}
      hint={METHOD_OPTIONS.find(({ value }) => value === environment.solverMethod)?.description}
      onChange={solverMethod => applyChoice('calculation method', { solverMethod })}
    />
  );
});

const NotesField = observer(function NotesField() {
  const { openProjectStore } = useStores();
  return (
    <TextField
      label="Notes"
      multiline
      placeholder="Materials, site, what you measured"
      value={openProjectStore.project?.comment}
      onChangeText={comment => openProjectStore.updateProject({ comment })}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingTop: 10 } });
