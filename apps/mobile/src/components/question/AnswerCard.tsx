// A question's answer, once it has been asked for: its text and its answer photos.
import { imagesOf, type Question } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { Card } from '../Card';
import { ImageStack } from '../images/ImageStack';
import { Text } from '../Text';

export function hasAnswer(question: Question): boolean {
  return question.answer.trim() !== '' || imagesOf(question, 'answer').length > 0;
}

export function AnswerCard({
  question,
  children,
}: {
  question: Question;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card tone="emerald" aria-live="polite">
      <Text look="smallStrong" tone="emerald">
        Answer
      </Text>
      {question.answer ? (
        <Text look="strong" selectable>
          {question.answer}
        </Text>
      ) : null}
      <ImageStack images={imagesOf(question, 'answer')} isCovered={false} />
      {children}
    </Card>
  );
}
