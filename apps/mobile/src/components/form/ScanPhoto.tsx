// The crop editor on a photo of a form. Going back cancels a "Use scan" that is still running.
import type { QuestionImage } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import type { DraftPhoto } from '../../features/drafts/draft';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { changePhoto } from '../../features/drafts/photoEdits';
import { AdjustImage } from '../scanner/AdjustImage';
import { useWhileMounted } from '../useWhileMounted';

interface Props {
  draft: OpenDraft;
  photo: DraftPhoto;
  image: QuestionImage;
  isEmbedded?: boolean;
  onDone: () => void;
  onCancel: () => void;
}

export function ScanPhoto({ draft, photo, onDone, ...rest }: Props): ReactNode {
  const whileOpen = useWhileMounted();
  return (
    <AdjustImage
      {...rest}
      onDone={(image) => {
        if (whileOpen().aborted) return;
        changePhoto(draft, photo.key, { image });
        onDone();
      }}
    />
  );
}
