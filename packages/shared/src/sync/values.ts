// Comparing and measuring records as the JSON that they travel as.

/** The same text for equal values, in whatever order their keys were set. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, inner: unknown) =>
    inner !== null && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

export function sameJson(a: unknown, b: unknown): boolean {
  return (
    a === b || JSON.stringify(a) === JSON.stringify(b) || canonicalJson(a) === canonicalJson(b)
  );
}

/** The size in UTF-8. */
export function jsonBytes(value: unknown): number {
  const json = JSON.stringify(value);
  const wide = json.replace(/[ -\u007f]+/g, '');
  return json.length - wide.length + encodeURIComponent(wide).length / 3;
}

export function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (value === null || typeof value !== 'object') return false;
  if (levels === 0) return true;
  for (const key in value) {
    if (nestsDeeperThan(levels - 1, (value as Record<string, unknown>)[key])) return true;
  }
  return false;
}

/** Nothing, `false`, or a text, list or object with nothing in it. */
export function isEmpty(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) return Object.keys(value).length === 0;
  return !value && value !== 0;
}

export function withoutEmpty<Value extends object>(value: Value): Value {
  return Object.fromEntries(Object.entries(value).filter(([, inner]) => !isEmpty(inner))) as Value;
}
