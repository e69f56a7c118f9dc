// Which questions each concept was forgotten on. Spellings that differ only in case or spacing are
// one concept.
import { nameKey, tidySpacing } from '@mistake-journal/shared';
import { inSlices } from '../../lib/inSlices';
import type { History } from '../journal/journalSlice';

export interface Concept {
  key: string;
  /** The spelling that was seen first. */
  name: string;
  questionIds: Set<string>;
}

const HISTORIES_AT_ONCE = 128;

const conceptsOf = (history?: History): string | undefined =>
  history && `${history.id} ${history.logs.flatMap((log) => log.concept || []).join('\0')}`;

export class ConceptIndex {
  readonly concepts = new Map<string, Concept>();
  /** Goes up whenever the concepts change. */
  version = 0;
  private histories: readonly History[] = [];

  /** Reads only the histories that changed, so a grade costs little however many logs there are. */
  update(histories: readonly History[]): this {
    const before = this.histories;
    if (histories === before) return this;
    const changed: number[] = [];
    for (let index = 0; index < Math.max(before.length, histories.length); index += 1) {
      const [old, current] = [before[index], histories[index]];
      if (old !== current && conceptsOf(old) !== conceptsOf(current)) changed.push(index);
    }
    changed.forEach((index) => before[index] && this.forget(before[index]));
    changed.forEach((index) => histories[index] && this.learn(histories[index]));
    this.version += changed.length;
    this.histories = histories;
    return this;
  }

  /** The same, between frames, for the first reading of a large journal. */
  async catchUp(histories: readonly History[]): Promise<this> {
    await inSlices(histories, (_history, index) => {
      const isDue = index % HISTORIES_AT_ONCE === 0 && index > this.histories.length;
      if (isDue) this.update(histories.slice(0, index));
    });
    return this;
  }

  private learn({ id, logs }: History): void {
    for (const log of logs) {
      const key = log.concept && nameKey(log.concept);
      if (!key) continue;
      const known = this.concepts.get(key);
      if (known) known.questionIds.add(id);
      else
        this.concepts.set(key, { key, name: tidySpacing(log.concept), questionIds: new Set([id]) });
    }
  }

  private forget({ id, logs }: History): void {
    for (const log of logs) {
      const known = this.concepts.get(nameKey(log.concept));
      known?.questionIds.delete(id);
      if (known?.questionIds.size === 0) this.concepts.delete(known.key);
    }
  }
}
