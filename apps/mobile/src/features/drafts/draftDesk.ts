// Hands drafts to screens, each to one screen of one browser tab at a time.
import { claim, claimedNames } from '../../lib/claims';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import { DRAFT_NOTES, type Draft, type DraftKind, type KeptDraft } from './draft';
import { keptDrafts } from './keptDrafts';
import { OpenDraft } from './OpenDraft';

interface Seat {
  draft: OpenDraft;
  /** False once its screen has gone, while its photos are still being prepared. */
  isShown: boolean;
  release(): void;
}

export interface TakenDraft<D extends Draft> {
  draft: OpenDraft<D>;
  /** `stored` after a restart or once it had come to rest; `running` while its work goes on. */
  from: 'fresh' | 'stored' | 'running';
}

const desks = new WeakMap<Journal, Map<string, Seat>>();

const listeners = new Set<() => void>();

/** Tells of each draft that its screen has left. */
export function onPutDown(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function seatsOf(journal: Journal): Map<string, Seat> {
  const seats = desks.get(journal) ?? new Map<string, Seat>();
  desks.set(journal, seats);
  return seats;
}

function seat<D extends Draft>(draft: OpenDraft<D>, release: () => void): OpenDraft<D> {
  seatsOf(draft.journal).set(draft.state.id, { draft, isShown: true, release });
  return draft;
}

/** The kept drafts that no screen or other tab is working on. */
export async function idleDrafts(journal: Journal): Promise<KeptDraft[]> {
  const [kept, claimed] = await Promise.all([keptDrafts(journal), claimedNames()]);
  return kept.filter(({ draft: { id } }) => {
    const here = seatsOf(journal).get(id);
    return here ? !here.isShown && !here.draft.signal.aborted : !claimed.includes(DRAFT_NOTES + id);
  });
}

export async function startDraft<D extends Draft>(
  journal: Journal,
  kind: DraftKind<D>,
  fields?: Partial<D>,
): Promise<TakenDraft<D>> {
  const id = newId();
  const release = await claim(DRAFT_NOTES + id);
  const base: Draft = { id, place: kind.place, photos: [], notices: [] };
  const draft = new OpenDraft(journal, kind, { ...base, ...kind.fresh(), ...fields } as D);
  return { draft: seat(draft, () => release?.()), from: 'fresh' };
}

/** The wanted draft, or else the place's latest idle one, or else a fresh one. */
export async function takeDraft<D extends Draft>(
  journal: Journal,
  kind: DraftKind<D>,
  wantedId?: string,
): Promise<TakenDraft<D>> {
  const idle = (await idleDrafts(journal)).filter(({ draft }) => draft.place === kind.place);
  const kept = idle.find(({ draft }) => draft.id === wantedId) ?? idle[0];
  if (!kept) return startDraft(journal, kind);

  const running = seatsOf(journal).get(kept.draft.id);
  if (running) {
    running.isShown = true;
    return { draft: running.draft as OpenDraft<D>, from: 'running' };
  }
  const release = await claim(DRAFT_NOTES + kept.draft.id);
  if (!release) return startDraft(journal, kind);
  return { draft: seat(new OpenDraft(journal, kind, kept.draft as D), release), from: 'stored' };
}

/** Called when a draft's screen goes. Its photos are still prepared. */
export async function putDown(draft: OpenDraft): Promise<void> {
  const seats = seatsOf(draft.journal);
  const here = seats.get(draft.state.id);
  if (!here) return;
  here.isShown = false;
  listeners.forEach((listener) => listener());
  await draft.whenIdle();
  if (here.isShown) return;
  seats.delete(draft.state.id);
  here.release();
}
