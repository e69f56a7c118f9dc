// Saves a batch as questions, all of them or none.
import { questionContentSchema, type ImageInfo } from '@mistake-journal/shared';
import type { Thunk } from '../../store/hooks';
import type { OpenDraft } from '../drafts/OpenDraft';
import { awaitPhotos } from '../drafts/photoEdits';
import { problemsOfDetails, detailsToSave } from '../form/details';
import { selectQuestions } from '../journal/selectors';
import { createQuestions } from '../questions/questionActions';
import type { Batch } from './batch';
import { awaitReading } from './pageReading';
import { imageOf } from './pageWork';
import { withOwnText } from './pdfText';
import { planQuestions, problemWithPlan, type Cut, type Grouping } from './plan';

/** Resolves with the new questions' ids, in page order. A failure keeps the draft. */
export const saveBatch =
  (
    draft: OpenDraft<Batch>,
    grouping: Grouping,
    onProgress: (fraction: number) => void,
  ): Thunk<Promise<string[]>> =>
  async (_dispatch, getState) => {
    await awaitPhotos(draft);
    await awaitReading(draft);
    const { details, photos, schemeAnswers } = draft.state;
    const planned = planQuestions(draft.state, grouping);
    const problem =
      problemWithPlan(planned, schemeAnswers) ?? Object.values(problemsOfDetails(details))[0];
    if (problem) throw new Error(problem);

    // Page by page, because only one photo is decoded at a time.
    const cuts = planned.flatMap((question) => question.cuts);
    cuts.sort((a, b) => photos.indexOf(a.page) - photos.indexOf(b.page));
    const images = new Map<Cut, ImageInfo>();
    for (const [index, cut] of cuts.entries()) {
      if (draft.signal.aborted) break;
      images.set(cut, await withOwnText(draft, cut.page, await imageOf(draft, cut)));
      onProgress((index + 1) / cuts.length);
    }
    if (draft.signal.aborted) return [];

    const shared = detailsToSave(details, selectQuestions(getState()));
    const contents = planned.map(({ id, origin, cuts: own }) => {
      const imageInfo = [
        ...own.flatMap((cut) => images.get(cut) ?? []),
        ...(schemeAnswers[id] ?? []),
      ];
      const imagePaths = imageInfo.map(({ path }) => path);
      return { id, ...questionContentSchema.parse({ ...shared, origin, imagePaths, imageInfo }) };
    });
    await createQuestions(draft.journal, contents);
    await draft.finish();
    return planned.map(({ id }) => id);
  };
