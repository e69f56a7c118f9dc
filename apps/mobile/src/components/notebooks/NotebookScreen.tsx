// One notebook and its questions.
import { counted, questionTitle, type Notebook, type Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import NotebookIcon from 'lucide-react-native/icons/notebook';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { useMoment } from '../../features/clock/useMoment';
import { selectNotebook } from '../../features/journal/selectors';
import {
  addToNotebook,
  deleteNotebook,
  removeFromNotebook,
} from '../../features/notebooks/notebookActions';
import { selectContentsOf } from '../../features/notebooks/notebookContents';
import { useStartReview } from '../../features/review/useStartReview';
import { showProblem, showToast, showUndoToast } from '../../lib/toast';
import { useFocusedSelector } from '../../store/hooks';
import { ConfirmSheet } from '../ConfirmSheet';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { QuestionList } from '../library/QuestionList';
import { QuestionRow } from '../library/QuestionRow';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { NotebookNameSheet } from './NotebookNameSheet';

export function NotebookScreen({ id }: { id: string }): ReactNode {
  const notebook = useFocusedSelector((state) => selectNotebook(state, id));
  if (notebook) return <Contents notebook={notebook} />;
  return (
    <Screen title="Notebook" leave="back">
      <EmptyState
        icon={NotebookIcon}
        title="This notebook is not here"
        message="If it was deleted, its questions are still in the Library."
      />
    </Screen>
  );
}

function Contents({ notebook }: { notebook: Notebook }): ReactNode {
  const { journal } = useAccount();
  const { id, name } = notebook;
  const questions = useFocusedSelector(selectContentsOf)(id);
  const moment = useMoment();
  const startReview = useStartReview();
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const [onShow] = useState(() => new AbortController());
  useEffect(() => () => onShow.abort(), [onShow]);
  const closeSheet = (): void => setSheet(undefined);

  async function takeOut(question: Question): Promise<void> {
    await removeFromNotebook(journal, id, [question.id]);
    const message = `“${questionTitle(question)}” removed. It is still in the Library.`;
    showUndoToast(message, () => addToNotebook(journal, id, [question.id]), onShow.signal);
  }

  async function remove(): Promise<void> {
    closeSheet();
    goBack();
    await deleteNotebook(journal, id);
    showToast('Notebook deleted.');
  }

  return (
    <Screen
      title={name}
      leave="back"
      layout="fixed"
      actions={
        <>
          <IconButton icon={Pencil} label="Rename" onPress={() => setSheet('rename')} />
          <IconButton icon={Trash} label="Delete" tone="rose" onPress={() => setSheet('delete')} />
        </>
      }
      footer={
        questions.length > 0 && (
          <RaisedButton
            label={`Review ${counted(questions.length, 'question')}`}
            icon={Play}
            onPress={() => startReview(questions)}
          />
        )
      }
    >
      <QuestionList
        questions={questions}
        renderRow={(question) => (
          <QuestionRow
            question={question}
            moment={moment}
            end={
              <IconButton
                icon={CircleMinus}
                tone="plain"
                label={`Remove ${questionTitle(question)} from this notebook`}
                onPress={() => takeOut(question)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={NotebookIcon}
            title="Nothing in this notebook yet"
            message="In the Library, tap Select, choose some questions, then Add to notebook."
          >
            <RaisedButton label="Open the Library" onPress={() => router.dismissTo('/library')} />
          </EmptyState>
        }
      />
      {sheet === 'rename' && <NotebookNameSheet notebook={notebook} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${name}”?`}
          message="Only the notebook goes. Its questions stay in the Library."
          confirmLabel="Delete notebook"
          onConfirm={() => void remove().catch(showProblem)}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
