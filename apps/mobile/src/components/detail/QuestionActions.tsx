// What can be done with a question from its detail.
import type { Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { deleteWithUndo } from '../../features/library/deleteWithUndo';
import { duplicateQuestion } from '../../features/questions/questionActions';
import { showToast } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { ProblemLine } from '../Field';
import { openEdit } from '../form/openEdit';
import { IconButtons, type ButtonList } from '../IconButton';
import { AddToNotebookSheet } from '../notebooks/AddToNotebookSheet';
import { goBack } from '../Screen';
import { useTask } from '../useTask';

export function QuestionActions({
  question,
  isRevealed,
}: {
  question: Question;
  isRevealed: boolean;
}): ReactNode {
  const { id } = question;
  const { journal } = useAccount();
  const styles = useStyles();
  const task = useTask();
  const [isFiling, setFiling] = useState(false);

  async function duplicate(): Promise<void> {
    const copy = await duplicateQuestion(journal, id);
    router.replace(`/question/${copy.id}`);
    showToast('Duplicated. This is the copy.');
  }

  async function remove(): Promise<void> {
    await deleteWithUndo(journal, [question]);
    goBack();
  }

  const actions: ButtonList = [
    { icon: Pencil, label: 'Edit', onPress: () => openEdit(id, isRevealed) },
    { icon: Copy, label: 'Duplicate', onPress: () => task.run(duplicate) },
    { icon: NotebookPen, label: 'Add to notebook', onPress: () => setFiling(true) },
    { icon: Trash, label: 'Delete', tone: 'rose', onPress: () => task.run(remove) },
  ];
  return (
    <>
      <Card style={styles.row}>
        <IconButtons buttons={actions} />
      </Card>
      <ProblemLine problem={task.problem} />
      {isFiling && <AddToNotebookSheet questionIds={[id]} onClose={() => setFiling(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    padding: spacing.sm,
  },
}));
