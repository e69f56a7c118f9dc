// The question's topic, the Practice switch and the place in the sitting.
import { questionTopic, type Moment, type Question } from '@mistake-journal/shared';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { selectPlan, selectProgress } from '../../features/review/selectors';
import { isPractice } from '../../features/review/sitting';
import { setPractice } from '../../features/review/sittingActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Chip } from '../Chip';
import { fill } from '../layout';
import { Text } from '../Text';

interface Props {
  question: Question;
  moment: Moment;
  place: string;
}

export const StatusRow = memo(function StatusRow({ question, moment, place }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isToday = useAppSelector((state) => selectPlan(state)?.isToday);
  const isOn = useAppSelector((state) => {
    const progress = selectProgress(state);
    return Boolean(progress && isPractice(progress, question.srs, moment));
  });
  const isChosen = useAppSelector((state) => selectProgress(state)?.isPractising !== undefined);
  const topic = [question.retired && 'Retired', questionTopic(question)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <View style={fill}>
        {topic ? (
          <Text look="smallStrong" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {topic}
          </Text>
        ) : null}
        {isOn && (
          <Text look="caption" tone="violet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {isChosen ? 'Only a miss counts' : 'Not due yet'}
          </Text>
        )}
      </View>
      {(!isToday || isOn || isChosen) && (
        <Chip
          label="Practice"
          role="switch"
          icon={isOn ? Check : Dumbbell}
          isOn={isOn}
          onPress={() => dispatch(setPractice(!isOn))}
        />
      )}
      <Text role="status" look="smallStrong" maxFontSizeMultiplier={1.4}>
        {place}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(({ row, spacing, touchTarget }) => ({
  row: { ...row, minHeight: touchTarget, gap: spacing.sm },
}));
