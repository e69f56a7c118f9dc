// Export and Import on the app's real journal.
import { DAY, LIMITS, LIST_KINDS } from '@mistake-journal/shared';
import {
  A_MORNING,
  aJournal,
  aNotebook,
  aQuestion,
  aUser,
  testId,
} from '@mistake-journal/shared/testing';
import { createRequire } from 'node:module';
import { expect, test, vi } from 'vitest';
import { exportJournal } from '../../apps/mobile/src/features/backup/exportJournal';
import { importJournal } from '../../apps/mobile/src/features/backup/importJournal';
import { Journal } from '../../apps/mobile/src/storage/Journal';
import { jpegOf } from './support/Device';
import { Disk } from './support/Disk';

vi.mock('../../apps/mobile/src/lib/pdf/paper', () => ({}));

const { strFromU8, strToU8, unzipSync, zipSync } = createRequire(
  new URL('../../apps/mobile/', import.meta.url),
)('fflate');
const watcher = { signal: new AbortController().signal, onProgress() {} };
const ODD_TEXT = '</p><script>alert(1)</script> "题" مرحبا \ud800 😀';

async function open() {
  const [disk, id] = [new Disk(), testId()];
  const journal = await Journal.open({ accountId: id, ...disk.mount(id) });
  await journal.transact((change) =>
    change.putEntry('users', { record: aUser({ id, updatedAt: 0 }) }),
  );
  return { disk, journal };
}

const save = (journal, kind, fields) => journal.transact((change) => change.save(kind, fields));

async function livedIn(count = 3) {
  const { journal } = await open();
  const { questions, reviewLogs } = aJournal(count);
  const notebook = await save(journal, 'notebooks', aNotebook());
  await journal.transact((change) => {
    questions.forEach((record) => change.putEntry('questions', { record }));
    reviewLogs.forEach((record) => change.putEntry('reviewLogs', { record }));
  });
  // Bytes inside an image that look like the start of the next entry.
  const tricky = Uint8Array.from([
    ...jpegOf('a.jpg'),
    0x50,
    0x4b,
    7,
    8,
    0x50,
    0x4b,
    3,
    4,
    0x50,
    0x4b,
    5,
    6,
  ]);
  await journal.files.write('images', 'a.jpg', tricky);
  await journal.files.write('images', 'method.jpg', jpegOf('method.jpg'));
  const [{ id }, deleted] = questions;
  await save(journal, 'questions', {
    id,
    text: ODD_TEXT,
    imagePaths: ['a.jpg'],
    notebookIds: [notebook.id],
  });
  await save(journal, 'questions', { id: deleted.id, deleted: true });
  const methodImage = { imagePath: 'method.jpg', width: 1, height: 1 };
  await save(journal, 'reviewLogs', { id: reviewLogs[0].id, concept: 'Chain rule', methodImage });
  await save(journal, 'users', { id: journal.accountId, dailyLimit: 7 });
  return { journal, id };
}

async function zipOf(journal, options = {}) {
  const pieces: Uint8Array[] = [];
  const file = { append: async (bytes) => void pieces.push(bytes) };
  const outcome = await exportJournal(journal, file, {
    ...watcher,
    now: A_MORNING + DAY,
    ...options,
  });
  return { ...outcome, pieces, zip: Buffer.concat(pieces) };
}

const incoming = (zip: Uint8Array) => ({
  name: 'my.zip',
  size: zip.length,
  read: async (offset, length) => zip.subarray(offset, offset + length),
  close() {},
});
const recordsOf = (journal) =>
  LIST_KINDS.map((kind) =>
    journal.entries(kind).map(({ record: { ownerId, ...record } }) => record),
  );

function rezipped(zip, change: (files) => unknown) {
  const files = unzipSync(zip);
  return zipSync(change(files) ?? files);
}
const withJson = (zip, name, change) =>
  rezipped(
    zip,
    (files) =>
      void (files[name] = strToU8(JSON.stringify(change(JSON.parse(strFromU8(files[name])))))),
  );

test('a journal comes back whole, queued for sync, and twice is the same as once', async () => {
  const [{ journal: from }, { journal, disk }] = [await livedIn(), await open()];
  const { zip, questions, missingImages } = await zipOf(from);
  expect([questions, missingImages]).toEqual([2, 0]);
  expect(await importJournal(journal, incoming(zip), watcher)).toMatchObject({
    added: 2,
    hasChanged: true,
  });
  expect(recordsOf(journal)).toEqual(recordsOf(from));
  expect(journal.entry('users', journal.accountId).record).toMatchObject({
    id: journal.accountId,
    dailyLimit: 7,
  });
  expect(journal.countUnsynced()).toBe(35);
  for (const name of ['a.jpg', 'method.jpg']) {
    expect([...(await journal.files.read('images', name))]).toEqual([
      ...(await from.files.read('images', name)),
    ]);
  }
  disk.writesLeft = 0;
  expect(await importJournal(journal, incoming(zip), watcher)).toMatchObject({
    added: 0,
    hasChanged: false,
  });
});

test('an old backup undoes no later edit or delete', async () => {
  const { journal, id } = await livedIn();
  const { zip } = await zipOf(journal);
  await save(journal, 'questions', { id, answer: 'Later', deleted: true });
  expect(await importJournal(journal, incoming(zip), watcher)).toMatchObject({
    stayDeleted: 1,
    hasChanged: false,
  });
});

