// Saves the form's draft as a question.
import type { Thunk } from '../../store/hooks';
import type { OpenDraft } from '../drafts/OpenDraft';
import { awaitPhotos } from '../drafts/photoEdits';
import { selectQuestions } from '../journal/selectors';
import { createQuestions, editQuestions } from '../questions/questionActions';
import { changesOf, contentOf, problemsOf, type FormDraft } from './formDraft';
import type { Problems } from './details';

/** Waits for photos that are still being prepared. A refused or failed save keeps the draft. */
export const saveForm =
  (draft: OpenDraft<FormDraft>): Thunk<Promise<{ id?: string; problems: Problems }>> =>
  async (_dispatch, getState) => {
    await awaitPhotos(draft);
    const { state } = draft;
    if (draft.signal.aborted) return { problems: {} };

    const id = state.editedId ?? state.id;
    const others = selectQuestions(getState()).filter((question) => question.id !== id);
    const content = contentOf(state, others);
    const problems = problemsOf(state, content);
    if (Object.keys(problems).length > 0) return { problems };

    if (state.editedId) await editQuestions(draft.journal, [id], changesOf(state, content));
    else await createQuestions(draft.journal, [{ ...content, id }]);
    await draft.finish();
    return { id, problems };
  };
