// Stands in for an empty list while the rest of the journal is still on its way from the server.
import { counted } from '@mistake-journal/shared';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { selectQuestions } from '../../features/journal/selectors';
import { useFocusedSelector } from '../../store/hooks';
import { EmptyState } from '../EmptyState';
import { RaisedButton } from '../RaisedButton';

export function UnlessArriving({ children }: { children: ReactNode }): ReactNode {
  const isArriving = useFocusedSelector(({ sync }) => sync.isArriving);
  const isHeldUp = useFocusedSelector(({ sync }) => ['offline', 'failing'].includes(sync.stage));
  const count = useFocusedSelector((state) => selectQuestions(state).length);
  if (!isArriving) return children;
  const soFar = count ? `${counted(count, 'question')} so far.` : '';
  return isHeldUp ? (
    <EmptyState
      icon={CloudDownload}
      title="Your journal is still to come"
      message={`${soFar} It arrives once the server can be reached.`.trim()}
    >
      <RaisedButton label="Add" icon={Plus} onPress={() => router.push('/add')} />
    </EmptyState>
  ) : (
    <EmptyState icon={CloudDownload} title="Fetching your journal…" message={soFar} />
  );
}
