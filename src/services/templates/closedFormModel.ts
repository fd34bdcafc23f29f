import type { Drawing } from '../drawing/drawing';
import { DEFAULT_ENVIRONMENT } from '../model/defaults';
import type {
  Environment,
  Geometry,
  GroundType,
  ParametricModel,
  TemplateParams,
} from '../model/types';
import { buildGeometry } from './elements';
import { getInsulation } from './insulation';
import type { AnyParameters } from './parameterField';
import type { Template } from './template';

export function generateGeometry(template: Template, templateParams: TemplateParams): Geometry {
  const parameters = templateParams.parameters as AnyParameters;
  const elements = template.createElements(templateParams.variableValues, parameters);
  return buildGeometry(elements, parameters.wireDiameterMm);
}

export function computeClosedFormValues(
  template: Template,
  parameters: AnyParameters,
): TemplateParams['variableValues'] {
  const definitions = Object.entries(template.computeVariables(parameters));
  return Object.fromEntries(definitions.map(([id, { value }]) => [id, value]));
}

export function createClosedFormDrawing(template: Template, parameters: AnyParameters): Drawing {
  return template.createDrawing(
    computeClosedFormValues(template, parameters),
    parameters,
    parameters.frequencyMHz,
  );
}

/** An entered height always selects a ground, so that it is never ignored. */
function selectGroundType(groundHeightM: number | null, preferredType: GroundType): GroundType {
  if (groundHeightM === null) return 'free';
  return preferredType === 'free' ? 'real' : preferredType;
}

/**
 * The untrimmed model. `baseEnvironment` supplies what the form does not: the soil, the conductor,
 * the solver method, and the reference impedance of a design that coax feeds directly.
 */
export function createClosedFormModel(
  template: Template,
  parameters: AnyParameters,
  baseEnvironment: Environment = DEFAULT_ENVIRONMENT,
): ParametricModel {
  const { frequencyMHz, groundHeightM } = parameters;
  const templateParams = {
    parameters,
    variableValues: computeClosedFormValues(template, parameters),
  };
  return {
    templateId: template.id,
    templateParams,
    geometry: generateGeometry(template, templateParams),
    environment: {
      ...baseEnvironment,
      frequencyMHz,
      groundType: selectGroundType(groundHeightM, baseEnvironment.groundType),
      groundHeightM: groundHeightM ?? 0,
      refImpedanceOhm:
        template.getFeed(parameters).refImpedanceOhm ?? baseEnvironment.refImpedanceOhm,
      insulation: getInsulation(parameters),
      loadsEnabled: true,
    },
  };
}
