// Today with an empty list: says what comes next.
import { counted, type Moment } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { untilWords } from '../../features/clock/dateWords';
import { selectQuestions } from '../../features/journal/selectors';
import { outlookOf, type Outlook } from '../../features/today/outlook';
import { useFocusedSelector } from '../../store/hooks';
import { EmptyState } from '../EmptyState';
import { RaisedButton } from '../RaisedButton';
import { UnlessArriving } from '../sync/UnlessArriving';

interface Props {
  moment: Moment;
  /** Whether Add is the screen's main button. */
  isMain: boolean;
  onAdd: () => void;
}

function outlookWords({ backSoon, nextDay, unseen: waiting }: Outlook, now: number): string {
  const nextDueAt = backSoon.at(0) ?? nextDay?.at;
  const sentences = [
    nextDueAt !== undefined && `Your next review is ${untilWords(nextDueAt, now)}.`,
    waiting > 0 && `Your daily limit is holding back ${counted(waiting, 'new question')}.`,
  ].filter(Boolean);
  return (
    sentences.join(' ') ||
    'Photograph one that you got wrong, and it will come back until it sticks.'
  );
}

export function NothingDue({ moment, isMain, onAdd }: Props): ReactNode {
  const outlook = outlookOf(useFocusedSelector(selectQuestions), moment);
  return (
    <UnlessArriving>
      <EmptyState
        icon={Sun}
        title="Nothing due — add a question"
        message={outlookWords(outlook, moment.now)}
      >
        <RaisedButton label="Add" icon={Plus} tone={isMain ? 'violet' : 'plain'} onPress={onAdd} />
      </EmptyState>
    </UnlessArriving>
  );
}
