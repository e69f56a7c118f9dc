// Marks, covers or edits the question without leaving the sitting.
import { imagesOf, type ImageInfo, type Question } from '@mistake-journal/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { editQuestions } from '../../features/questions/questionActions';
import { themedStyles } from '../../theme/useTheme';
import { PillRow } from '../Chip';
import { CoverEditor } from '../covers/CoverEditor';
import { openEdit } from '../form/openEdit';
import { IconButton } from '../IconButton';
import { Thumbnail } from '../images/Thumbnail';
import { ImportantButton } from '../question/ImportantButton';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

const CHOICE_SIDE = 96;

export function QuestionTools({
  question,
  isRevealed,
}: {
  question: Question;
  isRevealed: boolean;
}): ReactNode {
  const [coveringId, setCoveringId] = useState<string>();
  const { id } = question;
  return (
    <>
      <ImportantButton question={question} />
      {imagesOf(question, 'question').length > 0 && (
        <IconButton icon={EyeOff} label="Cover the answer" onPress={() => setCoveringId(id)} />
      )}
      <IconButton icon={SquarePen} label="Edit" onPress={() => openEdit(id, isRevealed)} />
      {coveringId === id && (
        <Covering question={question} onClose={() => setCoveringId(undefined)} />
      )}
    </>
  );
}

function Covering({ question, onClose }: { question: Question; onClose: () => void }): ReactNode {
  const { journal } = useAccount();
  const styles = useStyles();
  const images = imagesOf(question, 'question');
  const [path, setPath] = useState<string>();
  const image = images.length === 1 ? images[0] : images.find((other) => other.path === path);

  const save = (covered: ImageInfo): Promise<void> =>
    editQuestions(journal, [question.id], ({ imageInfo = [] }) => ({
      imageInfo: [...imageInfo.filter((info) => info.path !== covered.path), covered],
    }));

  if (images.length === 1) return <CoverEditor image={images[0]} onSave={save} onClose={onClose} />;
  return (
    <Sheet title="Which image needs a cover?" onClose={onClose}>
      <PillRow style={styles.choices}>
        {images.map((choice, index) => (
          <Tappable
            key={choice.path}
            aria-label={`Image ${index + 1}`}
            onPress={() => setPath(choice.path)}
          >
            <Thumbnail image={choice} side={CHOICE_SIDE} />
          </Tappable>
        ))}
      </PillRow>
      {/* Inside the sheet, because iOS shows a second modal only from within the first. */}
      {image && <CoverEditor image={image} onSave={save} onClose={onClose} />}
    </Sheet>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  choices: { columnGap: spacing.md, rowGap: spacing.md },
}));
