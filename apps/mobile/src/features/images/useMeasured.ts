// An image as an editor opened it, once its size is known.
import type { ImageInfo, QuestionImage } from '@mistake-journal/shared';
import { useEffect, useState } from 'react';
import { showProblem } from '../../lib/toast';
import { useAccount } from '../account/useAccount';
import { isMeasured, measure } from './measure';

export function useMeasured(given: QuestionImage): ImageInfo | undefined {
  const { files } = useAccount().images;
  const [opened] = useState(given);
  const [image, setImage] = useState(isMeasured(opened) ? opened : undefined);
  useEffect(() => void measure(files, opened).then(setImage, showProblem), [files, opened]);
  return image;
}
