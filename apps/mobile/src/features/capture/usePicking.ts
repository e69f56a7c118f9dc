// Boxing and covering the page on show, with undo.
import { carryRect, questionAt } from '@mistake-journal/scanner';
import type { ImageRole, Point, Recipe, Rect } from '@mistake-journal/shared';
import { useState } from 'react';
import { tapFeedback } from '../../lib/haptics';
import { newId } from '../../lib/ids';
import { showProblem } from '../../lib/toast';
import { rectOf, type Markup, type Target } from '../covers/shapes';
import type { OpenDraft } from '../drafts/OpenDraft';
import { changePhoto, photoOf, rescanPhoto } from '../drafts/photoEdits';
import { useDraftState } from '../drafts/useDraft';
import { useUndoSteps } from '../undo/useUndo';
import type { Batch, Box } from './batch';
import { joined } from './boxes';
import { cutAhead, layoutOf } from './pageWork';
import { isPage, type Page } from './plan';

/** The boxes, and one page's image with its covers, as they were before a change. */
interface Step {
  page: Page;
  boxes: Box[];
}

export interface Picking {
  index: number;
  /** Absent while the page is being prepared. */
  page?: Page;
  markup: Markup;
  selected?: Target;
  canUndo: boolean;
  select(target?: Target): void;
  turnTo(index: number): void;
  change(markup: Markup, selected?: Target): void;
  addBox(rect: Rect): void;
  boxQuestionAt(at: Point): void;
  join(id: string, partOf: string[], role: ImageRole): void;
  /** Boxes and covers stay on the same writing. */
  rescan(recipeFor: (current: Recipe) => Recipe): Promise<void>;
  undo(): void;
}

export function usePicking(draft: OpenDraft<Batch>): Picking {
  const { photos, boxes, shownPage } = useDraftState(draft);
  const [choice, setChoice] = useState<{ page: string; target?: Target }>();
  const index = Math.max(
    0,
    photos.findIndex(({ key }) => key === shownPage),
  );
  const photo = photos.at(index);
  const key = photo?.key ?? '';
  const page = photo && isPage(photo) && !photo.isBusy ? photo : undefined;
  const markup = {
    covers: page?.image.covers ?? [],
    frames: boxes.filter((box) => box.page === key),
  };
  const target = choice?.page === key ? choice.target : undefined;
  const select = (chosen?: Target): void => setChoice({ page: key, target: chosen });
  const { canUndo, remember, undo } = useUndoSteps((step: Step) => {
    changePhoto(draft, step.page.key, { image: step.page.image });
    draft.update({ boxes: step.boxes, shownPage: step.page.key });
    select(undefined);
  });

  /** Reads the draft afresh, because a change may come after a wait. */
  function apply(edit: (boxes: Box[]) => Box[], image?: Page['image']): void {
    const now = photoOf(draft, key);
    if (!now || !isPage(now)) return;
    remember({ page: now, boxes: draft.state.boxes });
    if (image) changePhoto(draft, key, { image });
    draft.update({ boxes: edit(draft.state.boxes) });
  }

  const boxOn = (id: string, rect: Rect): Box => ({
    id,
    rect,
    page: key,
    role: 'question',
    partOf: [],
  });

  function addBox(rect: Rect): void {
    // A second tap before the first one's box has appeared must not make a twin.
    const twin = draft.state.boxes.find((box) => box.page === key && box.rect === rect);
    const id = twin?.id ?? newId();
    if (!twin) apply((all) => [...all, boxOn(id, rect)]);
    select({ kind: 'frame', id });
    tapFeedback();
  }

  return {
    index,
    page,
    markup,
    selected: target && rectOf(markup, target) ? target : undefined,
    canUndo,
    undo,
    select,
    addBox,

    turnTo(next) {
      draft.update({ shownPage: photos[next].key });
      cutAhead(draft, key);
    },

    change({ covers, frames }, chosen) {
      if (!page) return;
      const removed = markup.frames.filter(({ id }) => !frames.some((frame) => frame.id === id));
      const touched = new Set([...removed, ...frames].map(({ id }) => id));
      apply(
        (all) => [
          ...all.filter(({ id }) => !touched.has(id)),
          ...frames.map(({ id, rect }) => ({
            ...(all.find((box) => box.id === id) ?? boxOn(id, rect)),
            rect,
          })),
        ],
        { ...page.image, covers },
      );
      select(chosen);
    },

    boxQuestionAt(at) {
      if (!page) return;
      draft
        .track(
          layoutOf(draft, page).then((layout) => {
            if (photoOf(draft, key)?.image?.path === page.image.path)
              addBox(questionAt(layout, at));
          }),
        )
        .catch(showProblem);
    },

    join: (id, partOf, role) => apply((all) => joined(all, id, partOf, role)),

    async rescan(recipeFor) {
      if (!page) return;
      await rescanPhoto(draft, page, recipeFor, ({ scans: [image], before }) => {
        const carry = (box: Box): Box[] => {
          const rect = carryRect(box.rect, before.source, before.recipe, image.recipe);
          return rect ? [{ ...box, rect }] : [];
        };
        apply((all) => all.flatMap((box) => (box.page === key ? carry(box) : box)), image);
      });
    },
  };
}
