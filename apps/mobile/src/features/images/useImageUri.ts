// Where a question's image can be loaded from. One that is not on this device is fetched first.
import { useEffect, useState } from 'react';
import { logged } from '../../lib/log';
import { currentJournal } from '../journal/currentJournal';
import { useCurrentSync } from '../sync/currentSync';

/** Undefined while it is being looked for, and null while it is not on this device. */
export function useImageUri(path: string): string | null | undefined {
  const sync = useCurrentSync();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    const { files } = currentJournal();
    let isWanted = true;
    const look = (): void =>
      void files
        .uri('images', path)
        .catch(logged('finding an image failed'))
        .then((uri = null) => isWanted && setFound({ path, uri }));
    look();
    const unwatch = sync?.watchImage(path, look);
    return () => {
      isWanted = false;
      unwatch?.();
    };
  }, [path, sync]);
  // A recycled list row must never show the last row's image under this one's covers.
  return found?.path === path ? found.uri : undefined;
}
