// Saves the form's draft as a question.
import type { Thunk } from '../../store/hooks';
import type { OpenDraft } from '../drafts/OpenDraft';
import { selectQuestions } from '../journal/selectors';
import { createQuestions, editQuestions } from '../questions/questionActions';
import { changesOf, contentOf, problemsOf, type FormDraft, type FormProblems } from './formDraft';

/** Waits for photos that are still being prepared. A refused or failed save keeps the draft. */
export const saveForm =
  (draft: OpenDraft<FormDraft>): Thunk<Promise<{ id?: string; problems: FormProblems }>> =>
  async (_dispatch, getState) => {
    const noticesSeen = draft.state.notices.length;
    await draft.settled();
    const { state } = draft;
    if (draft.signal.aborted) return { problems: {} };
    // A file that was refused during the wait must not go unnoticed.
    if (state.notices.length > noticesSeen) return { problems: { photos: state.notices.at(-1) } };

    const id = state.editedId ?? state.id;
    const others = selectQuestions(getState()).filter((question) => question.id !== id);
    const content = contentOf(state, others);
    const problems = problemsOf(state, content);
    if (Object.keys(problems).length > 0) return { problems };

    if (state.editedId) await editQuestions([id], changesOf(state, content));
    else await createQuestions([{ ...content, id }]);
    await draft.finish();
    return { id, problems };
  };
