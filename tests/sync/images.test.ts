// The app's sync engine against the stand-in: what happens to image files.
import { DAY, HOUR, MINUTE } from '@mistake-journal/shared';
import { refusal } from '@mistake-journal/shared/testing';
import { expect, test, vi } from 'vitest';
import { jpegOf, type Device } from './support/Device';
import { household, pass, twoDevices } from './support/household';

const BYTES = 300_000;

const addPhoto = async (device: Device, path: string, size?: number) =>
  device.add({ imagePaths: [await device.photograph(path, jpegOf(path, size))] });

async function passDays(days: number) {
  vi.setSystemTime(Date.now() + days * DAY);
  await pass();
}

test('an upload resumes after a restart, and the other device fetches it unasked', async () => {
  const { a, b } = await twoDevices();
  a.isOnline = false;
  await addPhoto(a, 'page.jpg');
  await a.start();
  await pass();
  expect(a.status).toMatchObject({ stage: 'offline', waiting: 2 });
  a.isOnline = true;
  await pass();
  expect(await b.journal.files.read('images', 'page.jpg')).toEqual(jpegOf('page.jpg'));
});

test('an image that is uploaded long after its question arrives by the next poll', async () => {
  const { a, b, server } = await twoDevices();
  a.link = (request) => (request.path === '/media' ? Promise.reject() : server.answer(request));
  await addPhoto(a, 'page.jpg');
  await pass(10 * MINUTE);
  const onArrival = vi.fn();
  b.engine.watchImage('page.jpg', onArrival);
  a.link = (request) => server.answer(request);
  a.engine.retry();
  await pass(5001);
  expect(onArrival).toHaveBeenCalledOnce();
});

test('a refused image stays on the device and holds up no other', async () => {
  const { a, server } = await twoDevices();
  await a.add({ imagePaths: [await a.photograph('torn.jpg', jpegOf('torn').slice(0, 50))] });
  await addPhoto(a, 'whole.jpg');
  await pass(HOUR);
  expect([...server.images().keys()]).toEqual(['whole.jpg']);
  expect(await a.imageNames()).toEqual(['torn.jpg', 'whole.jpg']);
  expect(a.toasts).toHaveLength(1);
  expect(a.status?.refused).toBe(1);
});

test('a deleted question’s images go after sync, except those that its duplicate shares', async () => {
  const { a, b, server } = await twoDevices();
  const imagePaths = [await a.photograph('own.jpg'), await a.photograph('shared.jpg')];
  const id = await a.add({ imagePaths });
  await a.add({ imagePaths: ['shared.jpg'] });
  await pass();
  await a.edit(id, { deleted: true });
  await pass();
  expect([...server.images().keys()]).toEqual(['shared.jpg']);
  await pass(5 * MINUTE);
  // Recently deleted shows it.
  expect(await a.imageNames()).toContain('own.jpg');
  await b.journal.files.remove('images', 'own.jpg');
  await b.start();

  await b.edit(id, { deleted: false });
  await pass();
  expect(await b.imageNames()).toEqual(imagePaths);
});

test('a replaced image goes, and both of its replacements stay', async () => {
  const { a, b, server } = await twoDevices();
  const id = await addPhoto(a, 'first.jpg');
  await pass();
  a.isOnline = false;
  await a.edit(id, { imagePaths: [await a.photograph('lost.jpg')] });
  await pass();
  await b.edit(id, { imagePaths: [await b.photograph('won.jpg')] });
  await pass();
  a.isOnline = true;
  await pass(5 * MINUTE);
  expect([...server.images().keys()].sort()).toEqual(['lost.jpg', 'won.jpg']);
  expect(await a.imageNames()).toEqual(['lost.jpg', 'won.jpg']);
});

test('a stray file goes after 30 days; a draft’s is never removed or uploaded', async () => {
  const { a, server } = await twoDevices();
  await a.photograph('stray.jpg');
  await a.journal.writeNote('drafts/a', {
    draft: {},
    files: [await a.photograph('draft.jpg')],
    touchedAt: 0,
  });
  await passDays(1);
  await passDays(29);
  expect(await a.imageNames()).toEqual(['draft.jpg', 'stray.jpg']);
  await passDays(2);
  expect(await a.imageNames()).toEqual(['draft.jpg']);
  expect(server.images().size).toBe(0);
});

test('a small cache takes due questions first, and anything on screen', async () => {
  const { device } = household();
  const tablet = await device();
  await tablet.grade(await addPhoto(tablet, 'later.jpg', BYTES), 'easy');
  await addPhoto(tablet, 'new.jpg', BYTES);
  await tablet.grade(await addPhoto(tablet, 'due.jpg', BYTES), 'again');
  await pass();
  const phone = await device({ cacheBytes: 1.2 * BYTES });
  await pass();
  expect(await phone.imageNames()).toEqual(['due.jpg']);

  const unwatch = phone.engine.watchImage('later.jpg', () => {});
  await pass(1);
  expect(await phone.imageNames()).toContain('later.jpg');
  unwatch();
  await pass(HOUR);
  expect(await phone.imageNames()).toEqual(['due.jpg']);
});

test('a full cache evicts only what the server has', async () => {
  const { server, device } = household();
  const a = await device({
    cacheBytes: 0,
    link: async (request) =>
      (request.body as { path?: string })?.path === 'only-here.jpg'
        ? refusal(413, 'too_large')
        : server.answer(request),
  });
  await addPhoto(a, 'only-here.jpg');
  await addPhoto(a, 'uploaded.jpg');
  await pass(HOUR);
  expect(await a.imageNames()).toEqual(['only-here.jpg']);
});

test('a backup that lacks only an image is healed', async () => {
  const { a, server } = await twoDevices();
  let restore = () => {};
  a.link = async (request) => {
    if (request.path === '/media') {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      restore = server.backUp();
    }
    return server.answer(request);
  };
  await addPhoto(a, 'page.jpg');
  await pass();
  restore();
  expect(server.images().size).toBe(0);
  await pass();
  expect([...server.images().keys()]).toEqual(['page.jpg']);
});
