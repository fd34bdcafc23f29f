import { logPeriodicTemplate } from './beams/logPeriodic';
import { longYagiTemplate } from './beams/longYagi';
import { moxonRectangleTemplate } from './beams/moxonRectangle';
import { threeElementYagiTemplate } from './beams/threeElementYagi';
import { bowtieTemplate } from './dipoles/bowtie';
import { dualElementDipoleTemplate } from './dipoles/dualElementDipole';
import { endFedHalfWaveTemplate } from './dipoles/endFedHalfWave';
import { foldedDipoleTemplate } from './dipoles/foldedDipole';
import { halfWaveDipoleTemplate } from './dipoles/halfWaveDipole';
import { invertedVTemplate } from './dipoles/invertedV';
import { offCenterFedDipoleTemplate } from './dipoles/offCenterFedDipole';
import { trapDipoleTemplate } from './dipoles/trapDipole';
import { deltaLoopTemplate } from './loops/deltaLoop';
import { hentennaTemplate } from './loops/hentenna';
import { magneticLoopTemplate } from './loops/magneticLoop';
import { quad1ElementTemplate } from './loops/quad1Element';
import { quad2ElementTemplate } from './loops/quad2Element';
import { quad3ElementTemplate } from './loops/quad3Element';
import { quad4ElementTemplate } from './loops/quad4Element';
import { cantennaTemplate } from './microwave/cantenna';
import { helicalTemplate } from './microwave/helical';
import type { Template } from './template';
import { disconeTemplate } from './verticals/discone';
import { groundMountedVerticalTemplate } from './verticals/groundMountedVertical';
import { groundPlaneTemplate } from './verticals/groundPlane';
import { jPoleTemplate } from './verticals/jPole';
import { slimJimTemplate } from './verticals/slimJim';

/** In the order of the Template Picker. */
export const TEMPLATES: Template[] = [
  halfWaveDipoleTemplate,
  invertedVTemplate,
  endFedHalfWaveTemplate,
  offCenterFedDipoleTemplate,
  foldedDipoleTemplate,
  trapDipoleTemplate,
  bowtieTemplate,
  dualElementDipoleTemplate,
  moxonRectangleTemplate,
  threeElementYagiTemplate,
  longYagiTemplate,
  logPeriodicTemplate,
  groundPlaneTemplate,
  jPoleTemplate,
  slimJimTemplate,
  disconeTemplate,
  groundMountedVerticalTemplate,
  deltaLoopTemplate,
  magneticLoopTemplate,
  quad1ElementTemplate,
  quad2ElementTemplate,
  quad3ElementTemplate,
  quad4ElementTemplate,
  hentennaTemplate,
  helicalTemplate,
  cantennaTemplate,
];

export function findTemplate(templateId: string | null): Template | undefined {
  return TEMPLATES.find(template => template.id === templateId);
}

export function getTemplate(templateId: string): Template {
  const template = findTemplate(templateId);
  if (template === undefined) throw new Error(`Unknown template: templateId=${templateId}`);
  return template;
}
