// Three devices run the app's sync code through lost, repeated and late requests, crashes, wrong
// clocks and restored backups. SEEDS=500 runs the full search.
import { DAY, HOUR, imagesInUse, LIST_KINDS, MINUTE, replayLogs } from '@mistake-journal/shared';
import { refusal, seededRandom, type StandInServer } from '@mistake-journal/shared/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { chance, pick, upTo } from './support/chance';
import { jpegOf, type Device } from './support/Device';
import { household, pass } from './support/household';
import { Learner } from './support/Learner';
import type { Link } from './support/link';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 20) }, (_, index) => index + 1);
const STEPS = 150;
const SKEWS = [0, 0, 0, -HOUR, HOUR, 400 * DAY, -400 * DAY];

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const byId = <T extends { id: string }>(records: T[]) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

function badLink(server: StandInServer): Link {
  return async (request) => {
    await wait(upTo(600));
    const fate = Math.random();
    if (fate < 0.2) setTimeout(() => server.answer(request), upTo(2 * MINUTE));
    if (fate < 0.1 || fate > 0.92) throw new Error('The request is late or lost.');
    if (fate > 0.89) return refusal(pick([408, 429, 500, 503]), 'busy');
    if (fate > 0.88) return { status: 200, body: '<html>Sign in to the hotel’s network</html>' };
    const answer = await server.answer(request);
    await wait(chance(0.02) ? MINUTE : upTo(600));
    if (chance(0.1)) throw new Error('The answer is lost.');
    return answer;
  };
}

async function restart(device: Device) {
  device.engine.stop();
  device.disk.writesLeft = Infinity;
  await device.start();
}

test.each(SEEDS)('three devices converge and lose nothing (seed %i)', async (seed) => {
  const random = vi.spyOn(Math, 'random').mockImplementation(seededRandom(seed));
  onTestFinished(() => random.mockRestore());
  const { server, stored, device } = household(7);
  const start = () => device({ link: badLink(server), skew: pick(SKEWS) });
  const devices = [await start(), await start(), await start()];
  const learner = new Learner();
  let restoreBackup = server.backUp();

  for (let step = 0; step < STEPS; step += 1) {
    const one = pick(devices);
    if (chance(0.08)) one.isOnline = !one.isOnline;
    if (chance(0.02)) one.skew = pick(SKEWS);
    if (chance(0.02)) restoreBackup = server.backUp();
    if (chance(0.01)) restoreBackup();
    if (chance(0.05)) one.disk.writesLeft = upTo(4) - 1;
    await learner.act(one).catch((error) => expect(error.message).toBe('ENOSPC'));
    await pass(upTo(pick([50, 1000, 8000])));
    if (one.disk.writesLeft === 0 || chance(0.03)) await restart(one);
  }

  for (const one of devices) {
    Object.assign(one, { isOnline: true, link: (request) => server.answer(request) } as Device);
    one.disk.writesLeft = Infinity;
  }
  await pass(4 * MINUTE);

  const truth = stored();
  const images = [...new Set([...truth.questions, ...truth.reviewLogs].flatMap(imagesInUse))];
  for (const { journal, status, toasts } of devices) {
    expect(status).toMatchObject({ stage: 'synced', waiting: 0, refused: 0 });
    expect(toasts).toEqual([]);
    expect(journal.entry('users', server.user.id)?.record).toEqual(truth.user);
    for (const kind of LIST_KINDS) {
      const records = journal.entries(kind).map(({ record }) => record);
      expect(byId(records)).toEqual(byId<{ id: string }>(truth[kind]));
    }
    for (const path of images) {
      expect(server.images().get(path), path).toEqual(jpegOf(path));
      expect(await journal.files.read('images', path), path).toEqual(jpegOf(path));
    }
  }

  expect(learner.findLosses(truth)).toEqual([]);
  for (const question of truth.questions) {
    const logs = truth.reviewLogs.filter((log) => log.questionId === question.id);
    expect(question.srs).toEqual(replayLogs(question, logs));
    expect(question.srs.lastReviewedAt ?? 0).toBeLessThan(Date.now() + DAY);
  }
});
