// A sheet once its marks are saved: the score, one Undo, and a reflection for each wrong answer.
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectLogs, selectQuestion } from '../../features/journal/selectors';
import { hasReflection } from '../../features/reflection/reflection';
import type { PrintedSheet, SheetRow } from '../../features/sheets/sheets';
import { useAppSelector, type State } from '../../store/hooks';
import { HeroCard } from '../Card';
import { RaisedButton } from '../RaisedButton';
import { CorrectionSheet } from '../reflection/CorrectionSheet';
import { goBack, Screen } from '../Screen';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { NumberedRow } from './NumberedRow';

const selectLog = (state: State, { questionId, logId }: SheetRow) =>
  selectLogs(state, questionId).find(({ id }) => id === logId);

function WrongAnswer({ row, number }: { row: SheetRow; number: number }): ReactNode {
  const question = useAppSelector((state) => selectQuestion(state, row.questionId));
  const log = useAppSelector((state) => selectLog(state, row));
  const [isWriting, setWriting] = useState(false);
  if (!log) return null;
  const isWritten = hasReflection(log);
  return (
    <>
      <NumberedRow
        number={number}
        question={question}
        status={isWritten ? 'Reflection saved' : 'Write a reflection'}
        tone={isWritten ? 'emerald' : 'violet'}
        onPress={() => setWriting(true)}
      />
      {isWriting && (
        <CorrectionSheet
          title={`Reflect on question ${number}`}
          log={log}
          subject={question?.subject}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
}

interface Props {
  sheet: PrintedSheet;
  onUndo: () => Promise<void>;
}

export function MarkedSheet({ sheet, onUndo }: Props): ReactNode {
  const logs = useAppSelector(
    (state) => sheet.rows.flatMap((row) => selectLog(state, row) ?? []),
    shallowEqual,
  );
  const right = logs.filter(({ grade }) => grade !== 'again').length;
  return (
    <Screen
      title="Sheet marked"
      leave="close"
      actions={<TextButton label="Undo" onPress={onUndo} />}
      footer={<RaisedButton label="Done" onPress={goBack} />}
    >
      <HeroCard>
        <Text look="hero" tone="onAccent">{`${right} of ${logs.length} right`}</Text>
        <Text tone="onAccent">
          {right < logs.length
            ? 'A few words now on what went wrong will help next time.'
            : 'Every one. Well done.'}
        </Text>
      </HeroCard>
      {sheet.rows.map(
        (row, index) =>
          row.result === 'wrong' && <WrongAnswer key={row.logId} row={row} number={index + 1} />,
      )}
    </Screen>
  );
}
