// Writes the whole journal into one zip: its records, its images and a page to read.
import {
  imagesInUse,
  imagesNamedBy,
  LIST_KINDS,
  oldestFirst,
  STORED_FORMAT,
} from '@mistake-journal/shared';
import type { SyncRecord } from '@mistake-journal/shared';
import type { OutgoingFile } from '../../lib/backup/archive.types';
import { ZipWriter } from '../../lib/backup/ZipWriter';
import { log } from '../../lib/log';
import type { Journal } from '../../storage/Journal';
import { APP_NAME, imageEntry, MANIFEST, PART_CHARACTERS, READABLE_PAGE } from './layout';
import type { Manifest } from './layout';
import { paced, type Watcher } from './pace';
import { readablePage } from './readablePage';

/** Fetches an image that this device does not hold. Null when the server lacks it too. */
export type Download = (path: string) => Promise<Uint8Array | null>;

export interface Exported {
  questions: number;
  /** Images in use that neither this device nor its server could give. */
  missingImages: number;
}

function* inParts(records: SyncRecord[]): Generator<string> {
  let lines: string[] = [];
  let characters = 0;
  for (const [index, record] of records.entries()) {
    const line = JSON.stringify(record);
    lines.push(line);
    if ((characters += line.length) < PART_CHARACTERS && index < records.length - 1) continue;
    yield `[\n${lines.join(',\n')}\n]\n`;
    [lines, characters] = [[], 0];
  }
}

/** After one failure it stops asking, so that a dead link costs one wait. */
function untilItFails(download?: Download): Download {
  let working = download;
  return async (path) => {
    try {
      return (await working?.(path)) ?? null;
    } catch (error) {
      log.warn('An image could not be fetched for a backup', error);
      working = undefined;
      return null;
    }
  };
}

export async function exportJournal(
  journal: Journal,
  file: OutgoingFile,
  { download, now, ...watcher }: Watcher & { download?: Download; now: number },
): Promise<Exported> {
  await journal.catchUp();
  // Taken in one go, so that a sync meanwhile cannot make the parts disagree.
  const lists = LIST_KINDS.map((kind) => ({
    kind,
    records: journal.entries(kind).map(({ record }): SyncRecord => record),
  }));
  const all = lists.flatMap(({ records }) => records);
  const questions = journal
    .entries('questions')
    .flatMap(({ record }) => (record.deleted ? [] : record));
  const [named, used] = [new Set(all.flatMap(imagesNamedBy)), new Set(all.flatMap(imagesInUse))];
  const user = journal.entry('users', journal.accountId)?.record;
  const manifest: Manifest = {
    app: APP_NAME,
    format: STORED_FORMAT,
    exportedAt: now,
    user,
    records: [],
    images: [],
  };
  const step = paced(named.size + questions.length + LIST_KINDS.length, watcher);
  const zip = new ZipWriter(file);

  for (const { kind, records } of lists) {
    let number = 0;
    for (const json of inParts(records)) {
      const name = `records/${kind}-${(number += 1)}.json`;
      await zip.addText(name, [json]);
      manifest.records.push({ kind, file: name });
      await step(0);
    }
    await step();
  }

  const fetchImage = untilItFails(download);
  for (const path of named) {
    const bytes =
      (await journal.files.read('images', path)) ??
      (used.has(path) ? await fetchImage(path) : null);
    if (bytes) {
      await zip.addBytes(imageEntry(path), bytes);
      manifest.images.push(path);
      used.delete(path);
    }
    await step();
  }

  await zip.addText(
    READABLE_PAGE,
    readablePage(journal, questions.sort(oldestFirst), { now, step }),
  );
  await zip.addText(MANIFEST, [JSON.stringify(manifest, null, 2)]);
  await zip.end();
  return { questions: questions.length, missingImages: used.size };
}
