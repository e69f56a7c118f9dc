// A row's label, with a softer line under it. It takes the width that the row has left.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fill } from './layout';
import { Hint, Text } from './Text';

export function RowWords({ label, detail }: { label: string; detail?: string }): ReactNode {
  return (
    <View style={fill}>
      <Text look="strong">{label}</Text>
      {detail ? <Hint>{detail}</Hint> : null}
    </View>
  );
}
