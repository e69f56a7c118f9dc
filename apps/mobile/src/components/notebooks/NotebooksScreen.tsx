// The Notebooks tab.
import { counted } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Notebook from 'lucide-react-native/icons/notebook';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { selectNotebooks } from '../../features/journal/selectors';
import { selectContentsOf } from '../../features/notebooks/notebookContents';
import { useStartReview } from '../../features/review/useStartReview';
import { useFocusedSelector } from '../../store/hooks';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { TextButton } from '../TextButton';
import { NotebookNameSheet } from './NotebookNameSheet';

export function NotebooksScreen(): ReactNode {
  const notebooks = useFocusedSelector(selectNotebooks);
  const contentsOf = useFocusedSelector(selectContentsOf);
  const startReview = useStartReview();
  const [isMaking, setMaking] = useState(false);
  const make = (): void => setMaking(true);
  return (
    <Screen
      title="Notebooks"
      actions={
        notebooks.length > 0 && (
          <TextButton label="New" aria-label="New notebook" icon={Plus} onPress={make} />
        )
      }
    >
      {notebooks.map(({ id, name }) => {
        const questions = contentsOf(id);
        return (
          <Card key={id}>
            <ListRow
              icon={Notebook}
              tone="emerald"
              label={name}
              detail={counted(questions.length, 'question')}
              onPress={() => router.push(`/notebook/${id}`)}
              end={
                questions.length > 0 && (
                  <IconButton
                    icon={Play}
                    tone="violet"
                    label={`Review ${name}`}
                    caption="Review"
                    onPress={() => startReview(questions)}
                  />
                )
              }
            />
          </Card>
        );
      })}
      {!notebooks.length && (
        <EmptyState
          icon={Notebook}
          title="No notebooks yet"
          message="Gather questions for an exam or a topic, and review them together whenever you like."
        >
          <RaisedButton label="New notebook" icon={Plus} onPress={make} />
        </EmptyState>
      )}
      {isMaking && <NotebookNameSheet onClose={() => setMaking(false)} />}
    </Screen>
  );
}
