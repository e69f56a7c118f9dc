// Says when a concept was forgotten on other questions too, and leads to them.
import { counted, tidySpacing } from '@mistake-journal/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat-2';
import { use, useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectOthersWithConcept } from '../../features/reflection/concepts';
import { useAppSelector } from '../../store/hooks';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { fill } from '../layout';
import { QuestionCard } from '../question/QuestionCard';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { MayHint } from './MayHint';

const PAGE = 20;

export function ConceptPattern(props: { concept: string; questionId: string }): ReactNode {
  const { concept, questionId } = props;
  const { ink } = useTheme().colours.tones.amber;
  const styles = useStyles();
  const mayHint = use(MayHint);
  const others = useAppSelector(
    (state) => (mayHint ? selectOthersWithConcept(state, concept, questionId) : []),
    shallowEqual,
  );
  const [listed, setListed] = useState(0);
  if (!others.length) return null;
  return (
    <>
      <Tappable onPress={() => setListed(PAGE)} style={styles.note}>
        <Repeat size={18} color={ink} />
        <Text look="smallStrong" tone="amber" numberOfLines={3} style={fill}>
          {`You have missed “${tidySpacing(concept)}” on ${counted(others.length, 'other question')}`}
        </Text>
        <ChevronRight size={18} color={ink} />
      </Tappable>
      {listed > 0 && (
        <Sheet title={concept} onClose={() => setListed(0)}>
          {others.slice(0, listed).map((question) => (
            <QuestionCard
              key={question.id}
              question={question}
              onPress={() => {
                setListed(0);
                router.push(`/question/${question.id}`);
              }}
            />
          ))}
          {others.length > listed && (
            <TextButton label="Show more" onPress={() => setListed(listed + PAGE)} />
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, radii, row, spacing, touchTarget }) => ({
  note: {
    ...row,
    minHeight: touchTarget,
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colours.tones.amber.wash,
  },
}));
