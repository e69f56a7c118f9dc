// Lists files.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export function filesUnder(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skip) : [path];
    });
}
