import { halfWaveDipoleTemplate } from './dipoles/halfWaveDipole';
import type { Template } from './template';

/** In the order of the Template Picker. */
export const TEMPLATES: Template[] = [halfWaveDipoleTemplate];

export function findTemplate(templateId: string | null): Template | undefined {
  return TEMPLATES.find(template => template.id === templateId);
}
