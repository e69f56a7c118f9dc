// A question's images one under another; a tap opens one in the viewer.
import type { QuestionImage } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { themedStyles } from '../../theme/useTheme';
import { Tappable } from '../Tappable';
import { CoveredImage } from './CoveredImage';
import { ImageViewer } from './ImageViewer';

interface Props {
  images: readonly QuestionImage[];
  isCovered: boolean;
}

export function ImageStack({ images, isCovered }: Props): ReactNode {
  const styles = useStyles();
  const [viewed, setViewed] = useState<number>();
  return (
    <>
      {images.map((image, index) => (
        <Tappable
          key={image.path}
          aria-label={`Zoom into ${image.role} image ${index + 1}`}
          onPress={() => setViewed(index)}
          style={styles.frame}
        >
          <CoveredImage image={image} isCovered={isCovered} />
        </Tappable>
      ))}
      {viewed !== undefined && (
        <ImageViewer
          images={images}
          startAt={viewed}
          isCovered={isCovered}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing, touchTarget }) => ({
  frame: {
    minHeight: touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.paper,
  },
}));
