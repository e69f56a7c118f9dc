// A question in a list. It shows nothing of the answer.
import { imagesOf, questionTitle, questionTopic, type Question } from '@mistake-journal/shared';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { PillRow } from '../Chip';
import { Thumbnail } from '../images/Thumbnail';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

const THUMBNAIL_SIDE = 72;

// Drawn once for a row, however often the row is recycled.
const TypedTile = memo(function TypedTile(): ReactNode {
  return (
    <View style={useStyles().typed}>
      <FileText size={26} color={useTheme().colours.tones.violet.ink} />
    </View>
  );
});

interface Props extends Omit<TappableProps, 'children'> {
  question: Question;
  /** Badges under the title. */
  children?: ReactNode;
  /** A control of its own beside the card's main one. */
  end?: ReactNode;
}

export function QuestionCard({ question, children, end, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const [image] = imagesOf(question, 'question');
  const topic = questionTopic(question);
  return (
    <Card style={styles.card}>
      <Tappable style={styles.main} {...rest}>
        {image ? <Thumbnail image={image} side={THUMBNAIL_SIDE} /> : <TypedTile />}
        <View style={styles.words}>
          {topic ? (
            <Text look="small" tone="soft" numberOfLines={1}>
              {topic}
            </Text>
          ) : null}
          <Text look="strong" numberOfLines={2}>
            {questionTitle(question)}
          </Text>
          {children ? <PillRow>{children}</PillRow> : null}
        </View>
      </Tappable>
      {end}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  typed: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colours.tones.violet.wash,
  },
  words: { flex: 1, gap: 2 },
}));
