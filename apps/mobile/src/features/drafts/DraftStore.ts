// Keeps all of an account's unsaved work on the device, a note for each draft, and hands drafts to
// screens: each to one screen of one browser tab at a time.
import pLimit from 'p-limit';
import { z } from 'zod';
import { claim, claimedNames } from '../../lib/claims';
import { newId } from '../../lib/ids';
import { logged } from '../../lib/log';
import { showProblem } from '../../lib/toast';
import type { Journal } from '../../storage/Journal';
import type { Draft, DraftKind } from './draft';
import { DRAFT_NOTES, draftNoteSchema, type DraftNote, type Kept } from './keptDrafts';
import { OpenDraft } from './OpenDraft';

const placeSchema = z.object({ place: z.string() });

export interface TakenDraft<D extends Draft> {
  draft: OpenDraft<D>;
  /** `stored` after a restart or once it had come to rest; `running` while its work goes on. */
  from: 'fresh' | 'stored' | 'running';
}

export class DraftStore {
  private readonly open = new Map<string, { draft: OpenDraft; release?: () => void }>();
  private readonly listeners = new Set<() => void>();
  private readonly unwritten = new Map<string, DraftNote | undefined>();
  private readonly inTurn = pLimit(1);
  private readonly failing = new Set<string>();

  constructor(readonly journal: Journal) {}

  /**
   * Stores a draft as `id` or `folder/id`; `undefined` removes it. Changes that wait their turn
   * together are one write. Its run of failures is shown once, and never thrown.
   */
  keep(name: string, kept?: Omit<DraftNote, 'touchedAt'>): Promise<void> {
    this.unwritten.set(name, kept && { files: [], ...kept, touchedAt: Date.now() });
    return this.inTurn(async () => {
      const note = this.unwritten.get(name);
      if (!this.unwritten.delete(name)) return;
      try {
        await this.journal.writeNote(DRAFT_NOTES + name, note);
        this.failing.delete(name);
      } catch (error) {
        if (!this.failing.has(name)) showProblem(error);
        this.failing.add(name);
      }
    });
  }

  /** Resolves once every change so far has been written. */
  whenStored(): Promise<void> {
    return this.inTurn(() => {});
  }

  /** A folder's drafts, the latest changed first. An unreadable one is left out, and left alone. */
  async read<Value>(
    folder: string,
    schema: z.ZodType<Value>,
    place?: string,
  ): Promise<Kept<Value>[]> {
    await this.whenStored();
    const prefix = DRAFT_NOTES + folder;
    const readOne = async (id: string): Promise<Kept<Value> | undefined> => {
      const note = await this.journal.readNote(prefix + id, draftNoteSchema);
      if (!note || (place && placeSchema.parse(note.draft).place !== place)) return undefined;
      return { ...note, id, draft: schema.parse(note.draft) };
    };
    const ids = (await this.journal.noteNames(prefix)).map((name) => name.slice(prefix.length));
    const kept = await Promise.all(
      ids
        .filter((id) => !id.includes('/'))
        .map((id) => readOne(id).catch(logged('A draft could not be read'))),
    );
    return kept.flatMap((one) => one ?? []).sort((a, b) => b.touchedAt - a.touchedAt);
  }

  /** The drafts that no screen or other tab is working on. */
  async waiting<D extends Draft>(schema: z.ZodType<D>, place?: string): Promise<Kept<D>[]> {
    const [kept, claimed] = await Promise.all([this.read('', schema, place), claimedNames()]);
    return kept.filter(({ id }) => {
      const here = this.open.get(id)?.draft;
      return here
        ? here.whileShown.aborted && !here.signal.aborted
        : !claimed.includes(DRAFT_NOTES + id);
    });
  }

  async start<D extends Draft>(kind: DraftKind<D>, fields?: Partial<D>): Promise<TakenDraft<D>> {
    const base: Draft = { id: newId(), place: kind.place, photos: [], notices: [] };
    const draft = new OpenDraft(this, kind, { ...base, ...kind.fresh(), ...fields } as D);
    this.open.set(base.id, { draft, release: await claim(DRAFT_NOTES + base.id) });
    return { draft, from: 'fresh' };
  }

  /** The wanted draft, or else the latest that waits at the place, or else a fresh one. */
  async take<D extends Draft>(kind: DraftKind<D>, wantedId?: string): Promise<TakenDraft<D>> {
    const waiting = await this.waiting(kind.schema, kind.place);
    const kept = waiting.find(({ id }) => id === wantedId) ?? waiting.at(0);
    if (!kept) return this.start(kind);

    const running = this.open.get(kept.id)?.draft;
    running?.show();
    if (running) return { draft: running as OpenDraft<D>, from: 'running' };
    const release = await claim(DRAFT_NOTES + kept.id);
    if (!release) return this.start(kind);
    const draft = new OpenDraft(this, kind, kind.resumed?.(kept.draft) ?? kept.draft, kept.files);
    this.open.set(kept.id, { draft, release });
    return { draft, from: 'stored' };
  }

  /** Called when a draft's screen goes. Its photos are still prepared. */
  async leave(draft: OpenDraft): Promise<void> {
    draft.hide();
    this.listeners.forEach((listener) => listener());
    await draft.whenIdle();
    if (!draft.whileShown.aborted) return;
    this.open.get(draft.state.id)?.release?.();
    this.open.delete(draft.state.id);
  }

  onLeft(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
