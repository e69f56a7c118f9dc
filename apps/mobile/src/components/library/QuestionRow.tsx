// A question in the Library or a notebook: when it is due, its marks and whether it is selected.
import { isDue, isNew, type Moment, type Question } from '@mistake-journal/shared';
import Check from 'lucide-react-native/icons/check';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { dueWords } from '../../features/clock/dateWords';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Badge } from '../Chip';
import { MarkBadges } from '../marks/MarkBadges';
import { QuestionCard } from '../question/QuestionCard';

const MARKS_SHOWN = 3;

interface Props {
  question: Question;
  moment: Moment;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onSelect?: (id: string) => void;
  showsMisses?: boolean;
  end?: ReactNode;
}

function statusOf({ srs, retired }: Question, moment: Moment): ComponentProps<typeof Badge> {
  if (retired) return { label: 'Retired', tone: 'emerald' };
  if (isNew(srs)) return { label: 'New', tone: 'violet' };
  return { label: dueWords(srs, moment), tone: isDue(srs, moment) ? 'rose' : 'plain' };
}

export const QuestionRow = memo(function QuestionRow(props: Props): ReactNode {
  const { question, moment, isSelected, onSelect, showsMisses, end } = props;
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
        {...(isSelecting && select && { onPress: select })}
        onLongPress={select}
        end={end}
      >
        <Badge {...statusOf(question, moment)} />
        {showsMisses && srs.lapses > 0 && <Badge label={`Missed ${srs.lapses}×`} tone="rose" />}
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

const useStyles = themedStyles(({ colours, disc, radii, spacing }) => ({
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
    ...disc(26),
    borderWidth: 2,
    borderColor: colours.placeholder,
    backgroundColor: colours.surface,
  },
  ticked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
