// The drafts that wait on Today.
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { picker } from '../../lib/photos/picker';
import { showProblem } from '../../lib/toast';
import { currentJournal } from '../journal/currentJournal';
import type { KeptDraft } from './draft';
import { idleDrafts, onPutDown } from './draftDesk';

export function reopen({ draft: { id, place } }: KeptDraft): void {
  router.push(`${place}${place.includes('?') ? '&' : '?'}draft=${id}`);
}

/** If Android ended the app during a pick, this leads straight back to where the photos belong. */
export function useUnfinished(): KeptDraft[] {
  const [drafts, setDrafts] = useState<KeptDraft[]>([]);
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function read(): Promise<void> {
        const idle = await idleDrafts(currentJournal());
        const picking = idle.find(({ draft }) => draft.picking);
        const isInterrupted = picking && (await picker.hasInterrupted());
        if (!isFocused) return;
        setDrafts(idle.filter(({ summary }) => summary));
        if (isInterrupted) reopen(picking);
      }
      const refresh = (): void => void read().catch(showProblem);
      const stopListening = onPutDown(refresh);
      refresh();
      return () => {
        isFocused = false;
        stopListening();
      };
    }, []),
  );
  return drafts;
}
