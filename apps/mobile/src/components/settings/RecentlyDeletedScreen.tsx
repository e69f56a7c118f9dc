// Deleted questions, each of which can be restored for 30 days.
import { counted, imagesOf, LIMITS, questionTitle, type Question } from '@mistake-journal/shared';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../features/account/useAccount';
import { useMoment } from '../../features/clock/useMoment';
import { restoreQuestions } from '../../features/questions/questionActions';
import { daysLeft, selectRestorable } from '../../features/questions/recentlyDeleted';
import { showProblem, showToast } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { Badge, PillRow } from '../Chip';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Thumbnail } from '../images/Thumbnail';
import { QuestionList } from '../library/QuestionList';
import { QuestionCard } from '../question/QuestionCard';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const PROMISE = `A deleted question waits here for ${LIMITS.daysInRecentlyDeleted} days, with its history and images. Then it is gone for good.`;

export function RecentlyDeletedScreen(): ReactNode {
  const { journal } = useAccount();
  const { now } = useMoment();
  const questions = useAppSelector((state) => selectRestorable(state, now));
  const [shown, setShown] = useState<Question>();
  const restore = useCallback(
    async (question: Question): Promise<void> => {
      setShown(undefined);
      const done = (): void => showToast(`“${questionTitle(question)}” is back in your Library.`);
      await restoreQuestions(journal, [question.id]).then(done, showProblem);
    },
    [journal],
  );
  const renderRow = useCallback(
    (question: Question): ReactElement => {
      const label = `Restore ${questionTitle(question)}`;
      const button = (
        <IconButton icon={ArchiveRestore} label={label} onPress={() => restore(question)} />
      );
      return (
        <QuestionCard question={question} onPress={() => setShown(question)} end={button}>
          <Badge label={`${counted(daysLeft(question, now), 'day')} left`} tone="plain" />
        </QuestionCard>
      );
    },
    [restore, now],
  );
  return (
    <Screen title="Recently deleted" leave="back" layout="fixed">
      {questions.length > 0 && (
        <Text look="small" tone="soft">
          {PROMISE}
        </Text>
      )}
      <QuestionList
        questions={questions}
        renderRow={renderRow}
        bottomSpace={useSafeAreaInsets().bottom}
        empty={<EmptyState icon={Trash} title="Nothing deleted lately" message={PROMISE} />}
      />
      {shown && (
        <Sheet title="Deleted question" onClose={() => setShown(undefined)}>
          <Text selectable>{shown.text || questionTitle(shown)}</Text>
          <PillRow>
            {imagesOf(shown, 'question').map((image) => (
              <Thumbnail key={image.path} image={image} />
            ))}
          </PillRow>
          <RaisedButton label="Restore" icon={ArchiveRestore} onPress={() => restore(shown)} />
        </Sheet>
      )}
    </Screen>
  );
}
