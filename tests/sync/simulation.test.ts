// Three devices run the app's sync code through lost, repeated and late requests, crashes, wrong
// clocks and restored backups. SEEDS=500 runs a longer search.
import { DAY, discardVersion, GRADES, HOUR, imagesInUse, MINUTE } from '@mistake-journal/shared';
import { LIST_KINDS, replayLogs, restoreVersion } from '@mistake-journal/shared';
import { refusal, seededRandom, type StandInServer } from '@mistake-journal/shared/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { jpegOf, type Device } from './support/Device';
import { household, pass } from './support/household';
import type { Link } from './support/link';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 20) }, (_, index) => index + 1);
const STEPS = 150;
const SKEWS = [0, 0, 0, -HOUR, HOUR, 400 * DAY, -400 * DAY];

const chance = (odds: number) => Math.random() < odds;
const pick = <T>(items: readonly T[]) => items[Math.floor(Math.random() * items.length)];
const upTo = (most: number) => Math.ceil(Math.random() * most);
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

/** What the learner did, and so what must be there in the end. */
class Learner {
  readonly logs = new Set<string>();
  readonly texts = new Set<string>();
  /** Texts that they saw, and then replaced, deleted or discarded. */
  readonly givenUp = new Set<string>();
  private names = 0;

  async act(device: Device) {
    const question = pick(device.journal.entries('questions'))?.record;
    if (!question || chance(0.1)) return this.add(device, [await this.photo(device)]);
    const { id, text, imagePaths, otherVersions } = question;
    const version = pick(otherVersions ?? []);
    const edit = async (fields: object) => {
      const newText = this.name('text');
      this.givenUp.add(text);
      await device.edit(id, { ...fields, text: newText });
      this.texts.add(newText);
    };
    const save = (kind: 'notebooks' | 'users', fields: { id: string }) =>
      device.journal.transact((transaction) => transaction.save(kind, fields));
    const actions: (() => Promise<unknown>)[] = [
      () => edit({}),
      () => edit({ tags: [this.name('tag')] }),
      async () => edit({ imagePaths: [await this.photo(device)] }),
      async () => this.logs.add(await device.grade(id, pick(GRADES), this.name('log'))),
      async () => this.logs.add(await device.grade(id, 'again', this.name('log'))),
      () => device.view(id),
      () => (question.deleted ? device.view(id) : this.add(device, imagePaths)),
      () => (this.givenUp.add(text), device.edit(id, { deleted: !question.deleted })),
      () => {
        const notebook = { name: this.name('book'), createdAt: 0, deleted: chance(0.3) };
        return save('notebooks', { ...notebook, id: pick(['red', 'blue']) });
      },
      () => save('users', { ...{ dailyLimit: upTo(99) }, id: device.user.id }),
      async () => version && device.edit(id, restoreVersion(question, version.id)),
      async () => {
        if (!version) return;
        this.givenUp.add(version.content.text);
        const entry = { record: discardVersion(question, version.id), unsynced: true };
        await device.journal.transact((transaction) => transaction.putEntry('questions', entry));
      },
    ];
    await pick(actions)();
  }

  private async add(device: Device, imagePaths: string[]) {
    const text = this.name('text');
    await device.add({ id: this.name('question'), text, imagePaths });
    this.texts.add(text);
  }

  private photo(device: Device) {
    return device.photograph(`${this.name('photo')}.jpg`);
  }

  private name(kind: string) {
    return `${kind}-${(this.names += 1)}`;
  }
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
  const images = [...new Set(truth.questions.flatMap(imagesInUse))];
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

  expect(truth.reviewLogs.map(({ id }) => id)).toEqual(expect.arrayContaining([...learner.logs]));
  const keptTexts = truth.questions.flatMap(({ text, otherVersions = [] }) => [
    text,
    ...otherVersions.map(({ content }) => content.text),
  ]);
  const mustKeep = [...learner.texts].filter((text) => !learner.givenUp.has(text));
  expect(mustKeep.filter((text) => !keptTexts.includes(text))).toEqual([]);
  for (const question of truth.questions) {
    const logs = truth.reviewLogs.filter((log) => log.questionId === question.id);
    expect(question.srs).toEqual(replayLogs(question, logs));
    expect(question.srs.lastReviewedAt ?? 0).toBeLessThan(Date.now() + DAY);
  }
});
