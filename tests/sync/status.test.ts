// What the app says of sync, and that slow links and full accounts end well.
import { HOUR, MINUTE } from '@mistake-journal/shared';
import { refusal } from '@mistake-journal/shared/testing';
import { expect, test } from 'vitest';
import { describeSync } from '../../apps/mobile/src/features/sync/syncStatus';
import { jpegOf } from './support/Device';
import { household, pass, twoDevices } from './support/household';

const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));
const words = (device) => describeSync(device.status);

async function addPhotos(device, count, size = 100) {
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    const path = `${index}.jpg`;
    ids.push(await device.add({ imagePaths: [await device.photograph(path, jpegOf(path, size))] }));
  }
  return ids;
}

test('"Synced" waits for photos, in both directions', async () => {
  const { a, b, server } = await twoDevices();
  const slowFor = (method) => async (request) => {
    const isPhoto = /^\/media(\/\d|$)/.test(request.path) && request.method === method;
    if (isPhoto) await wait(20_000);
    return server.answer(request);
  };
  [a.link, b.link] = [slowFor('post'), slowFor('get')];
  await addPhotos(a, 1);
  await pass(10_000);
  expect([a, b].map(words)).toEqual([
    'Syncing · 1 photo to send',
    'Waiting for 1 photo from another device',
  ]);
  await pass(20_000);
  expect([a, b].map(words)).toEqual(['Synced', 'Syncing · 1 photo to fetch']);
  expect(b.status.areRecordsSynced).toBe(true);
  await pass(20_000);
  expect([words(b), await b.imageNames()]).toEqual(['Synced', ['0.jpg']]);
});

test('a photo that cannot be fetched is never passed off as synced', async () => {
  const { a, b, server } = await twoDevices();
  b.link = async (request) =>
    request.path === '/media/0.jpg' ? { status: 502, body: 'Bad Gateway' } : server.answer(request);
  await addPhotos(a, 1);
  await pass();
  expect(b.status).toMatchObject({ stage: 'failing', problem: expect.stringContaining('is down') });
});

test('a journal is arriving until its last page has, and not at later starts', async () => {
  const { device, server } = household(2);
  const first = await device();
  for (let count = 0; count < 4; count += 1) await first.add();
  await pass();
  const link = (request) => wait(1000).then(() => server.answer(request));
  const second = await device({ link });
  expect(second.status.isArriving).toBe(true);
  await pass(1500);
  expect(second.status.isArriving).toBe(true);
  await pass();
  expect(second.status.isArriving).toBe(false);

  second.isOnline = false;
  await second.start();
  await pass();
  expect(second.status).toMatchObject({ stage: 'offline', isArriving: false });
});

test.each([160, 16, 4])('photos upload over a link of %i kbit/s', async (kilobits) => {
  const { a, server } = await twoDevices();
  const BYTES = 500_000;
  let arrived = 0;
  a.link = async (request) => {
    if (request.path !== '/media') return server.answer(request);
    // Three share the link, and one that the device gave up on never arrives.
    let isAbandoned = false;
    request.signal.addEventListener('abort', () => (isAbandoned = true));
    await wait((3 * BYTES * 8) / kilobits);
    if (isAbandoned) throw new Error('Abandoned');
    arrived += 1;
    return server.answer(request);
  };
  await addPhotos(a, 3, BYTES);
  await pass((4 * (3 * BYTES * 8)) / kilobits);
  expect([arrived, words(a)]).toEqual([3, 'Synced']);
});

test('a full account keeps its photos here, says why once, and takes them when there is room', async () => {
  const { a, b, server } = await twoDevices();
  const FULL = 'Your account’s 2,000 MB for photos is full.';
  let tries = 0;
  a.link = async (request) => {
    if (request.path !== '/media' || server.images().size < 3) return server.answer(request);
    tries += 1;
    return refusal(413, 'storage_full', FULL);
  };
  a.isOnline = false;
  const ids = await addPhotos(a, 20);
  a.isOnline = true;
  await pass(MINUTE);
  expect(tries).toBeLessThan(10);
  expect(b.question(ids[19])).toBeDefined();
  await pass(HOUR);
  expect(a.status).toMatchObject({ refused: 20 - server.images().size, problem: FULL });
  expect(a.toasts).toEqual([FULL]);
  expect(await a.imageNames()).toHaveLength(20);

  const kept = ids.findIndex((_, index) => !server.images().has(`${index}.jpg`));
  for (const id of ids) if (id !== ids[kept]) await a.edit(id, { deleted: true });
  await pass();
  expect([words(a), ...server.images().keys()]).toEqual(['Synced', `${kept}.jpg`]);
});
