// Saves the form's draft as a question.
import type { Thunk } from '../../store/hooks';
import type { OpenDraft } from '../drafts/OpenDraft';
import { awaitPhotos } from '../drafts/photoEdits';
import { selectQuestion, selectQuestions } from '../journal/selectors';
import { createQuestions, editQuestions } from '../questions/questionActions';
import { changesOf, contentOf, openedWith, problemsOf, type FormDraft } from './formDraft';
import type { Problems } from './details';

/** Waits for photos that are still being prepared. A refused or failed save keeps the draft. */
export const saveForm =
  (draft: OpenDraft<FormDraft>): Thunk<Promise<{ id?: string; problems: Problems }>> =>
  async (_dispatch, getState) => {
    await awaitPhotos(draft);
    const { state } = draft;
    if (draft.signal.aborted) return { problems: {} };

    // The edit of a question that has been deleted is saved as a new one.
    const edited = selectQuestion(getState(), state.editedId ?? '');
    const id = edited?.id ?? state.id;
    const others = selectQuestions(getState()).filter((question) => question.id !== id);
    const content = contentOf(state, others);
    const problems = problemsOf(state, content);
    if (Object.keys(problems).length > 0) return { problems };

    if (edited)
      await editQuestions(draft.journal, [id], changesOf(state, content), openedWith(state));
    else await createQuestions(draft.journal, [{ ...content, id }]);
    await draft.finish();
    return { id, problems };
  };
