// `npm run scan`: the app's own scanner on photo files, one JSON line for each.
import { existsSync, realpathSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createScanner } from '@mistake-journal/scanner/engine';
import { createNodeHost } from '@mistake-journal/scanner/node';
import { SCAN_FILTERS } from '@mistake-journal/shared';
import { createJobs } from '../jobs';
import { nodeRuntime } from '../node/runtime';
import { scanFile } from './scanFile';

const USAGE = `Usage: npm run -s scan -- [OPTION…] PHOTO…
  --filter F     ${SCAN_FILTERS.join(', ')} (default: clean)
  --whole        keep the whole photo: no detection, levelling, turning or flattening
  --detect-only  print the corners and write nothing
  --questions    also print the turn that makes the page upright, and its questions
  --hide-writing write the page as review shows it before the answer
  --out DIR      where DIR/<photo's base name>.jpg goes (default: scans)`;

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

function readArguments() {
  try {
    const { values, positionals: files } = parseArgs({
      allowPositionals: true,
      options: {
        filter: { type: 'string', default: 'clean' },
        whole: { type: 'boolean', default: false },
        'detect-only': { type: 'boolean', default: false },
        questions: { type: 'boolean', default: false },
        'hide-writing': { type: 'boolean', default: false },
        out: { type: 'string', default: 'scans' },
      },
    });
    const filter = SCAN_FILTERS.find((known) => known === values.filter);
    if (values.filter === 'no-pen') throw new Error('Use --hide-writing in place of “no-pen”.');
    if (!filter) throw new Error(`There is no filter “${values.filter}”.`);
    if (files.length === 0) throw new Error('Name at least one photo.');
    return {
      files,
      filter,
      whole: values.whole,
      detectOnly: values['detect-only'],
      questions: values.questions,
      hideWriting: values['hide-writing'],
      out: values.out,
    };
  } catch (error) {
    console.error(`${messageOf(error)}\n${USAGE}`);
    return process.exit(2);
  }
}

const { files, ...options } = readArguments();
const taken = new Set(files.filter(existsSync).map((file) => realpathSync.native(file)));
const scanner = createScanner(await createNodeHost());
const tools = { scanner, reader: createJobs(nodeRuntime) };

for (const file of files) {
  try {
    console.log(JSON.stringify({ file, ...(await scanFile(tools, file, { ...options, taken })) }));
  } catch (error) {
    console.log(JSON.stringify({ file, error: messageOf(error) }));
    process.exitCode = 1;
  }
  await scanner.release();
}
