// The migration, the 30-day wipe and the cap, on a real database.
import { readFileSync } from 'node:fs';
import { DAY, groupChanges, LIMITS, listChanges, replayLogs } from '@mistake-journal/shared';
import { aLog, aNotebook, aQuestion } from '@mistake-journal/shared/testing';
import mongoose from 'mongoose';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertDocuments, startTestServer, type TestServer } from '../../../testing';
import { UserModel } from '../../models/user.model';
import { migrateAccounts } from './migration';
import { records } from './records';
import { wipeOldTombstones } from './wipe';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await mongoose.connect(server.mongoUri);
}, 120_000);
afterAll(() => mongoose.disconnect().then(() => server.dispose()));

const storedText = async (ownerId) => JSON.stringify(await records().find({ ownerId }).toArray());

test('after 30 days a deleted question, its reflections and their images are wiped', async () => {
  const device = await server.signIn();
  const now = Date.now();
  const question = aQuestion({ text: 'secret', deleted: true, updatedAt: now });
  const log = (id) =>
    aLog({ id, questionId: question.id, concept: 'secret', workingPath: 'secret.jpg' });
  const notebooks = [aNotebook({ name: 'secret', deleted: true, updatedAt: now })];
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: '#fff' } })
    .jpeg()
    .toBuffer();
  await device.upload(jpeg, 'secret.jpg');
  expect((await device.get('/media/secret.jpg')).status).toBe(200);
  await device.post('/sync/push', {
    questions: [question, aQuestion({ text: 'Stays' })],
    reviewLogs: [log('a')],
    notebooks,
  });
  const { cursor } = (await device.get('/sync/pull')).body;

  await wipeOldTombstones(now + 29 * DAY);
  expect((await device.get(`/sync/pull?since=${cursor}`)).body.cursor).toBe(cursor);
  await wipeOldTombstones(now + 30 * DAY);
  await device.post('/sync/push', { questions: [question], reviewLogs: [log('a'), log('late')] });

  expect(await storedText(device.user.id)).not.toContain('secret');
  expect(await storedText(device.user.id)).toContain('Stays');
  expect((await device.get('/media/secret.jpg')).status).toBe(404);
  expect((await device.get(`/sync/pull?since=${cursor}`)).body).toMatchObject({
    questions: [{ id: question.id, deleted: true, text: '' }],
    reviewLogs: [{ deleted: true }, { deleted: true }],
  });
});

test('a full account takes edits and deletes, and names the cap for new records', async () => {
  const device = await server.signIn();
  const [kept, refused] = [aQuestion(), aQuestion()];
  await device.post('/sync/push', { questions: [kept] });
  const push = async (...questions) =>
    (await device.post('/sync/push', { questions })).body.rejected;
  const fill = (usage) => UserModel.updateOne({ _id: device.user.id }, { usage });
  const edit = (step, fields) => ({ ...kept, ...fields, updatedAt: kept.updatedAt + step });
  expect((await UserModel.findById(device.user.id)).usage.records).toBe(1);

  await fill({ records: LIMITS.recordsPerAccount, characters: 0 });
  expect(await push(edit(1, { answer: '4' }), refused)).toEqual([
    { id: refused.id, code: 'storage_full', reason: expect.stringContaining('1,100,000') },
  ]);
  await fill({ records: 1, characters: LIMITS.recordCharactersPerAccount });
  expect(await push(edit(2, { answer: 'Much longer' }))).toHaveLength(1);
  expect(await push(edit(3, { deleted: true }))).toEqual([]);
});

test('a format-1 account is migrated whole, and a format-1 app’s edits still merge', async () => {
  const documents = JSON.parse(readFileSync('fixtures/format-1/server.json', 'utf8'));
  await insertDocuments(server.mongoUri, documents);
  await migrateAccounts();
  const [{ _id: ownerId, identity }] = documents.users;
  const device = await server.signIn(identity.replace('pairing:', ''));
  const { questions, reviewLogs } = (await device.get('/sync/pull')).body;

  const before = documents.records
    .filter(({ kind }) => kind === 'questions')
    .map(({ json }) => JSON.parse(json));
  for (const { revision, otherVersions, srs, ...content } of before) {
    const question = questions.find(({ id }) => id === content.id);
    const logs = reviewLogs.filter(({ questionId }) => questionId === content.id);
    expect(question).toMatchObject({ ...content, srs: replayLogs({ ...content, srs }, logs) });
  }
  expect(await storedText(ownerId)).not.toContain('revision');
  expect(await UserModel.findById(ownerId).lean()).toMatchObject({
    format: 2,
    usage: { records: documents.records.length },
  });

  const seen = questions.find(({ tags }) => tags.length);
  const revision = { id: 'e1', at: Date.now(), seen: [String(seen.updatedAt)] };
  await device.post('/sync/push', {
    questions: [{ ...seen, tags: [], updatedAt: revision.at, revision }],
  });
  expect((await device.get('/sync/pull')).body.questions.at(-1)).toMatchObject({
    id: seen.id,
    tags: [],
  });
});

test('a format-2 account is served as it was stored', async () => {
  const text = readFileSync('fixtures/format-2/server.json', 'utf8');
  const [{ _id, identity }] = JSON.parse(text).users;
  // The two fixtures are one account, before and after an upgrade.
  const {
    receipts: _receipts,
    images: _images,
    ...documents
  } = JSON.parse(text.replaceAll(_id, 'two'));
  await insertDocuments(server.mongoUri, documents);
  const device = await server.signIn(identity.replace('pairing:', ''));
  const pulled = listChanges((await device.get('/sync/pull')).body);
  for (const { kind, json } of documents.records) {
    expect(pulled).toContainEqual({ kind, record: JSON.parse(json) });
  }
  expect((await device.post('/sync/push', groupChanges(pulled))).body.rejected).toEqual([]);
});
