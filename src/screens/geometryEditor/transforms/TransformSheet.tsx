import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/theme/AppText';
import { useUnits } from '../../../components/theme/units';
import { computeBounds } from '../../../services/model/bounds';
import type { Model } from '../../../services/model/types';
import { useEditor } from '../editorContext';
import { FormSheet } from '../FormSheet';

interface TransformSheetProps {
  title: string;
  /** Describes the edit once it is applied. */
  description: string;
  /** The transformed model, which the drawing previews until Apply or Cancel. */
  result: Model;
  note: string;
  children: ReactNode;
}

export const TransformSheet = observer(function TransformSheet({
  title,
  description,
  result,
  note,
  children,
}: TransformSheetProps) {
  const { inputGuard, setPreviewModel, showPanel, applyCommand } = useEditor();
  const quantity = useUnits().getCoordinateQuantity(result.environment.frequencyMHz);
  const { size } = computeBounds(result.geometry.wires);
  const extents = [size.x, size.y, size.z].map(quantity.formatValue);
  const closeForm = (): void => showPanel('tabs');

  useEffect(() => {
    setPreviewModel(result);
    return () => setPreviewModel(null);
  }, [result, setPreviewModel]);

  function handleApply(): void {
    closeForm();
    applyCommand(description, () => result);
  }

  return (
    <FormSheet
      title={title}
      subtitle={`Overall size ${extents.map(({ number }) => number).join(' × ')} ${extents[0].unit}`}
      footer={
        <>
          <Button title="Cancel" variant="secondary" onPress={closeForm} />
          <Button
            title="Apply"
            icon={Check}
            flexGrow={1}
            isDisabled={inputGuard.hasInvalidInput}
            onPress={handleApply}
          />
        </>
      }
      onClose={closeForm}
    >
      {children}
      <AppText variant="caption" color="textSecondary">
        {note}
      </AppText>
    </FormSheet>
  );
});