test('its page shows questions and reflections as text, with their images', async () => {
  const page = strFromU8(unzipSync((await zipOf((await livedIn()).journal)).zip)['index.html']);
  expect(page).not.toContain('<script');
  for (const words of [
    '2 questions',
    '"题"'.replaceAll('"', '&#34;'),
    'Chain rule',
    'Finals',
    'src="images/method.jpg"',
  ]) {
    expect(page).toContain(words);
  }
});

test('images that are only on the server are fetched, and those on neither are counted', async () => {
  const { journal } = await open();
  await save(
    journal,
    'questions',
    aQuestion({ imagePaths: ['there.jpg', 'lost.jpg', 'cut.jpg', 'after.jpg'] }),
  );
  const asked = [];
  const download = async (path) => {
    if (asked.push(path) === 3) throw new Error('Offline');
    return path === 'there.jpg' ? jpegOf(path) : null;
  };
  const { zip, missingImages } = await zipOf(journal, { download });
  expect([missingImages, asked.length, 'images/there.jpg' in unzipSync(zip)]).toEqual([3, 3, true]);
});

test('a large journal is written and read in small pieces', async () => {
  const { journal: from } = await livedIn(600);
  const file = incoming((await zipOf(from)).zip);
  const { journal } = await open();
  const lengths = [];
  await importJournal(
    journal,
    { ...file, read: (offset, length) => (lengths.push(length), file.read(offset, length)) },
    watcher,
  );
  expect(recordsOf(journal)).toEqual(recordsOf(from));
  expect(Math.max(...lengths)).toBeLessThan(200_000);
});

test('a backup that was unpacked and zipped again opens, and stray entries are ignored', async () => {
  const { journal: from } = await livedIn();
  const zip = rezipped((await zipOf(from)).zip, (files) => {
    files['journal.json'] = strToU8(
      `\ufeff${strFromU8(files['journal.json']).replaceAll('\n', '\r\n')}`,
    );
    const moved = Object.entries(files).map(([name, bytes]) => [`My journal\\${name}`, bytes]);
    return {
      '../evil.jpg': jpegOf('evil'),
      '__MACOSX/My journal/._journal.json': jpegOf(''),
      ...Object.fromEntries(moved),
    };
  });
  const { journal, disk } = await open();
  await importJournal(journal, incoming(zip), watcher);
  expect([recordsOf(journal), disk.files.size]).toEqual([recordsOf(from), 2]);
});

function withClaimedSize(zip: Uint8Array, name: string, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 46 + 24);
  return bytes;
}
const padded = (zip, bytes) =>
  rezipped(
    zip,
    (files) => void (files['images/a.jpg'] = Buffer.concat([jpegOf('a'), Buffer.alloc(bytes)])),
  );

test.each([
  ['an empty file', () => new Uint8Array(), 'is not a zip file'],
  ['a photo', () => jpegOf('photo'), 'is not a zip file'],
  [
    'another zip',
    () => zipSync({ 'notes.txt': strToU8('Hello') }),
    'is not a Mistake Journal backup',
  ],
  [
    'another app’s journal',
    () => zipSync({ 'journal.json': strToU8('{"entries":[]}') }),
    'is not a Mistake Journal backup',
  ],
  [
    'a newer format',
    (zip) => withJson(zip, 'journal.json', ({ app }) => ({ app, format: 3 })),
    'was made by a newer version',
  ],
  ['a cut download', (zip) => zip.subarray(0, zip.length - 40), 'is damaged'],
  ['a flipped bit', (zip) => ((zip[zip.indexOf('method.jpg   ')] ^= 1), zip), 'is damaged'],
  [
    'a missing image',
    (zip) => rezipped(zip, (files) => void delete files['images/a.jpg']),
    'is damaged: images/a.jpg is missing',
  ],
  [
    'a page as an image',
    (zip) => rezipped(zip, (files) => void (files['images/a.jpg'] = strToU8('<html>'))),
    'is damaged: images/a.jpg is not a JPEG',
  ],
  [
    'a path that climbs out',
    (zip) => withJson(zip, 'journal.json', (json) => ({ ...json, images: ['../a.jpg'] })),
    'is damaged',
  ],
  [
    'a bad record',
    (zip) => withJson(zip, 'records/questions-1.json', (list) => [...list, { id: 1 }]),
    'is damaged: a record in records/questions-1.json',
  ],
  ['an image that is too large', (zip) => padded(zip, LIMITS.uploadBytes), 'is damaged'],
  [
    'a size that lies',
    (zip) => withClaimedSize(padded(zip, 1e6), 'images/a.jpg', 100),
    'is damaged',
  ],
])('%s is refused by name and changes nothing', async (_name, spoil, reason) => {
  const zip = spoil((await zipOf((await livedIn()).journal)).zip);
  const { journal, disk } = await open();
  disk.writesLeft = 0;
  await expect(importJournal(journal, incoming(zip), watcher)).rejects.toThrow(
    `“my.zip” ${reason}`,
  );
});

test('an import that a full disk cuts short is finished by the next', async () => {
  const [{ journal: from }, { journal, disk }] = [await livedIn(), await open()];
  const file = incoming((await zipOf(from)).zip);
  disk.writesLeft = 3;
  await expect(importJournal(journal, file, watcher)).rejects.toThrow('ENOSPC');
  disk.writesLeft = Infinity;
  await importJournal(journal, file, watcher);
  expect(recordsOf(journal)).toEqual(recordsOf(from));
});
