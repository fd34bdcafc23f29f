import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import type { WireEndpoints } from '../../../services/model/types';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { useEditor } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import type { PlacementProps } from './wireFieldProps';

type CoordinateName = keyof WireEndpoints;

/** Typed coordinates that the model does not get, because they give a zero-length wire. */
interface Rejection {
  endpoints: WireEndpoints;
  label: string;
}

export function CoordinateFields({ wire, frequencyMHz, onMove }: PlacementProps): ReactElement[] {
  const { inputGuard, setActiveEnd } = useEditor();
  const quantity = useUnits().getCoordinateQuantity(frequencyMHz);
  const wireAtFocus = useRef(wire);
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const endpoints = rejection?.endpoints ?? wire;
  const isRejected = rejection !== null;

  useEffect(() => {
    if (!isRejected) return;
    inputGuard.setFieldInvalid('the two ends', true);
    return () => inputGuard.setFieldInvalid('the two ends', false);
  }, [isRejected, inputGuard]);

  // A rejected value stays in its field, and is applied once another field separates the ends.
  function handleChange(name: CoordinateName, value: number): void {
    const typedEndpoints = { ...endpoints, [name]: value };
    const hasLength = getWireLengthM(typedEndpoints) > 0;
    setRejection(hasLength ? null : { endpoints: typedEndpoints, label: name.toUpperCase() });
    onMove(hasLength ? typedEndpoints : wireAtFocus.current);
  }

  function renderField(name: CoordinateName, end: 1 | 2): ReactElement {
    const label = name.toUpperCase();
    return (
      <EditorField
        key={name}
        label={label}
        quantity={quantity}
        range={FIELD_RANGES.coordinate}
        value={endpoints[name]}
        errorText={rejection?.label === label ? 'The two ends must differ' : null}
        onChangeValue={value => handleChange(name, value)}
        onEditingChange={isEditing => {
          wireAtFocus.current = wire;
          setActiveEnd(isEditing ? end : null);
        }}
      />
    );
  }

  return ([1, 2] as const).map(end => (
    <Columns key={end}>
      {(['x', 'y', 'z'] as const).map(axis => renderField(`${axis}${end}`, end))}
    </Columns>
  ));
}
