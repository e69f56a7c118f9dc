// A question in the Library or a notebook: when it is due, its marks and whether it is selected.
import { isDue, isNew, type Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { dueWords } from '../../features/clock/dateWords';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Badge } from '../Chip';
import { MarkBadges } from '../marks/MarkBadges';
import { QuestionCard } from '../question/QuestionCard';

const MARKS_SHOWN = 3;

interface Props {
  question: Question;
  now: number;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onSelect?: (id: string) => void;
  end?: ReactNode;
}

export const QuestionRow = memo(function QuestionRow(props: Props): ReactNode {
  const { question, now, isSelected, onSelect, end } = props;
  const { colours } = useTheme();
  const styles = useStyles();
  const { id, srs } = question;
  const isSelecting = isSelected !== undefined;
  const select = onSelect && ((): void => onSelect(id));
  return (
    <View>
      <QuestionCard
        question={question}
        {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
        onPress={isSelecting && select ? select : () => router.push(`/question/${id}`)}
        onLongPress={select}
        end={end}
      >
        {isNew(srs) ? (
          <Badge label="New" tone="violet" />
        ) : (
          <Badge label={dueWords(srs, now)} tone={isDue(srs, now) ? 'rose' : 'plain'} />
        )}
        <MarkBadges question={question} most={MARKS_SHOWN} />
      </QuestionCard>
      {isSelecting && (
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          <View style={[styles.tick, isSelected && styles.ticked]}>
            {isSelected && <Check size={16} strokeWidth={3} color={colours.onAccent} />}
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  selectedFrame: { borderColor: colours.tones.violet.ink },
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colours.placeholder,
    backgroundColor: colours.surface,
  },
  ticked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
