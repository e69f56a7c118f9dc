// What can be done with a question from its detail.
import type { Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { deleteQuestions, duplicateQuestion } from '../../features/questions/questionActions';
import { showProblem, showToast } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { ProblemLine } from '../Field';
import { IconButton } from '../IconButton';
import { goBack } from '../Screen';
import { useTask } from '../useTask';

export function QuestionActions({ question: { id } }: { question: Question }): ReactNode {
  const styles = useStyles();
  const task = useTask();

  async function duplicate(): Promise<void> {
    const copy = await duplicateQuestion(id);
    router.replace(`/question/${copy.id}`);
    showToast('Duplicated. This is the copy.');
  }

  async function remove(): Promise<void> {
    const undo = await deleteQuestions([id]);
    goBack();
    showToast('Question deleted.', {
      action: { label: 'Undo', onPress: () => void undo().catch(showProblem) },
    });
  }

  return (
    <>
      <Card style={styles.row}>
        <IconButton icon={Pencil} label="Edit" caption onPress={() => router.push(`/edit/${id}`)} />
        <IconButton icon={Copy} label="Duplicate" caption onPress={() => task.run(duplicate)} />
        <IconButton
          icon={Trash}
          label="Delete"
          caption
          tone="rose"
          onPress={() => task.run(remove)}
        />
      </Card>
      <ProblemLine problem={task.problem} />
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
