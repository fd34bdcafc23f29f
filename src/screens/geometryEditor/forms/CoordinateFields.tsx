import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Columns } from '../../../components/layout/Columns';
import { useUnits } from '../../../components/theme/units';
import { useIsLargeText } from '../../../components/theme/useIsLargeText';
import type { WireEndpoints } from '../../../services/model/types';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { formatFieldValue } from '../../../services/units/quantity';
import { useEditor } from '../editorContext';
import { EditorField } from '../EditorField';
import { FIELD_RANGES } from '../fieldRanges';
import { useHasRegularWidth } from '../useHasRegularWidth';
import type { PlacementProps } from './wireFieldProps';

type CoordinateName = keyof WireEndpoints;

const ROWS_BY_END: CoordinateName[][] = [
  ['x1', 'y1', 'z1'],
  ['x2', 'y2', 'z2'],
];
const ROWS_BY_AXIS: CoordinateName[][] = [
  ['x1', 'x2'],
  ['y1', 'y2'],
  ['z1', 'z2'],
];
/** The most characters that fit in a row of three fields. */
const MAX_COMPACT_TEXT_LENGTH = 7;

/** Typed coordinates that the model does not get, because they give a zero-length wire. */
interface Rejection {
  endpoints: WireEndpoints;
  label: string;
}

export function CoordinateFields({ wire, frequencyMHz, onMove }: PlacementProps): ReactElement[] {
  const { inputGuard, setActiveEnd } = useEditor();
  const quantity = useUnits().getCoordinateQuantity(frequencyMHz);
  // Decided once, so that the fields do not move while the user types.
  const [hasLongValue] = useState(() =>
    ROWS_BY_END.flat().some(
      name => formatFieldValue(quantity, wire[name]).number.length > MAX_COMPACT_TEXT_LENGTH,
    ),
  );
  const needsWideFields = !useHasRegularWidth() || hasLongValue;
  const isStacked = useIsLargeText();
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

  function renderField(name: CoordinateName): ReactElement {
    const end = name.endsWith('1') ? 1 : 2;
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

  return (needsWideFields && !isStacked ? ROWS_BY_AXIS : ROWS_BY_END).map(names => (
    <Columns key={names.join()}>{names.map(renderField)}</Columns>
  ));
}
