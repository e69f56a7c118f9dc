// A question's answer, once it has been asked for: its text and its answer photos. With none, it
// says what is on show instead, since the writing on a question's photo is the attempt that went wrong.
import { imagesOf, type Question } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { Card } from '../Card';
import { ImageStack } from '../images/ImageStack';
import { Hint, Text } from '../Text';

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
  if (!hasAnswer(question)) {
    const isPhoto = imagesOf(question, 'question').length > 0;
    return (
      <Card tone={isPhoto ? 'amber' : undefined} aria-live="polite">
        <Text look="smallStrong" tone={isPhoto ? 'amber' : undefined}>
          {isPhoto ? 'What you wrote then' : 'No answer saved yet'}
        </Text>
        {isPhoto && (
          <Hint>Any writing above is from the time you missed it. No answer is saved yet.</Hint>
        )}
        {children}
      </Card>
    );
  }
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
