// A row's label, with a softer line under it. It takes the width that the row has left.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function RowWords({ label, detail }: { label: string; detail?: string }): ReactNode {
  return (
    <View style={styles.words}>
      <Text look="strong">{label}</Text>
      {detail ? (
        <Text look="small" tone="soft">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
