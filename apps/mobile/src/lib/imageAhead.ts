// Decodes an image file before it is shown. `Image.prefetch` cannot: on Android it takes every
// address for one on the web.
import { Image, type ImageRef, type ImageSource } from 'expo-image';
import { logged } from './log';

const decoded = new Map<string, ImageRef>();

/** Returns the way to let go of it. A view that shows it by then keeps it alive. */
export function loadAhead(uri: string): () => void {
  let isWanted = true;
  Image.loadAsync(uri).then(
    (image) => (isWanted ? decoded.set(uri, image) : image.release()),
    logged('An image could not be loaded ahead'),
  );
  return () => {
    isWanted = false;
    decoded.delete(uri);
  };
}

/** What to give an image view as its source. */
export function sourceOf(uri: string): ImageRef | ImageSource {
  return decoded.get(uri) ?? { uri };
}
