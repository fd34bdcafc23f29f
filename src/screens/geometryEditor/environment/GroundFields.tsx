import { observer } from 'mobx-react-lite';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import { computeBounds } from '../../../services/model/bounds';
import { SOIL_PRESETS } from '../../../services/model/soils';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity, type Quantity } from '../../../services/units/quantity';
import { useEditor, useGuardedAction } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { LabeledChips } from '../LabeledChips';
import { GroundPicker } from './GroundPicker';
import { useEnvironmentForm } from './useEnvironmentForm';

const SOIL_OPTIONS = SOIL_PRESETS.map(({ name, soil }) => ({ label: name, value: soil }));

export const GroundFields = observer(function GroundFields() {
  const { environment, applyChoice } = useEnvironmentForm();
  const runGuarded = useGuardedAction();
  return (
    <>
      <GroundPicker
        value={environment.groundType}
        onChange={groundType => runGuarded(() => applyChoice('ground', { groundType }))}
      />
      {environment.groundType !== 'free' && <HeightField />}
      {environment.groundType === 'real' && <SoilFields />}
    </>
  );
});

const HeightField = observer(function HeightField() {
  const { distance } = useUnits();
  const { wires } = useEditor().modelStore.project.geometry;
  const { environment, applyKeystroke } = useEnvironmentForm();
  const clearanceM = computeBounds(wires).minimum.z + environment.groundHeightM;
  return (
    <EditorField
      label="Height above ground"
      quantity={distance}
      range={FIELD_RANGES.height}
      value={environment.groundHeightM}
      hint={`Added to every Z. ${describeClearance(clearanceM, distance)}`}
      errorText={clearanceM < 0 ? describeClearance(clearanceM, distance) : null}
      onChangeValue={groundHeightM => applyKeystroke('height', { groundHeightM })}
    />
  );
});

function describeClearance(clearanceM: number, distance: Quantity): string {
  if (clearanceM === 0) return 'The antenna touches the ground.';
  const distanceText = formatQuantity(distance, Math.abs(clearanceM));
  return `The lowest point is ${distanceText} ${clearanceM > 0 ? 'high' : 'below the ground'}.`;
}

const SoilFields = observer(function SoilFields() {
  const { environment, applyChoice, applyKeystroke } = useEnvironmentForm();
  const preset = SOIL_PRESETS.find(
    ({ soil }) =>
      soil.groundPermittivity === environment.groundPermittivity &&
      soil.groundConductivity === environment.groundConductivity,
  );
  return (
    <>
      <LabeledChips
        label="Soil"
        options={SOIL_OPTIONS}
        value={preset?.soil}
        onChange={soil => applyChoice('soil', soil)}
      />
      <Columns>
        <EditorField
          label="Permittivity"
          quantity={QUANTITIES.dimensionless}
          range={FIELD_RANGES.permittivity}
          value={environment.groundPermittivity}
          onChangeValue={groundPermittivity => applyKeystroke('soil', { groundPermittivity })}
        />
        <EditorField
          label="Conductivity"
          quantity={QUANTITIES.conductivity}
          range={FIELD_RANGES.conductivity}
          value={environment.groundConductivity}
          onChangeValue={groundConductivity => applyKeystroke('soil', { groundConductivity })}
        />
      </Columns>
    </>
  );
});
