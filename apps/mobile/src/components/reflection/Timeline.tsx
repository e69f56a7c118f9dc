// Reviews down a line, newest first, each with its grade and its reflection.
import { isFirstReflection, type Reflection, type ReviewLog } from '@mistake-journal/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { dateWords } from '../../features/clock/dateWords';
import { GRADE_LOOKS } from '../../features/review/gradeWords';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Badge, PillRow } from '../Chip';
import { IconButton } from '../IconButton';
import { fill, Row } from '../layout';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { ReflectionTexts } from './ReflectionTexts';

const PAGE = 10;
const FIRST_REFLECTION = { label: 'First reflection', tone: 'violet' } as const;

interface Props {
  /** Oldest first. */
  logs: readonly ReviewLog[];
  /** What to show of a log in place of its reflection, which then cannot be corrected. */
  censored?: (log: ReviewLog) => Reflection | undefined;
  onCorrect?: (log: ReviewLog) => void;
}

export function Timeline({ logs, censored, onCorrect }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const [count, setCount] = useState(PAGE);
  const shown = logs.slice(-count).reverse();
  return (
    <>
      <View role="list" aria-label="Reviews">
        {shown.map((log, index) => {
          const isFirst = isFirstReflection(log, logs);
          const { label, tone } = isFirst ? FIRST_REFLECTION : GRADE_LOOKS[log.grade];
          const date = dateWords(log.at, Date.now());
          const inPart = censored?.(log);
          return (
            <Row key={log.id} role="listitem" gap="sm" stretch>
              <View style={styles.rail}>
                <View style={[styles.stem, index > 0 && styles.drawn]} />
                <View style={[styles.dot, { backgroundColor: colours.tones[tone].ink }]} />
                <View style={[styles.line, index < shown.length - 1 && styles.drawn]} />
              </View>
              <View style={styles.body}>
                <View style={styles.heading}>
                  <PillRow style={fill}>
                    <Badge label={label} tone={tone} />
                    {log.practice && !isFirst && <Badge label="Practice" />}
                    <Hint>{date}</Hint>
                  </PillRow>
                  {!inPart && onCorrect && (
                    <IconButton
                      icon={Pencil}
                      tone="violet"
                      label={`Correct the reflection of ${date}`}
                      onPress={() => onCorrect(log)}
                    />
                  )}
                </View>
                <ReflectionTexts reflection={inPart ?? log} />
              </View>
            </Row>
          );
        })}
      </View>
      {logs.length > count && (
        <TextButton label="Show older reviews" onPress={() => setCount(count + PAGE)} />
      )}
    </>
  );
}

const DOT = 12;

const useStyles = themedStyles(({ colours, radii, row, spacing, touchTarget }) => ({
  rail: { alignItems: 'center' },
  stem: { width: 2, height: (touchTarget - DOT) / 2 },
  dot: { width: DOT, height: DOT, borderRadius: radii.round },
  line: { width: 2, flex: 1 },
  drawn: { backgroundColor: colours.outline },
  body: { flex: 1, gap: 6, paddingBottom: spacing.xs },
  heading: { ...row, minHeight: touchTarget, marginRight: -spacing.sm, marginBottom: -spacing.xs },
}));
