// Adds an exam, or changes one: what it is on, and when.
import { nameKey, RUN_UP_DAYS, type ExamScope } from '@mistake-journal/shared';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { saveExam } from '../../features/exams/examActions';
import type { NamedExam } from '../../features/exams/selectors';
import { selectKnownDetails, selectNotebooks } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { DateTimeInput } from '../DateTimeInput';
import { fill, Row } from '../layout';
import { Sheet } from '../Sheet';
import { TaskButton } from '../TaskButton';
import { Hint, Text } from '../Text';

const keyOf = (scope?: ExamScope): string | undefined =>
  scope && ('subject' in scope ? `subject ${nameKey(scope.subject)}` : scope.notebookId);

export function ExamSheet({ exam, onClose }: { exam?: NamedExam; onClose: () => void }): ReactNode {
  const { journal } = useAccount();
  const { subjects } = useAppSelector(selectKnownDetails);
  const notebooks = useAppSelector(selectNotebooks);
  const [scope, setScope] = useState(exam?.scope);
  const [date, setDate] = useState(
    () => exam?.date ?? format(addDays(Date.now(), RUN_UP_DAYS), 'yyyy-MM-dd'),
  );
  const title = exam ? 'Change this exam' : 'Add an exam';

  async function save(): Promise<void> {
    if (!scope) throw new Error('Choose the subject or notebook that the exam is on.');
    await saveExam(journal, { scope, date }, exam);
    onClose();
  }

  const choice = (label: string, choose: ExamScope): ReactNode => (
    <Chip
      key={keyOf(choose)}
      label={label}
      role="radio"
      isOn={keyOf(choose) === keyOf(scope)}
      onPress={() => setScope(choose)}
    />
  );

  if (!subjects.length && !notebooks.length && !exam) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text tone="soft">
          An exam is on a subject or a notebook. Give your questions a subject, or gather them in a
          notebook, and it will be offered here.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      // A new key drops a problem that the change has put right.
      footer={<TaskButton key={`${keyOf(scope)} ${date}`} label="Save" onPress={save} />}
    >
      {subjects.length > 0 && (
        <ChipGroup label="Subject">
          {subjects.map((subject) => choice(subject, { subject }))}
        </ChipGroup>
      )}
      {notebooks.length > 0 && (
        <ChipGroup label={subjects.length ? 'Or a notebook' : 'Notebook'}>
          {notebooks.map(({ id, name }) => choice(name, { notebookId: id }))}
        </ChipGroup>
      )}
      <Row>
        <Text aria-hidden look="smallStrong" style={fill}>
          Date
        </Text>
        <DateTimeInput mode="date" label="Date" value={date} onChange={setDate} />
      </Row>
      <Hint>
        In the last two weeks, Today offers its weakest questions until you have seen them all.
      </Hint>
    </Sheet>
  );
}
