// The marks manager.
import { LIMITS, type Mark } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { selectMarks } from '../../features/journal/selectors';
import { deleteMark, IMPORTANT_MARK, TOO_MANY_MARKS } from '../../features/marks/markActions';
import { showProblem } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { markIcon } from './markIcons';
import { MarkSheet } from './MarkSheet';

export function MarksScreen(): ReactNode {
  const { journal } = useAccount();
  const marks = useAppSelector(selectMarks);
  const [editing, setEditing] = useState<{ mark?: Mark }>();
  const [deleting, setDeleting] = useState<Mark>();
  return (
    <Screen
      title="Marks"
      leave="back"
      footer={
        marks.length >= LIMITS.marks ? (
          <Banner message={TOO_MANY_MARKS} />
        ) : (
          <RaisedButton label="New mark" icon={Plus} onPress={() => setEditing({})} />
        )
      }
    >
      <Card>
        <ListRow
          icon={markIcon(IMPORTANT_MARK.icon)}
          tone="amber"
          label={IMPORTANT_MARK.label}
          detail="Built in. These questions are suggested sooner."
        />
        {marks.map((mark) => (
          <ListRow
            key={mark.id}
            icon={markIcon(mark.icon)}
            tone="amber"
            label={mark.label}
            onPress={() => setEditing({ mark })}
            end={
              <IconButton
                icon={Trash}
                tone="rose"
                label={`Delete ${mark.label}`}
                onPress={() => setDeleting(mark)}
              />
            }
          />
        ))}
      </Card>
      {!marks.length && (
        <EmptyState
          icon={Shapes}
          title="No marks of your own yet"
          message="A mark is an icon and a label, such as “Ask the teacher”. Put it on questions, then filter the Library by it."
        />
      )}
      {editing && <MarkSheet mark={editing.mark} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmSheet
          title={`Delete “${deleting.label}”?`}
          message="The mark comes off every question that has it. The questions stay."
          confirmLabel="Delete mark"
          onConfirm={() => {
            setDeleting(undefined);
            deleteMark(journal, deleting.id).catch(showProblem);
          }}
          onCancel={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}
