// Opens an editor on one of a question's images, and asks which where it has several.
import type { QuestionImage } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { themedStyles } from '../../theme/useTheme';
import { PillRow } from '../Chip';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Thumbnail } from './Thumbnail';

const CHOICE_SIDE = 96;

interface Props {
  title: string;
  images: readonly QuestionImage[];
  onClose: () => void;
  children: (image: QuestionImage) => ReactNode;
}

export function WhichImage({ title, images, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const [path, setPath] = useState<string>();
  const image = images.find((other) => other.path === path);
  if (images.length === 1) return children(images[0]);
  return (
    <Sheet title={title} onClose={onClose}>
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
      {image && children(image)}
    </Sheet>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  choices: { columnGap: spacing.md, rowGap: spacing.md },
}));
