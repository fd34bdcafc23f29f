import { TextEncoder } from '@exodus/bytes/encoding.js';

// The app's Hermes has TextEncoder and Array.prototype.at, but Hermes 0.12 predates both.

Object.assign(globalThis, { TextEncoder: globalThis.TextEncoder ?? TextEncoder });

function getElementAt(this: unknown[], index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

Object.defineProperty(Array.prototype, 'at', { value: Array.prototype.at ?? getElementAt });
