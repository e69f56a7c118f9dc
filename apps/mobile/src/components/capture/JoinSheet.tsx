// Chooses the questions that a box goes with: one if it runs on from there, several for a figure.
import type { QuestionImage, Rect } from '@mistake-journal/shared';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isQuestion, type PlacedBox } from '../../features/capture/boxes';
import type { DraftPhoto } from '../../features/drafts/draft';
import { toggled } from '../../lib/toggled';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { CoveredImage } from '../images/CoveredImage';
import { RaisedButton } from '../RaisedButton';
import { RowWords } from '../RowWords';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const GLIMPSE = { width: 150, height: 52 };

/** The start of a box, seen through a small window onto its page. */
function Glimpse({ image, rect }: { image: QuestionImage; rect: Rect }): ReactNode {
  const width = GLIMPSE.width / Math.max(rect.width, 0.2);
  const height = (width * (image.height ?? 1)) / (image.width ?? 1);
  const place = { width, left: -rect.x * width, top: -rect.y * height };
  return (
    <View style={[useStyles().glimpse, { height: Math.min(GLIMPSE.height, rect.height * height) }]}>
      <CoveredImage image={image} isCovered style={[{ position: 'absolute' }, place]} />
    </View>
  );
}

interface Props {
  box: PlacedBox;
  placed: PlacedBox[];
  photos: DraftPhoto[];
  onJoin: (partOf: string[]) => void;
  onClose: () => void;
}

export function JoinSheet({ box, placed, photos, onJoin, onClose }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const [partOf, setPartOf] = useState(box.partOf);
  const distance = (other: PlacedBox): number => Math.abs(other.pageNumber - box.pageNumber + 0.25);
  const nearestFirst = placed
    .filter((other) => isQuestion(other) && other.id !== box.id)
    .sort((a, b) => distance(a) - distance(b));

  function finish(): void {
    onJoin(partOf);
    onClose();
  }

  return (
    <Sheet
      title="This box goes with…"
      onClose={onClose}
      footer={<RaisedButton label="Done" onPress={finish} />}
    >
      <Text tone="soft">Tick the question that it continues, or all that share its figure.</Text>
      {nearestFirst.map(({ id, rect, pageNumber, numbers }) => {
        const { image } = photos[pageNumber - 1];
        const isOn = partOf.includes(id);
        return (
          <Tappable
            key={id}
            role="checkbox"
            aria-label={`Question ${numbers}, page ${pageNumber}`}
            aria-checked={isOn}
            onPress={() => setPartOf(toggled(partOf, id))}
            style={[styles.row, isOn && styles.chosen]}
          >
            {image && <Glimpse image={image} rect={rect} />}
            <RowWords label={`Question ${numbers}`} detail={`Page ${pageNumber}`} />
            <View style={[styles.tick, isOn && styles.ticked]}>
              {isOn && <Check size={16} color={colours.onAccent} />}
            </View>
          </Tappable>
        );
      })}
    </Sheet>
  );
}

const useStyles = themedStyles(({ centred, colours, outlined, radii, row, spacing }) => ({
  row: { ...row, ...outlined, gap: spacing.md, padding: spacing.sm },
  chosen: { borderColor: colours.tones.violet.ink },
  glimpse: { width: GLIMPSE.width, borderRadius: radii.sm, overflow: 'hidden' },
  tick: {
    ...centred,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colours.accentLight,
    borderRadius: radii.sm,
  },
  ticked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
