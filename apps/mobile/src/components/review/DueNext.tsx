// What comes after the sitting: the questions on their ten minutes, the rest of today, the next day.
import { counted, MINUTE, type Moment } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { untilWords } from '../../features/clock/dateWords';
import { selectQuestions } from '../../features/journal/selectors';
import { selectSteps } from '../../features/review/selectors';
import { comingBack } from '../../features/review/sitting';
import { moveOn } from '../../features/review/sittingActions';
import { outlookOf } from '../../features/today/outlook';
import { countOf, useToday } from '../../features/today/useToday';
import { useAppDispatch, useAppSelector, useFocusedSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { fill, Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Text } from '../Text';

const areWords = (count: number): string => counted(count, 'question is', 'questions are');

function Line({ icon: Icon, words }: { icon: LucideIcon; words: string }): ReactNode {
  const { colours } = useTheme();
  return (
    <Row gap="md">
      <Icon size={20} color={colours.tones.violet.ink} />
      <Text style={fill}>{words}</Text>
    </Row>
  );
}

export function DueNext({ moment }: { moment: Moment }): ReactNode {
  const dispatch = useAppDispatch();
  // The moment can be a tick older than the grade that has just been given.
  const now = Math.max(moment.now, Date.now());
  const today = useToday(moment);
  const { backSoon: waiting, nextDay } = outlookOf(useFocusedSelector(selectQuestions), moment);
  const steps = useAppSelector(selectSteps);
  const back = comingBack(steps).filter(({ backAt }) => backAt <= now).length;
  const others = Math.max(0, countOf(today) - back);
  const minutes =
    waiting.length && counted(Math.max(1, Math.round((waiting[0] - now) / MINUTE)), 'minute');
  return (
    <Card>
      <Text look="subheading">Due next</Text>
      {back > 0 && <Line icon={Timer} words={`${areWords(back)} back now.`} />}
      {waiting.length === 1 && <Line icon={Timer} words={`1 question is back in ${minutes}.`} />}
      {waiting.length > 1 && (
        <Line
          icon={Timer}
          words={`${areWords(waiting.length)} back soon, the first in ${minutes}.`}
        />
      )}
      {others > 0 && <Line icon={Sun} words={`${areWords(others)} still on today’s list.`} />}
      {nextDay && (
        <Line
          icon={CalendarClock}
          words={`${areWords(nextDay.count)} due ${untilWords(nextDay.at, now)}.`}
        />
      )}
      {!back && !waiting.length && !others && !nextDay && (
        <Line icon={Sun} words="Nothing is due." />
      )}
      {back > 0 && <RaisedButton label="Continue review" onPress={() => dispatch(moveOn())} />}
    </Card>
  );
}
