// The top left of an image in a small square, with its covers on.
import type { QuestionImage } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { CoveredImage, sizeOf } from './CoveredImage';

// A question is often one wide line; filling the square with it would show only its number.
const WIDEST = 3;

export function Thumbnail({
  image,
  side = 72,
  isEditing,
}: {
  image: QuestionImage;
  side?: number;
  isEditing?: boolean;
}): ReactNode {
  const styles = useStyles();
  const size = sizeOf(image);
  const aspect = size ? size.width / size.height : 1;
  const width = side * Math.min(WIDEST, Math.max(1, aspect));
  return (
    <View style={[styles.frame, aspect > WIDEST && styles.centred, { width: side, height: side }]}>
      <CoveredImage image={image} isCovered isEditing={isEditing} style={{ width }} />
    </View>
  );
}

const useStyles = themedStyles(({ colours, outlined }) => ({
  frame: { ...outlined, backgroundColor: colours.paper, overflow: 'hidden' },
  centred: { justifyContent: 'center' },
}));
