// The questions worth reviewing now, each with its reasons.
import { questionTitle, type Moment, type Question, type Tone } from '@mistake-journal/shared';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { rowOf } from '../../features/journal/table';
import { useStartReview } from '../../features/review/useStartReview';
import { useSuggestions } from '../../features/suggestions/useSuggestions';
import { useFocusedSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Badge } from '../Chip';
import { IconButton } from '../IconButton';
import { QuestionCard } from '../question/QuestionCard';
import { Text } from '../Text';

const REASONS_SHOWN = 3;

function toneOf(reason: string): Tone {
  if (/miss|overdue|risk/i.test(reason)) return 'rose';
  return reason === 'Important' ? 'amber' : 'violet';
}

/** Drawn again only when it changes, and not each time that Today is left. */
const SuggestedCard = memo(function SuggestedCard(props: {
  question: Question;
  reasons: string[];
}): ReactNode {
  const { question, reasons } = props;
  const styles = useStyles();
  const startReview = useStartReview();
  return (
    <View role="listitem">
      <QuestionCard
        question={question}

        end={
          <IconButton
            icon={Play}
            tone="violet"
            label={`Review ${questionTitle(question)}`}
            onPress={() => startReview([question])}
            style={styles.review}
          />
        }
      >
        {reasons.slice(0, REASONS_SHOWN).map((reason) => (
          <Badge key={reason} label={reason} tone={toneOf(reason)} />
        ))}
      </QuestionCard>
    </View>
  );
});

export function SuggestedList({ moment }: { moment: Moment }): ReactNode {
  const styles = useStyles();
  const { suggestions, listProps } = useSuggestions(moment);
  const questions = useFocusedSelector((state) => state.journal.questions);
  if (!suggestions.length) return null;
  return (
    <>
      <Text look="subheading" style={styles.heading}>
        Suggested
      </Text>
      <View role="list" aria-label="Suggested" style={styles.list} {...listProps}>
        {suggestions.map(({ questionId, reasons }) => {
          const question = rowOf(questions, questionId);
          return (
            question && <SuggestedCard key={questionId} question={question} reasons={reasons} />
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  heading: { marginTop: spacing.xs },
  list: { gap: spacing.md },
  review: { alignSelf: 'stretch', marginLeft: -spacing.sm, marginRight: spacing.xs },
}));
