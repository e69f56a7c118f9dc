// Everything that can be done to the page on show in "Pick your mistakes", each step undoable.
import { plainBoxAt } from '@mistake-journal/reader';
import type { ImageRole, Point, Recipe, Rect } from '@mistake-journal/shared';
import { useRef, useState } from 'react';
import { tapFeedback } from '../../lib/haptics';
import { newId } from '../../lib/ids';
import { showUndoToast } from '../../lib/toast';
import { rectOf, type Markup, type Target } from '../covers/shapes';
import { inColour } from '../drafts/draft';
import type { OpenDraft } from '../drafts/OpenDraft';
import { photoOf, replacePhoto, rescanPhoto } from '../drafts/photoEdits';
import { useDraftState } from '../drafts/useDraft';
import { useUndoSteps } from '../undo/useUndo';
import { isPage, type Batch, type Box, type Page } from './batch';
import { carriedBoxes, describeBox, joined, placedBoxes, withoutBoxes } from './boxes';
import type { PlacedBox } from './boxes';
import { findingsOn, type Findings } from './found';
import { cutAhead } from './pageWork';
import { restored, type Step } from './steps';

export interface Picking {
  index: number;
  /** Absent while the page is being prepared. */
  page?: Page;
  /** Absent until it has been read. */
  findings?: Findings;
  /** The boxes of every page. */
  placed: PlacedBox[];
  markup: Markup;
  selected?: Target;
  canUndo: boolean;
  select(target?: Target): void;
  turnTo(index: number): void;
  change(markup: Markup, selected?: Target): void;
  addBox(rect: Rect): void;
  pickAt(at: Point): void;
  join(id: string, partOf: string[], role: ImageRole): void;
  /** Boxes and covers stay on the same writing. An aborted rescan changes nothing. */
  rescan(recipeFor: (current: Recipe) => Recipe, signal?: AbortSignal): Promise<void>;
  removePage(): void;
  undo(): void;
}

export function usePicking(draft: OpenDraft<Batch>): Picking {
  const batch = useDraftState(draft);
  const { photos, boxes, shownPage } = batch;
  const [choice, setChoice] = useState<{ page: string; target?: Target }>();
  const index = Math.max(
    0,
    photos.findIndex(({ key }) => key === shownPage),
  );
  const photo = photos.at(index);
  const key = photo?.key ?? '';
  const page = photo && isPage(photo) && !photo.isBusy ? photo : undefined;
  const placed = placedBoxes(batch);
  const markup = {
    covers: page?.image.covers ?? [],
    frames: placed.filter((box) => box.page === key),
  };
  const target = choice?.page === key ? choice.target : undefined;
  const select = (chosen?: Target): void => setChoice({ page: key, target: chosen });

  // A toast's Undo is for the last step only.
  const offer = useRef<AbortController>(undefined);
  const { canUndo, remember, undo } = useUndoSteps((step: Step) => {
    offer.current?.abort();
    draft.update(restored(draft.state, step));
    select(undefined);
  });

  function offerUndo(message: string): void {
    const offered = (offer.current = new AbortController());
    draft.whileShown.addEventListener('abort', () => offered.abort());
    showUndoToast(message, undo, offered.signal);
  }

  /** Reads the draft afresh, because a change may come after a wait. */
  function apply(edit: (boxes: Box[]) => Box[], fields?: Partial<Page>): void {
    offer.current?.abort();
    remember({ before: draft.state, key, changesPage: Boolean(fields) });
    const edited = edit(draft.state.boxes);
    const changed = draft.state.photos.map((old) =>
      old.key === key ? { ...old, ...fields } : old,
    );
    draft.update({ boxes: edited, ...(fields && { photos: changed }) });
  }

  const boxOn = (id: string, rect: Rect): Box => ({
    id,
    rect,
    page: key,
    role: 'question',
    partOf: [],
  });

  function addBox(rect: Rect, tappedAt?: Point): void {
    const id = newId();
    apply((all) => [...all, { ...boxOn(id, rect), tappedAt }]);
    select({ kind: 'frame', id });
    tapFeedback();
  }

  function change({ covers, frames }: Markup, chosen?: Target): void {
    if (!page) return;
    const removed = markup.frames.find(({ id }) => !frames.some((frame) => frame.id === id));
    const moved = frames.filter(({ id, rect }) => rect !== rectOf(markup, { kind: 'frame', id }));
    const edit = (all: Box[]): Box[] => [
      ...withoutBoxes(all, removed ? [removed.id] : []).filter(
        ({ id }) => !moved.some((frame) => frame.id === id),
      ),
      // A plain box that the learner has changed no longer snaps.
      ...moved.map(({ id, rect }) => ({
        ...(all.find((box) => box.id === id) ?? boxOn(id, rect)),
        rect,
        tappedAt: undefined,
      })),
    ];
    apply(edit, covers === markup.covers ? undefined : { image: { ...page.image, covers } });
    select(chosen);

    const isAnswerTo = (box: Box): boolean =>
      box.role === 'answer' && box.partOf.every((id) => id === removed?.id);
    if (removed && (boxes.some(isAnswerTo) || batch.schemeAnswers[removed.id]))
      offerUndo(`${describeBox(removed).label} and its answer removed.`);
  }

  return {
    index,
    page,
    findings: findingsOn(batch, page),
    placed,
    markup,
    selected: target && rectOf(markup, target) ? target : undefined,
    canUndo,
    undo,
    select,
    change,
    addBox: (rect) => addBox(rect),
    pickAt: (at) => addBox(plainBoxAt(at), at),
    join: (id, partOf, role) => apply((all) => joined(all, id, partOf, role)),

    turnTo(next) {
      draft.update({ shownPage: photos[next].key });
      cutAhead(draft, key);
    },

    async rescan(recipeFor, signal) {
      if (!page) return;
      const wanted = recipeFor({
        ...page.image.recipe,
        filter: page.filter ?? page.image.recipe.filter,
      });
      const shown = { ...wanted, filter: inColour(wanted.filter) };
      await rescanPhoto(
        draft,
        page,
        () => shown,
        (image) => {
          if (signal?.aborted || !photoOf(draft, key)) return;
          draft.update({ adjusted: [...draft.state.adjusted, key] });
          apply((all) => carriedBoxes(all, page, image), { image, filter: wanted.filter });
        },
      );
    },

    removePage() {
      if (page) apply((all) => all, {});
      draft.update({ shownPage: (photos.at(index + 1) ?? photos.at(index - 1))?.key });
      replacePhoto(draft, key, []);
      if (page) offerUndo(`Page ${index + 1} removed.`);
    },
  };
}
