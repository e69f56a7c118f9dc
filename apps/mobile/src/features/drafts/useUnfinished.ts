// The drafts that wait on Today.
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { picker } from '../../lib/photos/picker';
import { showProblem } from '../../lib/toast';
import { useAccount } from '../account/useAccount';
import { BATCH } from '../capture/batch';
import { quickPassSchema } from '../capture/quickPass';
import { ADD_FORM } from '../form/formDraft';
import type { Draft } from './draft';
import type { Kept } from './keptDrafts';

/** Today offers only what its screen will be able to open. */
const anyDraftSchema = z.union([ADD_FORM.schema, BATCH.schema, quickPassSchema]);

export function reopen({ draft: { id, place } }: Kept<Draft>): void {
  router.push(`${place}${place.includes('?') ? '&' : '?'}draft=${id}`);
}

/** If Android ended the app during a pick, this leads straight back to where the photos belong. */
export function useUnfinished(): Kept<Draft>[] {
  const { drafts } = useAccount();
  const [unfinished, setUnfinished] = useState<Kept<Draft>[]>([]);
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function read(): Promise<void> {
        const waiting = await drafts.waiting(anyDraftSchema);
        const picking = waiting.find(({ draft }) => draft.picking);
        const isInterrupted = picking && (await picker.hasInterrupted());
        if (!isFocused) return;
        setUnfinished(waiting.filter(({ summary }) => summary));
        if (isInterrupted) reopen(picking);
      }
      const refresh = (): void => void read().catch(showProblem);
      const stopListening = drafts.onLeft(refresh);
      refresh();
      return () => {
        isFocused = false;
        stopListening();
      };
    }, [drafts]),
  );
  return unfinished;
}
