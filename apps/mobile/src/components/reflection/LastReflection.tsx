// The latest that was written for each part, to reuse in one tap. Earlier reflections open on request.
import { counted, type Reflection, type ReviewLog } from '@mistake-journal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { agoWords } from '../../features/clock/dateWords';
import { latestParts } from '../../features/reflection/reflection';
import { tapFeedback } from '../../lib/haptics';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { fill } from '../layout';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { ReflectionTexts } from './ReflectionTexts';
import { Timeline } from './Timeline';

interface Props {
  /** The logs that have a reflection, oldest first. */
  logs: readonly ReviewLog[];
  onReuse: (reflection: Reflection) => void;
}

export function LastReflection({ logs, onReuse }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const [reusedId, setReusedId] = useState<string>();
  const last = logs.at(-1);
  if (!last) return null;
  const latest = latestParts(logs);
  const earlier = logs.slice(0, -1);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Hint style={fill}>{`Last time, ${agoWords(last.at, Date.now())}`}</Hint>
        <TextButton
          label={reusedId === last.id ? 'Reused' : 'Reuse'}
          tone={reusedId === last.id ? 'emerald' : 'violet'}
          onPress={() => {
            tapFeedback();
            setReusedId(last.id);
            onReuse(latest);
          }}
        />
      </View>
      <ReflectionTexts reflection={latest} />
      {earlier.length > 0 && (
        <TextButton
          label={counted(earlier.length, 'earlier reflection')}
          icon={isOpen ? ChevronUp : ChevronDown}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.more}
        />
      )}
      {isOpen && <Timeline logs={earlier} />}
    </Card>
  );
}

const useStyles = themedStyles(({ row, spacing }) => ({
  card: { paddingTop: spacing.xs },
  heading: { ...row, marginRight: -spacing.sm, marginBottom: -spacing.sm },
  more: {
    alignSelf: 'flex-start',
    marginLeft: -6,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));
