// An image's trim, worked out once. Until it is known, and where it cannot be, the image is whole.
import { useEffect, useState } from 'react';
import { logged } from '../../lib/log';
import { smallPixels } from '../../lib/smallPixels';
import { useImageUri } from '../images/useImageUri';
import { trimOf, UNTRIMMED, type Trim } from './trim';

const COPY_LONG_EDGE = 320;

// A path never gets other pixels.
const known = new Map<string, Trim>();

export const knownTrim = (path: string): Trim => known.get(path) ?? UNTRIMMED;

export function useTrim(path: string): Trim {
  const uri = useImageUri(path);
  const [, setFound] = useState<Trim>();
  useEffect(() => {
    if (!uri || known.has(path)) return;
    smallPixels(uri, COPY_LONG_EDGE)
      .then((pixels) => setFound(known.set(path, trimOf(pixels)).get(path)))
      .catch(logged('An image’s margins were not found'));
  }, [path, uri]);
  return knownTrim(path);
}
