import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useUnits } from '../../../components/theme/units';
import { duplicateWire } from '../../../services/model/edits/wireEdits';
import { getItemName, listItems, type GeometryItem } from '../../../services/model/geometryItem';
import { findItemIssues } from '../../../services/model/issueLookup';
import type { Model } from '../../../services/model/types';
import { getWavelengthM } from '../../../services/model/wavelength';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { formatDecimal } from '../../../services/units/decimal';
import type { Units } from '../../../services/units/quantities';
import { formatQuantity } from '../../../services/units/quantity';
import { IssueAlert } from '../editorAlerts';
import { useEditor, useGuardedAction } from '../editorContext';
import { FormSheet } from '../FormSheet';
import { formatLoadImpedance, getLoadName } from '../loadText';
import { LoadForm } from './LoadForm';
import { SourceForm } from './SourceForm';
import { WireActions } from './WireActions';
import { WireForm, type WireFormPage } from './WireForm';

/** The form of one wire, source or load. Every valid keystroke changes the model at once. */
export const ItemPanel = observer(function ItemPanel({ item }: { item: GeometryItem }) {
  const editor = useEditor();
  const units = useUnits();
  const runGuarded = useGuardedAction();
  const [wirePage, setWirePage] = useState<WireFormPage>('ends');
  const { project, issues } = editor.modelStore;
  const { type, index } = item;
  const issue = findItemIssues(issues, item).at(0);
  const closeForm = (): void => runGuarded(() => editor.showPanel('tabs'));

  return (
    <FormSheet
      title={getItemName(item)}
      subtitle={describeItem(project, item, units)}
      headerActions={<HeaderActions item={item} />}
      alert={issue && <IssueAlert issue={issue} />}
      footer={
        <>
          {type === 'wire' && <WireActions index={index} />}
          <Button title="Done" flexGrow={1} onPress={closeForm} />
        </>
      }
      onClose={closeForm}
    >
      <Fragment key={`${index} ${editor.formRevision}`}>
        {type === 'wire' && (
          <WireForm
            index={index}
            page={wirePage}
            onPageChange={page => runGuarded(() => setWirePage(page))}
          />
        )}
        {type === 'source' && <SourceForm index={index} />}
        {type === 'load' && <LoadForm index={index} />}
      </Fragment>
    </FormSheet>
  );
});

const HeaderActions = observer(function HeaderActions({ item }: { item: GeometryItem }) {
  const editor = useEditor();
  const runGuarded = useGuardedAction();
  const { type, index } = item;
  const itemCount = listItems(editor.modelStore.project.geometry, type).length;
  const editNeighbor = (offset: number): void =>
    runGuarded(() => editor.editItem({ type, index: index + offset }));
  return (
    <>
      {itemCount > 1 && (
        <>
          <IconButton
            icon={ChevronUp}
            label={`Previous ${type}`}
            isDisabled={index === 0}
            onPress={() => editNeighbor(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={`Next ${type}`}
            isDisabled={index === itemCount - 1}
            onPress={() => editNeighbor(1)}
          />
        </>
      )}
      {type === 'wire' && (
        <IconButton
          icon={Copy}
          label="Duplicate wire"
          onPress={() =>
            runGuarded(() => editor.appendItem('wire', model => duplicateWire(model, index)))
          }
        />
      )}
      <IconButton
        icon={Trash2}
        label={`Delete ${type}`}
        color="danger"
        onPress={() => editor.deleteItem(item)}
      />
    </>
  );
});

function describeItem(
  { geometry, environment }: Model,
  { type, index }: GeometryItem,
  units: Units,
): string {
  const { frequencyMHz } = environment;
  if (type === 'source') return `On wire ${geometry.sources[index].wireIndex + 1}`;
  if (type === 'load') {
    const load = geometry.loads[index];
    return `${getLoadName(load)} · ${formatLoadImpedance(load, frequencyMHz)}`;
  }
  const lengthM = getWireLengthM(geometry.wires[index]);
  const lengthText = formatQuantity(units.getLengthQuantity(frequencyMHz), lengthM);
  return `${lengthText} · ${formatDecimal(lengthM / getWavelengthM(frequencyMHz), 3)}\u00a0λ`;
}
