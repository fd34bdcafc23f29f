import CircleDot from 'lucide-react-native/icons/circle-dot';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Scissors from 'lucide-react-native/icons/scissors';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { OptionSheet, type SheetOption } from '../../../components/sheets/OptionSheet';
import type { Axis } from '../../../services/model/edits/transforms';
import { extendWire, mirrorWire } from '../../../services/model/edits/wireEdits';
import { useEditor, useGuardedAction } from '../editorContext';
import { SplitSheet } from './SplitSheet';

const MIRROR_OPTIONS: SheetOption<Axis>[] = [
  { value: 'y', label: 'Left to right', description: 'Y becomes −Y' },
  { value: 'x', label: 'Front to back', description: 'X becomes −X' },
  { value: 'z', label: 'Top to bottom', description: 'Z becomes −Z' },
];

/** The More button of the wire form, with the sheets that it opens. */
export function WireActions({ index }: { index: number }): ReactElement {
  const { addItem, appendItem } = useEditor();
  const runGuarded = useGuardedAction();
  const [sheet, setSheet] = useState<'actions' | 'split' | 'mirror' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const actions: SheetAction[] = [
    { title: 'Split in two', icon: Scissors, onPress: () => setSheet('split') },
    { title: 'Add a mirror image', icon: FlipHorizontal2, onPress: () => setSheet('mirror') },
    ...([1, 2] as const).map(end => ({
      title: `Add a wire from end ${end}`,
      icon: CornerDownRight,
      onPress: () => appendItem('wire', model => extendWire(model, { wireIndex: index, end })),
    })),
    { title: 'Add a source to this wire', icon: CircleDot, onPress: () => addItem('source') },
    { title: 'Add a load to this wire', icon: Square, onPress: () => addItem('load') },
  ];

  return (
    <>
      <Button
        title="More"
        icon={Ellipsis}
        variant="secondary"
        onPress={() => runGuarded(() => setSheet('actions'))}
      />
      {sheet === 'actions' && <ActionSheet actions={actions} onClose={closeSheet} />}
      {sheet === 'split' && <SplitSheet wireIndex={index} onClose={closeSheet} />}
      {sheet === 'mirror' && (
        <OptionSheet
          title={`Mirror wire ${index + 1}`}
          options={MIRROR_OPTIONS}
          onChange={axis => appendItem('wire', model => mirrorWire(model, index, axis))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
