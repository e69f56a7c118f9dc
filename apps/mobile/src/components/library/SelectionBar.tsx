// What can be done with the selected questions.
import { counted, type Question } from '@mistake-journal/shared';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { deleteWithUndo } from '../../features/library/deleteWithUndo';
import { openPdfExport } from '../../features/pdf/openPdfExport';
import { retireWithUndo } from '../../features/review/retire';
import { useStartReview } from '../../features/review/useStartReview';
import { showProblem } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { HidingRows } from '../hiding/HidingRows';
import { IconButtons, type ButtonList } from '../IconButton';
import { ListRow } from '../ListRow';
import { AddToNotebookSheet } from '../notebooks/AddToNotebookSheet';
import { Sheet } from '../Sheet';
import { EditDetailsSheet } from './EditDetailsSheet';

interface Props {
  questions: readonly Question[];
  /** What the search and filters show, which need not be all that is selected. */
  shown: readonly Question[];
  onDone: () => void;
}

function deletionWarning(questions: readonly Question[], shown: readonly Question[]): string {
  const inView = new Set(shown);
  const unseen = questions.filter((question) => !inView.has(question)).length;
  const hidden = unseen ? `That includes ${unseen} that the search or filters now hide. ` : '';
  return `${hidden}Photos and reflections go too, on all your devices.`;
}

export function SelectionBar({ questions, shown, onDone }: Props): ReactNode {
  const { journal } = useAccount();
  const ids = questions.map(({ id }) => id);
  const startReview = useStartReview();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'notebook' | 'more' | 'details' | 'delete'>();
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
    {
      icon: NotebookPen,
      label: 'Add to notebook',
      caption: 'Notebook',
      onPress: () => setSheet('notebook'),
    },
    { icon: Play, label: 'Review', onPress: review },
    { icon: FileDown, label: 'Export PDF', onPress: () => openPdfExport(ids) },
    { icon: Ellipsis, label: 'More', onPress: () => setSheet('more') },
    { icon: Trash, label: 'Delete', tone: 'rose', onPress: () => setSheet('delete') },
  ];
  return (
    <Card style={styles.bar}>
      <IconButtons buttons={actions} disabled={!ids.length} />
      {sheet === 'notebook' && (
        <AddToNotebookSheet questionIds={ids} onAdded={onDone} onClose={closeSheet} />
      )}
      {sheet === 'more' && (
        <Sheet title={counted(ids.length, 'question')} onClose={closeSheet}>
          <ListRow
            icon={PenLine}
            label="Edit details"
            detail="Subject, exam range, chapter and tags"
            onPress={() => setSheet('details')}
          />
          <HidingRows questions={questions} onDone={onDone} />
          {questions.some(({ retired }) => !retired) && (
            <ListRow
              icon={Archive}
              label="Retire"
              detail="Out of Today, and kept in the Library"
              onPress={() => retireWithUndo(journal, ids).then(onDone)}
            />
          )}
          {questions.some(({ retired }) => retired) && (
            <ListRow
              icon={ArchiveRestore}
              label="Bring back"
              detail="Retired questions return to Today when due"
              onPress={() => retireWithUndo(journal, ids, false).then(onDone)}
            />
          )}
        </Sheet>
      )}
      {sheet === 'details' && (
        <EditDetailsSheet questions={questions} onSaved={onDone} onClose={closeSheet} />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${counted(ids.length, 'question')}?`}
          message={deletionWarning(questions, shown)}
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
