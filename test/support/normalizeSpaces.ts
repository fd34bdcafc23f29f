/** Replaces no-break spaces, so that an expected text can be written with plain ones. */
export function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}
