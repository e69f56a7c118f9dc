// The typed part of a question, a size larger than other text.
import type { Question } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Text } from '../Text';

export function QuestionText({ question }: { question: Question }): ReactNode {
  if (!question.text) return null;
  return (
    <Card>
      <Text selectable style={styles.text}>
        {question.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 18, lineHeight: 26 } });
