// Marks or edits the question without leaving the session.
import type { Question } from '@mistake-journal/shared';
import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';
import { ImportantButton } from '../question/ImportantButton';

export function QuestionTools({ question }: { question: Question }): ReactNode {
  return (
    <>
      <ImportantButton question={question} />
      <IconButton
        icon={SquarePen}
        label="Edit"
        onPress={() => router.push(`/edit/${question.id}`)}
      />
    </>
  );
}
