/** A deep copy of `value` in which every number is `number`. */
export function replaceNumbers(value, number) {
  if (typeof value === 'number') return number;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(item => replaceNumbers(item, number));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, replaceNumbers(item, number)]),
  );
}
