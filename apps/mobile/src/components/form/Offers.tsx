// A line of earlier values under a field, each one tap away.
import type { ReactNode } from 'react';
import { Chip, ChipLine } from '../Chip';

const MOST_OFFERS = 6;

interface Props {
  names: readonly string[];
  onChoose: (name: string) => void;
}

export function Offers({ names, onChoose }: Props): ReactNode {
  if (names.length === 0) return null;
  return (
    <ChipLine>
      {names.slice(0, MOST_OFFERS).map((name) => (
        <Chip key={name} label={name} aria-label={`Use ${name}`} onPress={() => onChoose(name)} />
      ))}
    </ChipLine>
  );
}
