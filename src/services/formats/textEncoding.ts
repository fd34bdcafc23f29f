import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { analyse } from 'chardet';
import { TEXT_ENCODINGS, type TextEncoding } from '../model/maaSettings';

interface DecodedText {
  text: string;
  encoding: TextEncoding;
}

/** Bounds the time that detection takes. A .maa file of 2000 wires is smaller than this. */
const SAMPLE_SIZE_BYTES = 200_000;

function isTextEncoding(name: string): name is TextEncoding {
  return (TEXT_ENCODINGS as readonly string[]).includes(name);
}

export function decodeText(bytes: Uint8Array): DecodedText {
  const names = analyse(bytes.subarray(0, SAMPLE_SIZE_BYTES)).map(match =>
    match.name.toLowerCase(),
  );
  // chardet names windows-1252 only when a byte is in the range 0x80–0x9F.
  const encoding = names.find(isTextEncoding) ?? 'windows-1252';
  return { text: new TextDecoder(encoding).decode(bytes), encoding };
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Returns null for a Unicode encoding, and when the code page lacks a character of `text`. */
function encodeInCodePage(text: string, encoding: TextEncoding): Uint8Array | null {
  if (encoding === 'utf-8' || encoding === 'utf-16le') return null;
  const encode =
    encoding === 'shift_jis' ? createMultibyteEncoder(encoding) : createSinglebyteEncoder(encoding);
  try {
    return encode(text);
  } catch {
    return null;
  }
}

/** Uses UTF-8 when `text` does not fit `encoding`, and for UTF-16, which MMANA cannot read. */
export function encodeText(text: string, encoding: TextEncoding): Uint8Array {
  return encodeInCodePage(text, encoding) ?? encodeUtf8(text);
}

/** The encoding of the bytes that `encodeText` returns. Plain ASCII counts as UTF-8. */
export function getOutputEncoding(text: string, encoding: TextEncoding): TextEncoding {
  const isAscii = !/[\u0080-\uffff]/.test(text);
  return isAscii || !encodeInCodePage(text, encoding) ? 'utf-8' : encoding;
}
