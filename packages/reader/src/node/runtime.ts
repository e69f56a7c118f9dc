// Runs the reader in Node, on the files as they are installed.
import { readFile } from 'node:fs/promises';
import { READER_FILES } from '../files';
import type { Runtime } from '../runtime';

export const nodeRuntime: Runtime = {
  file: (name) => readFile(new URL(`../../${READER_FILES[name]}`, import.meta.url)),
};
