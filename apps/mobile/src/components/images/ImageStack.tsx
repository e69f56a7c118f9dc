// A question's images one under another; a tap opens one in the viewer.
import { printedTextOf, type QuestionImage } from '@mistake-journal/shared';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { Tappable } from '../Tappable';
import { CoveredImage, sizeOf } from './CoveredImage';
import { ImageViewer } from './ImageViewer';

interface Props {
  images: readonly QuestionImage[];
  isCovered: boolean;
  /** Narrows a tall image to this height, to keep what follows in view. */
  tallest?: number;
}

function widestFor(image: QuestionImage, tallest?: number): number | undefined {
  const size = sizeOf(image);
  return size && tallest && (tallest * size.width) / size.height;
}

export function ImageStack({ images, isCovered, tallest }: Props): ReactNode {
  const styles = useStyles();
  const id = useId();
  const [viewed, setViewed] = useState<number>();
  return (
    <>
      {images.map((image, index) => (
        <Tappable
          key={image.path}
          aria-label={`Zoom into ${image.role} image ${index + 1}`}
          accessibilityHint={printedTextOf(image)}
          aria-describedby={`${id}-${index}`}
          onPress={() => setViewed(index)}
          style={styles.frame}
        >
          <CoveredImage
            image={image}
            isCovered={isCovered}
            style={{ maxWidth: widestFor(image, tallest) }}
          />
          {/* Browsers have no hints, and take a description from another element. */}
          <View id={`${id}-${index}`} aria-label={printedTextOf(image)} style={styles.unseen} />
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

const useStyles = themedStyles(({ centred, colours, outlined, spacing, touchTarget }) => ({
  unseen: { display: 'none' },
  frame: {
    ...centred,
    ...outlined,
    minHeight: touchTarget,
    padding: spacing.sm,
    backgroundColor: colours.paper,
  },
}));
