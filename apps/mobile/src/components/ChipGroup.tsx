// Chips under the name of what they choose.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PillRow } from './Chip';
import { Text } from './Text';

export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <Text look="smallStrong">{label}</Text>
      <PillRow>{children}</PillRow>
    </View>
  );
}
