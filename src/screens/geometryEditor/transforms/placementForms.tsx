import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import type { Option } from '../../../components/controls/option';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import {
  findGroundedPoints,
  moveModel,
  rotateModel,
  type Axis,
} from '../../../services/model/edits/transforms';
import type { Model } from '../../../services/model/types';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { LabeledChips } from '../LabeledChips';
import { TransformSheet } from './TransformSheet';

const AXIS_OPTIONS: Option<Axis>[] = [
  { value: 'z', label: 'Z, turn' },
  { value: 'x', label: 'X, roll' },
  { value: 'y', label: 'Y, tilt' },
];

const ANGLE_OPTIONS = [-90, -45, 45, 90, 180].map(value => ({
  value,
  label: formatQuantity(QUANTITIES.angle, value),
}));

export function MoveForm({ model }: { model: Model }): ReactElement {
  const quantity = useUnits().getCoordinateQuantity(model.environment.frequencyMHz);
  const [offsetM, setOffsetM] = useState({ x: 0, y: 0, z: 0 });
  // Raising a grounded antenna would stretch its grounded wires.
  const isGrounded = findGroundedPoints(model).length > 0;
  const axes: Axis[] = isGrounded ? ['x', 'y'] : ['x', 'y', 'z'];
  return (
    <TransformSheet
      title="Move"
      description="The antenna was moved"
      result={moveModel(model, offsetM)}
      note={
        isGrounded
          ? 'This antenna is connected to the ground, so it stays at its height.'
          : 'These distances are added to both ends of every wire.'
      }
    >
      <Columns>
        {axes.map(axis => (
          <EditorField
            key={axis}
            label={`Along ${axis.toUpperCase()}`}
            quantity={quantity}
            range={FIELD_RANGES.coordinate}
            value={offsetM[axis]}
            onChangeValue={value => setOffsetM({ ...offsetM, [axis]: value })}
          />
        ))}
      </Columns>
    </TransformSheet>
  );
}

export function RotateForm({ model }: { model: Model }): ReactElement {
  const [axis, setAxis] = useState<Axis>('z');
  const [angleDeg, setAngleDeg] = useState(0);
  // Tilting about one grounded point would stretch the wires at the others.
  const canTilt = findGroundedPoints(model).length <= 1;
  const direction = axis === 'z' ? 'above' : `+${axis.toUpperCase()}`;
  return (
    <TransformSheet
      title="Rotate"
      description="The antenna was rotated"
      result={rotateModel(model, axis, angleDeg)}
      note={`A positive angle is anticlockwise, seen from ${direction}.${canTilt ? '' : ' An antenna with several ground connections cannot tilt.'}`}
    >
      {canTilt && (
        <LabeledChips
          label="About the axis"
          options={AXIS_OPTIONS}
          value={axis}
          onChange={setAxis}
        />
      )}
      <EditorField
        label="Angle"
        quantity={QUANTITIES.angle}
        range={FIELD_RANGES.angle}
        value={angleDeg}
        onChangeValue={setAngleDeg}
      />
      <ChipGroup
        label="Common angles"
        options={ANGLE_OPTIONS}
        value={angleDeg}
        onChange={setAngleDeg}
      />
    </TransformSheet>
  );
}
