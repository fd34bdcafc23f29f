import * as z from 'zod';
import type { KeyValueStorage } from '../appServices';

/** The version of every record that this build writes, and the highest that it reads. */
const SCHEMA_VERSION = 1;

/** `readFailed` is a fault of the storage, and says nothing about the record. */
export const READ_FAILURES = ['missing', 'corrupt', 'newerVersion', 'readFailed'] as const;

export type ReadFailure = (typeof READ_FAILURES)[number];

type ParseOutcome<Value> =
  { status: 'valid'; value: Value } | { status: 'corrupt' | 'newerVersion' };

export type ReadOutcome<Value> = ParseOutcome<Value> | { status: 'missing' | 'readFailed' };

/** Any number that `serializeRecord` wrote, including NaN and ±Infinity. */
export const storedNumber = z.union([
  z.number(),
  z
    .object({ nonFinite: z.enum(['NaN', 'Infinity', '-Infinity']) })
    .transform(({ nonFinite }) => Number(nonFinite)),
]);

const versionSchema = z.object({ schemaVersion: z.int().positive() });

/** JSON.stringify alone would write a non-finite number as null. */
function encodeNonFinite(_key: string, value: unknown): unknown {
  return typeof value === 'number' && !Number.isFinite(value)
    ? { nonFinite: String(value) }
    : value;
}

export function serializeRecord(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields }, encodeNonFinite);
}

export function parseRecord<Value>(text: string, schema: z.ZodType<Value>): ParseOutcome<Value> {
  let record: unknown;
  try {
    record = JSON.parse(text);
  } catch {
    return { status: 'corrupt' };
  }
  const version = versionSchema.safeParse(record);
  if (!version.success) return { status: 'corrupt' };
  if (version.data.schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };
  const parsed = schema.safeParse(record);
  return parsed.success ? { status: 'valid', value: parsed.data } : { status: 'corrupt' };
}

export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadOutcome<Value>> {
  return storage.getItem(key).then(
    text => (text === null ? { status: 'missing' } : parseRecord(text, schema)),
    () => ({ status: 'readFailed' }),
  );
}
