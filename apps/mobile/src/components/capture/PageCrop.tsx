// The crop editor on a page of a batch. Going back cancels a "Use scan" that is still running.
import type { ReactNode } from 'react';
import type { Picking } from '../../features/capture/usePicking';
import type { DraftPhoto } from '../../features/drafts/draft';
import { CropEditor } from '../scanner/CropEditor';
import { useWhileMounted } from '../useWhileMounted';

interface Props {
  title: string;
  photo: DraftPhoto;
  picking: Picking;
  onClose: () => void;
}

export function PageCrop({ title, photo, picking, onClose }: Props): ReactNode {
  const whileOpen = useWhileMounted();
  const { image, name, sourceSize } = photo;
  if (!image?.source || !image.recipe || !sourceSize) return null;
  return (
    <CropEditor
      title={title}
      source={{ path: image.source, name, ...sourceSize }}
      recipe={{ ...image.recipe, filter: photo.filter ?? image.recipe.filter }}
      onUse={async (recipe) => {
        await picking.rescan(() => recipe, whileOpen());
        if (!whileOpen().aborted) onClose();
      }}
      onCancel={onClose}
    />
  );
}
