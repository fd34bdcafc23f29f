import * as z from 'zod';
import { DEFAULT_ENVIRONMENT } from '../model/defaults';
import { DEFAULT_UNIT_PREFERENCES } from '../units/quantities';
import { groundTypeSchema } from './modelSchemas';

/** An invalid or absent field takes its default, and the others keep their values. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  lengthUnit: z.enum(['metric', 'imperial']).catch(DEFAULT_UNIT_PREFERENCES.lengthUnit),
  gainUnit: z.enum(['dBi', 'dBd']).catch(DEFAULT_UNIT_PREFERENCES.gainUnit),
  iaruRegion: z.literal([1, 2, 3]).catch(1),
  defaultRefImpedanceOhm: z.number().positive().catch(DEFAULT_ENVIRONMENT.refImpedanceOhm),
  defaultGroundType: groundTypeSchema.catch(DEFAULT_ENVIRONMENT.groundType),
  sortOrder: z.enum(['updatedAt', 'name', 'frequency', 'swr']).catch('updatedAt'),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
