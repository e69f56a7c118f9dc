// Where a question's image can be loaded from. One that is not on this device is fetched first.
import { useEffect, useState } from 'react';
import { useAccount } from '../account/useAccount';

/** Undefined while it is being looked for, and null while it is not on this device. */
export function useImageUri(path?: string): string | null | undefined {
  const { images } = useAccount();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(
    () => (path ? images.watch(path, (uri) => setFound({ path, uri })) : undefined),
    [images, path],
  );
  // A recycled list row must never show the last row's image under this one's covers.
  return found && found.path === path ? found.uri : undefined;
}
