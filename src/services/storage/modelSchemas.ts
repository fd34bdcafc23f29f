import * as z from 'zod';
import { CONDUCTOR_MATERIALS, type ConductorMaterialId } from '../model/conductorMaterials';
import { TEXT_ENCODINGS, type MaaSettings } from '../model/maaSettings';
import type { Environment, Load, Source, Wire } from '../model/types';
import { storedNumber } from './records';

// These schemas check structure only. Ranges are the job of validateModel, because a model that
// cannot be calculated must still be saved and read back.

export const groundTypeSchema = z.enum(['free', 'perfect', 'real']);

export const endpointsSchema = z.object({
  x1: storedNumber,
  y1: storedNumber,
  z1: storedNumber,
  x2: storedNumber,
  y2: storedNumber,
  z2: storedNumber,
});

export const impedancePointSchema = z.object({
  frequencyMHz: storedNumber,
  zR: storedNumber,
  zX: storedNumber,
});

const taperSectionsSchema = z.object({
  origin: z.enum(['center', 'end1']),
  refinesEachSection: z.boolean(),
  sections: z.array(z.object({ lengthM: storedNumber, radiusMm: storedNumber })),
});

export const wireSchema: z.ZodType<Wire> = endpointsSchema.extend({
  radiusMm: storedNumber,
  segments: storedNumber,
  taperSections: taperSectionsSchema.optional(),
});

const positionSchema = z.object({ wireIndex: storedNumber, positionPct: storedNumber });

export const sourceSchema: z.ZodType<Source> = positionSchema.extend({
  voltage: storedNumber,
  phaseDeg: storedNumber,
});

export const loadSchema: z.ZodType<Load> = z.discriminatedUnion('type', [
  positionSchema.extend({
    type: z.literal('RLC'),
    topology: z.enum(['series', 'parallel']),
    r: storedNumber,
    l: storedNumber,
    c: storedNumber,
    qualityFactor: storedNumber,
  }),
  positionSchema.extend({ type: z.literal('RX'), r: storedNumber, x: storedNumber }),
  positionSchema.extend({
    type: z.literal('Laplace'),
    numerator: z.array(storedNumber),
    denominator: z.array(storedNumber),
  }),
]);

const maaSettingsSchema: z.ZodType<MaaSettings> = z.object({
  segmentation: z.object({
    finestDivisor: storedNumber,
    coarsestDivisor: storedNumber,
    growthFactor: storedNumber,
    endSegmentCount: storedNumber,
  }),
  rearAzimuthDeg: storedNumber,
  rearElevationDeg: storedNumber,
  refReactanceOhm: storedNumber,
  autoVoltage: z.boolean(),
  materialIndex: storedNumber,
  title: z.string(),
  encoding: z.enum(TEXT_ENCODINGS),
  unknownLines: z.array(z.string()),
});

export const environmentSchema = z.object({
  frequencyMHz: storedNumber,
  groundType: groundTypeSchema,
  groundPermittivity: storedNumber,
  groundConductivity: storedNumber,
  groundHeightM: storedNumber,
  refImpedanceOhm: storedNumber,
  solverMethod: z.enum(['galerkin', 'pointMatching']),
  conductorMaterial: z.enum(Object.keys(CONDUCTOR_MATERIALS) as ConductorMaterialId[]),
  insulation: z.object({ thicknessMm: storedNumber, permittivity: storedNumber }).nullable(),
  loadsEnabled: z.boolean(),
  maaSettings: maaSettingsSchema.nullable(),
}) satisfies z.ZodType<Environment>;
