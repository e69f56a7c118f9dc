// Where a question's image can be loaded from.
import { useEffect, useState } from 'react';
import { currentJournal } from '../journal/currentJournal';

/** Undefined while it is being looked for, and null while it is not on this device. */
export function useImageUri(path: string): string | null | undefined {
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let isWanted = true;
    void currentJournal()
      .files.uri('images', path)
      .catch(() => null)
      .then((uri) => isWanted && setFound({ path, uri }));
    return () => {
      isWanted = false;
    };
  }, [path]);
  // A recycled list row must never show the last row's image under this one's covers.
  return found?.path === path ? found.uri : undefined;
}
