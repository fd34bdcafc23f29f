import { dequal } from 'dequal';
import { useState, type ReactElement } from 'react';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import {
  applyWireVector,
  getWireVector,
  type WireVector,
} from '../../../services/model/edits/wireDirection';
import { QUANTITIES } from '../../../services/units/quantities';
import { EditorField, type EditorFieldProps } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { LabeledChips } from '../LabeledChips';
import { POSITION_OPTIONS } from './positionOptions';
import type { PlacementProps } from './wireFieldProps';

interface DirectionFieldsProps extends PlacementProps {
  initialAnchorPct: number;
}

export function DirectionFields({
  wire,
  frequencyMHz,
  onMove,
  initialAnchorPct,
}: DirectionFieldsProps): ReactElement {
  const units = useUnits();
  const [anchorPct, setAnchorPct] = useState(initialAnchorPct);
  // Held here because the coordinates are rounded, and a vertical wire has no azimuth.
  const [vector, setVector] = useState(() => getWireVector(wire));
  // Every keystroke starts from the wire as it was at focus, so rounding does not accumulate.
  const [baseline, setBaseline] = useState({ wire, vector });

  function getFieldProps(
    name: keyof WireVector,
  ): Pick<EditorFieldProps, 'value' | 'onChangeValue' | 'onEditingChange'> {
    return {
      value: vector[name],
      onEditingChange: () => setBaseline({ wire, vector }),
      onChangeValue: value => {
        const typedVector = { ...vector, [name]: value };
        const isUnchanged = dequal(typedVector, baseline.vector);
        setVector(typedVector);
        onMove(
          isUnchanged ? baseline.wire : applyWireVector(baseline.wire, typedVector, anchorPct),
        );
      },
    };
  }

  return (
    <>
      <EditorField
        label="Length"
        quantity={units.getLengthQuantity(frequencyMHz)}
        range={FIELD_RANGES.length}
        {...getFieldProps('lengthM')}
      />
      <Columns>
        <EditorField
          label="Azimuth"
          hint="0° is +X, 90° is +Y"
          quantity={QUANTITIES.angle}
          range={FIELD_RANGES.angle}
          {...getFieldProps('azimuthDeg')}
        />
        <EditorField
          label="Slope"
          hint="Up from end 1 to end 2"
          quantity={QUANTITIES.angle}
          range={FIELD_RANGES.slope}
          {...getFieldProps('elevationDeg')}
        />
      </Columns>
      <LabeledChips
        label="Keep in place"
        options={POSITION_OPTIONS}
        value={anchorPct}
        onChange={setAnchorPct}
      />
    </>
  );
}
