import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Checkbox } from '../../../components/controls/Checkbox';
import type { Option } from '../../../components/controls/option';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import {
  findLinkedEnds,
  moveWire,
  type LinkedEnd,
} from '../../../services/model/edits/endpointEdits';
import { replaceWire } from '../../../services/model/edits/itemEdits';
import { suggestAnchorPct } from '../../../services/model/edits/wireDirection';
import type { Wire, WireEndpoints } from '../../../services/model/types';
import { useEditor } from '../editorContext';
import { CoordinateFields } from './CoordinateFields';
import { DirectionFields } from './DirectionFields';
import { MeshFields } from './MeshFields';
import { TubingFields } from './TubingFields';
import { useItemEdits } from './useItemEdits';

export type WireFormPage = 'ends' | 'direction' | 'tubing';

const PAGE_OPTIONS: Option<WireFormPage>[] = [
  { value: 'ends', label: 'Ends' },
  { value: 'direction', label: 'Length and direction' },
  { value: 'tubing', label: 'Tubing' },
];

const MAX_LISTED_WIRE_COUNT = 3;

interface WireFormProps {
  index: number;
  page: WireFormPage;
  onPageChange: (page: WireFormPage) => void;
}

export const WireForm = observer(function WireForm({ index, page, onPageChange }: WireFormProps) {
  const { project, validation } = useEditor().modelStore;
  const { wires } = project.geometry;
  // Found once, so that a half-typed coordinate neither captures nor drops another wire's end.
  const [linkedEnds] = useState(() => findLinkedEnds(wires, index));
  const [movesLinkedEnds, setMovesLinkedEnds] = useState(true);
  const item = { type: 'wire', index } as const;
  const wireEdits = useItemEdits<Wire>(item, (model, wire) => replaceWire(model, index, wire));
  const { onKeystroke: onMove } = useItemEdits<WireEndpoints>(item, (model, endpoints) =>
    moveWire(model, index, endpoints, movesLinkedEnds ? linkedEnds : []),
  );
  const { frequencyMHz } = project.environment;
  const placementProps = { wire: wires[index], frequencyMHz, onMove };
  const wireProps = { wire: wires[index], ...wireEdits };

  return (
    <>
      <SegmentedControl
        label="Wire fields"
        options={PAGE_OPTIONS}
        value={page}
        onChange={onPageChange}
      />
      {page === 'ends' && (
        <>
          <CoordinateFields {...placementProps} />
          <MeshFields
            {...wireProps}
            solvedSegmentCount={validation.wireSegmentCounts[index]}
            onShowTubing={() => onPageChange('tubing')}
          />
        </>
      )}
      {page === 'direction' && (
        <DirectionFields
          {...placementProps}
          initialAnchorPct={suggestAnchorPct(project, index, linkedEnds)}
        />
      )}
      {page === 'tubing' && <TubingFields {...wireProps} frequencyMHz={frequencyMHz} />}
      {page !== 'tubing' && linkedEnds.length > 0 && (
        <Checkbox
          label={describeLinks(linkedEnds)}
          isChecked={movesLinkedEnds}
          onChange={setMovesLinkedEnds}
        />
      )}
    </>
  );
});

function describeLinks(linkedEnds: LinkedEnd[]): string {
  const numbers = [...new Set(linkedEnds.map(({ wireIndex }) => wireIndex + 1))];
  if (numbers.length > MAX_LISTED_WIRE_COUNT) return `Stay joined to ${numbers.length} wires`;
  return `Stay joined to ${numbers.length === 1 ? 'wire' : 'wires'} ${numbers.join(', ')}`;
}
