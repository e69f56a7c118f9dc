// The crop editor over a saved image: scans a plain photo, or adjusts a scan again.
import { isLevelled } from '@mistake-journal/scanner';
import type { ImageInfo, QuestionImage } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import type { ImageFiles } from '../../lib/imageFiles.types';
import { beginAdjusting, finishAdjusting } from '../../lib/scanner';
import { cropStartOf } from './cropStart';
import { ScanOverlay } from './ScanOverlay';

interface Props {
  image: QuestionImage;
  isEmbedded?: boolean;
  /** The image under its new path. */
  onDone: (image: ImageInfo) => void | Promise<void>;
  onCancel: () => void;
}

function isScanned({ recipe }: QuestionImage): boolean {
  if (!recipe) return false;
  return (
    recipe.filter !== 'original' ||
    isLevelled(recipe) ||
    Boolean(recipe.corners ?? recipe.mesh ?? recipe.region)
  );
}

async function prepare(files: ImageFiles, image: QuestionImage) {
  const adjustment = await beginAdjusting(files, image);
  const { source, recipe } = adjustment;
  const from = isScanned(image) ? recipe : { rotation: recipe.rotation };
  return { ...(await cropStartOf(files, source, from)), adjustment };
}

export function AdjustImage({ image, onDone, ...rest }: Props): ReactNode {
  const { images } = useAccount();
  return (
    <ScanOverlay
      key={image.path}
      title={isScanned(image) ? 'Adjust scan' : 'Scan'}
      prepare={() => prepare(images.files, image)}
      onUse={async (recipe, { files, adjustment }) =>
        onDone(await finishAdjusting(files, adjustment, recipe))
      }
      {...rest}
    />
  );
}
