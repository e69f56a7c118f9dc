// Marks, covers or edits the question without leaving the sitting.
import { imagesOf, type ImageInfo, type Question } from '@mistake-journal/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { editQuestions } from '../../features/questions/questionActions';
import { CoverEditor } from '../covers/CoverEditor';
import { openEdit } from '../form/openEdit';
import { IconButton } from '../IconButton';
import { WhichImage } from '../images/WhichImage';
import { ImportantButton } from '../question/ImportantButton';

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
  const save = (covered: ImageInfo): Promise<void> =>
    editQuestions(journal, [question.id], ({ imageInfo = [] }) => {
      // Its handwriting may have been hidden while the editor was open.
      const now = imageInfo.find(({ path }) => path === covered.path) ?? covered;
      return {
        imageInfo: [
          ...imageInfo.filter((info) => info !== now),
          { ...now, covers: covered.covers },
        ],
      };
    });
  return (
    <WhichImage
      title="Which image needs a cover?"
      images={imagesOf(question, 'question')}
      onClose={onClose}
    >
      {(image) => <CoverEditor image={image} onSave={save} onClose={onClose} />}
    </WhichImage>
  );
}
