import Cable from 'lucide-react-native/icons/cable';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { InlineAlert } from '../../components/layout/InlineAlert';
import type { AnyParameters } from '../../services/templates/parameterField';
import { getTrimSteps, type Template } from '../../services/templates/template';

interface FormNotesProps {
  template: Template;
  parameters: AnyParameters;
}

export function FormNotes({ template, parameters }: FormNotesProps): ReactElement {
  return (
    <>
      {getTrimSteps(template, parameters).length > 0 && (
        <InlineAlert
          icon={Scissors}
          message="Generate may trim these dimensions, so cut from the build sheet."
        />
      )}
      <InlineAlert icon={Cable} message={template.getFeed(parameters).advice} />
    </>
  );
}
