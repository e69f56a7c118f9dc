// A line of earlier values under a field, each one tap away.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../Chip';

const MOST_OFFERS = 6;

interface Props {
  names: readonly string[];
  onChoose: (name: string) => void;
}

export function Offers({ names, onChoose }: Props): ReactNode {
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {names.slice(0, MOST_OFFERS).map((name) => (
        <Chip key={name} label={name} aria-label={`Use ${name}`} onPress={() => onChoose(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { gap: 6 } });
