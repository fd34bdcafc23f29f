import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/layout/EmptyState';
import { useColors } from '../../../components/theme/theme';
import { addSource, findGroundedPositionPct } from '../../../services/model/edits/positionEdits';
import { addWire } from '../../../services/model/edits/wireEdits';
import type { ItemType } from '../../../services/model/geometryItem';
import { getModelErrorText } from '../../common/modelIssueText';
import { useEditor } from '../editorContext';

/** In a shorter window the illustration would push the button out of view. */
const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 760;

const SYMBOL_OUTLINES = {
  source: 'M92 22a20 20 0 1 0 40 0a20 20 0 1 0-40 0',
  load: 'M94 4h36v36H94z',
};

export const EmptyTab = observer(function EmptyTab({ type }: { type: ItemType }) {
  const editor = useEditor();
  const { project } = editor.modelStore;

  if (project.geometry.wires.length === 0) {
    return (
      <EmptyState
        title="Start with a wire"
        message="Set the frequency under Environment, then add your wires and a source."
      >
        <Button
          title="Start from a dipole"
          variant="secondary"
          onPress={() =>
            editor.applyCommand('A dipole was added', model => addSource(addWire(model), 0))
          }
        />
      </EmptyState>
    );
  }
  if (type === 'load') {
    return (
      <EmptyState
        illustration={<GapIllustration symbol="load" />}
        title="No loads"
        message="A load puts a coil, capacitor, resistor or trap in a wire. Most antennas need none."
      />
    );
  }
  const wireIndex = editor.targetWireIndex;
  const feedPoint = findGroundedPositionPct(project, wireIndex) === undefined ? 'centre' : 'base';
  return (
    <EmptyState
      illustration={<GapIllustration symbol="source" />}
      {...getModelErrorText({ code: 'noSource' })}
    >
      <Button
        title={`Feed the ${feedPoint} of wire ${wireIndex + 1}`}
        variant="secondary"
        onPress={() =>
          editor.applyCommand('Source 1 was added', model => addSource(model, wireIndex))
        }
      />
    </EmptyState>
  );
});

/** A wire with a gap where the missing source or load would go. */
function GapIllustration({
  symbol,
}: {
  symbol: keyof typeof SYMBOL_OUTLINES;
}): ReactElement | null {
  const colors = useColors();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION) return null;
  return (
    <Svg aria-hidden width={224} height={44} fill="none" strokeLinecap="round">
      <Path d="M2 22H85M139 22H222" stroke={colors.geometryAccent} strokeWidth={3} />
      <Path
        d={SYMBOL_OUTLINES[symbol]}
        stroke={colors.text}
        strokeWidth={1.4}
        strokeDasharray="3 4.4"
      />
      <Path d="M104 22h16M112 14v16" stroke={colors.text} strokeWidth={1.75} />
    </Svg>
  );
}
