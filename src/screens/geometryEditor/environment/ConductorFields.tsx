import { observer } from 'mobx-react-lite';
import { Checkbox } from '../../../components/controls/Checkbox';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { SelectField } from '../../../components/fields/SelectField';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import {
  CONDUCTOR_MATERIALS,
  type ConductorMaterialId,
} from '../../../services/model/conductorMaterials';
import type { Insulation } from '../../../services/model/types';
import { INSULATION_PERMITTIVITIES } from '../../../services/templates/insulation';
import { QUANTITIES } from '../../../services/units/quantities';
import { useGuardedAction } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { useEnvironmentForm } from './useEnvironmentForm';

const METAL_OPTIONS = Object.entries(CONDUCTOR_MATERIALS).map(([id, { name }]) => ({
  value: id as ConductorMaterialId,
  label: name,
}));

const PLASTIC_OPTIONS = [
  { label: 'PVC', value: INSULATION_PERMITTIVITIES.pvc },
  { label: 'Polyethylene', value: INSULATION_PERMITTIVITIES.polyethylene },
  { label: 'PTFE', value: INSULATION_PERMITTIVITIES.ptfe },
];

const DEFAULT_INSULATION: Insulation = {
  thicknessMm: 0.6,
  permittivity: INSULATION_PERMITTIVITIES.pvc,
};

export const ConductorFields = observer(function ConductorFields() {
  const { environment, applyChoice } = useEnvironmentForm();
  const runGuarded = useGuardedAction();
  const { conductorMaterial, insulation } = environment;
  return (
    <>
      <SelectField
        label="Metal"
        options={METAL_OPTIONS}
        value={conductorMaterial}
        onChange={value => applyChoice('metal', { conductorMaterial: value })}
      />
      <Checkbox
        label="Insulated wire"
        isChecked={insulation !== null}
        onChange={isInsulated =>
          runGuarded(() =>
            applyChoice('insulation', { insulation: isInsulated ? DEFAULT_INSULATION : null }),
          )
        }
      />
      {insulation && <InsulationFields insulation={insulation} />}
    </>
  );
});

const InsulationFields = observer(function InsulationFields({
  insulation,
}: {
  insulation: Insulation;
}) {
  const units = useUnits();
  const { applyChoice, applyKeystroke } = useEnvironmentForm();
  const typeValue = (changes: Partial<Insulation>): void =>
    applyKeystroke('insulation', { insulation: { ...insulation, ...changes } });
  return (
    <>
      <ChipGroup
        label="Insulation"
        options={PLASTIC_OPTIONS}
        value={insulation.permittivity}
        onChange={permittivity =>
          applyChoice('insulation', { insulation: { ...insulation, permittivity } })
        }
      />
      <Columns>
        <EditorField
          label="Wall thickness"
          quantity={units.thickness}
          range={FIELD_RANGES.insulationThickness}
          value={insulation.thicknessMm}
          onChangeValue={thicknessMm => typeValue({ thicknessMm })}
        />
        <EditorField
          label="Dielectric constant"
          quantity={QUANTITIES.dimensionless}
          range={FIELD_RANGES.permittivity}
          value={insulation.permittivity}
          onChangeValue={permittivity => typeValue({ permittivity })}
        />
      </Columns>
    </>
  );
});
