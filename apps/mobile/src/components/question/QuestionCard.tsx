// A question in a list. It shows nothing of the answer, and by default opens the question.
import { imagesOf, questionTopic, type Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { PillRow } from '../Chip';
import { Thumbnail } from '../images/Thumbnail';
import { Tappable, type TappableProps } from '../Tappable';
import { Hint } from '../Text';
import { QuestionTitle } from './QuestionTitle';

const THUMBNAIL_SIDE = 72;

// Drawn once for a row, however often the row is recycled.
const TypedTile = memo(function TypedTile(): ReactNode {
  return (
    <View style={useStyles().typed}>
      <FileText size={26} color={useTheme().colours.tones.violet.ink} />
    </View>
  );
});

interface Props extends Partial<Omit<TappableProps, 'children'>> {
  question: Question;
  /** Badges under the title. */
  children?: ReactNode;
  /** A control of its own beside the card's main one. */
  end?: ReactNode;
}

export function QuestionCard({ question, children, end, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const [image] = imagesOf(question, 'question');
  const open = (): void => router.push(`/question/${question.id}`);
  const topic = questionTopic(question);
  return (
    <Card style={styles.card}>
      <Tappable style={styles.main} onPress={open} {...rest}>
        {image ? <Thumbnail image={image} side={THUMBNAIL_SIDE} /> : <TypedTile />}
        <View style={styles.words}>
          {topic ? <Hint numberOfLines={1}>{topic}</Hint> : null}
          <QuestionTitle question={question} />
          {children ? <PillRow>{children}</PillRow> : null}
        </View>
      </Tappable>
      {end}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, radii, row, spacing, tile }) => ({
  card: { ...row, gap: 0, padding: 0 },
  main: { ...row, flex: 1, gap: spacing.md, padding: spacing.md, borderRadius: radii.lg },
  typed: { ...tile(THUMBNAIL_SIDE), backgroundColor: colours.tones.violet.wash },
  words: { flex: 1, gap: 2 },
}));
