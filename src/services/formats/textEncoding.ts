import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { analyse } from 'chardet';
import { TEXT_ENCODINGS, type TextEncoding } from '../model/maaSettings';

export interface DecodedText {
  text: string;
  encoding: TextEncoding;
}

function isTextEncoding(name: string): name is TextEncoding {
  return (TEXT_ENCODINGS as readonly string[]).includes(name);
}

export function decodeText(bytes: Uint8Array): DecodedText {
  const names = analyse(bytes).map(match => match.name.toLowerCase());
  // chardet names windows-1252 only when a byte is in the range 0x80–0x9F.
  const encoding = names.find(isTextEncoding) ?? 'windows-1252';
  return { text: new TextDecoder(encoding).decode(bytes), encoding };
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Uses UTF-8 when `encoding` lacks a character of `text`, and for UTF-16, which MMANA cannot read. */
export function encodeText(text: string, encoding: TextEncoding): Uint8Array {
  if (encoding === 'utf-8' || encoding === 'utf-16le') return encodeUtf8(text);
  const encode =
    encoding === 'shift_jis' ? createMultibyteEncoder(encoding) : createSinglebyteEncoder(encoding);
  try {
    return encode(text);
  } catch {
    return encodeUtf8(text);
  }
}
