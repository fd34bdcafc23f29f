import fnv1a from '@sindresorhus/fnv1a';
import stringifyStable from 'fast-json-stable-stringify';
import type { Model } from './types';

/** Models are immutable, so an edit to one wire of 2000 serializes only that wire again. */
const hashByObject = new WeakMap<object, string>();

function computeHash(text: string): string {
  return fnv1a(text, { size: 64 }).toString(36);
}

function getObjectHash(value: object): string {
  const hash =
    hashByObject.get(value) ??
    computeHash(Array.isArray(value) ? value.map(getObjectHash).join() : stringifyStable(value));
  hashByObject.set(value, hash);
  return hash;
}

/** Equal for models with equal geometry and environment, whatever their key order or name. */
export function getModelHash({ geometry, environment }: Model): string {
  return getObjectHash([geometry.wires, geometry.sources, geometry.loads, environment]);
}
