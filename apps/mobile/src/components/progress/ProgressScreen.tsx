// What the reviews and reflections add up to, for every subject or for one.
import { CAUSE_KINDS, dayOf, type ProgressReport } from '@mistake-journal/shared';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useMoment } from '../../features/clock/useMoment';
import { selectSubjects, useProgress } from '../../features/progress/useProgress';
import { useFocusedSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { Chip, ChipLine } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { Hint, Text } from '../Text';
import { CauseList } from './CauseList';
import { LoadChart, SuccessChart } from './Charts';

export function ProgressScreen(): ReactNode {
  const { colours } = useTheme();
  const moment = useMoment();
  const subjects = useFocusedSelector(selectSubjects);
  const [wanted, setWanted] = useState<string>();
  const subject = subjects.find((name) => name === wanted);
  const report = useProgress(moment, subject);
  return (
    <Screen title="Progress" leave="back">
      {subjects.length > 1 && (
        <View role="radiogroup" aria-label="Subject">
          <ChipLine>
            {[undefined, ...subjects].map((name) => (
              <Chip
                key={name ?? ''}
                label={name ?? 'All subjects'}
                role="radio"
                isOn={name === subject}
                onPress={() => setWanted(name)}
              />
            ))}
          </ChipLine>
        </View>
      )}
      {report ? (
        <Report report={report} today={dayOf(moment).day} />
      ) : (
        <ActivityIndicator aria-label="Adding up your reviews" color={colours.accent} />
      )}
    </Screen>
  );
}

function Report({ report, today }: { report: ProgressReport; today: number }): ReactNode {
  // The lists lie below the fold, so the charts are drawn first.
  const listed = useDeferredValue<ProgressReport | null>(report, null);
  const hasCauses = CAUSE_KINDS.some((kind) => report[kind].length > 0);
  if (!hasCauses && !report.weeks.some(({ tries }) => tries) && !report.load.some(Boolean)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="Too little to tell yet"
        message="Review a few questions and note why you missed them. What keeps going wrong, and what is getting better, will show here."
      />
    );
  }
  return (
    <>
      <SuccessChart weeks={report.weeks} />
      <LoadChart load={report.load} today={today} />
      <View>
        <Text look="subheading">What keeps going wrong</Text>
        <Hint>
          {hasCauses
            ? 'Misses in the last two weeks, against the two before.'
            : 'Too little to tell: no miss in the last two weeks has a concept, a mistake type or a chapter.'}
        </Hint>
      </View>
      {hasCauses &&
        listed &&
        CAUSE_KINDS.map((kind) => <CauseList key={kind} kind={kind} report={listed} />)}
    </>
  );
}
