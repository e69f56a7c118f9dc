// The learner's earlier concepts that match what is typed, in one line.
import { nameKey } from '@mistake-journal/shared';
import { use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { selectAreLogsLoaded } from '../../features/journal/selectors';
import type { Concept } from '../../features/reflection/ConceptIndex';
import { matchConcepts, rankConcepts } from '../../features/reflection/concepts';
import { showProblem } from '../../lib/toast';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Chip, ChipLine } from '../Chip';
import { keepsFocus } from '../keepsFocus';
import { MayHint } from './MayHint';

interface Props {
  typed: string;
  subject?: string;
  onPick: (concept: string) => void;
}

export function ConceptSuggestions({ typed, subject, onPick }: Props): ReactNode {
  const styles = useStyles();
  const store = useAppStore();
  const areLogsLoaded = useAppSelector(selectAreLogsLoaded);
  // Ranked once, so that a sync never moves a chip under the finger.
  const [ranked, setRanked] = useState<Concept[]>([]);
  useEffect(() => {
    if (areLogsLoaded) rankConcepts(store.getState, subject).then(setRanked, showProblem);
  }, [store, subject, areLogsLoaded]);
  const mayHint = use(MayHint);
  const matches = matchConcepts(ranked, typed);
  if (!mayHint || !matches.length) return null;
  const typedKey = nameKey(typed);
  return (
    <View role="group" aria-label="Your earlier concepts" {...keepsFocus}>
      <ChipLine>
        {matches.map(({ key, name }) => (
          <View key={key} style={styles.suggestion}>
            <Chip
              label={name}
              isOn={key === typedKey}
              onPress={() => onPick(key === typedKey ? '' : name)}
            />
          </View>
        ))}
      </ChipLine>
    </View>
  );
}

const useStyles = themedStyles(() => ({ suggestion: { maxWidth: 260 } }));
