// The home tab: what is due, and what is worth a look.
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useMoment } from '../../features/clock/useMoment';
import {
  countOf,
  selectEveryQuestion,
  useToday,
  useUnfinishedReview,
} from '../../features/today/useToday';
import { useAppSelector } from '../../store/hooks';
import { UnlessSignedOut } from '../account/UnlessSignedOut';
import { BackupMention } from '../backup/BackupMention';
import { UnfinishedCards } from '../drafts/UnfinishedCards';
import { ExamCards } from '../exams/ExamCards';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { SheetCards } from '../sheets/SheetCards';
import { SyncStatus } from '../sync/SyncStatus';
import { DueCard, UnfinishedCard } from './DueCard';
import { NothingDue } from './NothingDue';
import { Shortcuts } from './Shortcuts';
import { SuggestedList } from './SuggestedList';

const addQuestion = (): void => router.push('/add');

export function TodayScreen(): ReactNode {
  const moment = useMoment();
  const [subject, setSubject] = useState<string>();
  const today = useToday(moment, subject);
  const unfinished = useUnfinishedReview(moment);
  const hasQuestions = useAppSelector((state) => selectEveryQuestion(state).length > 0);
  // The day's review can be started without waiting for the suggestions' cards to be built.
  const isDrawn = useDeferredValue(true, false);
  const isAnythingDue = countOf(today) > 0;
  return (
    <Screen
      title="Today"
      actions={<>{isAnythingDue && <IconButton icon={Plus} label="Add" onPress={addQuestion} />}</>}
    >
      <UnlessSignedOut>
        <SyncStatus />
      </UnlessSignedOut>
      {unfinished && <UnfinishedCard today={today} unfinished={unfinished} />}
      {!unfinished && isAnythingDue && <DueCard today={today} onSubject={setSubject} />}
      {!isAnythingDue && <NothingDue moment={moment} isMain={!unfinished} onAdd={addQuestion} />}
      <SheetCards now={moment.now} />
      <UnfinishedCards />
      <BackupMention now={moment.now} />
      <ExamCards moment={moment} />
      {hasQuestions && <Shortcuts />}
      {isDrawn && <SuggestedList moment={moment} />}
    </Screen>
  );
}
