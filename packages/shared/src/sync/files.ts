// The image files that a record names: every property called `…Path` or `…Paths`, at any depth.

const FILE_PROPERTY = /Paths?$/;
const FILE_NAME = /^[\w-][\w.-]{0,99}$/;

function collect(value: object, names: Set<string>): Set<string> {
  for (const property in value) {
    const inner: unknown = (value as Record<string, unknown>)[property];
    if (FILE_PROPERTY.test(property)) {
      for (const name of [inner].flat()) {
        if (typeof name === 'string' && FILE_NAME.test(name)) names.add(name);
      }
    } else if (mayNameFiles(property, inner)) collect(inner, names);
  }
  return names;
}

/** Lists of points are long and hold no names. */
function mayNameFiles(property: string, value: unknown): value is object {
  if (typeof value !== 'object' || value === null || property === 'stamps') return false;
  return !Array.isArray(value) || (typeof value[0] === 'object' && !Array.isArray(value[0]));
}

/** Whether the record is deleted or not. Those of its kept versions are among them. */
export function imagesNamedBy(record: object): string[] {
  return [...collect(record, new Set())];
}

/** What must be uploaded, downloaded and kept for a question or a log. */
export function imagesInUse(record: { id: string; deleted?: unknown }): string[] {
  return record.deleted ? [] : imagesNamedBy(record);
}
