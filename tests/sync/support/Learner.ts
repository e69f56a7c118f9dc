// Acts at random on any device, and remembers what must be there in the end.
import { GRADES, listChanges, versionsToOffer, type Changes } from '@mistake-journal/shared';
import {
  discardOtherVersion,
  restoreOtherVersion,
} from '../../../apps/mobile/src/features/sync/versionActions';
import { chance, pick, upTo } from './chance';
import type { Device } from './Device';

const LISTS = ['tags', 'imagePaths'];
const TEXTS = ['text', 'answer', 'whyMissed', 'concept'];
/** A write that failed may still have been stored. */
const UNKNOWN = Symbol('unknown');

export class Learner {
  /** For each field or member that was edited: who did, and what they last set. */
  private readonly edits = new Map<
    string,
    { by: Set<Device>; value: unknown; read(record): unknown }
  >();
  private readonly written = new Set<string>();
  /** Texts that they saw, and then replaced or discarded. */
  private readonly givenUp = new Set<unknown>();
  private names = 0;

  async act(device: Device) {
    const { journal } = device;
    const question = pick(journal.entries('questions'))?.record;
    if (!question || chance(0.08)) return this.add(device, [await this.photo(device)]);
    const { id, imagePaths, tags } = question;
    const log = pick(journal.logsOf(id));
    const edit = (fields: object) => this.save(device, 'questions', id, fields);
    const some = (members: string[]) => members.filter(() => chance(0.7)).slice(-5);
    const [kind, kept] =
      log && chance(0.3) ? (['reviewLogs', log] as const) : (['questions', question] as const);
    const version = pick(versionsToOffer(kept));
    const versionOf = { kind, id: kept.id, version };

    await pick<() => unknown>([
      () => edit({ text: this.name('text') }),
      () => edit({ [pick(['text', 'answer'])]: this.name('text'), difficulty: upTo(5) }),
      () =>
        edit({
          [pick(['subject', 'chapter', 'examRange'])]: chance(0.8)
            ? this.name('detail')
            : undefined,
        }),
      () => edit({ important: !question.important }),
      () => edit({ tags: [...some(tags), this.name('tag')] }),
      async () => edit({ imagePaths: [...some(imagePaths), await this.photo(device)] }),
      () => this.grade(device, id),
      () =>
        log &&
        this.save(device, 'reviewLogs', log.id, {
          [pick(['whyMissed', 'concept'])]: this.name('text'),
        }),
      async () =>
        log && this.save(device, 'reviewLogs', log.id, { workingPath: await this.photo(device) }),
      () => device.view(id),
      () =>
        journal.transact((change) => change.derive('questions', { id, words: this.name('words') })),
      () => (question.deleted ? device.view(id) : this.add(device, imagePaths.slice(-5))),
      () => edit({ deleted: !question.deleted }),
      () => {
        const notebook = { name: this.name('book'), createdAt: 0, deleted: chance(0.3) };
        return journal.transact((change) =>
          change.save('notebooks', { ...notebook, id: pick(['red', 'blue']) }),
        );
      },
      () =>
        this.save(
          device,
          'users',
          device.user.id,
          pick([{ dailyLimit: upTo(99) }, { reminderTime: `0${upTo(9)}:00` }]),
        ),
      async () => {
        if (!version) return;
        for (const field of [...Object.keys(version.content), 'deleted'])
          this.note(device, kept.id, field, UNKNOWN);
        await restoreOtherVersion(journal, versionOf);
      },
      async () => {
        if (!version) return;
        Object.values(version.content).forEach((text) => this.givenUp.add(text));
        await discardOtherVersion(journal, versionOf);
      },
    ])();
  }

  /** Edits that only one device made and that are not there, and texts that went unseen. */
  findLosses(stored: Changes): string[] {
    const records = new Map(listChanges(stored).map(({ record }) => [record.id, record]));
    const undone = [...this.edits].filter(([key, { by, value, read }]) => {
      const record = records.get(key.split('/')[0]);
      return value !== UNKNOWN && by.size === 1 && (!record || read(record) !== value);
    });
    const texts = [...records.values()]
      .flatMap((record) => [record, ...versionsToOffer(record).map(({ content }) => content)])
      .flatMap((fields) => Object.values(fields));
    const gone = [...this.written].filter(
      (text) => !this.givenUp.has(text) && !texts.includes(text),
    );
    return [...undone.map(([key]) => key), ...gone];
  }

  private note(device: Device, id: string, key: string, value: unknown) {
    const [field, member] = key.split('/');
    const read = (record) => (member ? record[field].includes(member) : record[field]);
    const by = this.edits.get(`${id}/${key}`)?.by ?? new Set();
    this.edits.set(`${id}/${key}`, { by: by.add(device), value, read });
  }

  private async save(device: Device, kind, id: string, fields: object) {
    const before = device.journal.entry(kind, id).record;
    const changes = new Map<string, unknown>();
    for (const [field, value] of Object.entries(fields)) {
      if (LISTS.includes(field)) {
        for (const member of [...before[field], ...value]) {
          const isIn = value.includes(member);
          if (isIn !== before[field].includes(member)) changes.set(`${field}/${member}`, isIn);
        }
      } else if (value !== before[field]) changes.set(field, value);
      if (TEXTS.includes(field)) this.givenUp.add(before[field]);
      if (['text', 'answer', 'imagePaths'].includes(field)) changes.set('deleted', false);
    }
    changes.forEach((_value, key) => this.note(device, id, key, UNKNOWN));
    await device.journal.transact((change) => change.save(kind, { ...fields, id }, before));
    changes.forEach((value, key) => {
      this.note(device, id, key, value);
      if (TEXTS.includes(key)) this.written.add(value as string);
    });
  }

  private async add(device: Device, imagePaths: string[]) {
    const text = this.name('text');
    await device.add({ id: this.name('question'), text, imagePaths });
    this.written.add(text);
  }

  private async grade(device: Device, questionId: string) {
    const id = await device.grade(questionId, pick(GRADES), this.name('log'));
    this.note(device, id, 'questionId', questionId);
  }

  private photo(device: Device) {
    return device.photograph(`${this.name('photo')}.jpg`);
  }

  private name(kind: string) {
    return `${kind}-${(this.names += 1)}`;
  }
}
