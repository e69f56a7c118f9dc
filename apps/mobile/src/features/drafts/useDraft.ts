// Gives a screen its draft: the one that was left unfinished there, or a fresh one.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { describeProblem } from '../../lib/problems';
import { useAccount } from '../account/useAccount';
import type { Draft, DraftKind, DraftPhoto } from './draft';
import type { TakenDraft } from './DraftStore';
import { resumePhotos } from './intake';
import type { OpenDraft } from './OpenDraft';

export interface HeldDraft<D extends Draft> {
  draft: OpenDraft<D>;
  isResumed: boolean;
  /** The address named this very draft, as Today's card and a reload do. */
  isNamed: boolean;
  /** Moves on to a fresh draft. One that is not finished stays on the device. */
  restart(fields?: Partial<D>): void;
}

/** `kind` must keep its identity between renders. */
export function useDraft<D extends Draft>(
  kind: DraftKind<D>,
): { held?: HeldDraft<D>; problem?: string } {
  const { drafts } = useAccount();
  // A screen may name its draft in the address later on, for the sake of a reload.
  const [wantedId] = useState(useLocalSearchParams<{ draft?: string }>().draft);
  const [restarted, setRestarted] = useState<{ fields?: Partial<D> }>();
  const [outcome, setOutcome] = useState<{ held?: HeldDraft<D>; problem?: string }>({});

  useEffect(() => {
    let isWanted = true;
    const hold = ({ draft, from }: TakenDraft<D>): OpenDraft<D> => {
      const isResumed = from !== 'fresh' && draft.summary !== undefined;
      const restart = (fields?: Partial<D>): void => setRestarted({ fields });
      if (from === 'stored') resumePhotos(draft);
      if (isWanted)
        setOutcome({ held: { draft, isResumed, isNamed: draft.state.id === wantedId, restart } });
      return draft;
    };
    const taking = (
      restarted ? drafts.start(kind, restarted.fields) : drafts.take(kind, wantedId)
    ).then(hold, (error: unknown) => setOutcome({ problem: describeProblem(error) }));
    return () => {
      isWanted = false;
      void taking.then((draft) => draft && drafts.leave(draft));
    };
  }, [drafts, kind, wantedId, restarted]);

  return outcome;
}

export function useDraftState<D extends Draft>(draft: OpenDraft<D>): D {
  return useSyncExternalStore(draft.subscribe, () => draft.state);
}

/** Only the photos, so that typing does not redraw them. */
export function useDraftPhotos(draft: OpenDraft): DraftPhoto[] {
  return useSyncExternalStore(draft.subscribe, () => draft.state.photos);
}
