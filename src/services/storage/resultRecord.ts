import * as z from 'zod';
import type { AnalysisResult } from '../solver/resultTypes';
import { endpointsSchema, impedancePointSchema } from './modelSchemas';
import { storedNumber } from './records';

const GAIN_STEPS_PER_DB = 1000;

const gainsSchema = z.array(storedNumber);

const componentsSchema = z.object({
  horizontal: gainsSchema,
  vertical: gainsSchema,
  rightHand: gainsSchema,
  leftHand: gainsSchema,
});

const sourceImpedanceSchema = z.object({ zR: storedNumber, zX: storedNumber, swr: storedNumber });

const sweepPointSchema = impedancePointSchema.extend({
  swr: storedNumber,
  gainDbi: storedNumber.nullable(),
  fbDb: storedNumber.nullable(),
});

export const resultRecordSchema: z.ZodType<AnalysisResult> = sourceImpedanceSchema.extend({
  id: z.string(),
  projectId: z.string(),
  computedAt: z.iso.datetime(),
  modelHash: z.string(),
  frequencyMHz: storedNumber,
  refImpedanceOhm: storedNumber,
  segmentCount: storedNumber,
  sourceImpedances: z.array(sourceImpedanceSchema),
  currents: z.array(
    endpointsSchema.extend({ wireIndex: storedNumber, mag: storedNumber, phase: storedNumber }),
  ),
  usesPerfectGroundCurrents: z.boolean(),
  gainDbi: storedNumber,
  azimuthMaxDeg: storedNumber,
  elevMaxDeg: storedNumber,
  fbDb: storedNumber,
  frontRearDb: storedNumber,
  azimuthBeamwidthDeg: storedNumber.nullable(),
  elevationBeamwidthDeg: storedNumber.nullable(),
  azimuthCutElevationDeg: storedNumber,
  patternAz: gainsSchema,
  patternEl: gainsSchema,
  hasLobeEnvelope: z.boolean().optional(),
  efficiencyPct: storedNumber,
  powerSplit: z.object({
    wireLossPct: storedNumber,
    loadLossPct: storedNumber,
    groundLossPct: storedNumber,
  }),
  azimuthComponents: componentsSchema,
  elevationComponents: componentsSchema,
  sphere: componentsSchema.extend({ total: gainsSchema }),
  sweep: z.array(sweepPointSchema),
});

function roundGains(gainsByPolarization: Record<string, number[]>): object {
  const entries = Object.entries(gainsByPolarization).map(([polarization, gainsDbi]) => [
    polarization,
    gainsDbi.map(gainDbi => Math.round(gainDbi * GAIN_STEPS_PER_DB) / GAIN_STEPS_PER_DB),
  ]);
  return Object.fromEntries(entries);
}

/** Rounds the large gain tables to 0.001 dB, which keeps the largest result under 1 MB. */
export function createResultRecord(result: AnalysisResult): object {
  return {
    ...result,
    azimuthComponents: roundGains(result.azimuthComponents),
    elevationComponents: roundGains(result.elevationComponents),
    sphere: roundGains(result.sphere),
    sweep: result.sweep.map(point => ({ resultId: result.id, ...point })),
  };
}
