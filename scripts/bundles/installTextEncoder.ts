import { TextEncoder } from '@exodus/bytes/encoding.js';

// The app's Hermes has TextEncoder, but Hermes 0.12 predates it.
Object.assign(globalThis, { TextEncoder: globalThis.TextEncoder ?? TextEncoder });
