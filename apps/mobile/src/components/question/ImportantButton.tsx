// The star that marks a question important.
import type { Question } from '@mistake-journal/shared';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { editQuestions } from '../../features/questions/questionActions';
import { showProblem } from '../../lib/toast';
import { IconButton } from '../IconButton';

export function ImportantButton({ question }: { question: Question }): ReactNode {
  const { journal } = useAccount();
  const { id, important } = question;
  return (
    <IconButton
      icon={Star}
      label="Important"
      isOn={important}
      filled={important}
      tone={important ? 'amber' : undefined}
      onPress={() =>
        void editQuestions(journal, [id], { important: !important }).catch(showProblem)
      }
    />
  );
}
