import type { Job, JobInput, JobName } from '../../src/services/jobs/jobTypes';
import { AUTOMATIC_SEGMENTATION, DEFAULT_ENVIRONMENT } from '../../src/services/model/defaults';
import type { Environment, ParametricModel, Wire } from '../../src/services/model/types';
import { createDesignSpace } from '../../src/services/optimization/designVariables';

function createElement(xM: number, lengthM: number): Wire {
  const endpoints = { x1: xM, y1: -lengthM / 2, z1: 0, x2: xM, y2: lengthM / 2, z2: 0 };
  return { ...endpoints, radiusMm: 1, segments: AUTOMATIC_SEGMENTATION };
}

/** A dipole with a reflector. Its pattern has one peak, so rounding cannot select another. */
function createModel(environment: Partial<Environment>): ParametricModel {
  return {
    geometry: {
      wires: [createElement(0, 10), createElement(-3.5, 10.7)],
      sources: [{ wireIndex: 0, positionPct: 50, voltage: 1, phaseDeg: 0 }],
      loads: [],
    },
    environment: { ...DEFAULT_ENVIRONMENT, frequencyMHz: 14.2, ...environment },
    templateId: null,
    templateParams: null,
  };
}

const model = createModel({ groundType: 'free' });
const groundModel = createModel({ groundType: 'real', groundHeightM: 10 });
const pointMatchingModel = createModel({ solverMethod: 'pointMatching' });

/** The type requires an entry for each new job. */
const INPUTS_BY_JOB_NAME: { [Name in JobName]: JobInput<Name>[] } = {
  solveModel: [
    { ...groundModel, frequenciesMHz: [14.2], patternDetail: 'sphere' },
    { ...pointMatchingModel, frequenciesMHz: [14.2], patternDetail: 'cuts' },
    {
      ...model,
      frequenciesMHz: Array.from({ length: 41 }, (_, index) => 13.2 + index * 0.05),
      patternDetail: 'none',
    },
  ],
  resonateModel: [{ model }],
  optimizeModel: [
    {
      model,
      startValues: {},
      variableIds: [createDesignSpace(model).variables[0].id],
      objective: 'swr',
      bandEdgesMHz: [14, 14.35],
    },
  ],
  computeLengthCorrection: [{ model, measurement: { type: 'swrMinimum', frequencyMHz: 13.9 } }],
};

export const SAMPLE_JOBS: Job[] = Object.entries(INPUTS_BY_JOB_NAME).flatMap(([name, inputs]) =>
  inputs.map(input => ({ name: name as JobName, input })),
);
