import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import type { WirePosition } from '../../../services/model/types';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { QUANTITIES } from '../../../services/units/quantities';
import { useEditor } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { useHasRegularWidth } from '../useHasRegularWidth';
import { POSITION_OPTIONS } from './positionOptions';
import type { ItemEdits } from './useItemEdits';

interface PositionFieldsProps extends ItemEdits<Partial<WirePosition>> {
  position: WirePosition;
}

/** Where a source or load is: its wire, and a percentage or a distance along it. */
export const PositionFields = observer(function PositionFields({
  position: { wireIndex, positionPct },
  onKeystroke,
  onChoice,
}: PositionFieldsProps) {
  const units = useUnits();
  const { geometry, environment } = useEditor().modelStore.project;
  const lengthM = wireIndex in geometry.wires ? getWireLengthM(geometry.wires[wireIndex]) : 0;
  const pctAtFocus = useRef(positionPct);
  const convertToDistanceM = (pct: number): number => lengthM * (pct / 100);
  // Invalid text restores the distance at focus, which must restore the percentage exactly.
  const convertToPct = (distanceM: number): number =>
    distanceM === convertToDistanceM(pctAtFocus.current)
      ? pctAtFocus.current
      : 100 * (distanceM / lengthM);
  // Converting the percentage back to a distance would not give exactly the typed value.
  const [typedDistanceM, setTypedDistanceM] = useState(NaN);
  const isTypedDistance = convertToPct(typedDistanceM) === positionPct;

  const hasThirdColumn = useHasRegularWidth();

  const distanceField = lengthM > 0 && (
    <EditorField
      label="From end 1"
      quantity={units.getCoordinateQuantity(environment.frequencyMHz)}
      range={{ minimum: 0, maximum: lengthM }}
      value={isTypedDistance ? typedDistanceM : convertToDistanceM(positionPct)}
      onEditingChange={() => {
        pctAtFocus.current = positionPct;
      }}
      onChangeValue={distanceM => {
        setTypedDistanceM(distanceM);
        onKeystroke({ positionPct: convertToPct(distanceM) });
      }}
    />
  );

  return (
    <>
      <Columns>
        <EditorField
          label="Wire"
          quantity={QUANTITIES.dimensionless}
          range={{ minimum: 1, maximum: geometry.wires.length, isInteger: true }}
          value={wireIndex + 1}
          onChangeValue={wireNumber => onKeystroke({ wireIndex: wireNumber - 1 })}
        />
        <EditorField
          label="Position"
          quantity={QUANTITIES.percentage}
          range={FIELD_RANGES.position}
          value={positionPct}
          onChangeValue={value => onKeystroke({ positionPct: value })}
        />
        {hasThirdColumn && distanceField}
      </Columns>
      {!hasThirdColumn && distanceField}
      <ChipGroup
        label="Position"
        options={POSITION_OPTIONS}
        value={positionPct}
        onChange={value => onChoice({ positionPct: value })}
      />
    </>
  );
});
