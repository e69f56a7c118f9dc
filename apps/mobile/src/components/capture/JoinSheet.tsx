// Chooses the questions that a box goes with: as their answer, their continuation or their figure.
import type { ImageRole, QuestionImage, Rect } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isQuestion, type PlacedBox } from '../../features/capture/boxes';
import type { DraftPhoto } from '../../features/drafts/draft';
import { toggled } from '../../lib/toggled';
import { themedStyles } from '../../theme/useTheme';
import { CoveredImage } from '../images/CoveredImage';
import { RaisedButton } from '../RaisedButton';
import { RowWords } from '../RowWords';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Tick } from './Tick';

const GLIMPSE = { width: 150, height: 52 };

/** The start of a box, seen through a small window onto its page. */
function Glimpse({ image, rect }: { image: QuestionImage; rect: Rect }): ReactNode {
  const width = GLIMPSE.width / Math.max(rect.width, 0.2);
  const height = (width * (image.height ?? 1)) / (image.width ?? 1);
  const place = { width, left: -rect.x * width, top: -rect.y * height };
  return (
    <View style={[useStyles().glimpse, { height: Math.min(GLIMPSE.height, rect.height * height) }]}>
      <CoveredImage image={image} isCovered isEditing style={[{ position: 'absolute' }, place]} />
    </View>
  );
}

interface Props {
  box: PlacedBox;
  /** What it is to be to them. */
  role: ImageRole;
  placed: PlacedBox[];
  photos: DraftPhoto[];
  onJoin: (partOf: string[]) => void;
  onClose: () => void;
}

export function JoinSheet({ box, role, placed, photos, onJoin, onClose }: Props): ReactNode {
  const styles = useStyles();
  const [partOf, setPartOf] = useState(box.partOf);
  const isAnswer = role === 'answer';
  const distance = (other: PlacedBox): number => Math.abs(other.pageNumber - box.pageNumber + 0.25);
  const nearestFirst = placed
    .filter((other) => isQuestion(other) && other.id !== box.id)
    .sort((a, b) => distance(a) - distance(b));

  function finish(chosen: string[]): void {
    onJoin(chosen);
    onClose();
  }

  const footer = isAnswer ? (
    box.role === 'answer' && (
      <RaisedButton label="It is not an answer" tone="plain" onPress={() => finish([])} />
    )
  ) : (
    <RaisedButton label="Done" onPress={() => finish(partOf)} />
  );
  return (
    <Sheet
      title={isAnswer ? 'Whose answer is this?' : 'This box goes with…'}
      onClose={onClose}
      footer={footer}
    >
      <Text tone="soft">
        {isAnswer
          ? 'It stays hidden until you ask for that question’s answer.'
          : 'Tick the question that it continues, or all that share its figure.'}
      </Text>
      {nearestFirst.map(({ id, rect, pageNumber, names }) => {
        const { image } = photos[pageNumber - 1];
        const isOn = partOf.includes(id);
        return (
          <Tappable
            key={id}
            role={isAnswer ? 'radio' : 'checkbox'}
            aria-label={`Question ${names}, page ${pageNumber}`}
            aria-checked={isOn}
            onPress={() => (isAnswer ? finish([id]) : setPartOf(toggled(partOf, id)))}
            style={[styles.row, isOn && styles.chosen]}
          >
            {image && <Glimpse image={image} rect={rect} />}
            <RowWords label={`Question ${names}`} detail={`Page ${pageNumber}`} />
            <Tick isOn={isOn} isRound={isAnswer} />
          </Tappable>
        );
      })}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours, outlined, radii, row, spacing }) => ({
  row: { ...row, ...outlined, gap: spacing.md, padding: spacing.sm },
  chosen: { borderColor: colours.tones.violet.ink },
  glimpse: { width: GLIMPSE.width, borderRadius: radii.sm, overflow: 'hidden' },
}));
