// The sitting's raised buttons, always in the same place: Show answer, then the grades, then Done.
import { GRADES, type Moment } from '@mistake-journal/shared';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRADE_LOOKS, intervalWords } from '../../features/review/gradeWords';
import { selectProgress, selectTurnQuestion } from '../../features/review/selectors';
import { isPractice } from '../../features/review/sitting';
import type { SittingControls } from '../../features/review/useSittingControls';
import { useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { fill } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { goBack } from '../Screen';

interface Props {
  moment: Moment;
  controls: SittingControls;
}

export function BottomBar({ moment, controls }: Props): ReactNode {
  const styles = useStyles();
  const progress = useAppSelector(selectProgress);
  const question = useAppSelector(selectTurnQuestion);
  const turn = progress?.turn;
  return (
    <View style={styles.bar}>
      {!turn && <RaisedButton label="Done" onPress={goBack} style={fill} />}
      {turn && !turn.isRevealed && (
        <>
          <RaisedButton label="Show answer" onPress={controls.reveal} style={fill} />
          <RaisedButton
            label="Skip"
            icon={SkipForward}
            shape="square"
            tone="plain"
            onPress={controls.skip}
          />
        </>
      )}
      {progress?.turn?.isRevealed &&
        question &&
        GRADES.map((grade) => (
          <RaisedButton
            key={grade}
            {...GRADE_LOOKS[grade]}
            detail={
              isPractice(progress, question.srs, moment)
                ? 'no change'
                : intervalWords(question.srs, grade, moment)
            }
            onPress={() => controls.grade(grade)}
            style={fill}
          />
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ column, spacing }) => ({
  bar: { ...column(640), minHeight: 58, flexDirection: 'row', gap: spacing.sm },
}));
