import { observer } from 'mobx-react-lite';
import type { TransformType } from '../../../services/stores/EditorStore';
import { useEditor } from '../editorContext';
import { MoveForm, RotateForm } from './placementForms';
import { RescaleForm, ScaleForm } from './scaleForms';

const FORMS = { move: MoveForm, rotate: RotateForm, scale: ScaleForm, rescale: RescaleForm };

export const TransformPanel = observer(function TransformPanel({ type }: { type: TransformType }) {
  const Form = FORMS[type];
  return <Form model={useEditor().modelStore.project} />;
});
