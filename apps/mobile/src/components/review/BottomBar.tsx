// The sitting's raised buttons, always in the same place: Show answer, then the grades, then what follows.
import { GRADES, type Moment } from '@mistake-journal/shared';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRADE_LOOKS, intervalWords } from '../../features/review/gradeWords';
import {
  selectIsPracticeGrade,
  selectTurn,
  selectTurnQuestion,
} from '../../features/review/selectors';
import type { SittingControls } from '../../features/review/useSittingControls';
import { useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { fill } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { EndButtons } from './EndButtons';

interface Props {
  moment: Moment;
  controls: SittingControls;
}

export function BottomBar({ moment, controls }: Props): ReactNode {
  const styles = useStyles();
  const question = useAppSelector(selectTurnQuestion);
  const turn = useAppSelector(selectTurn);
  const isMissPractice = useAppSelector((state) => selectIsPracticeGrade(state, 'again', moment));
  const isPassPractice = useAppSelector((state) => selectIsPracticeGrade(state, 'good', moment));
  return (
    <View style={styles.bar}>
      {!turn && <EndButtons moment={moment} />}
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
      {turn?.isRevealed &&
        question &&
        GRADES.map((grade) => (
          <RaisedButton
            key={grade}
            {...GRADE_LOOKS[grade]}
            detail={
              (grade === 'again' ? isMissPractice : isPassPractice)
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
