// Mark the sheet: tap the wrong ones and save, then reflect on them.
import { counted } from '@mistake-journal/shared';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount } from '../../features/account/useAccount';
import { selectQuestion } from '../../features/journal/selectors';
import { discardSheet, keepSheet, saveMarks, undoMarks } from '../../features/sheets/sheets';
import type { PrintedSheet, SheetRow } from '../../features/sheets/sheets';
import { useSheets } from '../../features/sheets/useSheets';
import { useAppSelector } from '../../store/hooks';
import { ConfirmSheet } from '../ConfirmSheet';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { goBack, Screen } from '../Screen';
import { TaskButton } from '../TaskButton';
import { Text } from '../Text';
import { MarkedSheet } from './MarkedSheet';
import { NumberedRow } from './NumberedRow';

const TITLE = 'Mark the sheet';
const RESULTS = {
  right: { status: 'Right', tone: 'emerald' },
  wrong: { status: 'Wrong', tone: 'rose' },
  skipped: { status: 'Not tried', tone: 'plain' },
} as const;

interface MarkingProps {
  sheet: PrintedSheet;
  onChange: (sheet: PrintedSheet) => void;
  onSave: () => Promise<void>;
}

function Marking({ sheet, onChange, onSave }: MarkingProps): ReactNode {
  const { drafts } = useAccount();
  const [isDiscarding, setDiscarding] = useState(false);
  const questions = useAppSelector(
    (state) => sheet.rows.map(({ questionId }) => selectQuestion(state, questionId)),
    shallowEqual,
  );
  const count = (result: SheetRow['result']): number =>
    sheet.rows.filter((row, index) => questions[index] && row.result === result).length;

  function toggle(row: SheetRow, result: SheetRow['result']): void {
    const changed: SheetRow = { ...row, result: row.result === result ? 'right' : result };
    onChange({ ...sheet, rows: sheet.rows.map((other) => (other === row ? changed : other)) });
  }

  return (
    <Screen
      title={TITLE}
      leave="back"
      actions={
        <IconButton icon={Trash} label="Discard this sheet" onPress={() => setDiscarding(true)} />
      }
      footer={
        <TaskButton
          label={`Save ${count('right')} right, ${count('wrong')} wrong`}
          disabled={count('right') + count('wrong') === 0}
          onPress={onSave}
        />
      }
    >
      <Text tone="soft">Tap the ones that you got wrong.</Text>
      {sheet.rows.map((row, index) => (
        <NumberedRow
          key={row.questionId}
          number={index + 1}
          question={questions[index]}
          {...RESULTS[row.result]}
          role="checkbox"
          aria-checked={row.result === 'wrong'}
          onPress={() => toggle(row, 'wrong')}
          end={
            <IconButton
              icon={CircleMinus}
              label={`Skip question ${index + 1}`}
              caption="Skip"
              isOn={row.result === 'skipped'}
              onPress={() => toggle(row, 'skipped')}
            />
          }
        />
      ))}
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this sheet?"
          message={`No reviews are saved. Its ${counted(sheet.rows.length, 'question')} will stay in the Library.`}
          confirmLabel="Discard"
          onConfirm={() => void discardSheet(drafts, sheet).then(goBack)}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function MarkSheetScreen({ id }: { id: string }): ReactNode {
  const { drafts } = useAccount();
  const sheets = useSheets();
  const [work, setWork] = useState<{ sheet: PrintedSheet; isSaved?: boolean }>();
  const sheet = work?.sheet ?? sheets?.find((one) => one.id === id);
  if (!sheet) {
    return (
      <Screen title={TITLE} leave="back">
        {sheets && (
          <EmptyState
            icon={ClipboardCheck}
            title="This sheet is not here"
            message="It has been marked or discarded, or was printed from another device."
          />
        )}
      </Screen>
    );
  }
  if (work?.isSaved) {
    const undo = async () => setWork({ sheet: await undoMarks(drafts, sheet) });
    return <MarkedSheet sheet={sheet} onUndo={undo} />;
  }
  return (
    <Marking
      sheet={sheet}
      onChange={(changed) => {
        setWork({ sheet: changed });
        void keepSheet(drafts, changed);
      }}
      onSave={() => saveMarks(drafts, sheet).then(() => setWork({ sheet, isSaved: true }))}
    />
  );
}
