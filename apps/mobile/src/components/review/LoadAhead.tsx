// Loads a question's images before they are shown. It draws nothing.
import { imagesOf, pathBeforeAnswer, type ImageRole } from '@mistake-journal/shared';
import { useEffect, type ReactNode } from 'react';
import { useImageUri } from '../../features/images/useImageUri';
import { selectQuestion } from '../../features/journal/selectors';
import { loadAhead } from '../../lib/imageAhead';
import { useAppSelector } from '../../store/hooks';

// The rest lie below the fold, and ten decoded pages would crowd a phone's memory.
export const IMAGES_AHEAD = 3;

function Prefetch({ path }: { path?: string }): ReactNode {
  const uri = useImageUri(path);
  useEffect(() => (uri ? loadAhead(uri) : undefined), [uri]);
  return null;
}

export function LoadAhead(props: { questionId: string; role: ImageRole }): ReactNode {
  const question = useAppSelector((state) => selectQuestion(state, props.questionId));
  const images = question ? imagesOf(question, props.role).slice(0, IMAGES_AHEAD) : [];
  return images.map((image) => <Prefetch key={image.path} path={pathBeforeAnswer(image)} />);
}
