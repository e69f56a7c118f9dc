// The home tab: what is due, and what is worth a look.
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, type ReactNode } from 'react';
import { useMoment } from '../../features/clock/useMoment';
import { useStartReview } from '../../features/review/useStartReview';
import { useToday } from '../../features/today/useToday';
import { UnlessSignedOut } from '../account/UnlessSignedOut';
import { UnfinishedCards } from '../drafts/UnfinishedCards';
import { IconButton } from '../IconButton';
import { UnfinishedReview } from '../review/UnfinishedReview';
import { Screen } from '../Screen';
import { SheetCards } from '../sheets/SheetCards';
import { SyncStatus } from '../sync/SyncStatus';
import { DueCard } from './DueCard';
import { NothingDue } from './NothingDue';
import { SuggestedList } from './SuggestedList';

const addQuestion = (): void => router.push('/add');

export function TodayScreen(): ReactNode {
  const moment = useMoment();
  const today = useToday(moment);
  const startReview = useStartReview();
  // The day's review can be started without waiting for the suggestions' cards to be built.
  const isDrawn = useDeferredValue(true, false);
  const isAnythingDue = today.due.length + today.fresh.length > 0;
  return (
    <Screen
      title="Today"
      actions={<>{isAnythingDue && <IconButton icon={Plus} label="Add" onPress={addQuestion} />}</>}
    >
      <UnlessSignedOut>
        <SyncStatus />
      </UnlessSignedOut>
      {isAnythingDue ? (
        <DueCard
          today={today}
          onStart={() => startReview([...today.due, ...today.fresh], { isToday: true })}
        />
      ) : (
        <NothingDue today={today} now={moment.now} onAdd={addQuestion} />
      )}
      <UnfinishedReview now={moment.now} />
      <SheetCards now={moment.now} />
      <UnfinishedCards />
      {isDrawn && <SuggestedList moment={moment} />}
    </Screen>
  );
}
