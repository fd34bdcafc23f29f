import * as z from 'zod';
import type { Project } from '../model/types';
import {
  environmentSchema,
  impedancePointSchema,
  loadSchema,
  sourceSchema,
  wireSchema,
} from './modelSchemas';
import { storedNumber } from './records';

/** A stored load has all four fields, whichever its type uses. */
const UNUSED_LOAD_FIELDS = { r: 0, l: 0, c: 0, x: 0 };

const templateParamsSchema = z.object({
  parameters: z.record(z.string(), z.union([storedNumber, z.string(), z.null()])),
  variableValues: z.record(z.string(), storedNumber),
});

const measurementSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('swrMinimum'), frequencyMHz: storedNumber }),
  z.object({
    type: z.literal('sweep'),
    fileName: z.string(),
    points: z.array(impedancePointSchema),
  }),
]);

const projectFieldsSchema = z.object({
  id: z.guid(),
  name: z.string(),
  comment: z.string(),
  templateId: z.string().nullable(),
  templateParams: templateParamsSchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastResultId: z.string().nullable(),
  measurement: measurementSchema.nullable(),
  completedCutIds: z.array(z.string()),
});

const geometrySchema = z.object({
  wires: z.array(wireSchema),
  sources: z.array(sourceSchema),
  loads: z.array(loadSchema),
});

/** Reads the flat record. Each of the three parts selects its own fields from it. */
export const projectRecordSchema: z.ZodType<Project> = projectFieldsSchema
  .and(environmentSchema.transform(environment => ({ environment })))
  .and(geometrySchema.transform(geometry => ({ geometry })));

/** Flattens the environment, and gives each wire, source and load an id within its project. */
export function createProjectRecord({ geometry, environment, ...fields }: Project): object {
  const createRows = (entityName: string, entities: object[]): object[] =>
    entities.map((entity, index) => ({
      id: `${entityName}-${index}`,
      projectId: fields.id,
      index,
      ...entity,
    }));
  const loads = geometry.loads.map(load => ({ ...UNUSED_LOAD_FIELDS, ...load }));
  return {
    ...fields,
    ...environment,
    wires: createRows('wire', geometry.wires),
    sources: createRows('source', geometry.sources),
    loads: createRows('load', loads),
  };
}
