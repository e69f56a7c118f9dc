// Hides or shows the handwriting of many saved questions at once.
import { counted, imagesOf, isHiding, type Question } from '@mistake-journal/shared';
import Pen from 'lucide-react-native/icons/pen';
import PenOff from 'lucide-react-native/icons/pen-off';
import type { ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { switchHiding } from '../../features/hiding/switchHiding';
import { showToast } from '../../lib/toast';
import { ListRow } from '../ListRow';

interface Props {
  questions: readonly Question[];
  onDone: () => void;
}

export function HidingRows({ questions, onDone }: Props): ReactNode {
  const account = useAccount();
  const idsWhere = (hides: boolean): string[] =>
    questions
      .filter((question) =>
        imagesOf(question, 'question').some((image) => isHiding(image) === hides),
      )
      .map(({ id }) => id);
  const [shown, hidden] = [idsWhere(false), idsWhere(true)];

  async function change(ids: string[], hides: boolean): Promise<void> {
    // Left to itself, a question that was copied out by hand keeps its words.
    await switchHiding(account, ids, hides ? undefined : false);
    showToast(
      `${hides ? 'Hiding' : 'Showing'} the handwriting on ${counted(ids.length, 'question')}.`,
    );
    onDone();
  }

  return (
    <>
      {shown.length > 0 && (
        <ListRow
          icon={PenOff}
          label="Hide handwriting"
          detail="Until you show the answer"
          onPress={() => change(shown, true)}
        />
      )}
      {hidden.length > 0 && (
        <ListRow
          icon={Pen}
          label="Show handwriting"
          detail="Before the answer too"
          onPress={() => change(hidden, false)}
        />
      )}
    </>
  );
}
