// A question's title in a list. A duplicate's "(copy)" stays in view where the rest is cut off.
import { COPY_SUFFIX, questionTitle, titleParts, type Question } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

/** So few characters fit on two lines of a small phone, in Chinese too. */
const ALWAYS_FITS = 16;

export function QuestionTitle({ question }: { question: Question }): ReactNode {
  const { name, isCopy } = titleParts(question);
  if (!isCopy || name.length <= ALWAYS_FITS) {
    return (
      <Text look="strong" numberOfLines={2}>
        {questionTitle(question)}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      <Text look="strong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text look="strong">{` ${COPY_SUFFIX}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  name: { flexShrink: 1 },
});
