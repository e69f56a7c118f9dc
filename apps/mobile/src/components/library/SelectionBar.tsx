// What can be done with the selected questions.
import { counted, type Question } from '@mistake-journal/shared';
import FileDown from 'lucide-react-native/icons/file-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { deleteWithUndo } from '../../features/library/deleteWithUndo';
import { openPdfExport } from '../../features/pdf/openPdfExport';
import { useStartReview } from '../../features/review/useStartReview';
import { showProblem } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButtons, type ButtonList } from '../IconButton';
import { AddToNotebookSheet } from '../notebooks/AddToNotebookSheet';

interface Props {
  questions: readonly Question[];
  onDone: () => void;
}

export function SelectionBar({ questions, onDone }: Props): ReactNode {
  const { journal } = useAccount();
  const ids = questions.map(({ id }) => id);
  const startReview = useStartReview();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'notebook' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);

  function review(): void {
    startReview(questions);
    onDone();
  }

  function remove(): void {
    closeSheet();
    deleteWithUndo(journal, questions).then(onDone, showProblem);
  }

  const actions: ButtonList = [
    { icon: NotebookPen, label: 'Add to notebook', onPress: () => setSheet('notebook') },
    { icon: Play, label: 'Review', onPress: review },
    { icon: FileDown, label: 'Export PDF', onPress: () => openPdfExport(ids) },
    { icon: Trash, label: 'Delete', tone: 'rose', onPress: () => setSheet('delete') },
  ];
  return (
    <Card style={styles.bar}>
      <IconButtons buttons={actions} disabled={!ids.length} />
      {sheet === 'notebook' && (
        <AddToNotebookSheet questionIds={ids} onAdded={onDone} onClose={closeSheet} />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${counted(ids.length, 'question')}?`}
          message="Photos and reflections go too, on all your devices."
          confirmLabel={`Delete ${counted(ids.length, 'question')}`}
          onConfirm={remove}
          onCancel={closeSheet}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 0,
    marginBottom: -spacing.sm,
    padding: spacing.xs,
    backgroundColor: colours.surface,
  },
}));
